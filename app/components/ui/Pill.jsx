import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "./Icon";
import { View } from "./primitives";
import Text from "./Text";

// Late is filled and due soon is outlined, so that the two differ without colour too.
const TONES = { normal: "muted", soon: "soon", late: "onLate", brand: "brand", good: "good" };

export default function Pill({ look = "normal", icon, label, ...props }) {
	const styles = useStyles();
	return (
		<View style={[styles.pill, styles[look]]} {...props}>
			{icon ? <Icon name={icon} size={14} tone={TONES[look]} /> : null}
			<Text size="small" bold tone={TONES[look]}>
				{label}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		maxWidth: "100%",
		paddingHorizontal: SPACE.sm,
		paddingVertical: 2,
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.raised,
		backgroundColor: colors.raised,
	},
	soon: { borderColor: colors.soonStrip, backgroundColor: colors.soonTint },
	late: { borderColor: colors.lateStrip, backgroundColor: colors.lateStrip },
	brand: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
}));
