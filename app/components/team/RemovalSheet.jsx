import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useForm } from "../../hooks/forms/useForm";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { members, removeMember } from "../../stores/team";
import FormSheet from "../ui/FormSheet";
import Select from "../ui/Select";
import Text from "../ui/Text";

/** Removing someone or leaving oneself, with who takes the orders. */
export default function RemovalSheet({ member, onRemoved, onClose }) {
	const { t } = useTranslation();
	const { id, name, me } = useWorkshop();
	const held = useEntry(members, id).data?.items.find(
		(other) => other.id === member.id,
	)?.held_count;
	const successors = usePeopleOptions(t("Nobody"), (other) => other.id !== member.id);
	const form = useForm({
		initialValues: { successor: null },
		read: ({ successor }) => ({ value: successor }),
		onSubmit: (successor) => removeMember(member, successor).then(onRemoved),
	});
	const isSelf = member.id === me.id;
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
			{held !== 0 && (
				<Select
					label={t("Who takes the open orders?")}
					placeholder={t("Nobody")}
					options={successors}
					{...form.field("successor")}
				/>
			)}
		</FormSheet>
	);
}
