import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { after, before, test } from "node:test";
import { openBusyShop } from "./support/busy-shop.js";
import { CALLERS, MEMBERS, READERS, TALKERS } from "./support/callers.js";
import { client } from "./support/client.js";
import { callText, EVENTS, goodCall, ROUTES } from "./support/route-table.js";
import { startTestServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const heardEvents = new Set();

let server;
let world;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function buildWorld() {
	for (const hears of Object.values(world?.listeners ?? {})) hears.socket.close();
	const [shop, other] = await Promise.all([openBusyShop(server), openShop(server)]);
	const removed = await shop.hire("Gone", { role: "admin", stages: [shop.cut] });
	await shop.owner.call(`DELETE /members/${removed.membership.id}`);
	const callers = { ...shop, removed, stranger: other.owner, signedOut: client(server) };

	const listeners = {};
	for (const name of CALLERS.slice(1)) {
		listeners[name] = await callers[name].listen({ workshop_id: shop.id });
		const card = await listeners[name].socket.emitWithAck("join", { card_id: shop.card.id });
		assert.deepEqual(
			[listeners[name].joined.ok, card.ok],
			[MEMBERS.includes(name), READERS.includes(name)],
		);
	}
	world = { shop, callers, listeners };
}

function assertNoLeak(name, seen) {
	// The notice of their removal is all that a former member keeps.
	const text = JSON.stringify(seen, (_key, part) => (part?.kind === "removed" ? null : part));
	if (!READERS.includes(name)) assert.doesNotMatch(text, /Classified/, `${name} saw the card`);
	if (!TALKERS.includes(name)) assert.doesNotMatch(text, /Private word/, `${name} saw the message`);
	if (name !== "signedOut" && !MEMBERS.includes(name))
		assert.ok(!text.includes(world.shop.id), `${name} saw the workshop`);
}

async function assertEventsReachedOnlyReaders(wasRefused) {
	for (const [name, hears] of Object.entries(world.listeners)) {
		const events = await hears.drain();
		if (wasRefused) assert.deepEqual(events, []);
		assertNoLeak(name, events);
		for (const event of events) {
			const isOwnWorkshop = name === "stranger" || name === "removed";
			assert.ok(
				EVENTS[event.name].includes(name) || (isOwnWorkshop && event.name === "member.changed"),
				`${name} got ${event.name}`,
			);
			heardEvents.add(event.name);
		}
	}
}

test("every route is in the table", () => {
	assert.deepEqual(
		server.contract.operations.map(({ signature }) => signature).sort(),
		Object.keys(ROUTES).sort(),
	);
});

for (const [signature, { who, bearer, answers, spoils }] of Object.entries(ROUTES)) {
	test(`${signature} lets through ${who.join(", ") || "only the invited"}`, async () => {
		const refusedFirst = CALLERS.toSorted((a, b) => who.includes(a) - who.includes(b));
		for (const name of refusedFirst) {
			if (!world || world.spoiled) await buildWorld();
			const caller = world.callers[name];
			const call = goodCall(signature, world.shop, caller);
			const { status, body } = await caller.attempt(callText(signature, call), call.body);

			if (who.includes(name)) {
				assert.equal(body?.reason ?? status, answers ?? 200, `${name}: ${body?.message}`);
				world.spoiled = spoils;
			} else {
				assert.equal(status, name === "signedOut" || bearer ? 401 : 403, name);
			}
			assertNoLeak(name, body);
			await assertEventsReachedOnlyReaders(status !== 200);
		}
	});
}

test("an undo's events reach only readers", async () => {
	await buildWorld();
	const { owner, admin, card, cut, weld } = world.shop;
	await owner.edit(card, { schedule: [{ stage_id: weld.id, due_at: null, holder_id: admin.id }] });
	const move = await owner.move(card, cut, weld);
	await owner.call(`POST /cards/${card.id}/moves/${move.id}/undo`);
	await assertEventsReachedOnlyReaders();
});

test("every live event is in the table, and was heard", async () => {
	const folder = new URL("..", import.meta.url);
	const files = (await readdir(folder, { recursive: true })).filter(
		(file) => file.endsWith(".sql") && !file.includes("tests"),
	);
	const routines = (
		await Promise.all(files.map((file) => readFile(new URL(file, folder), "utf8")))
	).join();
	const sent = new Set(
		[...routines.matchAll(/app\.(?:emit|announce_\w+)\('([a-z.]+)'/g)].map(([, name]) => name),
	);
	assert.deepEqual([...sent].sort(), Object.keys(EVENTS).sort());
	assert.deepEqual([...heardEvents].sort(), Object.keys(EVENTS).sort());
});

test("a change of access takes effect on an open socket at once", async () => {
	await buildWorld();
	const { owner, an, bao, card, cut } = world.shop;
	await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [] });
	await owner.call(`PATCH /members/${bao.membership.id}`, { stage_ids: [cut.id] });
	await owner.comment(card, "Afterwards");
	const heard = async (name) => (await world.listeners[name].drain()).map((event) => event.name);
	const [anHeard, baoHeard] = [await heard("an"), await heard("bao")];
	assert.deepEqual(
		[
			anHeard.includes("access.changed"),
			anHeard.includes("comment.new"),
			baoHeard.includes("comment.new"),
		],
		[true, false, true],
	);
});

test("an unknown QR token is 404, unlike a hidden card", async () => {
	await world.shop.owner.refused("404 not_found unknown_code", `GET /qr/${"A".repeat(22)}`);
});
