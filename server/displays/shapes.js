import { array, count, flag, id, ids, instant, object, text } from "../http/shapes.js";

export const displayShape = object({ id, name: text, board_ids: ids, view: text, language: text });

const orderShape = object({
	number: count,
	title: text,
	customer: text,
	stage_id: id,
	rush: flag,
	status: text,
	hold: object({ reason: text, since: instant }).nullable(),
	due_at: instant.nullable(),
	promised_at: instant.nullable(),
	later: object({ stage_id: id, due_at: instant }).nullable(),
	at_risk: flag,
	holder: text.nullable(),
	working: array(text).describe("Whose timers are running on it"),
});

export const wallShape = object({
	release: text.describe("The server's version. A wall loads itself again when it changes"),
	view: text,
	language: text,
	workshop_name: text,
	time_zone: text,
	zone_data: text,
	boards: array(
		object({ name: text, stages: array(object({ id, name: text })), orders: array(orderShape) }),
	),
});
