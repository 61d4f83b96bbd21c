import * as z from "zod";
import { NOTICE_KINDS } from "../../rules/notices.js";
import { array, flag, id, named, object, text } from "../http/shapes.js";

export const userShape = named("User", {
	id,
	email: text.nullable().describe("Null for a worker who signs in on stations only"),
	display_name: text,
	totp_enabled: flag,
	muted_kinds: array(z.enum(NOTICE_KINDS)),
	push_tokens: array(text),
});

export const sessionShape = object({ token: text, user: userShape });
