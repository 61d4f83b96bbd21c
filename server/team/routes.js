import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import { handleInput, inviteInput, memberChangeInput } from "../../rules/inputs/workshops.js";
import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { hashToken, randomToken } from "../tokens.js";
import { wantedHandle } from "../workshops/workshops.js";
import { inviteShape, memberShape } from "./shapes.js";

const { object, text } = shapes;

export function teamRoutes(route, services) {
	memberRoutes(route);
	inviteRoutes(route, services);
}

function memberRoutes(route) {
	route(
		"GET /workshops/:id/members",
		{ summary: "The active members", gives: shapes.list(memberShape) },
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select to_json(array(
						select member || jsonb_build_object(
							'email', (select email from users
								where id = m.user_id and w = any (request.admin_workshop_ids())),
							'held_count', coalesce(held.count, 0))
						from memberships m cross join app.member_json(m) member left join (
							select c.holder_id, count(*) from boards b join cards c on c.board_id = b.id
							where b.workshop_id = w and c.status = 'open' group by c.holder_id
						) held on held.holder_id = m.user_id
						where m.workshop_id = w and m.active order by m.role, m.joined_at, m.handle))
					from app.require_role(${params.id}, 'member') w`),
			),
	);

	route(
		"PATCH /members/:id",
		{
			summary: "Change a role or stage access (admins)",
			body: memberChangeInput,
			gives: memberShape,
		},
		({ db, params, body }) =>
			db.json(sql`
				select app.change_member(${params.id}, ${body.role}, ${body.stage_ids},
					${body.add_stage_ids}, ${body.remove_stage_ids})`),
	);

	route(
		"DELETE /members/:id",
		{
			summary: "Remove a member (admins), or leave",
			query: z.object({
				reassign_to: id.optional().describe("The user who takes their open cards"),
			}),
		},
		({ db, params, query }) =>
			db.json(sql`select app.remove_member(${params.id}, ${query.reassign_to})`),
	);

	route(
		"PUT /workshops/:id/handle",
		{ summary: "Change one's own @handle", body: handleInput, gives: memberShape },
		({ db, params, body }) => db.json(sql`select app.change_handle(${params.id}, ${body.handle})`),
	);
}

function inviteRoutes(route, { database }) {
	route(
		"POST /workshops/:id/invites",
		{
			summary: "Invite an email address, in place of any earlier invite for it (admins)",
			body: inviteInput,
			gives: inviteShape.extend({ token: text, url: text }),
		},
		async ({ db, params, body, publicUrl }) => {
			const token = randomToken(24);
			const invite = await db.value(sql`
				select app.invite(
					${params.id}, ${body.email}, ${body.role}, ${body.stage_ids}, ${hashToken(token)})`);
			return { ...invite, token, url: `${publicUrl}/app/invite/${token}` };
		},
	);

	route(
		"GET /workshops/:id/invites",
		{ summary: "The pending invites (admins)", gives: shapes.list(inviteShape) },
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select to_json(array(
						select app.invite_json(i) from invites i
						where workshop_id = w and accepted_at is null and expires_at > request.now()
						order by email))
					from app.require_role(${params.id}, 'admin') w`),
			),
	);

	route(
		"DELETE /workshops/:id/invites/:invite_id",
		{ summary: "Revoke an invite (admins)" },
		({ db, params }) => db.json(sql`select app.revoke_invite(${params.id}, ${params.invite_id})`),
	);

	route(
		"GET /invites/:token",
		{
			summary: "What an invite is for",
			open: true,
			gives: object({ workshop_name: text, email: text, role: text }),
		},
		({ params }) =>
			database.visitor.json(sql`select app.preview_invite(${hashToken(params.token)})`),
	);

	route(
		"POST /invites/:token/accept",
		{ summary: "Join a workshop", gives: memberShape },
		async ({ db, params }) =>
			db.json(sql`select app.accept_invite(${hashToken(params.token)}, ${await wantedHandle(db)})`),
	);
}
