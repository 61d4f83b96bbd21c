import { memo, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { RADIUS, SPACE, TOUCH } from "../../constants/Theme";
import { useDeadlineCounts } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import StateCounts from "../deadlines/StateCounts";
import { layout, Row } from "../ui/Layout";
import LongList from "../ui/LongList";
import { View } from "../ui/primitives";
import Text, { Heading } from "../ui/Text";
import { DragSource, DropZone } from "./Dragging";
import OrderCard, { USUAL_CARD_HEIGHT } from "./OrderCard";

export default memo(function Column({ column, board, width, isNear, hasHead, filterKey, onDrop }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { stage, cards } = column;
	const list = useRef(null);
	// The most urgent of what a filter finds are at the top.
	useEffect(() => void list.current?.scrollToTop({ animated: false }), [filterKey]);

	const renderCard = useCallback(
		(item) => (
			<View style={styles.cell}>
				<DragSource card={item} isOn={!board.archived}>
					<OrderCard card={item} board={board} />
				</DragSource>
			</View>
		),
		[board, styles],
	);

	return (
		<View
			role="group"
			aria-label={stage.name}
			testID={`column-${stage.name}`}
			style={[styles.column, hasHead && styles.framed, { width }]}
		>
			<DropZone stageId={stage.id} onDrop={onDrop}>
				{hasHead && (
					<Row gap="xs" style={styles.head}>
						<Heading lines={2}>{stage.name}</Heading>
						<Text tone="muted" style={styles.count}>
							{cards.length}
						</Text>
						<ColumnCounts column={column} />
					</Row>
				)}
				{cards.length === 0 && (
					<Text centred tone="muted" style={layout.padded}>
						{filterKey ? t("Nothing matches") : t("No orders")}
					</Text>
				)}
				{cards.length > 0 && isNear && (
					<LongList
						ref={list}
						items={cards}
						renderItem={renderCard}
						rowHeight={USUAL_CARD_HEIGHT}
						contentStyle={styles.list}
					/>
				)}
			</DropZone>
		</View>
	);
});

export const ColumnCounts = ({ column }) => (
	<StateCounts counts={useDeadlineCounts(column.deadlines)} />
);

const useStyles = themedStyles(({ colors, dark }) => ({
	column: { scrollSnapAlign: "start" },
	framed: {
		borderRadius: RADIUS.xl,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: dark ? colors.page : colors.raised,
	},
	head: { minHeight: TOUCH.other, paddingHorizontal: SPACE.md },
	count: { flexGrow: 1, flexShrink: 0, paddingHorizontal: SPACE.xs },
	cell: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
	// The last card can scroll clear of the floating "+".
	list: { paddingBottom: 88 },
}));
