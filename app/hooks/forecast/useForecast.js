import { useEffect, useState } from "react";
import { MINUTE } from "../../../rules/time.js";
import { forecastService } from "../../services/forecasts";
import { useClock } from "../common/useClock";

const RENEWAL = 15 * MINUTE;

/** An open order's forecast, or null until there is an answer. */
export const useCardForecast = (card) =>
	useAnswer([card.id, card.version, card.at_risk, card.board.version], forecastService.ofCard);

/** The same for an order that would start on `route` now. */
export const useRouteForecast = (board, route) =>
	useAnswer([board.id, route.map(({ id }) => id), board.version], forecastService.ofRoute);

/** A forecast goes out of date by itself, so none is kept on the device, and offline there is none. */
function useAnswer(question, ask) {
	const key = JSON.stringify(question);
	const period = useClock((now) => Math.floor(now / RENEWAL));
	const [answer, setAnswer] = useState(null);

	useEffect(() => {
		let isCurrent = true;
		const settle = (forecast) => isCurrent && setAnswer(forecast);
		ask(...JSON.parse(key)).then(settle, () => settle(null));

		return () => void (isCurrent = false);
	}, [key, period, ask]);

	return answer;
}
