import * as z from "zod";
import { FIELD_TYPES } from "../fields.js";
import { LIMITS } from "../limits.js";
import { distinct, id, requiredText, version } from "./basics.js";

const ignoringCase = (name) => name.toUpperCase().toLowerCase();

const stage = z.object({
	id: id.optional(),
	name: requiredText(LIMITS.stageName),
	assignee_ids: z.array(id).max(100).optional(),
	usual_hours: z
		.number("not_usual_hours")
		.min(0.1, "not_usual_hours")
		.max(2_000, "not_usual_hours")
		.nullish()
		.describe("Working hours that an order usually spends here, waiting included"),
});

const option = requiredText(LIMITS.fieldLabel);

const field = z
	.object({
		id: id.optional(),
		label: requiredText(LIMITS.fieldLabel),
		type: z.enum(FIELD_TYPES),
		options: z.array(option).max(LIMITS.fieldOptions).optional(),
		renamed_options: z
			.array(z.object({ from: option, to: option }))
			.max(LIMITS.fieldOptions)
			.optional()
			.describe(
				"Orders follow these. Left out, an option in the place of a dropped one renames it",
			),
		required: z.boolean().optional(),
		on_card: z.boolean().optional(),
		admins_only: z.boolean().optional(),
	})
	// Nobody could enter an order on a board with such a field.
	.refine(({ type, required, options }) => !(type === "choice" && required && !options?.length), {
		error: "no_options",
		path: ["options"],
	});

const stages = z
	.array(stage)
	.max(LIMITS.stages)
	.superRefine(distinct("name", "duplicate_name", ignoringCase))
	.superRefine(distinct("id", "duplicate_entry"));

const fields = z.array(field).max(LIMITS.fields).superRefine(distinct("id", "duplicate_entry"));

export const boardInput = z.object({
	id: id.optional(),
	name: requiredText(LIMITS.name),
	stages: stages.min(1, "required"),
	fields: fields.default([]),
});

export const boardChangeInput = z.object({
	version,
	name: requiredText(LIMITS.name).optional(),
	stages: stages.optional(),
	fields: fields.optional(),
	archived: z.boolean().optional(),
	clear_values: z
		.boolean()
		.optional()
		.describe("Agrees to clear or rewrite values that a new type cannot hold as they are"),
});
