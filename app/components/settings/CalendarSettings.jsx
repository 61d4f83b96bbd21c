import moment from "moment";
import { useTranslation } from "react-i18next";
import { addDays, daysBetween } from "../../../rules/zones.js";
import { useToday } from "../../hooks/common/useClock";
import {
	useClosingForm,
	useReopening,
	useWorkingHoursForm,
} from "../../hooks/settings/useCalendarForms";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDay } from "../../locales/format";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import DayPicker from "../ui/DayPicker";
import Field, { VERBATIM } from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Labelled from "../ui/Labelled";
import { layout, Panel, Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";
import SettingRow from "./SettingRow";

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const PAST_DAYS_LISTED = 30;

const nameOfWeekday = (day) => moment.weekdaysShort(day % 7);

export default function CalendarSettings() {
	const { t } = useTranslation();
	const { calendar, zone } = useWorkshop();
	const today = useToday(zone);
	const closings = runsOf(calendar.closed_days).filter(
		({ last }) => daysBetween(last, today) <= PAST_DAYS_LISTED,
	);

	return (
		<Panel title={t("Calendar")} gap="sm">
			<Text tone="muted">
				{t("New plans and postponing count in these hours. Deadlines that are set do not move.")}
			</Text>

			<SettingRow
				title={t("Working hours")}
				detail={`${calendar.days.map(nameOfWeekday).join(", ")} · ${calendar.opens}–${calendar.closes}`}
			>
				{(close) => <WorkingHoursSheet onClose={close} />}
			</SettingRow>

			<SettingRow title={t("Add closed days")} detail={t("Holidays and shutdowns")}>
				{(close) => <ClosingSheet today={today} onClose={close} />}
			</SettingRow>
			{closings.map((closing) => (
				<Closing key={closing.first} closing={closing} />
			))}
		</Panel>
	);
}

/** Sorted days, with those that follow one another joined as `{ first, last }`. */
function runsOf(days) {
	const runs = [];

	for (const day of days) {
		if (runs.at(-1)?.last === addDays(day, -1)) runs.at(-1).last = day;
		else runs.push({ first: day, last: day });
	}

	return runs;
}

function WorkingHoursSheet({ onClose }) {
	const { t } = useTranslation();
	const form = useWorkingHoursForm(onClose);
	const { days } = form.values;

	const toggle = (day) =>
		form.set("days", days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);

	return (
		<FormSheet form={form} title={t("Working hours")} onClose={onClose}>
			<Labelled label={t("Working days")} error={form.errors.days}>
				<Row wrap gap="xs">
					{WEEK.map((day) => (
						<Chip
							key={day}
							label={nameOfWeekday(day)}
							isOn={days.includes(day)}
							onPress={() => toggle(day)}
						/>
					))}
				</Row>
			</Labelled>

			<Row style={layout.fromTop}>
				<Field grow label={t("Opens")} {...VERBATIM} {...form.field("opens")} />
				<Field grow label={t("Closes")} {...VERBATIM} {...form.field("closes")} />
			</Row>
		</FormSheet>
	);
}

function ClosingSheet({ today, onClose }) {
	const { t } = useTranslation();
	const form = useClosingForm(today, onClose);

	return (
		<FormSheet form={form} title={t("Add closed days")} onClose={onClose}>
			<DayPicker label={t("First day")} {...form.field("first")} onChange={form.setFirst} />
			<DayPicker label={t("Last day")} {...form.field("last")} />
		</FormSheet>
	);
}

function Closing({ closing }) {
	const { t } = useTranslation();
	const reopen = useReopening();
	const days = [...new Set([closing.first, closing.last])].map(formatDay).join(" – ");

	return (
		<ListRow
			isQuiet
			icon="calendar-clear-outline"
			title={days}
			trailing={
				<Button
					kind="quiet"
					label={t("Remove")}
					name={`${t("Remove")}: ${days}`}
					onPress={() => reopen(closing)}
				/>
			}
		/>
	);
}
