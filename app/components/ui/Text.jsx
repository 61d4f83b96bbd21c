import { themedStyles } from "../../hooks/theme/useTheme";
import { Text as NativeText } from "./primitives";

const TONES = ["text", "muted", "brand", "onBrand", "good", "soon", "onSoon", "late", "onLate"];

export default function Text({
	size = "body",
	tone = "text",
	bold,
	centred,
	grow,
	lines,
	style,
	...props
}) {
	const styles = useStyles();
	return (
		<NativeText
			numberOfLines={lines}
			style={[
				styles[size],
				styles[tone],
				bold && styles.bold,
				centred && styles.centred,
				grow && styles.grow,
				style,
			]}
			{...props}
		/>
	);
}

export const Heading = ({ level = 2, ...props }) => (
	<Text role="heading" aria-level={level} size="lead" bold {...props} />
);

const useStyles = themedStyles(({ colors, type }) => ({
	...Object.fromEntries(
		Object.entries(type).map(([name, fontSize]) => [
			name,
			{ fontSize, lineHeight: Math.round(fontSize * 1.35), flexShrink: 1, minWidth: 0 },
		]),
	),
	...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
	bold: { fontWeight: "700" },
	centred: { textAlign: "center" },
	grow: { flex: 1 },
}));
