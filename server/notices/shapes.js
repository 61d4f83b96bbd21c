import * as z from "zod";
import { NOTICE_KINDS } from "../../rules/notices.js";
import { count, flag, id, instant, named, text } from "../http/shapes.js";

export const noticeShape = named("Notice", {
	id,
	workshop_id: id,
	kind: z.enum(NOTICE_KINDS),
	card_id: id.nullable(),
	thread_id: id.nullable(),
	text,
	details: z.looseObject({ wording: text }),
	title: text.nullable().describe("The order's title, while the reader can see the order"),
	created_at: instant,
	read: flag,
	arrival: count,
});
