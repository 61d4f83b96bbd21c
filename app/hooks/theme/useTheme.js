import { createContext, use, useMemo } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";

import { buildTheme, DESK_FROM, WIDE_FROM } from "../../constants/Theme";
import { environment } from "../../services/device/environment";
import { usePreferences } from "../../stores/usePreferences";

export const ThemeContext = createContext(null);

export const useTheme = () => use(ThemeContext);

/** The theme that the device and the user's settings ask for. Components read it by useTheme. */
export function useAppTheme() {
	const chosen = usePreferences((preferences) => preferences.theme);
	const textSize = usePreferences((preferences) => preferences.textSize);
	const device = useColorScheme() === "light" ? "light" : "dark";
	const mode = chosen === "system" ? device : chosen;

	const { width } = useWindowDimensions();
	const isWide = width >= WIDE_FROM;
	const isDesk = width >= DESK_FROM;

	return useMemo(
		() => buildTheme({ mode, textSize, isWide, isDesk, hasMouse: environment.hasMouse }),
		[mode, textSize, isWide, isDesk],
	);
}

/** Gives a hook for styles that are made once for each theme. */
export function themedStyles(describe) {
	const sheets = new WeakMap();
	function sheetFor(theme) {
		if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
		return sheets.get(theme);
	}
	return function useStyles() {
		return sheetFor(useTheme());
	};
}

/** A tablet or wider: the tabs are in a top bar, and a board shows several columns. */
export const useIsWide = () => useTheme().isWide;

/** There is room for an order beside its board, for tables and for forms in columns. */
export const useIsDesk = () => useTheme().isDesk;
