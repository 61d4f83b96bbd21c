import * as z from "zod";
import { id, instant } from "../../rules/inputs/basics.js";
import { timeCorrectionInput, timeLogInput, timerInput } from "../../rules/inputs/contributions.js";
import { sql } from "../database/sql.js";
import { page, PAGE_SIZE, pageQuery, wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { handedOnShape, ownTimeLogShape, timeLogShape } from "./shapes.js";

export function timeRoutes(route) {
	const gives = timeLogShape;

	route(
		"POST /cards/:id/timer",
		{ summary: "Start the user's timer, which stops their other one", body: timerInput, gives },
		({ db, params, body }) =>
			db.json(sql`select app.start_timer(${params.id}, ${body.take_in_stage_id})`),
	);

	route(
		"DELETE /cards/:id/timer",
		{
			summary: "Stop the user's timer. A stop that was queued names the entry and its own time",
			query: z.object({ entry_id: id, ended_at: instant }).partial(),
			gives: gives.nullable(),
		},
		({ db, params, query }) =>
			db.json(sql`select app.end_timer(${params.id}, ${query.entry_id}, ${query.ended_at})`),
	);

	route(
		"POST /cards/:id/time-logs",
		{ summary: "Add time by hand. A repeated id adds it once", body: timeLogInput, gives },
		({ db, params, body }) =>
			db.json(
				sql`select app.log_time(${params.id}, ${body.id}, ${body.stage_id},
					${body.minutes}, ${body.ended_at})`,
			),
	);

	route(
		"GET /cards/:id/time-logs",
		{
			summary: "A card's time, or one's own entries on a card that is out of sight",
			gives: shapes.list(gives),
		},
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select coalesce(
						(select json_agg(app.time_log_json(t) order by arrival desc) from time_logs t
							where card_id = wanted),
						(select '[]'::json from cards where id = wanted),
						app.refuse_unseen('card', wanted))
					from cast(${params.id} as uuid) wanted`),
			),
	);

	route(
		"GET /workshops/:id/my-time-logs",
		{
			summary: "The user's own entries, newest first",
			query: pageQuery,
			gives: shapes.list(ownTimeLogShape),
		},
		async ({ db, params, query }) =>
			page(
				await db.value(
					sql`select app.own_time_logs(${params.id}, ${query.cursor}, ${PAGE_SIZE + 1})`,
				),
			),
	);

	route(
		"GET /workshops/:id/handed-on",
		{
			summary:
				"The cards that left the user's hands in the last two weeks, which still take their hours",
			gives: shapes.list(handedOnShape),
		},
		async ({ db, params }) => wholeList(await db.json(sql`select app.handed_on(${params.id})`)),
	);

	route(
		"PATCH /time-logs/:id",
		{ summary: "Correct an entry (its author, or an admin)", body: timeCorrectionInput, gives },
		({ db, params, body }) =>
			db.json(
				sql`select app.correct_time(${params.id}, ${body.minutes},
					${body.stage_id}, ${body.ended_at})`,
			),
	);

	route(
		"DELETE /time-logs/:id",
		{ summary: "Remove an entry (its author, or an admin)" },
		({ db, params }) => db.json(sql`select app.remove_time(${params.id})`),
	);
}
