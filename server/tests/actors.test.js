import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openBusyShop } from "./support/busy-shop.js";
import { startTestServer } from "./support/server.js";

// What sign-in needs before there is a user.
const FOR_ANYONE = ["user_id_for", "wrong_passwords"];
// Gives a stranger null where the others refuse, and writes nothing.
const NULL_FOR_STRANGERS = "board_revision";

let server;
let shop;
let actors;
before(async () => {
	server = await startTestServer();
	shop = await openBusyShop(server);
	const { database } = server.services;
	actors = {
		user: database.asUser(shop.owner.id),
		visitor: database.visitor,
		job: database.job,
		link: database.asBearer("link", "unknown"),
		station: database.asBearer("station", "unknown"),
		display: database.asBearer("display", "unknown"),
	};
});
after(() => server.close());

const outcomeOf = (actor, text, ...values) =>
	actors[actor].json({ text, values }).then(
		(result) => (result === "[]" ? "nothing" : "done"),
		(error) => error.body?.code ?? error.message,
	);

/** The granted routines that run past the row policies, each as a call on the id in `$1`. */
const privilegedCalls = () =>
	server.sql(`
		select json_agg(json_build_object(
			'name', proname,
			'actor', substring(prosrc from $$require_actor[(]'([a-z]+)'$$),
			'text', format('select min(result::text) from cast($1 as uuid) id, app.%s(%s) result', proname, (
				select string_agg(
					case type when 'uuid'::regtype then 'id' else 'null::' || type::regtype end,
					', ' order by place)
				from unnest(proargtypes::oid[]) with ordinality as argument (type, place)))))
		from pg_proc
		where pronamespace = 'app'::regnamespace and prosecdef
			and has_function_privilege('pg_database_owner', oid, 'execute')`);

test("no routine is open to every role", async () => {
	assert.equal(
		await server.sql(`
			select json_agg(proname) from pg_proc
			where pronamespace = 'app'::regnamespace and has_function_privilege('public', oid, 'execute')`),
		null,
	);
});

test("only a user reads rows", async () => {
	for (const [name, actor] of Object.entries(actors)) {
		const count = await actor.value({ text: "select count(*) from cards", values: [] });
		assert.equal(count > 0, name === "user", name);
	}
});

test("a routine for one actor refuses every other", async () => {
	const calls = (await privilegedCalls()).filter(({ actor }) => actor);
	assert.ok(calls.length > 0);

	for (const { name, actor, text } of calls) {
		for (const other of Object.keys(actors).filter((each) => each !== actor)) {
			assert.equal(await outcomeOf(other, text, shop.id), "not_found", `${name} as ${other}`);
		}
	}
});

test("a user's routine does nothing for a link, whatever it is pointed at", async () => {
	const calls = (await privilegedCalls()).filter(
		({ name, actor }) => !actor && ![...FOR_ANYONE, NULL_FOR_STRANGERS].includes(name),
	);
	assert.ok(calls.length > 30);

	const done = new Set();
	for (const { name, text } of calls) {
		for (const id of [shop.id, shop.board.id, shop.card.id, shop.an.membership.id]) {
			if ((await outcomeOf("link", text, id)) === "done") done.add(name);
		}
	}
	assert.deepEqual([...done], []);

	const text = `select to_json(app.${NULL_FOR_STRANGERS}($1) is null)`;
	assert.equal(await actors.link.value({ text, values: [shop.board.id] }), true);
});
