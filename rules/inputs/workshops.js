import * as z from "zod";
import { LIMITS } from "../limits.js";
import { isHandle } from "../mentions.js";
import { PRO_MONTHS } from "../plans.js";
import { fold } from "../text.js";
import { email } from "./accounts.js";
import { id, requiredText, text } from "./basics.js";
import { calendarInput } from "./calendar.js";

const name = requiredText(LIMITS.name);
const role = z.enum(["admin", "member"]);

export const stageIds = z.array(id).max(5_000);

export const language = z
	.string()
	.regex(/^[a-z]{2}$/)
	.default("en");

export const workshopInput = z.object({ id: id.optional(), name, time_zone: requiredText(64) });

export const workshopChangeInput = workshopInput
	.omit({ id: true })
	.extend({ phone: text(LIMITS.phone), calendar: calendarInput })
	.partial();

export const workshopDeletionInput = z.object({ name });

export const inviteInput = z.object({
	email,
	role: role.default("member"),
	stage_ids: stageIds.default([]),
});

export const memberChangeInput = z
	.object({ role, stage_ids: stageIds, add_stage_ids: stageIds, remove_stage_ids: stageIds })
	.partial();

export const handleInput = z.object({
	handle: requiredText(LIMITS.handle)
		.overwrite((handle) => fold(handle).replace(/^@/, ""))
		.refine(isHandle, "bad_handle"),
});

export const purchaseInput = z.object({
	workshop_id: id,
	plan_id: z.enum(Object.keys(PRO_MONTHS)),
	receipt: requiredText(500),
});
