import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/forms/useForm";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { removeMember } from "../../stores/team";
import FormSheet from "../ui/FormSheet";
import Select from "../ui/Select";
import Text from "../ui/Text";

/** Removing someone or leaving oneself. It always asks for a successor, as an order may yet arrive. */
export default function RemovalSheet({ member, onRemoved, onClose }) {
	const { t } = useTranslation();
	const { name, me } = useWorkshop();
	const successors = usePeopleOptions(t("Nobody"), (other) => other.id !== member.id);
	const isSelf = member.id === me.id;

	const form = useForm({
		initialValues: { successor: null },
		read: ({ successor }) => ({ value: { successor } }),
		onSubmit: ({ successor }) => removeMember(member, successor).then(onRemoved),
	});

	return (
		<FormSheet
			form={form}
			kind="danger"
			title={
				isSelf
					? t("Leave {{name}}?", { name })
					: t("Remove {{name}}?", { name: member.display_name })
			}
			action={isSelf ? t("Leave") : t("Remove")}
			onClose={onClose}
		>
			<Text>
				{t("Access ends at once and the seat is freed. The name stays on history and hours.")}
			</Text>
			{member.role === "admin" && <Text>{t("This admin's pending invites are withdrawn.")}</Text>}
			<Select
				label={t("Who takes the open orders?")}
				hint={t("They also get the later stages that were planned")}
				placeholder={t("Nobody")}
				options={successors}
				{...form.field("successor")}
			/>
		</FormSheet>
	);
}
