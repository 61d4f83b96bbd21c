// A letter of the Ionicons font. The library's own component waits for the font in each icon, and so
// draws every one of them twice.
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/theme/useTheme";
import { Text } from "./primitives";

/** A browser swaps the font in when it comes. A phone has to wait for it before drawing. */
export const loadIconFont = () => Ionicons.loadFont().catch(() => {});

/** An icon with no `label` stands beside words or in a named control, so screen readers skip it. */
export default function Icon({ name, label, size = 20, tone = "muted" }) {
	const { colors, scale } = useTheme();

	return (
		<Text
			{...asPicture(label)}
			allowFontScaling={false}
			style={styleOf(Math.round(size * scale), colors[tone])}
		>
			{name in Ionicons.glyphMap && String.fromCodePoint(Ionicons.glyphMap[name])}
		</Text>
	);
}

export const asPicture = (label) =>
	label ? { role: "img", "aria-label": label } : { "aria-hidden": true };

const sheets = {};

function styleOf(size, color) {
	const sheet = (sheets[size + color] ??= StyleSheet.create({
		icon: {
			width: size,
			fontFamily: Ionicons.getFontFamily(),
			fontSize: size,
			fontWeight: "400",
			color,
			userSelect: "none",
		},
	}));
	return sheet.icon;
}
