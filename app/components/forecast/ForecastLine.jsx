import { useTranslation } from "react-i18next";
import { isAtRisk } from "../../../rules/forecast/risk.js";
import { useClock } from "../../hooks/common/useClock";
import { useCardForecast } from "../../hooks/forecast/useForecast";
import { useForecastWords } from "../../hooks/forecast/useForecastWords";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

/** When an open order is likely to be finished, and why. It has no colour, which is for deadlines. */
export default function ForecastLine({ card }) {
	const { t } = useTranslation();
	const forecast = useCardForecast(card);
	const { dates, reason } = useForecastWords(forecast, card.board, card.promised_at);
	const atRisk = useClock((now) => isAtRisk(forecast?.likely_at, card.promised_at, now));

	// Only a promise makes it worth naming the stages that a forecast lacks.
	if (!dates)
		return reason ? (
			<Text size="small" tone="muted">
				{card.promised_at ? reason : t("Too little history for a forecast")}
			</Text>
		) : null;

	return (
		<ListRow
			testID="forecast"
			isQuiet={!atRisk}
			icon={atRisk ? "trending-down-outline" : "analytics-outline"}
			iconTone={atRisk ? "brand" : "muted"}
			title={atRisk ? `${t("At risk")} · ${dates}` : dates}
			detail={card.hold ? `${reason}. ${t("Time on hold comes on top")}` : reason}
		/>
	);
}
