import * as z from "zod";
import { array, count, flag, id, ids, instant, named, object, text } from "../http/shapes.js";

const files = array(object({ id, filename: text, is_picture: flag }));

const page = object({
	workshop: text,
	phone: text,
	order: text,
	title: text,
	standing: text,
	promise: text.nullable(),
	steps: array(
		object({ name: text, state: z.enum(["done", "current", "ahead", "passed"]), label: text }),
	),
	note: object({ heading: text, text, date: text.nullable() }).nullable(),
	files,
	question: object({
		id,
		heading: text,
		text,
		files,
		answer: object({ text, message: text }).nullable(),
	}).nullable(),
});

const question = object({
	id,
	asked_by: id,
	asked_at: instant,
	text: text.nullable().describe("For admins only, as are the files"),
	files: array(object({ id, filename: text, field_id: id.nullable() })),
	answer: object({
		outcome: z.enum(["approved", "changes"]),
		name: text,
		message: text,
		at: instant,
	}).nullable(),
});

export const customerShape = named("CustomerSide", {
	card_id: id,
	revision: count.describe("The card's, when this was read"),
	url: text.nullable().describe("The customer's page. Null without a link, and for a member"),
	link: object({
		title: text,
		file_ids: ids,
		news: z.enum(["done", "promise"]).nullable().describe("What the customer has not been told"),
		is_public: flag.describe("False where the address is of this machine or a private network"),
	}).nullable(),
	wordings: z.record(text, object({ page, message: text })).describe("By language"),
	questions: array(question).describe("Newest first"),
});
