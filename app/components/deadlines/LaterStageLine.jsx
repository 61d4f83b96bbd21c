import { deadlineState } from "../../../rules/deadlines.js";
import { useAtCrossings } from "../../hooks/useClock";
import { formatSpan } from "../../locales/format";
import { t } from "../../locales/i18n";
import Text from "../ui/Text";

/** A later stage never colours a card. One that is in trouble gets this neutral line. */
export default function LaterStageLine({ stage, dueAt }) {
	const line = useAtCrossings(dueAt, (now) => {
		const state = deadlineState(dueAt, now);
		if (state === "normal") return null;
		const details = { stage, span: formatSpan(now, dueAt) };
		return state === "late"
			? t("{{stage}} was due {{span}} ago", details)
			: t("{{stage}} is due in {{span}}", details);
	});
	return line ? (
		<Text size="small" tone="muted">
			{line}
		</Text>
	) : null;
}
