import { useCountdown } from "../../hooks/common/useClock";
import { t } from "../../locales/i18n";
import Pill from "../ui/Pill";

export const STATE_ICONS = { normal: "time-outline", soon: "alarm", late: "warning" };

/** Colour never stands alone: this gives it an icon and words. */
export default function DeadlinePill({ dueAt }) {
	const { state, span } = useCountdown(dueAt);
	const words = state === "late" ? t("{{span}} late", { span }) : t("Due in {{span}}", { span });
	return <Pill look={state} icon={STATE_ICONS[state]} label={words} />;
}
