import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useReport, useReportDays } from "../../../hooks/report/useReport";
import { formatDay } from "../../../locales/format";
import { HoursByPerson, Rework, TimeInStages } from "../../report/Breakdowns";
import PromisesByWeek from "../../report/PromisesByWeek";
import Totals from "../../report/Totals";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import Chip from "../../ui/Chip";
import DayPicker from "../../ui/DayPicker";
import EmptyState from "../../ui/EmptyState";
import { Row, SideBySide } from "../../ui/Layout";
import Loaded from "../../ui/Loaded";

export default function ReportScreen({ navigation }) {
	const { t } = useTranslation();
	const range = useReportDays();
	const { days } = range;
	const entry = useReport(days);

	const openOrders = (group, more) =>
		navigation.navigate("ReportOrders", { ...days, group, ...more });

	return (
		<Screen
			isBroad
			entry={entry}
			title={t("Report")}
			subtitle={`${formatDay(days.from)} – ${formatDay(days.to)}`}
		>
			<AdminsOnly>
				<Page>
					<RangeChoice {...range} />
					<Loaded entry={entry}>
						{(report) => <Charts report={report} days={days} onOpen={openOrders} />}
					</Loaded>
				</Page>
			</AdminsOnly>
		</Screen>
	);
}

function RangeChoice({ days, usual, setDays, setFrom, setTo }) {
	const { t } = useTranslation();
	const [wantsOther, setWantsOther] = useState(false);
	const chosen =
		!wantsOther && usual.find((one) => one.days.from === days.from && one.days.to === days.to);

	function choose(one) {
		setWantsOther(false);
		setDays(one.days);
	}

	return (
		<>
			<Row wrap role="radiogroup" aria-label={t("Days")}>
				{usual.map((one) => (
					<Chip
						key={one.label}
						role="radio"
						label={one.label}
						isOn={one === chosen}
						onPress={() => choose(one)}
					/>
				))}
				<Chip
					role="radio"
					label={t("Other days")}
					isOn={!chosen}
					onPress={() => setWantsOther(true)}
				/>
			</Row>
			{!chosen && (
				<SideBySide minWidth={150}>
					<DayPicker label={t("First day")} value={days.from} onChange={setFrom} />
					<DayPicker label={t("Last day")} value={days.to} onChange={setTo} />
				</SideBySide>
			)}
		</>
	);
}

function Charts(props) {
	const { t } = useTranslation();

	if (props.report.finished === 0) {
		return (
			<>
				<EmptyState
					icon="stats-chart-outline"
					title={t("No order was finished on these days")}
					text={t("Choose more days, or come back when the first orders are done.")}
				/>
				{props.report.people.length > 0 && <HoursByPerson {...props} />}
			</>
		);
	}

	return (
		<>
			<Totals {...props} />
			<SideBySide minWidth={380}>
				<>
					<PromisesByWeek {...props} />
					<Rework {...props} />
				</>
				<>
					<TimeInStages {...props} />
					<HoursByPerson {...props} />
				</>
			</SideBySide>
		</>
	);
}
