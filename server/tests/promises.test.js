import assert from "node:assert/strict";
import { test } from "node:test";
import { mayChangePromise } from "../../rules/promises.js";
import { DAY, MINUTE } from "../../rules/time.js";
import { inZone } from "../../rules/zones.js";
import { sendDueReminders } from "../notices/reminders.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const FRIDAY = "2027-03-12";
const FRIDAY_CLOSING = "2027-03-12T16:00:00.000Z";

/** Cut 4 h, Weld 8 h and Paint 8 h, in Berlin on a Monday at 07:00. */
async function mondayShop() {
	server.setTime("2027-03-08T06:00:00Z");
	const shop = await openShop(server);
	const stages = shop.board.stages.map((stage, index) => ({
		...stage,
		usual_hours: index ? 8 : 4,
	}));
	await shop.owner.editBoard(shop.board, { stages });
	return { ...shop, an: await shop.hire("An", { stages }) };
}

const plan = (card) =>
	card.board.stages.map(({ id }) => {
		const dueAt = card.schedule.find((step) => step.stage_id === id)?.due_at;
		return dueAt ? inZone(dueAt, "Europe/Berlin").format("ddd HH:mm") : null;
	});

test("a bare date promises closing time, and fills in the route by the workshop's calendar", async () => {
	const { owner, path, weld, paint, addCard } = await mondayShop();

	const card = await addCard({ promised_at: FRIDAY });
	assert.deepEqual([card.promised_at, card.next_stage_id], [FRIDAY_CLOSING, weld.id]);
	assert.deepEqual(plan(card), ["Mon 17:00", "Wed 17:00", "Fri 17:00"]);

	const short = await addCard({ promised_at: FRIDAY, skipped_stage_ids: [weld.id] });
	assert.deepEqual([short.next_stage_id, short.later.stage_id], [paint.id, paint.id]);
	assert.deepEqual(plan(short), ["Tue 14:00", null, "Fri 17:00"]);

	await owner.call(`PATCH ${path}`, {
		calendar: {
			days: [1, 2, 3, 4, 5],
			opens: "08:00",
			closes: "17:00",
			closed_days: ["2027-03-10"],
		},
	});
	assert.deepEqual(plan(await addCard({ promised_at: FRIDAY })), [
		"Mon 15:00",
		"Thu 11:00",
		"Fri 17:00",
	]);
});

test("an order starts in the first stage of its route, and cannot skip the one that it is in", async () => {
	const { owner, board, cut, weld, paint, addCard } = await mondayShop();
	const card = await addCard({ skipped_stage_ids: [cut.id, paint.id] });
	assert.deepEqual([card.stage_id, card.next_stage_id], [weld.id, null]);

	const refusal = "400 invalid current_stage_skipped";
	await owner.refused(refusal, `PATCH /cards/${card.id}`, {
		version: 1,
		skipped_stage_ids: [weld.id],
	});
	await owner.refused(refusal, `POST /boards/${board.id}/cards`, {
		title: "Nowhere to go",
		skipped_stage_ids: [cut.id, weld.id, paint.id],
	});
	await owner.refused("400 invalid unknown_stage", `PATCH /cards/${card.id}`, {
		version: 1,
		skipped_stage_ids: [card.id],
	});
});

test("a new promise or route plans again around what was set or postponed by hand", async () => {
	const { owner, cut, weld, addCard } = await mondayShop();
	const card = await addCard({ promised_at: FRIDAY });

	const postponed = await owner.call(`POST /cards/${card.id}/postponements`, {
		steps: [{ stage_id: cut.id, from: card.due_at, to: "2027-03-09T16:00:00Z" }],
	});
	assert.equal(postponed.promised_at, FRIDAY_CLOSING);

	// The whole schedule is sent back, as a script would, and that sets nothing by hand.
	const sooner = await owner.edit(card, {
		promised_at: "2027-03-11",
		schedule: postponed.schedule,
	});
	assert.deepEqual(plan(sooner), ["Tue 17:00", "Wed 17:00", "Thu 17:00"]);
	assert.deepEqual(
		sooner.schedule.map((step) => step.by_hand),
		[true, false, false],
	);

	const kept = await owner.edit(card, { promised_at: FRIDAY, replan: false });
	assert.deepEqual(plan(kept), plan(sooner));

	const rerouted = await owner.edit(card, { skipped_stage_ids: [weld.id] });
	assert.deepEqual(plan(rerouted), ["Tue 17:00", null, "Fri 17:00"]);
});

test("whoever set a promise may correct it for 15 minutes; then only an admin, and the first is kept", async () => {
	const { owner, an, addCard } = await mondayShop();
	const card = await an.edit(await addCard(), { promised_at: "2027-03-19" });

	server.advance(15 * MINUTE);
	const corrected = await an.edit(card, { promised_at: FRIDAY });
	assert.equal(corrected.first_promised_at, FRIDAY_CLOSING);
	assert.equal(mayChangePromise(corrected, an.membership, server.now()), true);

	server.advance(1);
	assert.equal(mayChangePromise(corrected, an.membership, server.now()), false);
	await an.refused("403 no_access promise_fixed", `PATCH /cards/${card.id}`, {
		version: corrected.version,
		promised_at: null,
	});
	await an.edit(card, { title: "Sent back with the promise unchanged", promised_at: FRIDAY });

	const changed = await owner.edit(card, { promised_at: "2027-03-15" });
	assert.deepEqual(
		[changed.promised_at, changed.first_promised_at],
		["2027-03-15T16:00:00.000Z", FRIDAY_CLOSING],
	);
});

test("a move ends the time for correcting, and nobody corrects another's promise", async () => {
	const { an, cut, weld, addCard } = await mondayShop();
	const own = await an.edit(await addCard(), { promised_at: FRIDAY });
	await an.move(own, cut, weld);

	for (const { id } of [own, await addCard({ promised_at: FRIDAY })]) {
		const { version } = await an.call(`GET /cards/${id}`);
		await an.refused("403 no_access promise_fixed", `PATCH /cards/${id}`, {
			version,
			promised_at: "2027-03-19",
		});
	}
});

test("the holder and the admins are told once of a missed promise, and again of a new one", async () => {
	const { owner, an, cut, addCard } = await mondayShop();
	const order = { promised_at: FRIDAY, schedule: [{ stage_id: cut.id, holder_id: an.id }] };
	const card = await addCard(order);
	await owner.move(await addCard(order), cut, null);

	async function toldAt(instant) {
		server.setTime(instant);
		await Promise.all([sendDueReminders(server.services), sendDueReminders(server.services)]);
		const inboxes = await Promise.all([an, owner].map((person) => person.list("/notices")));
		return inboxes.map((notices) => notices.filter(({ kind }) => kind === "promise").length);
	}
	const promise = Date.parse(FRIDAY_CLOSING);

	assert.deepEqual(await toldAt(promise), [0, 0]);
	assert.deepEqual(await toldAt(promise + 1), [1, 1]);
	assert.deepEqual(await toldAt(promise + DAY), [1, 1]);

	await owner.edit(card, { promised_at: "2027-03-15" });
	assert.deepEqual(await toldAt(promise + 4 * DAY), [2, 2]);
	// That was a wrong clock, as it turns out.
	assert.deepEqual(await toldAt(promise + 2 * DAY), [0, 0]);
	assert.deepEqual(await toldAt(promise + 4 * DAY), [1, 1]);
});
