import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import { messageInput } from "../../rules/inputs/contributions.js";
import { sql } from "../database/sql.js";
import { page, PAGE_SIZE, pageQuery, wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { messageShape, threadShape } from "./shapes.js";

export function messageRoutes(route) {
	route(
		"GET /workshops/:id/threads",
		{ summary: "The user's private conversations", gives: shapes.list(threadShape) },
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select to_json(array(
						select app.thread_json(t) from direct_threads t where workshop_id = w))
					from app.require_role(${params.id}, 'member') w`),
			),
	);

	route(
		"POST /workshops/:id/threads",
		{
			summary: "Find or start the conversation with a member",
			body: z.object({ user_id: id }),
			gives: threadShape,
		},
		({ db, params, body }) => db.json(sql`select app.open_thread(${params.id}, ${body.user_id})`),
	);

	route(
		"GET /threads/:id/messages",
		{
			summary: "A conversation, newest first",
			query: pageQuery,
			gives: shapes.list(messageShape).extend({ thread: threadShape }),
		},
		async ({ db, params, query }) => {
			const { thread, messages } = await db.value(sql`
				select json_build_object('thread', app.thread_json(t), 'messages', array(
					select app.message_json(m) from direct_messages m
					where thread_id = t.id and arrival < ${query.cursor}
					order by arrival desc limit ${PAGE_SIZE + 1}))
				from app.own_thread(${params.id}) t`);
			return { ...page(messages), thread };
		},
	);

	route(
		"POST /threads/:id/messages",
		{
			summary: "Send a private message. A repeated id sends it once",
			body: messageInput,
			gives: messageShape,
		},
		({ db, params, body }) =>
			db.json(
				sql`select app.send_message(${params.id}, ${body.id}, ${body.body}, ${body.created_at})`,
			),
	);

	route(
		"POST /threads/:id/read",
		{ summary: "Mark a conversation and its notices read" },
		({ db, params }) =>
			db.transaction(async (tx) => {
				await tx.json(sql`select app.mark_thread_read(${params.id})`);
				await tx.json(sql`select app.mark_notices_read(null, ${params.id})`);
			}),
	);
}
