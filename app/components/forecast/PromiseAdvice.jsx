import { useTranslation } from "react-i18next";
import { closingTime } from "../../../rules/calendar.js";
import { toIso } from "../../../rules/time.js";
import { dayOf, inZone } from "../../../rules/zones.js";
import { useRouteForecast } from "../../hooks/forecast/useForecast";
import { useForecastWords } from "../../hooks/forecast/useForecastWords";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Chip from "../ui/Chip";
import { Row, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";

/** Answers whether a new order on `route` can be done by `promisedAt`, and offers the safe date. */
export default function PromiseAdvice({ board, route, promisedAt, onPromise }) {
	const { t } = useTranslation();
	const { zone, calendar } = useWorkshop();
	const forecast = useRouteForecast(board, route);
	const { dates } = useForecastWords(forecast, board, promisedAt);
	if (!dates) return null;

	const verdict = verdictOn(promisedAt, forecast, t);
	const safeDate = toIso(closingTime(dayOf(forecast.safe_at, zone), calendar));

	return (
		<Row wrap testID="promise-advice" role="status">
			<Stack style={TAKES_THE_ROOM}>
				<ListRow
					isQuiet={!verdict}
					icon={verdict?.icon ?? "analytics-outline"}
					iconTone="brand"
					title={verdict?.words ?? dates}
					detail={verdict && dates}
				/>
			</Stack>
			{onPromise && !verdict?.isSafe ? (
				<Chip
					label={t("Promise {{day}}", { day: inZone(safeDate, zone).format(t("ddd D MMM")) })}
					onPress={() => onPromise(safeDate)}
				/>
			) : null}
		</Row>
	);
}

const TAKES_THE_ROOM = { flexGrow: 1, flexShrink: 1, flexBasis: 220 };

function verdictOn(promisedAt, { likely_at: likely, safe_at: safe }, t) {
	if (!promisedAt) return null;
	if (promisedAt >= safe)
		return { icon: "checkmark-circle-outline", words: t("Yes, that date is safe"), isSafe: true };
	if (promisedAt >= likely)
		return { icon: "analytics-outline", words: t("Probably, with little to spare") };

	return { icon: "trending-down-outline", words: t("Unlikely by then") };
}
