import { RADIUS } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { asPicture } from "./Icon";
import Text from "./Text";

function initialsOf(name) {
	const words = name.split(/\s+/);
	return [words[0], ...words.slice(1).slice(-1)].map((word) => [...word][0].toUpperCase()).join("");
}

/** Screen readers skip it, unless it `isAlone`, with no name written beside it. */
export default function Avatar({ name, size = "small", isAlone }) {
	const styles = useStyles();

	return (
		<Text
			{...asPicture(isAlone && name)}
			bold
			centred
			tone="brand"
			size={size === "large" ? "body" : "tiny"}
			style={[styles.avatar, styles[size]]}
		>
			{initialsOf(name)}
		</Text>
	);
}

const circle = (size) => ({ width: size, height: size, lineHeight: size });

const useStyles = themedStyles(({ colors, scale }) => ({
	avatar: {
		flexShrink: 0,
		overflow: "hidden",
		borderRadius: RADIUS.round,
		backgroundColor: colors.brandTint,
	},
	tiny: circle(Math.round(22 * scale)),
	small: circle(Math.round(28 * scale)),
	large: circle(Math.round(40 * scale)),
}));
