import assert from "node:assert/strict";
import { test } from "node:test";
import { Secret, TOTP } from "otpauth";
import { DAY, MINUTE, toIso } from "../../rules/time.js";
import { stepOf } from "../accounts/two-factor.js";
import { COMMANDS } from "../operator/commands.js";
import { client, PASSWORD, signUp } from "./support/client.js";
import { useServer } from "./support/server.js";

const server = useServer();
const nobody = client(server);
const signIn = ({ email }, password = PASSWORD) =>
	nobody.call("POST /auth/login", { email, password });
const SIGNED_OUT = "401 unauthenticated signed_out";
const STEP = 30_000;

test("an email ignores case and outer spaces, and secrets are stored only as hashes", async () => {
	const an = await signUp(server, "An", " An@Example.COM ");
	assert.equal((await signIn({ email: "an@example.com" })).user.id, an.id);
	await nobody.refused("409 conflict email_taken", "POST /auth/signup", {
		email: "AN@example.com",
		password: PASSWORD,
		display_name: "B",
	});
	await nobody.refused("400 invalid too_short", "POST /auth/signup", {
		email: "b@example.com",
		password: "short",
		display_name: "B",
	});
	await nobody.refused("400 invalid bad_email", "POST /auth/signup", {
		email: "b",
		password: PASSWORD,
		display_name: "B",
	});
	await nobody.refused("401 unauthenticated wrong_credentials", "POST /auth/login", {
		email: "no@example.com",
		password: PASSWORD,
	});

	assert.match(
		await server.sql("select to_json(password_hash) from credentials where user_id = $1", an.id),
		/^\$argon2id\$/,
	);
	assert.ok(
		!JSON.stringify(await server.sql("select json_agg(s) from sessions s")).includes(an.token),
	);
});

test("wrong passwords are limited for one account, while 20 colleagues behind its router sign in", async () => {
	const people = await Promise.all(Array.from({ length: 21 }, () => signUp(server, "Worker")));
	const guess = (password) =>
		nobody.attempt("POST /auth/login", { email: people[0].email, password });
	const replies = await Promise.all(Array.from({ length: 16 }, (_, n) => guess(`guess ${n}`)));
	assert.equal(replies.filter(({ status }) => status === 401).length, 10);
	assert.equal((await guess(PASSWORD)).status, 429);
	await Promise.all(people.slice(1).map((person) => signIn(person)));
	server.advance(15 * MINUTE);
	await signIn(people[0]);
});

test("signing out ends the session, its connection and its push token", async () => {
	const an = await signUp(server, "An");
	const phone = client(server, (await signIn(an)).token);
	await phone.call("POST /me/push-token", { token: "phone" });
	assert.deepEqual((await an.call("GET /me")).user.push_tokens, ["phone"]);
	const dropped = (await phone.listen()).next("disconnect");

	await phone.call("POST /auth/logout");
	await dropped;
	await phone.refused(SIGNED_OUT, "GET /me");
	await assert.rejects(phone.listen(), /unauthenticated/);
	assert.deepEqual((await an.call("GET /me")).user.push_tokens, []);
});

test("a session lasts while it is used, and ends after 180 idle days", async () => {
	const an = await signUp(server, "An");
	for (let n = 0; n < 2; n++) {
		server.advance(179 * DAY);
		await an.call("GET /me");
	}
	server.advance(180 * DAY);
	await an.refused(SIGNED_OUT, "GET /me");
});

test("changing the password ends the other sessions", async () => {
	const an = await signUp(server, "An");
	const other = client(server, (await signIn(an)).token);
	await an.refused("400 invalid wrong_password", "POST /auth/password", {
		password: "wrong",
		new_password: "mật khẩu mới",
	});
	await an.call("POST /auth/password", { password: PASSWORD, new_password: "mật khẩu mới" });
	await other.refused(SIGNED_OUT, "GET /me");
	await an.call("GET /me");
	await signIn(an, "mật khẩu mới".normalize("NFD"));
});

test("the operator's reset link works once and is no session", async () => {
	const an = await signUp(server, "An");
	const token = (await COMMANDS.resetPassword(server.services, { email: an.email.toUpperCase() }))
		.split("/")
		.at(-1);
	await client(server, token).refused(SIGNED_OUT, "GET /me");
	assert.equal((await nobody.call(`GET /auth/reset/${token}`)).email, an.email);
	await nobody.call("POST /auth/reset", { token, new_password: "a new password" });
	await nobody.refused("401 unauthenticated reset_link_expired", "POST /auth/reset", {
		token,
		new_password: "another one",
	});
	await an.refused(SIGNED_OUT, "GET /me");
	await signIn(an, "a new password");
});

test("codes match the test values of RFC 6238, one step either side", () => {
	const secret = Secret.fromUTF8("12345678901234567890").base32;
	const values = {
		59: "287082",
		1111111109: "081804",
		1111111111: "050471",
		1234567890: "005924",
		2000000000: "279037",
		20000000000: "353130",
	};
	for (const [seconds, code] of Object.entries(values)) {
		const step = Math.floor(seconds / 30);
		const found = [-1, 0, 1, 2].map((shift) => stepOf(secret, code, seconds * 1000 + shift * STEP));
		assert.deepEqual(found, [step, step, step, null]);
	}
});

async function withTwoFactor() {
	server.setTime("2030-01-01T00:00:00Z");
	const an = await signUp(server, "An");
	const { secret, uri } = await an.call("POST /auth/totp/enable", {});
	assert.match(uri, new RegExp(`^otpauth://totp/.*secret=${secret}`));
	const code = (steps = 0) =>
		new TOTP({ secret }).generate({ timestamp: server.now() + steps * STEP });
	assert.ok((await signIn(an)).token, "it is off until a code confirms it");
	await an.refused("400 invalid wrong_setup_code", "POST /auth/totp/enable", { code: code(5) });
	const { recovery_codes: recovery } = await an.call("POST /auth/totp/enable", { code: code() });
	const answer = async (given) =>
		nobody.attempt("POST /auth/totp/verify", {
			challenge: (await signIn(an)).challenge,
			code: given,
		});
	return { an, code, recovery, answer };
}

test("with two-factor on, no session exists before the code is right, and each code works once", async () => {
	const { an, code, recovery, answer } = await withTwoFactor();
	const { challenge, token } = await signIn(an);
	assert.equal(token, undefined);
	await client(server, challenge).refused(SIGNED_OUT, "GET /me");

	const statuses = [];
	for (const given of [
		code(),
		code(2),
		code(1).replace(/^.../, "$& "),
		code(1),
		recovery[0].toUpperCase(),
		recovery[0],
	]) {
		statuses.push((await answer(given)).status);
	}
	assert.deepEqual(statuses, [401, 401, 200, 401, 200, 401]);
	await an.refused("409 conflict two_factor_on", "POST /auth/totp/enable", {});
	await an.call("POST /auth/totp/disable", { password: PASSWORD });
	assert.ok((await signIn(an)).token);
});

test("the fifth wrong code locks sign-in for 15 minutes, over several sign-ins and a restart", async () => {
	const { an, code, answer } = await withTwoFactor();
	const { challenge } = await signIn(an);
	for (let n = 0; n < 4; n++) assert.equal((await answer(code(9))).status, 401);
	const { status, body } = await answer(code(9));
	assert.deepEqual(
		[status, body.code, body.retry_at],
		[423, "locked", toIso(server.now() + 15 * MINUTE)],
	);

	await server.restart();
	await nobody.refused("423 locked sign_in_locked", "POST /auth/totp/verify", {
		challenge,
		code: code(1),
	});
	server.advance(15 * MINUTE - 1);
	await nobody.refused("423 locked sign_in_locked", "POST /auth/login", {
		email: an.email,
		password: PASSWORD,
	});
	server.advance(1);
	assert.ok((await nobody.call("POST /auth/totp/verify", { challenge, code: code() })).token);
});

test("a reset lets in someone who had run out of tries", async () => {
	const { email } = await signUp(server, "An");
	const nobody = client(server);
	for (let n = 0; n < 10; n++)
		await nobody.attempt("POST /auth/login", { email, password: "a wrong guess" });
	await nobody.refused("429 too_many too_many_attempts", "POST /auth/login", {
		email,
		password: PASSWORD,
	});
	const token = (await COMMANDS.resetPassword(server.services, { email })).split("/").at(-1);
	await nobody.call("POST /auth/reset", { token, new_password: "a new password" });
	assert.ok((await nobody.call("POST /auth/login", { email, password: "a new password" })).token);
});

test("an address is stored without what was copied around it, and one from 1.0.0 still signs in", async () => {
	const typings = ["<#>", "Bob Ray <#>", "mailto:#?subject=Hi", "#,", "#\u200b", "\u202a#\u202c;"];

	for (const [index, typing] of typings.entries()) {
		const address = `bob${index}@example.com`;
		const bob = await signUp(server, "Bob", typing.replace("#", address));
		assert.equal((await bob.call("GET /me")).user.email, address);
		assert.equal((await signIn(bob)).user.id, bob.id);
	}

	for (const email of ["a@example.com, b@example.com", "a@example..com", "<a@example.com"]) {
		await nobody.refused("400 invalid bad_email", "POST /auth/signup", {
			email,
			password: PASSWORD,
			display_name: "A",
		});
	}

	const old = await signUp(server, "Old");
	await server.sql("update users set email = '<old@example.com>' where id = $1", old.id);
	assert.equal((await signIn({ email: "<old@example.com>" })).user.id, old.id);
});

test("a name of only invisible characters is no name", async () => {
	const an = await signUp(server, "An");

	for (const name of ["\u200b\u200d", "\u3164", "\u2800 \u00ad", "\u0007"]) {
		await an.refused("400 invalid required", "PATCH /me", { display_name: name });
	}
	assert.equal(
		(await an.call("PATCH /me", { display_name: "👩\u200d🔧" })).display_name,
		"👩\u200d🔧",
	);
});

test("an address is changed with the password, to one that is free", async () => {
	const [an, other] = [await signUp(server, "An"), await signUp(server, "Other")];
	const change = { email: "right@example.com", password: PASSWORD };

	await an.refused("400 invalid wrong_password", "PUT /me/email", { ...change, password: "no" });
	await an.refused("409 conflict email_taken", "PUT /me/email", { ...change, email: other.email });
	await an.call("PUT /me/email", change);

	assert.equal((await signIn(change)).user.id, an.id);
	await nobody.refused("401 unauthenticated wrong_credentials", "POST /auth/login", {
		email: an.email,
		password: PASSWORD,
	});
});

test("new recovery codes replace the old ones", async () => {
	const { an, recovery, answer } = await withTwoFactor();
	const renewed = await an.call("POST /auth/totp/recovery-codes", { password: PASSWORD });

	assert.equal((await answer(recovery[0])).status, 401);
	assert.equal((await answer(renewed.recovery_codes[0])).status, 200);
});
