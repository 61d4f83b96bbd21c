import { array, count, flag, id, instant, named, object, text } from "../http/shapes.js";

const entry = {
	id,
	workshop_id: id,
	card_id: id,
	card_number: count,
	stage_id: id,
	user_id: id,
	started_at: instant,
	ended_at: instant.nullable(),
	minutes: count,
	flagged: flag,
	arrival: count,
};

const cardForHours = {
	card_id: id,
	card_number: count,
	title: text.nullable().describe("Null once the card is out of sight"),
	stages: array(object({ id, name: text })).describe("Those that take the user's hours"),
};

export const timeLogShape = named("TimeLog", entry);

export const ownTimeLogShape = named("OwnTimeLog", { ...entry, ...cardForHours });

export const handedOnShape = named("HandedOn", { ...cardForHours, stage_id: id });
