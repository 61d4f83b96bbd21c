import * as z from "zod";
import { LIMITS } from "../limits.js";
import { id, requiredText, text } from "./basics.js";

const fileIds = z.array(id).max(LIMITS.customerFiles).default([]);

export const linkInput = z.object({ title: text(LIMITS.title).nullish() });

export const pageContents = linkInput.extend({ file_ids: fileIds });

export const linkChangeInput = linkInput.extend({
	show_file_ids: fileIds,
	hide_file_ids: fileIds,
	told: z.literal(true).optional().describe("The customer has been told how the order stands"),
});

export const questionDetails = z.object({
	text: requiredText(LIMITS.note),
	file_ids: fileIds,
	hold: z.boolean().default(false).describe("Put the order on hold until it is approved"),
});

export const questionInput = questionDetails.extend({ id });

export const answerInput = z
	.object({
		question: id,
		outcome: z.enum(["approved", "changes"], "required"),
		name: requiredText(LIMITS.name),
		message: text(LIMITS.note).default(""),
	})
	.refine(({ outcome, message }) => outcome === "approved" || message, {
		error: "required",
		path: ["message"],
	});
