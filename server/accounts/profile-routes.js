import * as inputs from "../../rules/inputs/accounts.js";
import { sql } from "../database/sql.js";
import { outsideOrigin } from "../http/addresses.js";
import { VERSION } from "../http/openapi.js";
import { array, count, flag, object, text } from "../http/shapes.js";
import { timeLogShape } from "../time/shapes.js";
import { workshopShape } from "../workshops/shapes.js";
import { readOwnWorkshops } from "../workshops/workshops.js";
import { confirmPassword } from "./passwords.js";
import { renewSession, requireOwnDevice } from "./sessions.js";
import { userShape } from "./shapes.js";

export function profileRoutes(route, { settings }) {
	route(
		"GET /me",
		{
			summary: "The user and their workshops",
			gives: object({
				user: userShape,
				workshops: array(workshopShape),
				running_timer: timeLogShape.nullable(),
				unread_notices: count,
				public_url: text.nullable(),
				network_url: text.nullable().describe("Where other devices reach the server, if they can"),
				sandbox_billing: flag,
				takes_new_workshops: flag,
				release: text.describe("The server's version"),
			}),
		},
		({ db, tokenHash, socket }) =>
			db.transaction(async (tx) => {
				await renewSession(tx, tokenHash);
				const account = await tx.value(sql`
					select json_build_object('user', app.user_json(), 'unread_notices', app.unread_notices(),
						'running_timer', (select app.time_log_json(t) from time_logs t
							where user_id = request.user_id() and ended_at is null))`);
				return {
					...account,
					workshops: await readOwnWorkshops(tx),
					public_url: settings.PUBLIC_URL ?? null,
					network_url: outsideOrigin(settings, socket.localPort),
					sandbox_billing: settings.SANDBOX_BILLING,
					takes_new_workshops: settings.NEW_WORKSHOPS,
					release: VERSION,
				};
			}),
	);

	route(
		"PATCH /me",
		{
			summary: "Change the name, or which notices push",
			body: inputs.profileInput,
			gives: userShape,
		},
		({ db, body }) =>
			db.transaction(async (tx) => {
				await requireOwnDevice(tx);

				await tx.json(sql`
					update users set display_name = coalesce(${body.display_name}, display_name),
						muted_kinds = coalesce(${body.muted_kinds}, muted_kinds)
					where id = request.user_id()`);
				if (body.display_name) await tx.json(sql`select app.announce_own_memberships()`);
				return tx.json(sql`select app.user_json()`);
			}),
	);

	route(
		"PUT /me/email",
		{ summary: "Change the email address", body: inputs.changeEmailInput, gives: userShape },
		async ({ db, body }) => {
			await confirmPassword(db, body.password);
			await db.json(sql`update users set email = ${body.email} where id = request.user_id()`);
			return db.json(sql`select app.user_json()`);
		},
	);

	route(
		"POST /me/push-token",
		{ summary: "Save this session's push token", body: inputs.pushTokenInput },
		({ db, body, tokenHash }) =>
			db.json(sql`
				insert into push_tokens values (${tokenHash}, request.user_id(), ${body.token})
				on conflict (session_hash) do update set token = excluded.token
				where push_tokens.token <> excluded.token`),
	);
}
