import { count, id, ids, instant, named, object, text } from "../http/shapes.js";

export const commentShape = named("Comment", {
	id,
	card_id: id,
	author_id: id.nullable(),
	customer: object({ name: text, outcome: text })
		.nullable()
		.describe("Set, in place of an author, on a customer's answer"),
	body: text.describe("Empty where a file was sent without words"),
	mentions: ids,
	created_at: instant,
	edited_at: instant.nullable(),
	arrival: count,
});
