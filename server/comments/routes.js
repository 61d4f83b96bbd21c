import { messageBody, messageInput } from "../../rules/inputs/contributions.js";
import { mentionedHandles } from "../../rules/mentions.js";
import { sql } from "../database/sql.js";
import { deleteFromStorage } from "../files/removal.js";
import { page, PAGE_SIZE, pageQuery } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { commentShape } from "./shapes.js";

export function commentRoutes(route, services) {
	route(
		"GET /cards/:id/comments",
		{
			summary: "A card's thread, newest first",
			query: pageQuery,
			gives: shapes.list(commentShape),
		},
		async ({ db, params, query }) =>
			page(
				await db.value(sql`
					select to_json(array(
						select app.comment_json(m) from comments m
						where card_id = c.id and arrival < ${query.cursor}
						order by arrival desc limit ${PAGE_SIZE + 1}))
					from app.visible_card(${params.id}) c`),
			),
	);

	route(
		"POST /cards/:id/comments",
		{
			summary: "Post a comment. A repeated id posts it once",
			body: messageInput,
			gives: commentShape,
		},
		({ db, params, body: { id, body, created_at: writtenAt } }) =>
			db.json(
				sql`select app.post_comment(${params.id}, ${id}, ${body},
					${mentionedHandles(body)}, ${writtenAt})`,
			),
	);

	route(
		"PATCH /cards/:id/comments/:comment_id",
		{ summary: "Edit one's own comment", body: messageBody, gives: commentShape },
		({ db, params, body: { body } }) =>
			db.json(
				sql`select app.edit_comment(${params.id}, ${params.comment_id}, ${body},
					${mentionedHandles(body)})`,
			),
	);

	route(
		"DELETE /cards/:id/comments/:comment_id",
		{ summary: "Remove a comment with its files (its author, or an admin)" },
		async ({ db, params }) =>
			deleteFromStorage(
				services,
				await db.value(sql`select app.remove_comment(${params.id}, ${params.comment_id})`),
			),
	);
}
