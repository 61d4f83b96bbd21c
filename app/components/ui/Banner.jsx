import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Button from "./Button";
import Icon from "./Icon";
import { Row } from "./Layout";
import Text from "./Text";

const LOOKS = {
	info: { icon: "information-circle-outline", tone: "brand" },
	error: { icon: "alert-circle-outline", tone: "late" },
};

/** A line that stands out, with an `action` of `{ label, onPress }`. Without `text` it is nothing. */
export default function Banner({ look = "info", icon, text, action, trailing }) {
	const styles = useStyles();
	if (!text) return null;
	return (
		<Row role={look === "error" ? "alert" : "status"} style={[styles.banner, styles[look]]}>
			<Icon name={icon ?? LOOKS[look].icon} tone={LOOKS[look].tone} />
			<Text grow size="small" style={styles.text}>
				{text}
			</Text>
			{action ? <Button kind="quiet" style={styles.action} {...action} /> : null}
			{trailing}
		</Row>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	banner: {
		paddingLeft: SPACE.md,
		paddingRight: SPACE.xs,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
	},
	text: { paddingVertical: SPACE.md, paddingRight: SPACE.xs },
	action: { maxWidth: "45%" },
	info: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
	error: { borderColor: colors.late, backgroundColor: colors.card },
}));
