import * as z from "zod";
import { LIMITS } from "../limits.js";
import { id, requiredText } from "./basics.js";
import { language } from "./workshops.js";

export const displayInput = z.object({
	id: id.optional(),
	name: requiredText(LIMITS.name),
	board_ids: z.array(id).min(1, "required").max(1_000),
	view: z.enum(["overview", "boards"]).default("overview"),
	language,
});
