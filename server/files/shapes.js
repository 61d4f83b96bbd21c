import { count, id, instant, named, text } from "../http/shapes.js";

export const attachmentShape = named("Attachment", {
	id,
	card_id: id,
	comment_id: id.nullable(),
	field_id: id.nullable(),
	filename: text,
	mime: text,
	size_bytes: count,
	uploaded_by: id,
	created_at: instant,
	url: text
		.optional()
		.describe("Signed, and good for at least 15 minutes. None for a card out of sight"),
});
