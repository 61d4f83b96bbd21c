import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ordersAtWork, ordersByConcern, overviewPages } from "../../../rules/wall.js";
import { inZone } from "../../../rules/zones.js";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { useStanding } from "../../hooks/board/useStanding";
import { holdWords } from "../../hooks/card/holdReasons";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { useTurningPage } from "../../hooks/wall/useWall";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Layout";
import Text, { Heading } from "../ui/Text";
import { PageNumber, WallDeadline } from "./WallParts";

const LINE_HEIGHT = 72;
// The head, the counts, the page number and the margins.
const TAKEN_HEIGHT = 340;

/** What is late, at risk and stuck: the counts stay, and the orders behind them turn. */
export default function WallOverview({ wall }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { room } = useTheme();
	const sections = useSections(wall);

	const pages = overviewPages(sections, Math.floor((room.height - TAKEN_HEIGHT) / LINE_HEIGHT));
	const page = useTurningPage(pages.length);

	return (
		<>
			<Row style={styles.counts}>
				{sections.map((section) => (
					<Count key={section.name} {...section} />
				))}
			</Row>

			<Stack grow gap="none">
				{pages[page]?.map((section) => (
					<Section key={section.name} zone={wall.time_zone} {...section} />
				))}
				{pages.length === 0 && (
					<Text centred size="title" tone="muted" style={styles.calm}>
						{t("Nothing is late, on hold or due today")}
					</Text>
				)}
			</Stack>
			<PageNumber page={page} count={pages.length} />
		</>
	);
}

function useSections({ boards }) {
	const orders = useMemo(
		() =>
			boards.flatMap(({ stages, orders: own }) =>
				own.map((order) => ({
					...order,
					stage: stages.find(({ id }) => id === order.stage_id).name,
				})),
			),
		[boards],
	);

	const at = useStanding(orders);

	return [...ordersByConcern(orders, at), { name: "working", orders: ordersAtWork(orders) }];
}

function useSectionWords() {
	const { t } = useTranslation();

	return {
		...useConcernWords(),
		working: { label: t("Working now"), icon: "stopwatch-outline" },
	};
}

function Count({ name, orders }) {
	const { label } = useSectionWords()[name];
	const styles = useStyles();
	const isRed = name === "late" && orders.length > 0;
	const tone = isRed ? "onLate" : orders.length > 0 ? "text" : "muted";

	return (
		<Stack grow gap="none" testID={`count-${name}`} style={[styles.count, isRed && styles.red]}>
			<Text bold size="display" tone={tone} style={styles.figure}>
				{orders.length}
			</Text>
			<Text bold size="small" tone={tone} lines={1}>
				{label}
			</Text>
		</Stack>
	);
}

function Section({ name, orders, zone }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { label, icon } = useSectionWords()[name];

	function describeCause({ hold, promised_at: promisedAt }) {
		if (name === "hold") return holdWords(t, hold.reason);
		if (name === "late" || name === "working" || !promisedAt) return null;
		return t("Promised {{day}}", { day: inZone(promisedAt, zone).format(t("D MMM")) });
	}

	return (
		<>
			<Row style={styles.line}>
				<Icon name={icon} size={46} tone={name === "late" ? "late" : "brand"} />
				<Heading size="heading" tone={name === "late" ? "late" : "brand"}>
					{label}
				</Heading>
			</Row>
			{orders.map((order) => (
				<Line key={`${order.number} ${order.holder}`} order={order} cause={describeCause(order)} />
			))}
		</>
	);
}

function Line({ order, cause }) {
	const styles = useStyles();

	return (
		<Row testID={`order-${order.number}`} style={[styles.line, styles.ruled]}>
			<Row grow style={styles.words}>
				<Text bold lines={1}>{`#${order.number} ${order.title}`}</Text>
				<Text grow lines={1} tone="muted" style={cause && styles.cause}>
					{cause ?? order.customer}
				</Text>
			</Row>
			<Text lines={1} style={styles.cell}>
				{order.stage}
			</Text>
			<Text lines={1} style={styles.cell}>
				{order.holder}
			</Text>
			<Stack style={styles.due}>
				{order.due_at ? <WallDeadline dueAt={order.due_at} style={styles.rounded} /> : null}
			</Stack>
		</Row>
	);
}

const useStyles = themedStyles(({ colors, scale }) => ({
	counts: { gap: 16 * scale, height: 160 * scale },
	count: {
		alignItems: "center",
		paddingVertical: 8 * scale,
		borderRadius: 12 * scale,
		backgroundColor: colors.raised,
	},
	red: { backgroundColor: colors.lateStrip },
	figure: { lineHeight: 84 * scale },
	line: { gap: 20 * scale, height: LINE_HEIGHT * scale },
	ruled: { borderTopWidth: 1, borderColor: colors.line },
	words: { minWidth: 0, gap: 20 * scale },
	// A long title may push the customer out, but not the reason for being listed.
	cause: { minWidth: 360 * scale },
	cell: { width: 250 * scale },
	due: { width: 430 * scale },
	rounded: { borderRadius: 10 * scale },
	calm: { marginTop: 240 * scale },
}));
