import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/theme/useTheme";

/** What the browser draws itself: scroll bars, the page behind the app, and its language. */
export default function SystemBars() {
	const { dark, colors } = useTheme();
	const { language } = useTranslation().i18n;

	// Before any list measures its rows, as a change of these restyles the whole page.
	useLayoutEffect(() => {
		Object.assign(document.documentElement.style, {
			colorScheme: dark ? "dark" : "light",
			background: colors.page,
		});
		document.documentElement.lang = language;
	}, [dark, colors, language]);
	return <meta name="theme-color" content={colors.page} />;
}
