import { useCountdown } from "../../hooks/common/useClock";
import { t } from "../../locales/i18n";
import Pill from "../ui/Pill";

export const STATE_ICONS = { normal: "time-outline", soon: "alarm", late: "warning" };

export const describeCountdown = ({ state, span }) =>
	state === "late" ? t("{{span}} late", { span }) : t("Due in {{span}}", { span });

/** Colour never stands alone: this gives it an icon and words. */
export default function DeadlinePill({ dueAt }) {
	const countdown = useCountdown(dueAt);
	const { state } = countdown;

	return <Pill look={state} icon={STATE_ICONS[state]} label={describeCountdown(countdown)} />;
}
