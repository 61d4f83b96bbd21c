import { createContext, use, useMemo } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";

import { buildTheme, WIDE_FROM } from "../../constants/Theme";
import { usePreferences } from "../../stores/usePreferences";

export const ThemeContext = createContext(null);

export const useTheme = () => use(ThemeContext);

/** The theme that the device and the user's settings ask for. Components read it by useTheme. */
export function useAppTheme() {
	const chosen = usePreferences((preferences) => preferences.theme);
	const textSize = usePreferences((preferences) => preferences.textSize);
	const device = useColorScheme() === "light" ? "light" : "dark";
	const mode = chosen === "system" ? device : chosen;
	return useMemo(() => buildTheme(mode, textSize), [mode, textSize]);
}

/** Gives a hook for styles that are made once for each theme. */
export function themedStyles(describe) {
	const sheets = new WeakMap();
	function sheetFor(theme) {
		if (!sheets.has(theme.type)) sheets.set(theme.type, StyleSheet.create(describe(theme)));
		return sheets.get(theme.type);
	}
	return function useStyles() {
		return sheetFor(useTheme());
	};
}

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
