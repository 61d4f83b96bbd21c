import * as z from "zod";
import { PLAN_LIMITS } from "../../rules/plans.js";
import { count, id, instant, named, object, text } from "../http/shapes.js";

export const planName = z.enum(Object.keys(PLAN_LIMITS));

const refusal = object({
	reason: text,
	limit: text,
	plan: planName,
	used: count,
	max: count,
}).nullable();

export const planShape = named("Plan", {
	workshop_id: id,
	plan: planName,
	days_left: count,
	ends_at: instant,
	boards: object({ used: count, max: count }),
	seats: object({ used: count, invited: count, max: count }),
	admins: object({ used: count, invited: count, max: count.nullable() }),
	refusals: object({
		card: refusal,
		board: refusal,
		seat: refusal,
		admin: refusal,
		owner: refusal,
	}),
});
