import { randomUUID } from "node:crypto";
import { claimInput } from "../../rules/inputs/accounts.js";
import { pinInput, workerInput, workerNameInput } from "../../rules/inputs/stations.js";
import { handleFor } from "../../rules/mentions.js";
import { addCredentials, hashPassword } from "../accounts/passwords.js";
import { endSession } from "../accounts/sessions.js";
import { sql } from "../database/sql.js";
import { object, text } from "../http/shapes.js";
import { memberShape } from "../team/shapes.js";
import { hashToken, randomToken } from "../tokens.js";

export function workerRoutes(route, { database, live }) {
	const setPin = async (db, membershipId, pinHash) =>
		live.endSessions(await db.value(sql`select app.set_pin(${membershipId}, ${pinHash})`));

	route(
		"POST /workshops/:id/workers",
		{
			summary: "Add a worker with no email, who takes a seat and signs in on stations (admins)",
			body: workerInput,
			gives: memberShape,
		},
		async ({ db, params, body: { user_id: userId = randomUUID(), display_name: name, ...body } }) =>
			db.json(sql`
				select app.add_worker(${params.id}, ${userId}, ${name}, ${handleFor(name)},
					${await hashPassword(body.pin)}, ${body.stage_ids})`),
	);

	route(
		"PUT /members/:id/name",
		{
			summary: "Rename a worker with no email (admins)",
			body: workerNameInput,
			gives: memberShape,
		},
		({ db, params, body }) =>
			db.json(sql`select app.rename_worker(${params.id}, ${body.display_name})`),
	);

	route(
		"PUT /members/:id/pin",
		{ summary: "Set one's own PIN, a member's (admins) or an admin's (owner)", body: pinInput },
		async ({ db, params, body }) => setPin(db, params.id, await hashPassword(body.pin)),
	);

	route("DELETE /members/:id/pin", { summary: "Take a name off the stations" }, ({ db, params }) =>
		setPin(db, params.id, null),
	);

	route(
		"POST /members/:id/account-link",
		{
			summary: "Make the link by which a worker takes an email and a password (admins)",
			gives: object({ token: text, url: text }),
		},
		async ({ db, params, publicUrl }) => {
			const token = randomToken();
			await db.json(sql`select app.offer_account(${params.id}, ${hashToken(token)})`);
			return { token, url: `${publicUrl}/app/account/${token}` };
		},
	);

	route(
		"GET /auth/claim/:token",
		{ summary: "Whose account a link gives", open: true, gives: object({ display_name: text }) },
		({ params }) =>
			database
				.asSession(hashToken(params.token), "claim")
				.json(sql`select json_build_object('display_name', app.user_json() -> 'display_name')`),
	);

	route(
		"POST /auth/claim",
		{
			summary: "Give a worker an email and a password, by that link",
			open: true,
			body: claimInput,
		},
		({ body }) => claimAccount(database, body),
	);
}

async function claimAccount(database, { token, email, password }) {
	const passwordHash = await hashPassword(password);

	await database.asSession(hashToken(token), "claim").transaction(async (tx) => {
		await tx.json(sql`update users set email = ${email} where id = request.user_id()`);
		await addCredentials(tx, passwordHash);
		await endSession(tx, hashToken(token));
		await tx.json(sql`select app.announce_own_memberships()`);
	});
}
