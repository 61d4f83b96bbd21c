import { useNavigation } from "@react-navigation/native";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { isOverloaded, PASSED } from "../../../rules/workload.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWeekAhead } from "../../hooks/workload/useWeekAhead";
import { formatDay, formatNumber } from "../../locales/format";
import { Page } from "../shell/Screen";
import Icon from "../ui/Icon";
import { Panel, Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const OVERLOAD_ICON = "arrow-up-circle";

/** Each stage against the next working days. */
export default function WeekAhead({ boards, at }) {
	const { t } = useTranslation();

	return (
		<Loaded entry={useWeekAhead(at)}>
			{({ days, stages }) => (
				<Page>
					<Row gap="xs">
						<Icon name={OVERLOAD_ICON} size={16} tone="brand" />
						<Text size="small" tone="muted">
							{t("More orders are due than the stage usually finishes in a day")}
						</Text>
					</Row>
					{boards.map((board) => (
						<Week key={board.id} board={board} days={[PASSED, ...days]} loads={stages} />
					))}
				</Page>
			)}
		</Loaded>
	);
}

// The stages' names stay in place while a phone scrolls through the days.
function Week({ board, days, loads }) {
	const { t } = useTranslation();
	const styles = useStyles();

	return (
		<Panel title={board.name} gap="none">
			<Row style={styles.grid}>
				<Stack gap="xs" style={styles.names}>
					<View style={styles.line} />
					{board.stages.map(({ id, name }) => (
						<View key={id} style={styles.line}>
							<Text bold lines={1}>
								{name}
							</Text>
							<Text size="small" tone="muted" lines={1}>
								{loads.get(id)?.usual
									? t("{{usual}} a day", { usual: formatNumber(loads.get(id).usual) })
									: t("Pace not known")}
							</Text>
						</View>
					))}
				</Stack>

				<ScrollView horizontal tabIndex={0} contentContainerStyle={styles.days}>
					{days.map((day) => (
						<Stack key={day} gap="xs" style={styles.day}>
							<DayHead day={day} />
							{board.stages.map((stage) => (
								<Cell key={stage.id} stage={stage} day={day} load={loads.get(stage.id)} />
							))}
						</Stack>
					))}
				</ScrollView>
			</Row>
		</Panel>
	);
}

function DayHead({ day }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const lines =
		day === PASSED
			? [t("Passed")]
			: ["ddd", t("D MMM")].map((form) => moment.utc(day).format(form));

	return (
		<View style={styles.line}>
			{lines.map((line, index) => (
				<Text key={line} centred size="small" tone="muted" lines={1} bold={index === 0}>
					{line}
				</Text>
			))}
		</View>
	);
}

function Cell({ stage, day, load }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const count = load?.due[day]?.length;
	if (!count) return <View style={[styles.line, styles.cell]} />;

	const isOver = day !== PASSED && isOverloaded(count, load.usual);
	const look = day === PASSED ? "passed" : isOver ? "over" : "within";
	const tone = { passed: "text", over: "onBrand", within: "brand" }[look];
	const label = [
		stage.name,
		day === PASSED ? t("Passed") : formatDay(day),
		t("{{count}} orders", { count }),
		isOver && t("more than usual"),
	];

	return (
		<Touchable
			label={label.filter(Boolean).join(", ")}
			style={[styles.line, styles.cell, styles[look]]}
			onPress={() => navigation.navigate("Jobs", { stage: stage.id, day })}
		>
			<Text bold size="lead" tone={tone}>
				{count}
			</Text>
			{isOver && <Icon name={OVERLOAD_ICON} size={16} tone={tone} />}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors, isWide, scale, touch }) => ({
	grid: { alignItems: "flex-start" },
	names: { width: (isWide ? 160 : 88) * scale },
	days: { flexGrow: 1, gap: SPACE.xs },
	day: { flexGrow: 1, width: 52 * scale },
	line: { height: Math.max(touch.other, 40) * scale, justifyContent: "center" },
	cell: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		borderRadius: RADIUS.sm,
		backgroundColor: colors.page,
	},
	passed: { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.raised },
	within: { backgroundColor: colors.brandTint },
	over: { backgroundColor: colors.brand },
}));
