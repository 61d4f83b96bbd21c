import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
	changeEmailInput,
	changePasswordInput,
	profileInput,
} from "../../../rules/inputs/accounts.js";
import { handleInput } from "../../../rules/inputs/workshops.js";
import { useForm } from "../../hooks/forms/useForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { changeProfile } from "../../stores/account";
import { changeEmail, changePassword } from "../../stores/security";
import { changeHandle } from "../../stores/team";
import { showToast } from "../../stores/useOverlays";
import PinSetting from "../station/PinSetting";
import Field, { EMAIL, PasswordField } from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import SettingRow from "./SettingRow";
import TextSetting from "./TextSetting";

export default function ProfileSettings({ user }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const workshop = useWorkshop();

	return (
		<Panel title={t("Profile")} gap="sm">
			<TextSetting
				label={t("Your name")}
				name="display_name"
				value={user.display_name}
				schema={profileInput}
				onSave={changeProfile}
			/>
			{workshop ? (
				<TextSetting
					label={t("Handle")}
					name="handle"
					value={`@${workshop.me.handle}`}
					schema={handleInput}
					onSave={(input) => changeHandle(workshop.id, input)}
				/>
			) : null}
			<SettingRow title={t("Email")} detail={user.email}>
				{(close) => <EmailSheet email={user.email} onClose={close} />}
			</SettingRow>
			<SettingRow title={t("Change password")} detail={t("Signs you out on other devices")}>
				{(close) => <PasswordSheet onClose={close} />}
			</SettingRow>
			<ListRow
				title={t("Two-factor sign-in")}
				detail={user.totp_enabled ? t("On") : t("Off")}
				onPress={() => navigation.navigate("TwoFactor")}
			/>
			{workshop ? <PinSetting member={workshop.me} /> : null}
		</Panel>
	);
}

function EmailSheet({ email, onClose }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { email, password: "" },
		schema: changeEmailInput,
		onSubmit: (input) => changeEmail(input).then(onClose),
	});

	return (
		<FormSheet form={form} title={t("Change email")} onClose={onClose}>
			<Field autoFocus label={t("Email")} {...EMAIL} {...form.field("email")} />
			<PasswordField
				label={t("Current password")}
				onSubmit={form.submit}
				{...form.field("password")}
			/>
		</FormSheet>
	);
}

function PasswordSheet({ onClose }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { password: "", new_password: "" },
		schema: changePasswordInput,
		async onSubmit(input) {
			await changePassword(input);
			onClose();
			showToast({ icon: "checkmark-circle", text: t("Your password was changed") });
		},
	});
	return (
		<FormSheet form={form} title={t("Change password")} onClose={onClose}>
			<PasswordField autoFocus label={t("Current password")} {...form.field("password")} />
			<PasswordField
				isNew
				label={t("New password")}
				onSubmit={form.submit}
				{...form.field("new_password")}
			/>
		</FormSheet>
	);
}
