import moment from "moment";
import { fold } from "../text.js";
import { settledBy, textOf } from "./cells.js";

const TIME = /[t,\s]+(\d{1,2}:\d\d)(?::\d\d(?:\.\d+)?)?\s*([ap]m)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;
// Weekdays, the ends of ordinals, and the Vietnamese words for day, month and year.
const FILLERS = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|ngay|thang|nam/g;

const ONE_WAY = ["YYYY M D", "YYYYMMDD", "D MMM YYYY", "MMM D YYYY", "D MMM YY"];
const BY_ORDER = { dmy: ["D M YYYY", "D M YY"], mdy: ["M D YYYY", "M D YY"] };

/**
 * Gives the reader of a column's dates, into `{ day, minutes, offset }` or `{ reason }`. `minutes`
 * is the time of day and `offset` its zone's, where given. `chosenOrder` counts where the `cells`
 * settle none.
 */
export function dateReader(cells, chosenOrder) {
	const dates = new Map([...new Set(cells.map(textOf))].map((text) => [text, readingsOf(text)]));
	const order = settledBy([...dates.values()].map(orderOf)) ?? chosenOrder;

	return (cell) => {
		const { dmy, mdy, time } = dates.get(textOf(cell));
		if (!dmy && !mdy) return { reason: "not_a_date" };
		if (!dmy || !mdy || dmy === mdy) return { day: dmy ?? mdy, ...time };

		return order ? { day: { dmy, mdy }[order], ...time } : { reason: "unsettled_date" };
	};
}

export const isDate = (cell) => {
	const { dmy, mdy, time } = readingsOf(textOf(cell));
	return Boolean(dmy || mdy) && !time.minutes;
};

/** The day that `text` names in each order, and its time. */
function readingsOf(text) {
	const folded = fold(text);
	const time = readTime(TIME.exec(folded));
	if (!time) return {};

	const parts = folded
		.replace(TIME, "")
		.replace(FILLERS, " ")
		.split(/[-./,\s年月日]+/)
		.filter(Boolean)
		.map((part) => part.replace(/^([a-z]{3})[a-z]+$/, "$1").replace(/^0(?=\d$)/, ""))
		.join(" ");

	const day = dayIn(parts, ONE_WAY);
	return { dmy: day ?? dayIn(parts, BY_ORDER.dmy), mdy: day ?? dayIn(parts, BY_ORDER.mdy), time };
}

function readTime(match) {
	if (!match) return {};

	const [, clock, half = "", zone] = match;
	const time = moment.utc(clock + half, half ? ["h:mma", "hh:mma"] : ["H:mm", "HH:mm"], "en", true);
	if (!time.isValid()) return null;

	const offset = zone && moment.utc().utcOffset(zone.replace(/z|utc/, "+00:00")).utcOffset();
	return { minutes: time.hours() * 60 + time.minutes(), offset };
}

function dayIn(parts, formats) {
	for (const format of formats) {
		const date = moment.utc(parts, format, "en", true);
		if (date.year() >= 1970 && date.year() < 2200) return date.format("YYYY-MM-DD");
	}
}

const orderOf = ({ dmy, mdy }) => (dmy && !mdy ? "dmy" : mdy && !dmy ? "mdy" : null);
