import { useTranslation } from "react-i18next";
import { boardPages } from "../../../rules/wall.js";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { useTurningPage } from "../../hooks/wall/useWall";
import { Row, Stack } from "../ui/Layout";
import Text, { Heading } from "../ui/Text";
import { PageNumber, WallDeadline } from "./WallParts";

const CARD = { width: 440, height: 176, gap: 14 };
// The head, the stages' names, the foot and the margins.
const TAKEN = { width: 96, height: 270 };

/** Whole boards, a few stages and a few orders at a time. */
export default function WallBoards({ wall }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { room } = useTheme();

	const fit = {
		across: Math.floor((room.width - TAKEN.width) / CARD.width),
		down: Math.floor((room.height - TAKEN.height) / (CARD.height + CARD.gap)),
	};
	const pages = wall.boards.flatMap((board) => boardPages(board, fit));
	const page = useTurningPage(pages.length);
	const { name = t("This display's boards were archived"), columns = [] } = pages[page] ?? {};

	return (
		<>
			<Row grow style={styles.columns}>
				{columns.map((column) => (
					<Stack grow key={column.id} style={styles.column}>
						<Row style={styles.stage}>
							<Heading grow size="heading" tone="brand" lines={1}>
								{column.name}
							</Heading>
							<Text bold size="heading" tone="muted">
								{column.total}
							</Text>
						</Row>
						{column.orders.map((order) => (
							<Card key={order.number} order={order} />
						))}
					</Stack>
				))}
			</Row>

			<Row>
				<Text grow bold size="small" lines={1}>
					{name}
				</Text>
				<PageNumber page={page} count={pages.length} />
			</Row>
		</>
	);
}

function Card({ order }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const notes = [
		order.hold && t("On hold"),
		order.at_risk && t("At risk"),
		order.rush && t("Rush"),
		order.holder,
		order.customer,
	];

	return (
		<Stack gap="none" testID={`order-${order.number}`} style={styles.card}>
			<Stack grow gap="none" style={styles.words}>
				<Text bold lines={1}>{`#${order.number} ${order.title}`}</Text>
				<Text size="small" tone="muted" lines={1}>
					{notes.filter(Boolean).join(" · ")}
				</Text>
			</Stack>
			{order.due_at ? <WallDeadline dueAt={order.due_at} /> : null}
		</Stack>
	);
}

const useStyles = themedStyles(({ colors, scale }) => ({
	columns: { alignItems: "stretch", gap: CARD.gap * scale },
	column: { minWidth: 0, gap: CARD.gap * scale },
	stage: { height: 72 * scale, paddingHorizontal: 16 * scale },
	card: {
		height: CARD.height * scale,
		overflow: "hidden",
		borderRadius: 12 * scale,
		backgroundColor: colors.raised,
	},
	words: { paddingHorizontal: 16 * scale, paddingTop: 10 * scale },
}));
