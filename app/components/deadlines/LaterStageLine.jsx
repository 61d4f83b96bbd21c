import { useCountdown, useDeadlineState } from "../../hooks/common/useClock";
import { t } from "../../locales/i18n";
import Text from "../ui/Text";

/** A later stage never colours a card. One that is in trouble gets this neutral line. */
export default function LaterStageLine(props) {
	return useDeadlineState(props.dueAt) !== "normal" && <Line {...props} />;
}

function Line({ stage, dueAt }) {
	const { state, span } = useCountdown(dueAt);
	return (
		<Text size="small" tone="muted" lines={1}>
			{state === "late"
				? t("{{stage}} was due {{span}} ago", { stage, span })
				: t("{{stage}} is due in {{span}}", { stage, span })}
		</Text>
	);
}
