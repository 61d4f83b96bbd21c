import { addWorkingDays } from "./calendar.js";
import { deadlineState } from "./deadlines.js";
import { HOUR, toIso, toMillis } from "./time.js";
import { dayOf, daysBetween, inZone } from "./zones.js";

/** How the deadlines of the stages on `route` move by `shift`, as `[{ stage_id, from, to }]`. */
export const postpone = (schedule, route, shift, calendar) =>
	schedule
		.filter((step) => step.due_at && route.some(({ id }) => id === step.stage_id))
		.map(({ stage_id, due_at }) => ({
			stage_id,
			from: due_at,
			to: shiftDeadline(due_at, shift, calendar),
		}));

/** Hours are elapsed time. Days are working days, and keep the hour on the workshop's clock. */
export function shiftDeadline(dueAt, { amount, unit }, calendar) {
	if (unit === "hours") return toIso(toMillis(dueAt) + amount * HOUR);

	const day = dayOf(dueAt, calendar.time_zone);
	const days = daysBetween(day, addWorkingDays(day, amount, calendar));

	return toIso(inZone(dueAt, calendar.time_zone).add(days, "days").valueOf());
}

/**
 * For each of `deadlines`, in stage order: "past", "out_of_order", "after_promise" or null. None
 * of them blocks a save.
 */
export function scheduleWarnings(deadlines, now, promisedAt) {
	let latest = -Infinity;

	return deadlines.map((dueAt) => {
		if (!dueAt) return null;

		const isOutOfOrder = toMillis(dueAt) < latest;
		latest = Math.max(latest, toMillis(dueAt));

		if (deadlineState(dueAt, now) === "late") return "past";
		if (isOutOfOrder) return "out_of_order";
		return promisedAt && toMillis(dueAt) > toMillis(promisedAt) ? "after_promise" : null;
	});
}
