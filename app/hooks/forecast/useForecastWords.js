import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { dayOf, daysBetween, inZone } from "../../../rules/zones.js";
import { useToday } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";

/** A `forecast` in words, as `{ dates, reason }`. Without dates, the reason says why there are none. */
export function useForecastWords(forecast, board, promisedAt) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const today = useToday(zone);

	if (!forecast) return {};

	if (!forecast.likely_at) {
		const stages = forecast.unknown_stage_ids.map((id) => stageName(board, id)).join(", ");
		return {
			reason:
				stages &&
				t("No forecast yet. No order has been through {{stages}}, and no usual hours are set.", {
					stages,
				}),
		};
	}

	// The hour is said only where it is what misses the promise.
	function say(instant) {
		const day = dayOf(instant, zone);
		const format = daysBetween(today, day) < 7 ? "ddd" : t("ddd D MMM");
		const words = day === today ? t("today") : inZone(instant, zone).format(format);

		const isLaterThatDay = promisedAt && instant > promisedAt && day === dayOf(promisedAt, zone);
		return isLaterThatDay ? `${words} ${inZone(instant, zone).format("HH:mm")}` : words;
	}

	const [likely, safe] = [forecast.likely_at, forecast.safe_at].map(say);

	return {
		dates:
			likely === safe
				? t("Likely {{likely}}", { likely })
				: t("Likely {{likely}}, safe by {{safe}}", { likely, safe }),
		reason: t("It will wait longest in {{stage}}", {
			stage: stageName(board, forecast.longest_stage_id),
		}),
	};
}
