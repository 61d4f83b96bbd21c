import * as z from "zod";
import * as inputs from "../../rules/inputs/accounts.js";
import { sql } from "../database/sql.js";
import * as shapes from "../http/shapes.js";
import { hashToken } from "../tokens.js";
import { confirmPassword, replacePassword } from "./passwords.js";
import { profileRoutes } from "./profile-routes.js";
import { endSession } from "./sessions.js";
import { signIn, signUp } from "./sign-in.js";
import {
	answerChallenge,
	disableTwoFactor,
	enableTwoFactor,
	renewRecoveryCodes,
} from "./two-factor.js";
import { sessionShape } from "./shapes.js";

const { array, flag, object, text } = shapes;

export function accountRoutes(route, services) {
	const { database, live, now } = services;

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
		"POST /auth/totp/recovery-codes",
		{
			summary: "Make new recovery codes, in place of the old ones",
			body: inputs.passwordInput,
			gives: object({ recovery_codes: array(text) }),
		},
		async ({ db, body }) => {
			await confirmPassword(db, body.password);
			return renewRecoveryCodes(db);
		},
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
		"GET /auth/reset/:token",
		{ summary: "Whose password a reset link sets", open: true, gives: object({ email: text }) },
		({ params }) =>
			database
				.asSession(hashToken(params.token), "reset")
				.json(sql`select json_build_object('email', app.user_json() -> 'email')`),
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

	profileRoutes(route, services);
}
