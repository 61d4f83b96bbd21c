import { useTranslation } from "react-i18next";
import { postpone } from "../../../rules/schedule.js";
import { useForm } from "../../hooks/forms/useForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import { changeCard } from "../../stores/cards";
import { stageName } from "../../../rules/stages.js";
import { ChipChoice } from "../ui/Chip";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Text from "../ui/Text";

export default function PostponeSheet({ card, onClose }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();

	function read({ amount, unit }) {
		if (!/^[1-9]\d{0,2}$/.test(amount.trim())) {
			return { problems: [{ field: "amount", message: t("Enter a whole number from 1 to 999") }] };
		}
		const stageIds = card.board.stages.map(({ id }) => id);
		return {
			value: postpone(
				card.schedule,
				stageIds,
				card.stage_id,
				{ amount: Number(amount), unit },
				zone,
			),
		};
	}
	const form = useForm({
		initialValues: { amount: "1", unit: "days" },
		read,
		onSubmit: (schedule) => changeCard(card, { schedule }).then(onClose),
	});

	return (
		<FormSheet
			form={form}
			title={t("Postpone this stage and all later ones")}
			action={t("Postpone")}
			onClose={onClose}
		>
			<Field
				label={t("How many")}
				inputMode="numeric"
				selectTextOnFocus
				onSubmit={form.submit}
				{...form.field("amount")}
			/>
			<ChipChoice
				label={t("Unit")}
				options={[
					{ value: "hours", label: t("Hours") },
					{ value: "days", label: t("Days") },
				]}
				{...form.field("unit")}
			/>
			{read(form.values).value?.map((step) => (
				<Text key={step.stage_id} tone="muted">
					{stageName(card.board, step.stage_id)}: {formatInstant(step.due_at, zone)}
				</Text>
			))}
		</FormSheet>
	);
}
