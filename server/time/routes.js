import * as z from "zod";
import { id, instant } from "../../rules/inputs/basics.js";
import { timeCorrectionInput, timeLogInput } from "../../rules/inputs/cards.js";
import { sql } from "../database/sql.js";
import { page, PAGE_SIZE, pageQuery, wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { timeLogShape } from "./shapes.js";

export function timeRoutes(route) {
	const gives = timeLogShape;

	route(
		"POST /cards/:id/timer",
		{ summary: "Start the user's timer, which stops their other one", gives },
		({ db, params }) => db.json(sql`select app.start_timer(${params.id})`),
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
				sql`select app.log_time(${params.id}, ${body.id}, ${body.stage_id}, ${body.minutes}, ${body.ended_at})`,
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
						(select json_agg(app.time_log_json(t) order by arrival desc) from time_logs t where card_id = wanted),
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
			gives: shapes.list(gives.extend({ title: shapes.text.nullable() })),
		},
		async ({ db, params, query }) =>
			page(
				await db.value(sql`
					select to_json(array(
						select app.time_log_json(t)::jsonb
							|| jsonb_build_object('title', (select title from cards where id = t.card_id))
						from time_logs t
						where user_id = request.user_id() and workshop_id = w and arrival < ${query.cursor}
						order by arrival desc limit ${PAGE_SIZE + 1}))
					from app.require_role(${params.id}, 'member') w`),
			),
	);

	route(
		"PATCH /time-logs/:id",
		{ summary: "Correct an entry (its author, or an admin)", body: timeCorrectionInput, gives },
		({ db, params, body }) => db.json(sql`select app.correct_time(${params.id}, ${body.minutes})`),
	);
}
