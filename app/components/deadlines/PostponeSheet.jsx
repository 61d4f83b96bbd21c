import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { usePostponement } from "../../hooks/card-form/usePostponement";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import Banner from "../ui/Banner";
import { ChipChoice } from "../ui/Chip";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Text from "../ui/Text";

export default function PostponeSheet({ card, onClose }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const { form, steps } = usePostponement(card, onClose);
	const passesPromise = card.promised_at && steps.some(({ to }) => to > card.promised_at);

	return (
		<FormSheet
			form={form}
			title={t("Postpone this stage and all later ones")}
			action={t("Postpone")}
			onClose={onClose}
		>
			<PostponeFields form={form} />
			{steps.map(({ stage_id: stageId, to }) => (
				<Text key={stageId} tone="muted">
					{stageName(card.board, stageId)}: {formatInstant(to, zone)}
				</Text>
			))}
			{passesPromise ? (
				<Banner
					text={t("This goes past the promise, which stays {{time}}.", {
						time: formatInstant(card.promised_at, zone),
					})}
				/>
			) : null}
		</FormSheet>
	);
}

export function PostponeFields({ form }) {
	const { t } = useTranslation();

	return (
		<>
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
					{ value: "days", label: t("Working days") },
				]}
				{...form.field("unit")}
			/>
		</>
	);
}
