import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SPACE } from "../../constants/Theme";
import { useIsWide, useTheme } from "../../hooks/theme/useTheme";
import Chip from "../ui/Chip";
import { layout } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Column, { ColumnCounts } from "./Column";

const PEEK = 44;
const NARROWEST = 200;
const WIDEST = 380;

// The columns in view are drawn first, and this many on each side once those have been painted.
const AROUND = 5;
const FIRST_PAINT = 500;

/** All columns side by side, or on a phone one at a time under a strip of their names. */
export default function Columns({ columns, ...props }) {
	const isWide = useIsWide();
	const { scale } = useTheme();
	const screen = useWindowDimensions().width;
	const pager = useRef(null);
	const [leftmost, setLeftmost] = useState(0);
	const [reach, setReach] = useState(0);
	useEffect(() => {
		const timer = setTimeout(() => startTransition(() => setReach(AROUND)), FIRST_PAINT);
		return () => clearTimeout(timer);
	}, []);

	const gap = isWide ? SPACE.sm : 0;
	const share = (screen - 2 * SPACE.lg + gap) / columns.length - gap;
	const width = isWide
		? Math.floor(Math.min(WIDEST, Math.max(NARROWEST * scale, share)))
		: screen - PEEK;
	const inView = Math.ceil(screen / (width + gap));
	const current = Math.min(leftmost, columns.length - 1);

	// Turning the phone changes the columns' width, and the same stage has to stay in view.
	const showCurrent = useEffectEvent(
		() => current > 0 && pager.current.scrollTo({ x: current * (width + gap), animated: false }),
	);
	useEffect(() => void showCurrent(), [width]);

	return (
		<>
			{!isWide && (
				<StageStrip
					columns={columns}
					current={current}
					onPick={(index) => pager.current.scrollTo({ x: index * width, animated: false })}
				/>
			)}
			<ScrollView
				ref={pager}
				horizontal
				tabIndex={0}
				snapToInterval={isWide ? undefined : width}
				decelerationRate="fast"
				showsHorizontalScrollIndicator={isWide}
				keyboardShouldPersistTaps="handled"
				scrollEventThrottle={32}
				onScroll={({ nativeEvent }) =>
					setLeftmost(Math.round(nativeEvent.contentOffset.x / (width + gap)))
				}
				style={[layout.grow, !isWide && styles.pager]}
				contentContainerStyle={isWide ? styles.wide : styles.narrow}
			>
				{columns.map((column, index) => (
					<Column
						key={column.stage.id}
						column={column}
						width={width}
						hasHead={isWide}
						isNear={index >= current - reach && index < current + inView + reach}
						{...props}
					/>
				))}
			</ScrollView>
		</>
	);
}

function StageStrip({ columns, current, onPick }) {
	const { t } = useTranslation();
	const strip = useRef(null);
	const offsets = useRef([]);
	const reveal = (index) =>
		strip.current?.scrollTo({ x: Math.max(0, (offsets.current[index] ?? 0) - 2 * PEEK) });
	useEffect(() => void reveal(current), [current]);
	function place(index, { x }) {
		offsets.current[index] = x;
		if (index === current) reveal(index);
	}

	return (
		<ScrollView
			ref={strip}
			horizontal
			role="tablist"
			aria-label={t("Stages")}
			showsHorizontalScrollIndicator={false}
			style={styles.strip}
			contentContainerStyle={styles.chips}
		>
			{columns.map((column, index) => (
				<View
					key={column.stage.id}
					onLayout={({ nativeEvent }) => place(index, nativeEvent.layout)}
				>
					<Chip
						role="tab"
						label={column.stage.name}
						isOn={index === current}
						style={styles.chip}
						onPress={() => onPick(index)}
					>
						<Text tone="muted" style={styles.count}>
							{column.cards.length}
						</Text>
						<ColumnCounts column={column} />
					</Chip>
				</View>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	pager: { scrollSnapType: "x mandatory", scrollPaddingLeft: SPACE.sm },
	wide: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
	narrow: { paddingLeft: SPACE.sm, paddingRight: PEEK - SPACE.sm },
	strip: { flexGrow: 0, flexShrink: 0 },
	chip: { maxWidth: 280 },
	count: { flexShrink: 0 },
	chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
