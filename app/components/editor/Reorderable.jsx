import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { RADIUS, SPACE, TOUCH } from "../../constants/Theme";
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
			<Row gap="none" style={styles.head}>
				<GestureDetector gesture={drag}>
					<View collapsable={false} testID={`drag-${name}`} style={styles.handle}>
						<Icon name="reorder-three" size={26} />
					</View>
				</GestureDetector>
				{head}
			</Row>
			{body}
			<Row gap="none">
				<View style={layout.grow}>{tools}</View>
				<IconButton
					icon="arrow-up"
					tone="muted"
					label={t("Move {{name}} up", { name })}
					disabled={!onUp}
					onPress={onUp}
				/>
				<IconButton
					icon="arrow-down"
					tone="muted"
					label={t("Move {{name}} down", { name })}
					disabled={!onDown}
					onPress={onDown}
				/>
				<IconButton
					icon="trash-outline"
					tone="muted"
					label={t("Delete {{name}}", { name })}
					disabled={!onDelete}
					onPress={onDelete}
				/>
			</Row>
		</Stack>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: {
		padding: SPACE.sm,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	lifted: { zIndex: 1, borderColor: colors.brand, boxShadow: `0 6px 20px ${colors.backdrop}` },
	head: { alignItems: "flex-start" },
	handle: {
		width: TOUCH.other,
		height: TOUCH.other,
		alignItems: "center",
		justifyContent: "center",
		cursor: "pointer",
	},
}));
