import * as z from "zod";
import { FIELD_TYPES } from "../../rules/fields.js";
import { array, count, flag, id, ids, named, object, text } from "../http/shapes.js";

const field = object({
	id,
	label: text,
	type: z.enum(FIELD_TYPES),
	options: array(text),
	required: flag,
	on_card: flag,
	admins_only: flag,
});

export const layoutShape = named("BoardLayout", {
	id,
	workshop_id: id,
	name: text,
	version: count,
	archived: flag,
	position: count,
	stages: array(object({ id, name: text, assignee_ids: ids, usual_hours: z.number().nullable() })),
	deleted_stages: array(object({ id, name: text })),
	fields: array(field),
	deleted_fields: array(
		field.extend({
			replaced_by: id
				.nullable()
				.describe("The field whose values these were, before its type changed"),
		}),
	),
});

const value = z.union([text, z.number()]);

export const effectsShape = object({
	losing_a_step: count.describe("Open orders with a deadline or holder for a deleted stage ahead"),
	passing_a_stage: count,
	repeating_a_stage: count,
	fields: array(
		object({
			id,
			label: text,
			cleared: count,
			rewritten: count,
			orders: array(object({ number: count, from: value, to: value.nullable() })).describe(
				"The newest 20",
			),
		}),
	),
});
