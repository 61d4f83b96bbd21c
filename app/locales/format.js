import moment from "moment";
import { distance } from "../../rules/deadlines.js";
import { NOTICE_TEXTS } from "../../rules/notices.js";
import { REASONS } from "../../rules/reasons.js";
import { DAY, toMillis } from "../../rules/time.js";
import { inZone } from "../../rules/zones.js";
import { serverNow } from "../services/clock";
import { t } from "./i18n";

export const decimalSeparator = () => (1.5).toLocaleString()[1];

export const formatNumber = (value) =>
	value
		.toLocaleString("en", { useGrouping: false, maximumFractionDigits: 20 })
		.replace(".", decimalSeparator());

export const formatDay = (day) => moment.utc(day).format(t("ddd D MMM YYYY"));

/** A type that has just been changed reaches the board a moment before its values do. */
export function formatFieldValue(field, value) {
	if (typeof value === "number") return formatNumber(value);
	return field.type === "date" && /^\d{4}-\d\d-\d\d$/.test(value) ? formatDay(value) : value;
}

export const formatDate = (instant, zone) => inZone(instant, zone).format(t("D MMM YYYY"));

/** An instant on the workshop's clock, which is named where the device's shows another time. */
export function formatInstant(instant, zone, form = t("ddd D MMM, HH:mm")) {
	const local = inZone(instant, zone);
	const isDistant = Math.abs(local - serverNow()) > 300 * DAY;
	const text = local.format(isDistant ? t("D MMM YYYY, HH:mm") : form);
	if (local.utcOffset() === -new Date(toMillis(instant)).getTimezoneOffset()) return text;
	return `${text} ${local.format(/^[+-]/.test(local.zoneAbbr()) ? "[UTC]Z" : "z")}`;
}

export const formatSpan = (from, to) => formatDistance(distance(from, to));

export function formatDistance({ amount, unit, rest }) {
	if (rest) return `${formatDistance({ amount, unit })} ${formatDistance(rest)}`;
	if (unit === "min") return t("{{amount}} min", { amount });
	return unit === "h" ? t("{{amount}} h", { amount }) : t("{{amount}} d", { amount });
}

export const formatMinutes = (minutes) =>
	`${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;

export const describeNotice = ({ details }) =>
	t(NOTICE_TEXTS[details.wording], { replace: details });

export const describeRole = (role) =>
	({ owner: t("Owner"), admin: t("Admin"), member: t("Member") })[role];

/** Says a refusal, a form's problem or a device's error in the user's language. */
export function describeProblem(problem) {
	if (problem.reason === "offline")
		return t("This needs a connection. Try again when you are back online");
	return problem.reason in REASONS
		? t(REASONS[problem.reason].text, { replace: problem })
		: problem.message;
}
