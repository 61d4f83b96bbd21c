import { t } from "../../locales/i18n";
import { useLanguage } from "../../stores/usePreferences";

/** The `label` and `icon` of each concern in rules/standing.js. Only deadlines have a `tone`. */
export function useConcernWords() {
	useLanguage();

	return {
		late: { label: t("Late"), icon: "warning", tone: "late" },
		soon: { label: t("Due soon"), icon: "alarm", tone: "soon" },
		behind: { label: t("Behind"), icon: "flag" },
		risk: { label: t("At risk"), icon: "trending-down-outline" },
		today: { label: t("Due today"), icon: "today-outline" },
		unheld: { label: t("Held by nobody"), icon: "person-outline" },
		hold: { label: t("On hold"), icon: "hand-left" },
		rush: { label: t("Rush"), icon: "flash" },
		rework: { label: t("Rework"), icon: "arrow-undo" },
	};
}
