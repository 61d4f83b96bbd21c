import { count, id, ids, instant, named, text } from "../http/shapes.js";

export const commentShape = named("Comment", {
	id,
	card_id: id,
	author_id: id,
	body: text.describe("Empty where a file was sent without words"),
	mentions: ids,
	created_at: instant,
	edited_at: instant.nullable(),
	arrival: count,
});
