import { inZone } from "../../../rules/zones.js";
import { useDaysUntil, useDeadlineState } from "../../hooks/common/useClock";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { t } from "../../locales/i18n";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";

/** An open order's promise has words of its own, and never a colour. */
export default function PromiseWords({ card, tone }) {
	if (!card.promised_at || card.status !== "open") return null;
	return <Words promisedAt={card.promised_at} tone={tone} />;
}

function Words({ promisedAt, tone }) {
	const { zone } = useWorkshop();
	const daysAhead = useDaysUntil(promisedAt, zone);
	const isMissed = useDeadlineState(promisedAt) === "late";

	if (isMissed) {
		return (
			<Row gap="xs">
				<Icon name="flag" size={13} tone={tone ?? "text"} />
				<Text bold size="small" lines={1} tone={tone}>
					{t("Promise missed")}
				</Text>
			</Row>
		);
	}
	return (
		<Text size="small" lines={1} tone={tone ?? "muted"}>
			{describePromise(promisedAt, daysAhead, zone)}
		</Text>
	);
}

function describePromise(promisedAt, daysAhead, zone) {
	if (daysAhead === 0) return t("Promised today");

	const day = inZone(promisedAt, zone).format(daysAhead < 7 ? "ddd" : t("D MMM"));
	return t("Promised {{day}}", { day });
}
