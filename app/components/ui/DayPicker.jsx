import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Calendar, registerTranslation } from "react-native-paper-dates";
import { formatDay } from "../../locales/format";
import Button from "./Button";
import { View } from "./primitives";
import { PickerButton } from "./Select";
import Sheet from "./Sheet";

/** A month to pick a YYYY-MM-DD day from. The library's dates are in the device's zone, so only their day counts. */
export function MonthCalendar({ value, onChange }) {
	const { t, i18n } = useTranslation();
	registerTranslation(i18n.language, { previous: t("Previous month"), next: t("Next month") });
	return (
		<View style={styles.calendar}>
			<Calendar
				locale={i18n.language}
				mode="single"
				startWeekOnMonday
				date={value ? moment(value).toDate() : undefined}
				onChange={({ date }) => onChange(moment(date).format("YYYY-MM-DD"))}
			/>
		</View>
	);
}

export default function DayPicker({ value, onChange, canClear, ...props }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	function pick(day) {
		setIsOpen(false);
		onChange(day);
	}
	return (
		<>
			<PickerButton
				icon="calendar-outline"
				text={value && formatDay(value)}
				placeholder={t("Choose")}
				onPress={() => setIsOpen(true)}
				{...props}
			/>
			{isOpen && (
				<Sheet
					title={props.label}
					onClose={() => setIsOpen(false)}
					footer={
						canClear && value ? <Button grow label={t("Clear")} onPress={() => pick("")} /> : null
					}
				>
					<MonthCalendar value={value} onChange={pick} />
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({ calendar: { height: 420 } });
