import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { View } from "../ui/primitives";
import { Tab } from "../ui/TabStrip";
import { ColumnCounts } from "./Column";

// How much of the stages before the current one stays in view.
const LEAD_IN = 88;

/** A phone's tabs for the columns, which follow as those are swiped. */
export default function StageStrip({ columns, current, onPick }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const strip = useRef(null);
	const offsets = useRef([]);

	const reveal = (index) =>
		strip.current?.scrollTo({ x: Math.max(0, (offsets.current[index] ?? 0) - LEAD_IN) });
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
			contentContainerStyle={styles.tabs}
		>
			{columns.map((column, index) => (
				<View
					key={column.stage.id}
					onLayout={({ nativeEvent }) => place(index, nativeEvent.layout)}
				>
					<Tab
						label={column.stage.name}
						isOn={index === current}
						style={styles.tab}
						onPress={() => onPick(index)}
					>
						<ColumnCounts column={column} />
					</Tab>
				</View>
			))}
		</ScrollView>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.line },
	tabs: { paddingHorizontal: SPACE.xs },
	tab: { maxWidth: 280 },
}));
