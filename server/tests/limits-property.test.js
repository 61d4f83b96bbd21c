import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { DAY } from "../../rules/time.js";
import { signUp } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const ACTIONS = {
	async invite({ shop, pick, tokens }, n) {
		const person = pick(n);
		const { body } = await shop.owner.attempt(`POST ${shop.path}/invites`, {
			email: person.email,
			role: n % 3 ? "member" : "admin",
		});
		if (body.token) tokens.set(person, body.token);
	},
	accept: ({ pick, tokens }, n) =>
		pick(n).attempt(`POST /invites/${tokens.get(pick(n))}/accept`, {}),
	async hire(world, n) {
		await ACTIONS.invite(world, n);
		return ACTIONS.accept(world, n);
	},
	remove: ({ shop, member }, n) => shop.owner.attempt(`DELETE /members/${member(n).id}`),
	promote: ({ shop, member }, n) =>
		shop.owner.attempt(`PATCH /members/${member(n).id}`, { role: "admin" }),
	demote: ({ shop, member }, n) =>
		shop.owner.attempt(`PATCH /members/${member(n).id}`, { role: "member" }),
	addBoard: ({ shop }) =>
		shop.owner.attempt(`POST ${shop.path}/boards`, { name: "B", stages: [{ name: "S" }] }),
	toggleArchive({ shop, boards }, n) {
		const { id, version, archived } = boards[n % boards.length];
		return shop.owner.attempt(`PATCH /boards/${id}`, { version, archived: !archived });
	},
};
const WEIGHTS = {
	invite: 2,
	accept: 2,
	hire: 8,
	remove: 1,
	promote: 2,
	demote: 1,
	addBoard: 5,
	toggleArchive: 2,
};

const action = fc.tuple(
	fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name))),
	fc.nat(999),
);
const round = fc.record({
	actions: fc.array(action, { minLength: 10, maxLength: 20 }),
	then: fc.constantFrom("nothing", "nothing", "nothing", "buy", "a week", "100 days"),
});

const countUse = (id) =>
	server.sql(
		`select json_build_object(
			'plan', case when pro_expires_at > request.now() then 'pro' when trial_ends_at > request.now() then 'trial' else 'expired' end,
			'boards', (select count(*) from boards where workshop_id = w.id and not archived),
			'seats', (select count(*) from memberships where workshop_id = w.id and active)
				+ (select count(*) from invites where workshop_id = w.id and accepted_at is null and expires_at > request.now()),
			'admins', (select count(*) from memberships where workshop_id = w.id and active and role = 'admin')
				+ (select count(*) from invites where workshop_id = w.id and role = 'admin' and accepted_at is null and expires_at > request.now()))
		from workshops w where id = $1`,
		id,
	);

test("no run of parallel invites, accepts, removals, promotions, archives, purchases and expiries passes a limit", async () => {
	server.setTime("2026-01-01T00:00:00Z");
	const people = await Promise.all(
		Array.from({ length: 30 }, (_, n) => signUp(server, `Worker ${n}`)),
	);
	const reached = new Set();

	const staysWithinLimits = async (rounds) => {
		const shop = await openShop(server);
		const tokens = new Map();
		for (const { actions, then } of rounds) {
			await server.sql("update sessions set expires_at = 'infinity'");
			const before = await countUse(shop.id);
			const members = await shop.owner.list(`${shop.path}/members`);
			const boards = await shop.owner.list(`${shop.path}/boards?include_archived=true`);
			const world = {
				shop,
				tokens,
				boards,
				pick: (n) => people[n % people.length],
				member: (n) => members[n % members.length],
			};
			for (const reply of await Promise.all(actions.map(([name, n]) => ACTIONS[name](world, n)))) {
				assert.ok(!(reply?.status >= 500));
			}

			const use = await countUse(shop.id);
			const most = {
				trial: { boards: 3, seats: 3, admins: 1 },
				pro: { boards: 15, seats: 20, admins: 19 },
				expired: before,
			}[use.plan];
			for (const thing of ["boards", "seats", "admins"]) {
				assert.ok(use[thing] <= most[thing], `${use.plan} has ${use[thing]} ${thing}`);
				if (use[thing] === most[thing]) reached.add(`${use.plan} ${thing}`);
			}
			if (then === "buy") await shop.buy("pro_6m", randomUUID());
			server.advance({ "a week": 7 * DAY, "100 days": 100 * DAY }[then] ?? 0);
		}
	};
	await fc.assert(
		fc.asyncProperty(fc.array(round, { minLength: 12, maxLength: 12 }), staysWithinLimits),
		{ seed: 11, numRuns: 8, endOnFailure: true },
	);

	// A run that never came near a limit would show nothing.
	for (const limit of [
		"trial boards",
		"trial seats",
		"trial admins",
		"pro boards",
		"pro seats",
		"expired boards",
	]) {
		assert.ok(reached.has(limit), `never reached ${limit}`);
	}
});
