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
	deleted_fields: array(field),
});
