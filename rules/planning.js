import { workingClock, workingTimeBetween } from "./calendar.js";
import { HOUR, toIso, toMillis } from "./time.js";
import { startOfHour } from "./zones.js";

/** The stages that an order has still to do, the one that it is in first. */
export const remainingRoute = (stages, stageId, skippedStageIds = []) =>
	stages
		.slice(stages.findIndex(({ id }) => id === stageId))
		.filter(({ id }) => id === stageId || !skippedStageIds.includes(id));

/**
 * The deadlines that a promise fills in, as `[{ stage_id, due_at }]`: one for each stage of `route`
 * that is not in `byHand` (stage id to deadline). It is null where no working time is left for it.
 */
export function planDeadlines({ route, byHand = {}, promisedAt, now, calendar }) {
	const promise = toMillis(promisedAt);
	const weights = usualHoursOf(route) ?? route.map(() => 1);
	const fixed = route.map(({ id }) => (byHand[id] ? toMillis(byHand[id]) : null));
	fixed[route.length - 1] ??= promise;

	const deadlines = [];
	let from = toMillis(now);

	// Each fixed deadline ends a stretch, whose time is shared among the stages up to it.
	fixed.forEach((deadline, index) => {
		if (deadline === null) return;

		const to = Math.min(promise, ...fixed.slice(index).filter((later) => later !== null));
		deadlines.push(...shareOut(weights.slice(deadlines.length, index + 1), from, to, calendar));
		deadlines.push(deadline);
		from = Math.max(from, deadline);
	});

	return route
		.map(({ id }, index) => ({
			stage_id: id,
			due_at: deadlines[index] === null ? null : toIso(deadlines[index]),
		}))
		.filter(({ stage_id }) => !byHand[stage_id]);
}

/** By how much working time the promise falls short of the route's usual hours. 0 if it does not. */
export function shortfall({ route, promisedAt, now, calendar }) {
	const needed = sum(usualHoursOf(route) ?? []) * HOUR;
	return Math.max(0, needed - workingTimeBetween(now, promisedAt, calendar));
}

/** A stage without usual hours counts as the others' mean. Null where none has them. */
function usualHoursOf(route) {
	const known = route.map((stage) => stage.usual_hours).filter(Boolean);
	if (known.length === 0) return null;

	return route.map((stage) => stage.usual_hours || sum(known) / known.length);
}

/** A deadline for each of `weights` but the last, whose stage ends at `to`. */
function shareOut(weights, from, to, calendar) {
	const clock = workingClock(from, calendar);
	const available = clock.readingAt(to);

	return weights.slice(0, -1).map((_, index) => {
		if (available === 0) return null;

		const share = Math.round((available * sum(weights.slice(0, index + 1))) / sum(weights));
		const deadline = roundDown(clock.instantAt(share), clock, calendar.time_zone);

		return deadline ?? Math.min(to, firstWholeHour(clock, calendar.time_zone));
	});
}

/** To the hour, or to the closing time before. Null where that is no later than the clock's start. */
function roundDown(instant, clock, zone) {
	const hour = startOfHour(instant, zone);
	const { opens, workedBefore } = clock.shiftAt(instant);
	if (hour > opens) return hour;

	return workedBefore > 0 ? clock.instantAt(workedBefore) : null;
}

function firstWholeHour(clock, zone) {
	const { opens, closes } = clock.shiftAt(clock.instantAt(0));
	return Math.min(closes, startOfHour(opens + HOUR, zone));
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
