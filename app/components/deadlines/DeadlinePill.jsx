import { deadlineState } from "../../../rules/deadlines.js";
import { useAtCrossings, useDeadlineState } from "../../hooks/useClock";
import { formatSpan } from "../../locales/format";
import { t } from "../../locales/i18n";
import Pill from "../ui/Pill";

export const STATE_ICONS = { normal: "time-outline", soon: "alarm", late: "warning" };

/** Colour never stands alone: this gives it an icon and words. */
export default function DeadlinePill({ dueAt }) {
	const state = useDeadlineState(dueAt);
	const words = useAtCrossings(dueAt, (now) => {
		const span = formatSpan(now, dueAt);
		return deadlineState(dueAt, now) === "late"
			? t("{{span}} late", { span })
			: t("Due in {{span}}", { span });
	});
	return <Pill look={state} icon={STATE_ICONS[state]} label={words} />;
}
