import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { deadlineState } from "../../../rules/deadlines.js";
import { toIso } from "../../../rules/time.js";
import { addDays, dayOf, instantAt, inZone, nextWorkingDay } from "../../../rules/zones.js";
import { useClock } from "../../hooks/common/useClock";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDay, formatInstant } from "../../locales/format";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import { MonthCalendar } from "../ui/DayPicker";
import { Row } from "../ui/Layout";
import { PickerButton } from "../ui/Select";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

const END_OF_SHIFT = 17;
// Working hours come first, so that they need no scrolling.
const HOURS = Array.from({ length: 24 }, (_, index) => (index + 6) % 24);

/** A day and a whole hour on the workshop's clock. An empty one starts from the deadline `after`. */
export default function DeadlinePicker({ value, after, onChange, ...props }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const [isOpen, setIsOpen] = useState(false);
	function pick(dueAt) {
		setIsOpen(false);
		onChange(dueAt);
	}
	return (
		<>
			<PickerButton
				icon="calendar-outline"
				text={value && formatInstant(value, zone)}
				placeholder={t("No deadline")}
				onPress={() => setIsOpen(true)}
				{...props}
			/>
			{isOpen && (
				<DeadlineSheet
					title={props.label}
					start={value ?? after}
					canClear={Boolean(value)}
					onPick={pick}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

function DeadlineSheet({ title, start, canClear, onPick, onClose }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const today = useClock((now) => dayOf(now, zone));
	const [day, setDay] = useState(start ? dayOf(start, zone) : addDays(today, 1));
	const [hour, setHour] = useState(start ? inZone(start, zone).hour() : END_OF_SHIFT);
	const [showsMonth, setShowsMonth] = useState(false);
	const dueAt = instantAt(day, hour, zone);
	const isPast = useClock((now) => deadlineState(dueAt, now) === "late");

	const shortcuts = [
		[t("Today"), today],
		[t("Tomorrow"), addDays(today, 1)],
		[t("Next working day"), nextWorkingDay(today)],
	];
	function pickDay(picked) {
		setDay(picked);
		setShowsMonth(false);
	}

	return (
		<Sheet
			title={title}
			onClose={onClose}
			footer={
				<>
					{canClear && <Button label={t("Clear")} onPress={() => onPick(null)} />}
					<Button
						grow
						kind="main"
						label={t("Set deadline")}
						detail={formatInstant(dueAt, zone) + (isPast ? ` · ${t("in the past")}` : "")}
						onPress={() => onPick(toIso(dueAt))}
					/>
				</>
			}
		>
			<Row wrap>
				{shortcuts.map(([label, shortcut]) => (
					<Chip
						key={label}
						label={label}
						isOn={day === shortcut}
						onPress={() => pickDay(shortcut)}
					/>
				))}
				<Chip
					icon="calendar-outline"
					label={formatDay(day)}
					name={`${t("Pick a day")}: ${formatDay(day)}`}
					isOn={showsMonth}
					onPress={() => setShowsMonth(!showsMonth)}
				/>
			</Row>
			{showsMonth ? (
				<MonthCalendar value={day} onChange={pickDay} />
			) : (
				<>
					<Text size="small" tone="muted" bold>
						{t("Hour in {{zone}}", { zone: zone.replaceAll("_", " ") })}
					</Text>
					<Row wrap gap="xs">
						{HOURS.map((each) => {
							const label = String(each).padStart(2, "0");
							return (
								<Chip
									key={each}
									label={label}
									name={`${label}:00`}
									isOn={each === hour}
									style={styles.hour}
									onPress={() => setHour(each)}
								/>
							);
						})}
					</Row>
				</>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({ hour: { flexBasis: "15%", flexGrow: 1, paddingHorizontal: 0 } });
