import { useTranslation } from "react-i18next";
import { readHours } from "../../../rules/numbers.js";
import { useForm } from "../../hooks/forms/useForm";
import { formatMinutes } from "../../locales/format";
import Chip from "../ui/Chip";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Row } from "../ui/Layout";
import Select from "../ui/Select";

const USUAL_MINUTES = [15, 30, 60, 120, 240];

/** Asks for hours, and with several `stages` for one of them. `onSave` gets `{ id, minutes, stage_id }`. */
export default function HoursSheet({ title, minutes, stages = [], stageId, onSave, onClose }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { hours: minutes ? formatMinutes(minutes) : "", stage_id: stageId },
		read({ hours, stage_id }) {
			const reading = readHours(hours);
			return reading.reason
				? { problems: [{ ...reading, field: "hours" }] }
				: { value: { minutes: reading.value, stage_id } };
		},
		onSubmit: (input, { id }) => onSave({ ...input, id }).then(onClose),
	});
	return (
		<FormSheet form={form} title={title} onClose={onClose}>
			<Field
				label={t("Hours")}
				hint={t("As 1.5, 1,5 or 1:30")}
				keyboardType="numbers-and-punctuation"
				selectTextOnFocus
				onSubmit={form.submit}
				{...form.field("hours")}
			/>
			<Row wrap gap="xs">
				{USUAL_MINUTES.map(formatMinutes).map((hours) => (
					<Chip
						key={hours}
						label={hours}
						isOn={form.values.hours === hours}
						onPress={() => form.set("hours", hours)}
					/>
				))}
			</Row>
			{stages.length > 1 && (
				<Select
					label={t("Stage")}
					options={stages.map(({ id, name }) => ({ value: id, label: name }))}
					{...form.field("stage_id")}
				/>
			)}
		</FormSheet>
	);
}
