import * as z from "zod";
import { LIMITS } from "../limits.js";
import { id, instant, requiredText } from "./basics.js";

export const messageBody = z.object({ body: requiredText(LIMITS.message) });

export const messageInput = messageBody.extend({ id, created_at: instant.optional() });

export const timerInput = z.object({
	take_in_stage_id: id
		.optional()
		.describe("Also take the card, if it is still in this stage and nobody else holds it"),
});

const timeEntry = z.object({
	stage_id: id,
	minutes: z.int().min(1).max(LIMITS.entryMinutes),
	ended_at: instant.optional().describe("The entry counts on this instant's day"),
});

export const timeLogInput = timeEntry.extend({ id });

export const timeCorrectionInput = timeEntry.partial();
