import moment from "moment";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { addDays } from "../../../rules/zones.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { formatDay } from "../../locales/format";
import { Panel, Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const TALLEST = 150;

/** A column for each week: the promises that were kept, filled, under the missed ones, hollow. */
export default function PromisesByWeek({ report, days, onOpen }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const most = Math.max(...report.weeks.map(({ promised }) => promised));

	function openWeek({ monday }) {
		const sunday = addDays(monday, 6);
		onOpen("promised", {
			from: monday > days.from ? monday : days.from,
			to: sunday < days.to ? sunday : days.to,
		});
	}

	return (
		<Panel title={t("Promises kept, by week")}>
			{report.promised === 0 ? (
				<Text tone="muted">{t("None of these orders had a promise.")}</Text>
			) : (
				<>
					<ScrollView horizontal contentContainerStyle={styles.chart}>
						{report.weeks.map((week) => (
							<Week key={week.monday} week={week} most={most} onPress={() => openWeek(week)} />
						))}
					</ScrollView>
					<Row wrap>
						<View style={[styles.key, styles.kept]} />
						<Text size="small">{t("Kept")}</Text>
						<View style={[styles.key, styles.missed]} />
						<Text size="small">{t("Missed")}</Text>
						<Text size="small" tone="muted">
							{t("against the first promise")}
						</Text>
					</Row>
				</>
			)}
		</Panel>
	);
}

function Week({ week: { monday, promised, on_time: kept }, most, onPress }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const part = (count, style) =>
		count > 0 && <View style={[styles.part, style, { height: (TALLEST * count) / most }]} />;

	return (
		<Touchable
			label={t("Week of {{day}}: {{kept}} of {{promised}} kept", {
				day: formatDay(monday),
				kept,
				promised,
			})}
			style={styles.week}
			onPress={onPress}
		>
			<Text bold size="small">
				{promised ? `${kept}/${promised}` : "–"}
			</Text>
			{part(promised - kept, styles.missed)}
			{part(kept, styles.kept)}
			<Text size="tiny" tone="muted">
				{moment.utc(monday).format(t("D MMM"))}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	chart: { flexGrow: 1, paddingBottom: SPACE.xs },
	week: { flex: 1, minWidth: 46, alignItems: "center", justifyContent: "flex-end", gap: 2 },
	part: { width: "64%", maxWidth: 56, minHeight: 4, borderRadius: RADIUS.sm / 2 },
	key: { width: 12, height: 12, borderRadius: RADIUS.sm / 2 },
	kept: { backgroundColor: colors.brand },
	missed: { borderWidth: 2, borderColor: colors.edge },
}));
