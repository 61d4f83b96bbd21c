import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
	isWorkingDay,
	nextWorkingDay,
	timeOn,
	WHOLE_HOURS,
	workingHours,
} from "../../../rules/calendar.js";
import { deadlineState } from "../../../rules/deadlines.js";
import { toIso } from "../../../rules/time.js";
import { addDays, dayOf, inZone } from "../../../rules/zones.js";
import { SPACE } from "../../constants/Theme";
import { useClock, useToday } from "../../hooks/common/useClock";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import { MonthCalendar } from "../ui/DayPicker";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import { PickerButton } from "../ui/Select";
import Sheet from "../ui/Sheet";

/**
 * A day and an hour on the workshop's clock. An empty one starts from the deadline `after`.
 * `action` words the button that confirms it, and `advise(instant)` draws a remark above that.
 */
export default function DeadlinePicker({
	value,
	after,
	action,
	advise,
	canClear = true,
	onChange,
	...props
}) {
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
					action={action ?? t("Set deadline")}
					advise={advise}
					start={value ?? after}
					canClear={canClear && Boolean(value)}
					onPick={pick}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

function DeadlineSheet({ title, action, advise, start, canClear, onPick, onClose }) {
	const { t } = useTranslation();
	const { zone, calendar } = useWorkshop();
	const today = useToday(zone);

	const [day, setDay] = useState(start ? dayOf(start, zone) : nextWorkingDay(today, calendar));
	const [time, setTime] = useState(start ? inZone(start, zone).format("HH:mm") : calendar.closes);

	const dueAt = timeOn(day, time, calendar);
	const isPast = useClock((now) => deadlineState(dueAt, now) === "late");
	const remark = isPast ? t("in the past") : !isWorkingDay(day, calendar) && t("closed that day");

	return (
		<Sheet
			title={title}
			onClose={onClose}
			footer={
				<>
					{advise ? <View style={styles.advice}>{advise(toIso(dueAt))}</View> : null}
					{canClear && <Button label={t("Clear")} onPress={() => onPick(null)} />}
					<Button
						grow
						kind="main"
						label={action}
						detail={[formatInstant(dueAt, zone), remark].filter(Boolean).join(" · ")}
						onPress={() => onPick(toIso(dueAt))}
					/>
				</>
			}
		>
			<MonthCalendar value={day} workingCalendar={calendar} onChange={setDay} />
			<NearDays today={today} value={day} onChange={setDay} />
			<Hours value={time} onChange={setTime} />
		</Sheet>
	);
}

function NearDays({ today, value, onChange }) {
	const { t } = useTranslation();
	const next = nextWorkingDay(today, useWorkshop().calendar);

	const days = [
		[t("Today"), today],
		[next === addDays(today, 1) ? t("Tomorrow") : t("Next working day"), next],
	];

	return (
		<Row wrap gap="xs">
			{days.map(([label, day]) => (
				<Chip key={label} label={label} isOn={day === value} onPress={() => onChange(day)} />
			))}
		</Row>
	);
}

function Hours({ value, onChange }) {
	const { t } = useTranslation();
	const { zone, calendar } = useWorkshop();
	const [showsAll, setShowsAll] = useState(false);
	const times = [
		...new Set([...(showsAll ? WHOLE_HOURS : []), ...workingHours(calendar), value]),
	].sort();

	return (
		<Row
			wrap
			gap="xs"
			role="group"
			aria-label={t("Hour in {{zone}}", { zone: zone.replaceAll("_", " ") })}
		>
			{times.map((time) => (
				<Chip
					key={time}
					label={time}
					isOn={time === value}
					style={styles.hour}
					onPress={() => onChange(time)}
				/>
			))}
			{!showsAll && (
				<Button kind="quiet" label={t("Other hours")} onPress={() => setShowsAll(true)} />
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	advice: { width: "100%" },
	hour: { paddingHorizontal: SPACE.sm },
});
