import { deadlineState } from "./deadlines.js";
import { toIso, toMillis } from "./time.js";
import { dayOf, daysBetween, inZone } from "./zones.js";

/** Hours are elapsed time. Days keep the hour on the workshop's clock, over a clock change too. */
export const shiftDeadline = (dueAt, { amount, unit }, zone) =>
	toIso(inZone(dueAt, zone).add(amount, unit).valueOf());

/** The new deadlines of `stageId` and the stages after it. `schedule` is in stage order. */
export function postpone(schedule, stageIds, stageId, shift, zone) {
	const affected = stageIds.slice(stageIds.indexOf(stageId));
	return schedule
		.filter((step) => step.due_at && affected.includes(step.stage_id))
		.map((step) => ({ stage_id: step.stage_id, due_at: shiftDeadline(step.due_at, shift, zone) }));
}

/** The schedule of a repeated order, moved by whole days so that it begins on `startDay`. */
export function restartSchedule(schedule, startDay, zone) {
	const deadlines = schedule.filter((step) => step.due_at).map((step) => toMillis(step.due_at));
	if (deadlines.length === 0) return schedule;
	const shift = {
		amount: daysBetween(dayOf(Math.min(...deadlines), zone), startDay),
		unit: "days",
	};
	return schedule.map((step) => ({
		...step,
		due_at: step.due_at && shiftDeadline(step.due_at, shift, zone),
	}));
}

/** For each of `deadlines`, in stage order: "past", "out_of_order" or null. Neither blocks a save. */
export function scheduleWarnings(deadlines, now) {
	let latest = -Infinity;
	return deadlines.map((dueAt) => {
		if (!dueAt) return null;
		const outOfOrder = toMillis(dueAt) < latest;
		latest = Math.max(latest, toMillis(dueAt));
		if (deadlineState(dueAt, now) === "late") return "past";
		return outOfOrder ? "out_of_order" : null;
	});
}
