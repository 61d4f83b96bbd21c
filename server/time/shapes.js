import { count, flag, id, instant, named } from "../http/shapes.js";

export const timeLogShape = named("TimeLog", {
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
});
