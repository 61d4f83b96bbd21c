import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { Calendar, registerTranslation } from "react-native-paper-dates";
import { isWorkingDay } from "../../../rules/calendar.js";
import { RADIUS } from "../../constants/Theme";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { formatDay } from "../../locales/format";
import Button from "./Button";
import { View } from "./primitives";
import { PickerButton } from "./Select";
import Sheet from "./Sheet";

// The list of years scrolls to the chosen one only if it is this short, so it follows the value.
const YEARS = { back: 20, ahead: 9 };

// The library's dates are in the device's zone, so only their day counts.
const dayIn = (date) => moment(date).format("YYYY-MM-DD");

/** A month to pick a YYYY-MM-DD day from. A `workingCalendar` greys its closed days. */
export function MonthCalendar({ value, workingCalendar, onChange }) {
	const { t, i18n } = useTranslation();
	const year = moment(value || undefined).year();
	const styles = useStyles();
	const paper = usePaperTheme();

	// The calendar dims the month's name, which in the usual grey would be too faint.
	const theme = { ...paper, colors: { ...paper.colors, onSurfaceVariant: paper.colors.onSurface } };
	registerTranslation(i18n.language, { previous: t("Previous month"), next: t("Next month") });

	// A closed day can still be picked, as a customer may collect on a Saturday.
	const shade = ({ date, selected }) =>
		workingCalendar && !selected && !isWorkingDay(dayIn(date), workingCalendar) ? (
			<View testID="closed-day" style={styles.closed} />
		) : null;

	return (
		<View style={styles.calendar}>
			<PaperProvider theme={theme}>
				<Calendar
					locale={i18n.language}
					mode="single"
					startWeekOnMonday
					startYear={year - YEARS.back}
					endYear={year + YEARS.ahead}
					date={value ? moment(value).toDate() : undefined}
					dayContent={shade}
					dayContentPosition="center"
					onChange={({ date }) => onChange(dayIn(date))}
				/>
			</PaperProvider>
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

const useStyles = themedStyles(({ colors }) => ({
	calendar: { height: 420 },
	closed: {
		width: 40,
		height: 40,
		borderRadius: RADIUS.md,
		backgroundColor: colors.edge,
		opacity: 0.25,
	},
}));
