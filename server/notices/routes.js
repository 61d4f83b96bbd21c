import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import { sql } from "../database/sql.js";
import { page, PAGE_SIZE, pageQuery } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { markAllRead } from "./mark-all-read.js";
import { listComingReminders } from "./reminders.js";
import { noticeShape } from "./shapes.js";

const { array, count, instant, object, text } = shapes;

export function noticeRoutes(route, { now }) {
	route(
		"GET /notices",
		{
			summary: "The inbox, newest first",
			query: pageQuery,
			gives: shapes.list(noticeShape).extend({ unread: count }),
		},
		async ({ db, query }) => {
			const { notices, unread } = await db.value(sql`
				select json_build_object('unread', app.unread_notices(), 'notices', array(
					select app.notice_json(n, (select title from cards where id = n.card_id)) from notices n
					where user_id = request.user_id() and arrival < ${query.cursor}
					order by arrival desc limit ${PAGE_SIZE + 1}))`);
			return { ...page(notices), unread };
		},
	);

	route(
		"POST /notices/read",
		{
			summary: "Mark some notices read, or the mentions on one card, or with neither all",
			body: z.object({ ids: z.array(id).max(1_000), mentions_on: id }).partial(),
			gives: object({ ids: array(shapes.id).nullable(), unread: count }),
		},
		({ db, body: { ids, mentions_on: cardId } }) =>
			ids || cardId
				? db.json(sql`select app.mark_notices_read(${ids}, null, ${cardId})`)
				: markAllRead(db),
	);

	route(
		"GET /me/reminders",
		{
			summary: "The user's coming reminders, soonest first",
			gives: shapes.list(
				object({
					card_id: shapes.id,
					number: count,
					kind: text,
					at: instant,
					due_at: instant,
					time_zone: text,
				}),
			),
		},
		async ({ db }) => ({ items: await listComingReminders(db, now()), next: null }),
	);
}
