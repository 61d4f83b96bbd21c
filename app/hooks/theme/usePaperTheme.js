import { useMemo } from "react";
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { useTheme } from "./useTheme";

/** The app's theme for a component of Paper. A provider would put Paper into the board page's script. */
export function usePaperTheme() {
	const { dark, colors } = useTheme();
	return useMemo(() => paperTheme(dark ? MD3DarkTheme : MD3LightTheme, colors), [dark, colors]);
}

const paperTheme = (base, palette) => ({
	...base,
	// A press shows its result at once.
	animation: { scale: 0 },
	colors: {
		...base.colors,
		primary: palette.brand,
		onPrimary: palette.onBrand,
		primaryContainer: palette.brandTint,
		onPrimaryContainer: palette.brand,
		background: palette.page,
		onBackground: palette.text,
		surface: palette.card,
		onSurface: palette.text,
		surfaceVariant: palette.line,
		onSurfaceVariant: palette.muted,
		outline: palette.edge,
		outlineVariant: palette.line,
		backdrop: palette.backdrop,
		error: palette.late,
		elevation: Object.fromEntries(
			Object.keys(base.colors.elevation).map((level) => [level, palette.card]),
		),
	},
});
