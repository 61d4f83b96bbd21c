import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { Row, Stack } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/**
 * A bar chart whose `bars` are `{ key, label, value, words, isMuted, onPress }`. `scale` is the
 * value of a full bar, for charts that are read against each other.
 */
export default function Bars({ bars, scale = Math.max(...bars.map(({ value }) => value)) }) {
	const styles = useStyles();

	return (
		<Stack gap="none">
			{bars.map(({ key, label, value, words, isMuted, onPress }) => (
				<Touchable key={key} label={`${label}: ${words}`} style={styles.row} onPress={onPress}>
					<Row>
						<Text grow lines={1}>
							{label}
						</Text>
						<Text bold>{words}</Text>
					</Row>
					<View
						style={[
							styles.bar,
							isMuted && styles.muted,
							{ width: `${(100 * value) / (scale || 1)}%` },
						]}
					/>
				</Touchable>
			))}
		</Stack>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	row: { minHeight: touch.other + SPACE.xs, justifyContent: "center", gap: 2 },
	bar: { height: 10, minWidth: 3, borderRadius: RADIUS.sm, backgroundColor: colors.brand },
	muted: { backgroundColor: colors.edge },
}));
