import { count, id, instant, named, object, text } from "../http/shapes.js";

export const messageShape = named("Message", {
	id,
	workshop_id: id,
	thread_id: id,
	sender_id: id,
	body: text,
	created_at: instant,
	read_at: instant.nullable(),
	arrival: count,
});

export const threadShape = object({
	id,
	workshop_id: id,
	user_id: id,
	unread_count: count,
	last_message: messageShape.nullable(),
});
