import * as z from "zod";
import { array, count, id, ids, instant, named, object, text } from "../http/shapes.js";
import { layoutShape } from "../boards/shapes.js";

export const summaryShape = named("CardSummary", {
	id,
	board_id: id,
	number: count,
	title: text,
	customer: text,
	stage_id: id,
	holder_id: id.nullable(),
	due_at: instant.nullable().describe("The current stage's deadline"),
	later: object({ stage_id: id, due_at: instant })
		.nullable()
		.describe("The earliest later deadline"),
	status: z.enum(["open", "done", "cancelled"]),
	version: count,
});

export const boardShape = layoutShape.extend({ cards: array(summaryShape) });

const move = object({
	id,
	card_id: id,
	kind: z.enum(["create", "move", "cancel", "reopen", "undo"]),
	from_stage_id: id.nullable(),
	to_stage_id: id.nullable(),
	holder_id: id.nullable(),
	by_user_id: id,
	at: instant,
});

export const moveResultShape = move.extend({
	card: summaryShape.nullable().describe("Null once out of sight"),
});

export const cardShape = summaryShape
	.extend({
		workshop_id: id,
		customer_phone: text,
		customer_note: text,
		qr_token: text,
		created_at: instant,
		updated_at: instant,
		closed_at: instant.nullable(),
		values: z.record(id, z.union([text, z.number()])),
		schedule: array(object({ stage_id: id, due_at: instant.nullable(), holder_id: id.nullable() })),
		holders_on_entry: z.record(id, id.nullable()).describe("Who would get the card, by stage"),
		moves: array(move),
		reader_ids: ids,
		board: layoutShape,
	})
	.meta({ id: "Card" });
