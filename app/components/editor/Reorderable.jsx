import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { IconButton } from "../ui/Button";
import Icon from "../ui/Icon";
import { layout, Row, Stack } from "../ui/Layout";
import { View } from "../ui/primitives";

function moved(items, from, to) {
	const others = items.filter((_, index) => index !== from);
	return [...others.slice(0, to), items[from], ...others.slice(to)];
}

/**
 * Rows that are put in order by dragging their handle or by buttons. `renderRow(item, index)`
 * gives `{ name, head, body, tools, onDelete }`.
 */
export default function Reorderable({ items, onChange, renderRow }) {
	const heights = useRef({});

	// A browser reports a row's size but not its moves, so places are worked out from the heights.
	function drop(from, distance) {
		const spans = items.map(({ key }) => heights.current[key] + SPACE.sm);
		const middleOf = (index) =>
			spans.slice(0, index).reduce((sum, span) => sum + span, spans[index] / 2);
		const above = items.filter(
			(_, index) =>
				index !== from &&
				middleOf(index) < middleOf(from) + distance + (Math.sign(distance) * spans[from]) / 2,
		);
		onChange(moved(items, from, above.length));
	}

	return (
		<Stack gap="sm">
			{items.map((item, index) => (
				<ReorderableRow
					key={item.key}
					{...renderRow(item, index)}
					onHeight={(height) => (heights.current[item.key] = height)}
					onDrop={(distance) => drop(index, distance)}
					onUp={index > 0 && (() => onChange(moved(items, index, index - 1)))}
					onDown={index < items.length - 1 && (() => onChange(moved(items, index, index + 1)))}
				/>
			))}
		</Stack>
	);
}

function ReorderableRow({ name, head, body, tools, onHeight, onDrop, onUp, onDown, onDelete }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [offset, setOffset] = useState(0);

	const drag = Gesture.Pan()
		.withTestId(`drag-${name}`)
		.runOnJS(true)
		.minDistance(2)
		.onUpdate(({ translationY }) => setOffset(translationY))
		.onEnd(({ translationY }, isComplete) => isComplete && onDrop(translationY))
		.onFinalize(() => setOffset(0));

	return (
		<Stack
			gap="xs"
			style={[styles.row, offset !== 0 && [styles.lifted, { transform: [{ translateY: offset }] }]]}
			onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
		>
			<Row wrap gap="xs" style={layout.fromTop}>
				<Row gap="xs" style={styles.head}>
					<GestureDetector gesture={drag}>
						<View collapsable={false} testID={`drag-${name}`} style={styles.handle}>
							<Icon name="reorder-three" size={26} />
						</View>
					</GestureDetector>
					{head}
				</Row>
				<Row gap="none" style={styles.tools}>
					<Row grow>{tools}</Row>
					<RowButton icon="arrow-up" label={t("Move {{name}} up", { name })} onPress={onUp} />
					<RowButton icon="arrow-down" label={t("Move {{name}} down", { name })} onPress={onDown} />
					<RowButton
						icon="trash-outline"
						label={t("Delete {{name}}", { name })}
						onPress={onDelete}
					/>
				</Row>
			</Row>
			{body}
		</Stack>
	);
}

/** Without `onPress` it only looks and sounds disabled, as a disabled button would drop the focus. */
function RowButton({ onPress, ...props }) {
	const styles = useStyles();

	return (
		<View style={!onPress && styles.unavailable}>
			<IconButton
				tone="muted"
				aria-disabled={!onPress}
				onPress={() => onPress && onPress()}
				{...props}
			/>
		</View>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	row: {
		padding: SPACE.sm,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	lifted: { zIndex: 1, borderColor: colors.brand, boxShadow: `0 6px 20px ${colors.backdrop}` },
	head: { flexBasis: 280, flexGrow: 3, flexShrink: 1, alignItems: "flex-start" },
	tools: { flexBasis: 240, flexGrow: 1, flexShrink: 1 },
	unavailable: { opacity: 0.4 },
	handle: {
		width: touch.other,
		height: touch.other,
		alignItems: "center",
		justifyContent: "center",
		cursor: "pointer",
	},
}));
