import { useTranslation } from "react-i18next";
import { useHoursForm } from "../../hooks/time/useHoursForm";
import { formatMinutes } from "../../locales/format";
import Chip from "../ui/Chip";
import DayPicker from "../ui/DayPicker";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Row } from "../ui/Layout";
import Select from "../ui/Select";

const USUAL_MINUTES = [15, 30, 60, 120, 240];

/** Corrects `entry`, or adds hours to `card`, in one of `stages`. */
export default function HoursSheet({ entry, card, stages, onClose }) {
	const { t } = useTranslation();
	const form = useHoursForm({ entry, card, onSaved: onClose });
	const title = entry
		? t("Correct the time")
		: t("Add hours to #{{number}}", { number: card.number });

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

			<DayPicker label={t("Day")} {...form.field("day")} />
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
