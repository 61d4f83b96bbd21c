import { memo, useCallback, useEffect, useRef } from "react";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useDeadlineCounts } from "../../hooks/common/useClock";
import { themedStyles, useIsDesk, useTheme } from "../../hooks/theme/useTheme";
import StateCounts from "../deadlines/StateCounts";
import { layout, Row } from "../ui/Layout";
import LongList from "../ui/LongList";
import { View } from "../ui/primitives";
import Text, { Heading } from "../ui/Text";
import { DragSource, DropZone } from "./Dragging";
import OrderCard, { USUAL_CARD_HEIGHT } from "./OrderCard";

// In a narrower column the name has a line to itself.
const ONE_LINE_HEAD_FROM = 240;

export default memo(function Column({
	column,
	width,
	hasHead,
	isNear,
	emptyText,
	onDrop,
	...props
}) {
	const styles = useStyles();
	const { scale } = useTheme();
	const { stage, cards } = column;

	return (
		<View
			role="group"
			aria-label={stage.name}
			testID={`column-${stage.name}`}
			style={[styles.column, hasHead && styles.framed, { width }]}
		>
			<DropZone stageId={stage.id} onDrop={onDrop}>
				{hasHead && (
					<View style={[styles.head, width >= ONE_LINE_HEAD_FROM * scale && layout.row]}>
						<Heading lines={1}>{stage.name}</Heading>
						<Row gap="xs" style={styles.counts}>
							<ColumnCounts column={column} />
						</Row>
					</View>
				)}
				{cards.length === 0 && (
					<Text centred tone="muted" style={layout.padded}>
						{emptyText}
					</Text>
				)}
				{cards.length > 0 && isNear && <Cards column={column} {...props} />}
			</DropZone>
		</View>
	);
});

export function ColumnCounts({ column }) {
	const styles = useStyles();

	return (
		<>
			<Text tone="muted" style={styles.total}>
				{column.cards.length}
			</Text>
			<StateCounts counts={useDeadlineCounts(column.deadlines)} />
		</>
	);
}

function Cards({ column, board, openId, filterKey }) {
	const styles = useStyles();
	const list = useRef(null);
	const lastFilterKey = useRef(filterKey);

	// The most urgent of what a filter finds are at the top.
	useEffect(() => {
		if (filterKey !== lastFilterKey.current) list.current.scrollToTop({ animated: false });
		lastFilterKey.current = filterKey;
	}, [filterKey]);

	const renderCard = useCallback(
		(card) => (
			<DragSource card={card} isOn={!board.archived} style={styles.cell}>
				<OrderCard card={card} board={board} isOpen={card.id === openId} />
			</DragSource>
		),
		[board, openId, styles],
	);

	return (
		<LongList
			ref={list}
			placeKey={column.stage.id}
			items={column.cards}
			renderItem={renderCard}
			rowHeight={USUAL_CARD_HEIGHT[useIsDesk() ? "desk" : "touch"]}
			contentStyle={styles.list}
		/>
	);
}

const useStyles = themedStyles(({ colors, dark, isWide, scale, touch }) => ({
	column: { scrollSnapAlign: "start" },
	framed: {
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: dark ? colors.page : colors.raised,
	},
	head: {
		columnGap: SPACE.sm,
		paddingHorizontal: SPACE.md,
		paddingTop: SPACE.sm,
		paddingBottom: SPACE.xs,
	},
	counts: { flexGrow: 1, minHeight: SPACE.xxl * scale },
	total: { flexGrow: 1, flexShrink: 0 },
	cell: { paddingHorizontal: isWide ? 6 : SPACE.sm, paddingVertical: isWide ? 3 : SPACE.xs },
	// On a phone, the last card can scroll clear of the floating "+".
	list: { paddingBottom: isWide ? 3 : touch.main + SPACE.huge },
}));
