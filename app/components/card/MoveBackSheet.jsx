import { useTranslation } from "react-i18next";
import { moveInput } from "../../../rules/inputs/cards.js";
import { stageName } from "../../../rules/stages.js";
import { useMoveAndFollow } from "../../hooks/card/useMoveActions";
import { useForm } from "../../hooks/forms/useForm";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";

const reasonInput = moveInput.pick({ reason: true });

export default function MoveBackSheet({ card, stageId, onClose }) {
	const { t } = useTranslation();
	const move = useMoveAndFollow(card.board);
	const form = useForm({
		initialValues: { reason: "" },
		schema: reasonInput,
		onSubmit: ({ reason }) => move(card, stageId, reason).then(onClose),
	});

	// The move shows at once. If it is refused, the sheet is back with what was typed.
	if (form.isBusy) return null;

	const stage = stageName(card.board, stageId);

	return (
		<FormSheet
			form={form}
			title={t("Move back to {{stage}}", { stage })}
			action={t("Move back")}
			onClose={onClose}
		>
			<Field
				label={t("What needs doing again?")}
				hint={t("Optional. It shows on the order, which counts as rework.")}
				onSubmit={form.submit}
				{...form.field("reason")}
			/>
		</FormSheet>
	);
}
