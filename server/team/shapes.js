import * as z from "zod";
import { count, flag, id, ids, instant, named, object, text } from "../http/shapes.js";

const role = z.enum(["owner", "admin", "member"]);

export const memberShape = named("Member", {
	id,
	workshop_id: id,
	user_id: id,
	display_name: text,
	handle: text,
	role,
	active: flag,
	joined_at: instant,
	stage_ids: ids,
	has_pin: flag,
	station_only: flag.describe("A worker with no email"),
	email: text.nullish().describe("For admins"),
	held_count: count.optional().describe("Open orders held, of those that the caller can see"),
});

export const inviteShape = object({ id, email: text, role, stage_ids: ids, expires_at: instant });
