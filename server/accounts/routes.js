import * as z from "zod";
import * as inputs from "../../rules/inputs/accounts.js";
import { sql } from "../database/sql.js";
import * as shapes from "../http/shapes.js";
import { hashToken } from "../tokens.js";
import { readOwnWorkshops } from "../workshops/workshops.js";
import { confirmPassword, replacePassword } from "./passwords.js";
import { endSession, renewSession } from "./sessions.js";
import { signIn, signUp } from "./sign-in.js";
import { answerChallenge, disableTwoFactor, enableTwoFactor } from "./two-factor.js";
import { sessionShape, userShape } from "./shapes.js";
import { workshopShape } from "../workshops/shapes.js";
import { timeLogShape } from "../time/shapes.js";

const { array, count, flag, object, text } = shapes;

export function accountRoutes(route, services) {
	const { database, live, now, settings } = services;

	route(
		"POST /auth/signup",
		{ summary: "Create an account", open: true, body: inputs.signUpInput, gives: sessionShape },
		({ body }) => signUp(services, body),
	);

	route(
		"POST /auth/login",
		{
			summary: "Sign in, or get a challenge where two-factor is on",
			open: true,
			body: inputs.signInInput,
			gives: z.union([sessionShape, object({ totp_required: flag, challenge: text })]),
		},
		({ body, ip }) => signIn(services, body, ip),
	);

	route(
		"POST /auth/totp/verify",
		{
			summary: "Answer a challenge with a code or a recovery code",
			open: true,
			body: inputs.challengeInput,
			gives: sessionShape,
		},
		({ body }) => answerChallenge(services, body),
	);

	route(
		"POST /auth/totp/enable",
		{
			summary: "Turn two-factor on: first with no code, for the secret, then with one",
			body: inputs.codeInput.partial(),
			gives: z.union([
				object({ secret: text, uri: text }),
				object({ recovery_codes: array(text) }),
			]),
		},
		({ db, body }) => enableTwoFactor(db, body.code, now()),
	);

	route(
		"POST /auth/totp/disable",
		{ summary: "Turn two-factor off", body: inputs.passwordInput },
		async ({ db, body }) => {
			await confirmPassword(db, body.password);
			await disableTwoFactor(db);
		},
	);

	route(
		"POST /auth/password",
		{
			summary: "Change the password, which ends all other sessions",
			body: inputs.changePasswordInput,
		},
		async ({ db, body, tokenHash }) => {
			await confirmPassword(db, body.password);
			await replacePassword(db, live, body.new_password, tokenHash);
		},
	);

	route(
		"POST /auth/reset",
		{
			summary: "Set a password through the operator's link",
			open: true,
			body: inputs.resetPasswordInput,
		},
		({ body }) =>
			replacePassword(database.asSession(hashToken(body.token), "reset"), live, body.new_password),
	);

	route(
		"POST /auth/logout",
		{ summary: "End this session and drop its push token" },
		async ({ db, tokenHash }) => {
			await endSession(db, tokenHash);
			live.endSessions([tokenHash]);
		},
	);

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
				sandbox_billing: flag,
			}),
		},
		({ db, tokenHash }) =>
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
					sandbox_billing: settings.SANDBOX_BILLING,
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
				await tx.json(sql`
					update users set display_name = coalesce(${body.display_name}, display_name),
						muted_kinds = coalesce(${body.muted_kinds}, muted_kinds)
					where id = request.user_id()`);
				if (body.display_name) await tx.json(sql`select app.announce_own_memberships()`);
				return tx.json(sql`select app.user_json()`);
			}),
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
