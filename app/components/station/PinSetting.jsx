import { useTranslation } from "react-i18next";
import { pinInput } from "../../../rules/inputs/stations.js";
import { useAction } from "../../hooks/common/useAction";
import { useForm } from "../../hooks/forms/useForm";
import { removePin, setPin } from "../../stores/stations";
import { showToast } from "../../stores/useOverlays";
import SettingRow from "../settings/SettingRow";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";

export default function PinSetting({ member }) {
	const { t } = useTranslation();

	return (
		<SettingRow
			title={t("Station PIN")}
			detail={member.has_pin ? t("Set. Press to replace it") : t("None, so not listed on stations")}
		>
			{(close) => <PinSheet member={member} onClose={close} />}
		</SettingRow>
	);
}

function PinSheet({ member, onClose }) {
	const { t } = useTranslation();
	const [remove] = useAction(() => removePin(member.id).then(onClose));

	const form = useForm({
		initialValues: { pin: "" },
		schema: pinInput,
		async onSubmit(input) {
			await setPin(member.id, input);
			onClose();
			showToast({ icon: "checkmark-circle", text: t("The PIN was set") });
		},
	});

	return (
		<FormSheet form={form} title={t("Station PIN")} onClose={onClose}>
			<PinField autoFocus onSubmit={form.submit} {...form.field("pin")} />
			{member.has_pin && <Button kind="quiet" label={t("Remove the PIN")} onPress={remove} />}
		</FormSheet>
	);
}

export function PinField(props) {
	const { t } = useTranslation();

	return (
		<Field
			label={t("PIN")}
			hint={t("4 to 8 digits")}
			inputMode="numeric"
			autoComplete="off"
			{...props}
		/>
	);
}
