// The report's numbers. They are about the orders that were finished in a range of days.
import { timeSpent } from "./history.js";
import { HOUR, toMillis } from "./time.js";
import { addDays, dayOf } from "./zones.js";

/** What the report needs to know of a finished order. */
export const measureOrder = (
	{ id, closed_at, first_promised_at: promise, kept_safe_date, history },
	zone,
) => ({
	id,
	week: mondayOf(dayOf(closed_at, zone)),
	isPromised: promise !== null,
	keptSafeDate: kept_safe_date ?? null,
	lateBy: promise === null ? 0 : Math.max(0, toMillis(closed_at) - toMillis(promise)),
	...timeSpent(history),
});

export const mondayOf = (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

/**
 * The orders behind each number. A group `has` an order or not, and where it has a `span`, its
 * orders are listed by that, longest first.
 */
export const GROUPS = {
	finished: { has: () => true },
	promised: { has: (order) => order.isPromised, span: (order) => order.lateBy },
	on_time: { has: (order) => order.isPromised && order.lateBy === 0 },
	missed: { has: (order) => order.lateBy > 0, span: (order) => order.lateBy },
	held: { has: (order) => order.onHold > 0, span: (order) => order.onHold },
	forecast: { has: (order) => order.keptSafeDate !== null },
	safe_held: { has: (order) => order.keptSafeDate === true },
	reworked: {
		has: ({ sentBackTo }, stageId) =>
			stageId ? sentBackTo.includes(stageId) : sentBackTo.length > 0,
	},
	stage: {
		has: (order, stageId) => stageId in order.inStages,
		span: (order, stageId) => order.inStages[stageId],
	},
};

export function summarise(orders, stageIds) {
	return {
		...promiseCounts(orders),
		reworked: membersOf("reworked", orders).length,
		held: membersOf("held", orders).length,
		forecast: membersOf("forecast", orders).length,
		safe_held: membersOf("safe_held", orders).length,
		median_held_hours: medianHours("held", orders),
		weeks: weeksOf(orders),
		stages: stageIds.map((id) => ({
			stage_id: id,
			orders: membersOf("stage", orders, id).length,
			median_hours: medianHours("stage", orders, id),
			reworked: membersOf("reworked", orders, id).length,
		})),
	};
}

export const membersOf = (group, orders, stageId) =>
	orders.filter((order) => GROUPS[group].has(order, stageId));

const promiseCounts = (orders) => ({
	finished: orders.length,
	promised: membersOf("promised", orders).length,
	on_time: membersOf("on_time", orders).length,
});

/** Every week from the first in which an order was finished to the last. */
function weeksOf(orders) {
	const byWeek = {};
	for (const order of orders) (byWeek[order.week] ??= []).push(order);

	const mondays = Object.keys(byWeek).sort();
	const weeks = [];
	for (let monday = mondays[0]; monday <= mondays.at(-1); monday = addDays(monday, 7)) {
		weeks.push({ monday, ...promiseCounts(byWeek[monday] ?? []) });
	}
	return weeks;
}

function medianHours(group, orders, stageId) {
	const spans = Float64Array.from(membersOf(group, orders, stageId), (order) =>
		GROUPS[group].span(order, stageId),
	).sort();
	if (spans.length === 0) return null;

	const middle = (spans.length - 1) / 2;
	return (spans[Math.floor(middle)] + spans[Math.ceil(middle)]) / 2 / HOUR;
}
