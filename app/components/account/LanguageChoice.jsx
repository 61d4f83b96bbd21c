import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../../locales/i18n";
import { showProblem } from "../../stores/useOverlays";
import { setPreferences } from "../../stores/usePreferences";
import { ChipChoice } from "../ui/Chip";

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

export default function LanguageChoice() {
	const { t, i18n } = useTranslation();
	const choose = (language) =>
		setPreferences({ language }).catch(() => showProblem({ reason: "offline" }));
	return (
		<ChipChoice label={t("Language")} options={OPTIONS} value={i18n.language} onChange={choose} />
	);
}
