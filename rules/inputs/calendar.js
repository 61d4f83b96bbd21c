import * as z from "zod";
import { day } from "./basics.js";

const MOST_CLOSED_DAYS = 1_000;

const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "not_a_time");

const sortedSet = (items) => [...new Set(items)].sort();

export const calendarInput = z
	.object({
		days: z
			.array(z.int().min(1).max(7))
			.min(1, "no_working_days")
			.transform(sortedSet)
			.describe("1 is Monday and 7 is Sunday"),
		opens: time,
		closes: time,
		closed_days: z.array(day).max(MOST_CLOSED_DAYS).transform(sortedSet).default([]),
	})
	.refine(({ opens, closes }) => opens < closes, { error: "closes_too_early", path: ["closes"] });
