import * as z from "zod";
import { LIMITS } from "../limits.js";
import { TABLE_DATES, TABLE_SORTS, TABLE_STATES } from "../table.js";
import { day, id, text } from "./basics.js";

const oneOf = (names) => z.enum(names).default(names[0]);

/** Which orders the table shows, and in what order. */
export const tableInput = z.object({
	board_id: id.optional(),
	q: text(LIMITS.title).default("").describe("As in search"),
	customer: text(LIMITS.title).default("").describe("A part of the customer's name"),
	state: oneOf(TABLE_STATES),
	stage_id: id.optional(),
	holder_id: z.union([id, z.literal("nobody")]).optional(),
	date: oneOf(TABLE_DATES).describe("Which date `from` and `to` are about"),
	from: day.optional(),
	to: day.optional(),
	sort: oneOf(TABLE_SORTS),
	sort_field_ids: z
		.string()
		.transform((list) => list.split(","))
		.pipe(z.array(id))
		.optional()
		.describe("For sort=field: the field, or with commas the like field of each board"),
	direction: oneOf(["desc", "asc"]),
});
