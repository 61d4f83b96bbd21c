import * as z from "zod";
import { LIMITS } from "../limits.js";
import { PIN_LENGTH } from "../stations.js";
import { id, requiredText } from "./basics.js";
import { stageIds } from "./workshops.js";

const name = requiredText(LIMITS.name);

// Text and not a number, which would lose a leading zero.
const pin = z
	.string()
	.trim()
	.regex(new RegExp(`^\\d{${PIN_LENGTH.least},${PIN_LENGTH.most}}$`), "bad_pin");

export const stationInput = z.object({ id: id.optional(), name });

export const stationSignInInput = z.object({ user_id: id, pin });

export const pinInput = z.object({ pin });

export const workerNameInput = z.object({ display_name: name });

export const workerInput = z.object({
	user_id: id.optional().describe("Made by the client, so that a repeat adds nobody"),
	display_name: name,
	pin,
	stage_ids: stageIds.default([]),
});
