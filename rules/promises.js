import { closingTime } from "./calendar.js";
import { toIso, toMillis } from "./time.js";

/** A bare date means that day's closing time. */
export const promisedInstant = (promise, calendar) =>
	promise.includes("T") ? promise : toIso(closingTime(promise, calendar));

/** What app.with_promise will allow `member`, so that a form offers no more than that. */
export function mayChangePromise(card, member, now) {
	if (member.role !== "member" || card.first_promised_at === null) return true;

	const correction = card.promise_correction;
	return correction?.user_id === member.user_id && now <= toMillis(correction.until);
}
