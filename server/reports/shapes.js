import * as z from "zod";
import { summaryShape } from "../cards/shapes.js";
import { array, count, id, named, object, text } from "../http/shapes.js";

const hours = z.number();

const promises = {
	finished: count,
	promised: count.describe("Of the finished, those that had a promise"),
	on_time: count.describe("Of those, the ones finished by their first promise"),
};

export const reportShape = named("Report", {
	...promises,
	reworked: count.describe("Of the finished, those that were moved backwards"),
	held: count,
	forecast: count.describe("Of the finished, those that had a forecast"),
	safe_held: count.describe("Of those, the ones finished by their first forecast's safe date"),
	median_held_hours: hours.nullable(),
	weeks: array(object({ monday: z.iso.date(), ...promises })),
	stages: array(
		object({
			stage_id: id,
			name: text,
			board_id: id,
			board: text,
			orders: count,
			median_hours: hours.nullable().describe("Elapsed, over all of an order's visits"),
			reworked: count.describe("The orders that were sent back to it"),
		}),
	),
	people: array(object({ user_id: id, hours })),
});

export const reportedOrderShape = summaryShape.extend({
	hours: hours.nullable().describe("In the stage, on hold, past the promise or worked"),
});
