import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import StateCounts from "../deadlines/StateCounts";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const NONE = { normal: 0, soon: 0, late: 0, all: 0 };

export const largestLoad = (counts) => Math.max(...[...counts.values()].map(({ all }) => all));

/** Red, amber and normal orders on a scale that ends at `most`. */
export default function LoadBar({ label, counts = NONE, most, onPress }) {
	const styles = useStyles();
	return (
		<Touchable testID={`load-${label}`} style={styles.line} onPress={onPress}>
			<Row gap="xs">
				<Text grow lines={1}>
					{label}
				</Text>
				<StateCounts counts={counts} />
				<Text bold style={styles.total}>
					{counts.all}
				</Text>
			</Row>
			<View style={styles.track}>
				{["late", "soon", "normal"].map((state) =>
					counts[state] ? (
						<View
							key={state}
							style={[styles[state], { width: `${(100 * counts[state]) / most}%` }]}
						/>
					) : null,
				)}
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	line: { justifyContent: "center", gap: SPACE.xs, minHeight: touch.other },
	total: { minWidth: 28, flexShrink: 0, textAlign: "right" },
	track: {
		flexDirection: "row",
		gap: 2,
		height: 12,
		overflow: "hidden",
		borderRadius: RADIUS.sm,
		backgroundColor: colors.raised,
	},
	late: { flexShrink: 1, backgroundColor: colors.lateStrip },
	soon: { flexShrink: 1, backgroundColor: colors.soonStrip },
	normal: { flexShrink: 1, backgroundColor: colors.edge },
}));
