import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SPACE } from "../../constants/Theme";
import { useStagePager } from "../../hooks/board/useStagePager";
import { useOpenCardId } from "../../hooks/shell/useOpenCardId";
import { useTheme } from "../../hooks/theme/useTheme";
import { layout } from "../ui/Layout";
import Column from "./Column";
import { useScrollAtEdges } from "./Dragging";
import StageStrip from "./StageStrip";

const PEEK = 36;
const NARROWEST = { desk: 220, tablet: 280 };
const WIDEST = 380;

// The columns in view are drawn first, and this many on each side once those have been painted.
const AROUND = 5;
const FIRST_PAINT = 500;

/** All columns side by side, or on a phone one at a time under a strip of their names. */
export default function Columns({ columns, filterKey, ...props }) {
	const { t } = useTranslation();
	const { isWide, isDesk, scale } = useTheme();
	const screen = useWindowDimensions().width;
	const openId = useOpenCardId();
	const reach = useReach();

	const narrowest = NARROWEST[isDesk ? "desk" : "tablet"] * scale;
	const share = (screen - 2 * SPACE.lg + SPACE.sm) / columns.length - SPACE.sm;
	const width = isWide ? Math.floor(Math.min(WIDEST, Math.max(narrowest, share))) : screen - PEEK;
	const step = isWide ? width + SPACE.sm : width;
	const inView = Math.ceil(screen / step);

	const { pager, current, showColumn, ...listeners } = useStagePager({ columns, step, filterKey });
	useScrollAtEdges(pager);

	const hasMatches = columns.some(({ cards }) => cards.length > 0);
	const whenFiltered = hasMatches ? t("None in this stage") : t("Nothing matches");

	return (
		<>
			{!isWide && <StageStrip columns={columns} current={current} onPick={showColumn} />}
			<ScrollView
				ref={pager}
				horizontal
				tabIndex={0}
				snapToInterval={isWide ? undefined : width}
				decelerationRate="fast"
				showsHorizontalScrollIndicator={isWide}
				keyboardShouldPersistTaps="handled"
				scrollEventThrottle={32}
				style={[layout.grow, !isWide && styles.pager]}
				contentContainerStyle={isWide ? styles.wide : styles.narrow}
				{...listeners}
			>
				{columns.map((column, index) => (
					<Column
						key={column.stage.id}
						column={column}
						width={width}
						hasHead={isWide}
						isNear={index >= current - reach && index < current + inView + reach}
						openId={column.cards.some(({ id }) => id === openId) ? openId : null}
						filterKey={filterKey}
						emptyText={filterKey ? whenFiltered : t("No orders")}
						{...props}
					/>
				))}
			</ScrollView>
		</>
	);
}

function useReach() {
	const [reach, setReach] = useState(0);

	useEffect(() => {
		const timer = setTimeout(() => startTransition(() => setReach(AROUND)), FIRST_PAINT);
		return () => clearTimeout(timer);
	}, []);

	return reach;
}

const styles = StyleSheet.create({
	pager: { scrollSnapType: "x mandatory", scrollPaddingLeft: SPACE.sm },
	wide: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
	narrow: { paddingLeft: SPACE.sm, paddingRight: PEEK - SPACE.sm, paddingTop: SPACE.xs },
});
