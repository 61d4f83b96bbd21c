import { useState } from "react";
import { useTranslation } from "react-i18next";
import { workshopDeletionInput } from "../../../rules/inputs/workshops.js";
import { useForm } from "../../hooks/forms/useForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { deleteWorkshop } from "../../stores/team";
import RemovalSheet from "../team/RemovalSheet";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";

/** The owner cannot leave, and nobody else can delete. */
export default function LeaveOrDelete() {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const offered = me.role === "owner" ? "delete" : "leave";

	// The question that was opened stays the question, even if the user's role changes under it.
	const [asked, setAsked] = useState(null);
	const close = () => setAsked(null);

	return (
		<Row>
			<Button
				kind="quiet"
				label={offered === "delete" ? t("Delete workshop") : t("Leave workshop")}
				onPress={() => setAsked(offered)}
			/>
			{asked === "delete" && <DeletionSheet onClose={close} />}
			{asked === "leave" && <RemovalSheet member={me} onRemoved={close} onClose={close} />}
		</Row>
	);
}

function DeletionSheet({ onClose }) {
	const { t } = useTranslation();
	const { id, name } = useWorkshop();

	const form = useForm({
		initialValues: { name: "" },
		schema: workshopDeletionInput,
		onSubmit: (input) => deleteWorkshop(id, input).then(onClose),
	});

	return (
		<FormSheet
			form={form}
			kind="danger"
			title={t("Delete {{name}}?", { name })}
			action={t("Delete for good")}
			onClose={onClose}
		>
			<Text>
				{t(
					"All its boards, orders, messages and files are deleted for everyone. Its last backup is kept for 30 days, and only whoever runs the server can restore that.",
				)}
			</Text>
			<Field label={t("Type the workshop's name")} autoCorrect={false} {...form.field("name")} />
		</FormSheet>
	);
}
