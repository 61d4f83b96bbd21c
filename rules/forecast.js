// When an order will be finished, learnt from the workshop's own moves. docs/using/forecast.md
// explains the method, and the benchmark tries it on simulated shops.
import "moment-timezone";
import { workingClock } from "./calendar.js";
import { learnLengths } from "./forecast/lengths.js";
import { draws, fromShare, mean, toShare } from "./forecast/scores.js";
import { learnPaces, learnStage } from "./forecast/slowness.js";
import { HOUR } from "./time.js";

const LIKELY = 0.5;
const SAFE = 0.85;

// The future differs from the past in ways that no log shows, and for all of an order's stages alike.
const DRIFT = 0.05;

/**
 * `visits` are `{ order, stage, entered, left, held }`, in milliseconds. `left` is null while the
 * order is there, and `held` is the working time that it was on hold. `usualHours` is by stage.
 * `calendar` is as `calendarOf` gives it, or null for round the clock.
 */
export function learn({ visits, now, calendar = null, usualHours = {} }) {
	const known = visits
		.filter(({ entered }) => entered <= now)
		.sort((a, b) => a.entered - b.entered);
	const clock = workingClock(
		known[0]?.entered ?? now,
		calendar && { time_zone: "UTC", ...calendar },
	);
	const staysByStage = staysIn(known, now, clock);
	const stages = new Map();
	const leftovers = [];

	for (const id of new Set([...staysByStage.keys(), ...Object.keys(usualHours)])) {
		const stays = staysByStage.get(id) ?? [];
		const lengths = learnLengths(stays, usualHours[id] * HOUR, now);
		if (!lengths) continue;

		const { unexplained, ...stage } = learnStage(stays, lengths);
		stages.set(id, { lengths, ...stage });
		leftovers.push(unexplained);
	}

	return { now, clock, stages, paces: learnPaces(leftovers.flat()) };
}

/**
 * `{ likely, safe, longest }` for an order that `entered` the first stage of `route`, or null where
 * nothing is known of one of them. `longest` is the stage where it has most time still to spend.
 */
export function forecast({ now, clock, stages, paces }, { route, entered, held = 0 }) {
	const steps = route.map((id) => stages.get(String(id)));
	if (steps.length === 0 || steps.includes(undefined)) return null;

	const start = clock.readingAt(Math.max(now, entered));
	const spent = Math.max(0, start - clock.readingAt(entered) - held);
	const stay = steps[0].waiting.get(entered);
	const pace = paces.of(stay?.order);
	const orderScores = draws(0).map((draw) => pace.mean + draw * Math.sqrt(pace.variance + DRIFT));

	const lengths = steps.map((stage, index) => {
		const queue = index === 0 && stay ? stay.queue : stage.queue;
		const expected = stage.slowness(queue, String(route[index + 1] ?? ""));
		const spread = Math.sqrt(stage.variance * (1 - paces.share));
		const timeLeft = timeLeftIn(stage.lengths, index === 0 ? spent : 0, spread);

		return draws(index + 1).map((draw, run) => timeLeft(expected + orderScores[run], draw));
	});

	const totals = new Float64Array(orderScores.length);
	for (const runs of lengths) runs.forEach((length, run) => (totals[run] += length));
	totals.sort();

	const finish = (share) =>
		Math.max(now, Math.round(clock.instantAt(start + totals[Math.floor(share * totals.length)])));
	const means = lengths.map((runs) => mean(runs.map(Math.sqrt)));

	return {
		likely: finish(LIKELY),
		safe: finish(SAFE),
		longest: route[means.indexOf(Math.max(...means))],
	};
}

/** The stages of `route` that have neither a finished stay nor usual hours. */
export const unknownStages = ({ stages }, route) => route.filter((id) => !stages.has(String(id)));

/** By stage, each visit as a stay: its working `length` so far, and the stage that came `next`. */
function staysIn(visits, now, clock) {
	const byStage = new Map();
	const latestOfOrder = new Map();

	for (const { order, stage, entered, left, held } of visits) {
		const id = String(stage);
		const isOver = left !== null && left <= now;
		const length = clock.readingAt(isOver ? left : now) - clock.readingAt(entered) - (held ?? 0);
		const stay = { order, entered, left, isOver, length: Math.max(0, length), next: "" };

		if (latestOfOrder.has(order)) latestOfOrder.get(order).next = id;
		latestOfOrder.set(order, stay);

		if (!byStage.has(id)) byStage.set(id, []);
		byStage.get(id).push(stay);
	}

	return byStage;
}

/** Gives one run's time still to go in a stage, from among the stays that outlast what is `spent`. */
function timeLeftIn(lengths, spent, spread) {
	if (spent === 0) return (expected, draw) => lengths.lengthAt(expected + spread * draw);

	const scoreSoFar = lengths.scoreOf(spent);
	return (expected, draw) => {
		const longer = toShare((scoreSoFar - expected) / spread) * toShare(draw);
		return Math.max(0, lengths.lengthAt(expected + spread * fromShare(longer)) - spent);
	};
}
