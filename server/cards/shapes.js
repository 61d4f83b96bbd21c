import * as z from "zod";
import { array, count, flag, id, ids, instant, named, object, text } from "../http/shapes.js";
import { layoutShape } from "../boards/shapes.js";

const values = z.record(id, z.union([text, z.number()]));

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
	version: count.describe("Rises with each change that a save could overwrite"),
	revision: count.describe("Rises with any change to this summary"),
	reference: text.describe("The shop's own job number"),
	qr_token: text,
	next_stage_id: id.nullable().describe("On the order's route. Null in its last stage"),
	promised_at: instant.nullable(),
	closed_at: instant.nullable(),
	rush: flag,
	at_risk: flag.describe("By the forecast, likely to be finished after its promise"),
	hold: object({ reason: text, since: instant }).nullable(),
	rework: object({ reason: text }).nullable().describe("Set while its last move was backwards"),
	shown_values: values.describe("Of the fields that show on an open card"),
	timing_ids: ids.describe("Who has a timer running on it"),
	approval: z
		.enum(["asked", "approved", "changes", "outdated"])
		.nullable()
		.describe("Of its latest question to the customer"),
	has_files: flag,
	has_comments: flag,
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

export const bulkResultShape = object({
	changed: array(object({ card_id: id, card: moveResultShape.shape.card })),
	refused: array(object({ card_id: id, reason: text, message: text })),
});

export const cardShape = summaryShape
	.extend({
		workshop_id: id,
		customer_phone: text,
		customer_note: text,
		description: text,
		created_at: instant,
		updated_at: instant,
		values,
		first_promised_at: instant.nullable(),
		promise_correction: object({ user_id: id, until: instant })
			.nullable()
			.describe("Who may correct the first promise, and until when"),
		skipped_stage_ids: ids,
		schedule: array(
			object({
				stage_id: id,
				due_at: instant.nullable(),
				holder_id: id.nullable(),
				by_hand: flag.describe("Planning again leaves this deadline alone"),
			}),
		),
		holders_on_entry: z.record(id, id.nullable()).describe("Who would get the card, by stage"),
		moves: array(move),
		reader_ids: ids,
		board: layoutShape,
	})
	.meta({ id: "Card" });

export const eventShape = named("CardEvent", {
	kind: text.describe("Such as move, holder, deadline, promise, route, hold, rush or removal"),
	by_user_id: id.nullable(),
	at: instant,
	details: z.looseObject({}).describe("A move's stages and holder, or a change's `from` and `to`"),
});
