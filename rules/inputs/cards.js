import * as z from "zod";
import { LIMITS } from "../limits.js";
import { day, distinct, id, instant, requiredText, storable, text, version } from "./basics.js";

const clearable = (maximum) => text(maximum).nullable();

const schedule = z
	.array(z.object({ stage_id: id, due_at: instant.nullish(), holder_id: id.nullish() }))
	.max(LIMITS.stages)
	.superRefine(distinct("stage_id", "duplicate_entry"));

export const cardDetails = z.object({
	title: requiredText(LIMITS.title),
	customer: clearable(LIMITS.customer).optional(),
	customer_phone: clearable(LIMITS.phone).optional(),
	customer_note: clearable(LIMITS.note).optional(),
	reference: clearable(LIMITS.reference).optional(),
	description: clearable(LIMITS.description).optional(),
});

const cardContent = cardDetails.extend({
	values: z.record(id, z.union([storable, z.number(), z.null()])).optional(),
	schedule: schedule.optional(),
	promised_at: z.union([instant, day], "not_a_date").nullish(),
	skipped_stage_ids: z.array(id).max(LIMITS.stages).optional(),
	rush: z.boolean().optional(),
});

export const cardInput = cardContent.extend({ id: id.optional(), stage_id: id.nullish() });

export const cardChangeInput = cardContent
	.partial()
	.extend({ version, holder_id: id.nullish(), replan: z.boolean().optional() });

export const moveInput = z.object({
	id,
	from_stage_id: id,
	to_stage_id: id.nullable(),
	reason: text(LIMITS.reason).nullish(),
});

export const holdInput = z.object({ reason: requiredText(LIMITS.reason) });

export const postponementInput = z.object({
	steps: z
		.array(z.object({ stage_id: id, from: instant, to: instant }))
		.min(1, "required")
		.max(LIMITS.stages)
		.superRefine(distinct("stage_id", "duplicate_entry")),
});

const bulkChange = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("holder"), holder_id: id.nullable() }),
	z.object({
		kind: z.literal("postpone"),
		amount: z.int().min(1).max(999),
		unit: z.enum(["hours", "days"]),
	}),
	z.object({
		kind: z.literal("move"),
		to_stage_id: id.nullish().describe("Left out: each order's next stage. Null: done"),
		reason: moveInput.shape.reason,
	}),
	z.object({ kind: z.literal("hold"), reason: holdInput.shape.reason.nullable() }),
	z.object({ kind: z.literal("cancel") }),
]);

export const bulkChangeInput = z.object({
	id,
	change: bulkChange,
	cards: z
		.array(z.object({ id, version }))
		.min(1, "required")
		.max(LIMITS.cardsAtOnce)
		.superRefine(distinct("id", "duplicate_entry")),
});
