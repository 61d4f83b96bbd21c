import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { openBusyShop } from "./support/busy-shop.js";
import { client, PASSWORD } from "./support/client.js";
import { callText, goodCall, ROUTES } from "./support/route-table.js";
import { useServer } from "./support/server.js";

const logged = [];
const server = useServer({
	environment: { LOG_LEVEL: "debug" },
	logTo: { write: (line) => logged.push(line) },
});

const nested = (depth) => JSON.parse("[".repeat(depth) + "]".repeat(depth));
const BAD_VALUES = [
	null,
	true,
	-1,
	0,
	0.5,
	2 ** 31,
	1e308,
	"",
	" ",
	"a\0b",
	"\ud800",
	"'; drop table cards; --",
	"%",
	"x".repeat(11_000),
	"0000-01-01T00:00:00Z",
	"2026-01-01T00:00:00+23:59",
	"9999-99-99",
	"__proto__",
	randomUUID(),
	[],
	[null],
	[[]],
	{},
	{ id: {} },
	nested(2_000),
];

const placesIn = (value, place = []) => [
	place,
	...(value && typeof value === "object"
		? Object.keys(value).flatMap((key) => placesIn(value[key], [...place, key]))
		: []),
];
const replaced = (value, [key, ...rest], bad) =>
	key === undefined
		? bad
		: Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
				[key]: replaced(value[key], rest, bad),
			});

function* badCalls(call) {
	for (const bad of BAD_VALUES) {
		const asText = typeof bad === "string" ? bad.toWellFormed() : String(bad);
		for (const name of Object.keys(call.params))
			yield replaced(call, ["params", name], encodeURIComponent(asText));
		for (const name of Object.keys(call.query ?? {})) yield replaced(call, ["query", name], asText);
		for (const place of call.body ? placesIn(call.body) : [])
			yield replaced(call, ["body", ...place], bad);
	}
	for (const body of call.body ? fc.sample(fc.jsonValue(), { seed: 5, numRuns: 10 }) : [])
		yield { ...call, body };
}

test("no bad input to any route is a server fault", async () => {
	let shop = await openBusyShop(server);
	let calls = 0;
	for (const [signature, { spoils }] of Object.entries(ROUTES)) {
		for (const call of badCalls(goodCall(signature, shop, shop.admin))) {
			const { status } = await shop.admin.attempt(callText(signature, call), call.body);
			assert.ok(
				status < 500,
				`${signature} with ${JSON.stringify(call).slice(0, 400)}: ${logged.at(-1)}`,
			);
			calls += 1;
			if (status === 200 && (spoils || signature === "POST /auth/password"))
				shop = await openBusyShop(server);
		}
	}
	assert.ok(calls > 3_000);
});

test("a body that is not JSON, is too large or is too deep gets a clear error", async () => {
	const post = async (body, type = "application/json") => {
		const response = await fetch(`${server.url}/auth/login`, {
			method: "POST",
			headers: { "content-type": type },
			body,
		});
		return `${response.status} ${(await response.json()).code}`;
	};
	assert.equal(await post("{"), "400 invalid");
	assert.equal(await post("a=1", "text/csv"), "400 invalid");
	assert.equal(await post(`{"email":${"[".repeat(300_000)}${"]".repeat(300_000)}}`), "400 invalid");
	assert.equal(await post(JSON.stringify({ email: "x".repeat(1_100_000) })), "413 too_large");
	await client(server).refused("404 not_found missing", "GET /nowhere");
	await client(server).refused("400 invalid bad_value", "GET /invites/%ff");
	for (const path of ["/app/..%2f..%2fpackage.json", "/app/assets/%00.js", "/app/assets/"]) {
		const { status } = await fetch(server.url + path);
		assert.ok(status >= 400 && status < 500, `${path} gave ${status}`);
	}
});

test("a bad socket message is refused, and so is a flood of them", async () => {
	server.setTime("2030-01-01T00:00:00Z");
	const { owner, id } = await openBusyShop(server);
	const { socket } = await owner.listen();
	for (const bad of BAD_VALUES.filter((value) => JSON.stringify(value).length < 1_000)) {
		socket.emit("join", bad, bad);
		for (const input of [bad, { card_id: bad }, { workshop_id: bad }]) {
			assert.match((await socket.emitWithAck("join", input)).code, /^(invalid|not_found)$/);
		}
		await assert.rejects(client(server, bad).listen(), /unauthenticated/);
	}
	const answers = await Promise.all(
		Array.from({ length: 600 }, () => socket.emitWithAck("join", { workshop_id: id })),
	);
	assert.ok(answers.some(({ code }) => code === "too_many"));
});

test("a server fault is logged without the request's secrets", async () => {
	await server.sql("alter table credentials add constraint broken check (false) not valid");
	const signUp = { email: "secret@example.com", password: PASSWORD, display_name: "A" };
	await client(server).refused("500 internal server_fault", "POST /auth/signup", signUp);
	assert.match(logged.at(-1), /broken/);
	assert.doesNotMatch(logged.join(), /correct horse|argon2|secret@|Bearer/);
});

test("signed-out callers are limited by address, whatever token they make up", async () => {
	const replies = [];
	for (let n = 0; n < 1_201; n++)
		replies.push((await client(server, `made-up-${n}`).attempt("GET /invites/none")).status);
	assert.deepEqual([replies[0], replies.at(-1)], [404, 429]);
});
