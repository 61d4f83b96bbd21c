import * as z from "zod";
import { array, count, flag, id, instant, named, object, text } from "../http/shapes.js";

const column = object({
	header: text,
	to: text
		.nullable()
		.describe("A part of an order, a field's id, `due:STAGE_ID`, `new_field`, or null for nowhere"),
	example: text,
	label: text.optional(),
	type: z.enum(["text", "number", "date"]).optional(),
});

const order = object({
	row: count,
	title: text,
	customer: text,
	customer_phone: text,
	customer_note: text,
	reference: text,
	description: text,
	promised_at: instant.nullable(),
	hold_reason: text.nullable(),
	rush: flag,
	stage_id: id,
	skipped_stage_ids: array(id),
	holder_id: id.nullable(),
	values: z
		.record(text, z.union([text, z.number()]))
		.describe("By field id, or a new field's header"),
	schedule: array(object({ stage_id: id, due_at: instant, filled: flag })),
});

export const outcomeShape = named("ImportOutcome", {
	id: id.nullable(),
	created: count,
	card_ids: array(id),
	sheet: text,
	sheets: array(text),
	columns: array(column),
	problems: array(z.looseObject({ row: count, column: text, reason: text, message: text })),
	skipped: array(
		object({
			row: count,
			reason: z.enum(["on_board", "finished", "problem", "total", "headings"]),
		}),
	),
	orders: array(order).optional().describe("In a dry run"),
});

export const importShape = named("Import", {
	id,
	by_user_id: id,
	at: instant,
	state: z.enum(["running", "done"]),
	total: count,
	created: count,
});
