import * as z from "zod";
import { array, id, instant, list, object } from "../http/shapes.js";
import { readWeekAhead } from "./week-ahead.js";

const stageLoad = object({
	stage_id: id,
	deadlines: array(object({ card_id: id, due_at: instant })),
	usual_per_day: z.number().nullable().describe("Orders finished in a working day, of late"),
});

export function workloadRoutes(route, { now }) {
	route(
		"GET /workshops/:id/week-ahead",
		{
			summary: "The deadlines ahead of each stage, and what it usually finishes in a day (admins)",
			gives: list(stageLoad),
		},
		({ db, params }) => readWeekAhead(db, params.id, now()),
	);
}
