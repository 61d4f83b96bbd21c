import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, toIso } from "../../rules/time.js";
import { sendDueReminders } from "../notices/reminders.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const textsOf = async (person) => (await person.list("/notices")).map(({ text }) => text).reverse();
const undo = (move) => `POST /cards/${move.card_id}/moves/${move.id}/undo`;
const CLOSE = "Order #1 has a stage due within 6 hours";

async function shopOfThree() {
	server.setTime("2031-03-11T12:00:00Z");
	const shop = await openShop(server, { pro: true });
	const { cut, weld, hire } = shop;
	return {
		...shop,
		an: await hire("An", { stages: [cut] }),
		bao: await hire("Bảo", { stages: [weld] }),
	};
}

const dueSoon = (stage, holder) => ({
	stage_id: stage.id,
	due_at: toIso(server.now() + 5 * HOUR),
	holder_id: holder?.id,
});

test("an order returns to whoever last held it there, unless the plan has named someone since", async () => {
	const { owner, an, bao, cut, weld, addCard } = await shopOfThree();
	const card = await addCard({ schedule: [{ stage_id: cut.id, holder_id: an.id }] });
	const thereAndBack = async (between) => {
		await owner.move(card, cut, weld);
		await between?.();
		return (await owner.move(card, weld, cut)).holder_id;
	};

	await owner.edit(card, { holder_id: bao.id });
	assert.equal(await thereAndBack(), bao.id);

	const plan = () => owner.edit(card, { schedule: [{ stage_id: cut.id, holder_id: owner.id }] });
	assert.equal(await thereAndBack(plan), owner.id);

	await owner.edit(card, { holder_id: bao.id });
	assert.equal(
		await thereAndBack(() => owner.call(`DELETE /members/${bao.membership.id}`)),
		owner.id,
	);
});

test("whoever gets an order is told, unless they did it themselves", async () => {
	const { owner, an, bao, board, cut, weld, paint, addCard } = await shopOfThree();
	await owner.editBoard(board, { stages: [{ ...cut, assignee_ids: [an.id] }, weld, paint] });

	const card = await addCard();
	await owner.edit(card, { holder_id: bao.id });
	await an.edit(card, { holder_id: an.id });
	await an.edit(card, { schedule: [{ stage_id: cut.id, holder_id: owner.id }] });
	await an.call(`POST /boards/${board.id}/cards`, { title: "His own" });

	assert.deepEqual(await Promise.all([an, bao, owner].map(textsOf)), [
		["New order #1 in Cut"],
		["Order #1 was handed to you in Cut"],
		["Order #1 was handed to you in Cut"],
	]);
});

test("with the deadline close, one due_6h tells each new holder, even of their own doing", async () => {
	const { owner, an, bao, cut, addCard } = await shopOfThree();
	const card = await addCard({ schedule: [dueSoon(cut, bao)] });

	await an.edit(card, { holder_id: an.id });
	await owner.edit(card, { holder_id: bao.id });
	await an.edit(card, { holder_id: an.id });
	await sendDueReminders(server.services);

	assert.deepEqual(await textsOf(an), [CLOSE]);
	assert.deepEqual(await textsOf(bao), [CLOSE, "Order #1 was handed to you in Cut"]);
});

test("an undo withdraws the move's unread notices, and the reminder comes again with the order", async () => {
	const { owner, an, bao, board, cut, weld, paint, addCard } = await shopOfThree();
	await owner.editBoard(board, {
		stages: [cut, { ...weld, assignee_ids: [bao.id, owner.id] }, paint],
	});
	const card = await addCard({ schedule: [dueSoon(weld, bao)] });
	const hears = await bao.listen();

	const move = await an.move(card, cut, weld);
	await owner.call("POST /notices/read", {});
	await an.call(undo(move));

	assert.deepEqual(await textsOf(bao), []);
	assert.deepEqual(await textsOf(owner), ["Order #1 moved to Weld"]);
	assert.equal((await hears.drain()).at(-1).name, "notices.withdrawn");

	await an.move(card, cut, weld);
	assert.deepEqual(await textsOf(bao), [CLOSE]);
});

test("nobody can undo into a stage that they have lost, even one where they held the order", async () => {
	const { owner, an, cut, weld, addCard } = await shopOfThree();
	const card = await addCard({ schedule: [{ stage_id: cut.id, holder_id: an.id }] });
	const move = await an.move(card, cut, weld);

	await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [] });

	await an.refused("403 no_access stage_hidden", undo(move));
});

test("a rehired member does not read the finished orders that they once held", async () => {
	const { owner, an, cut, addCard, invite } = await shopOfThree();
	const card = await addCard({ schedule: [{ stage_id: cut.id, holder_id: an.id }] });
	await an.move(card, cut, null);

	await owner.call(`DELETE /members/${an.membership.id}`);
	await an.call(`POST /invites/${(await invite(an.email)).token}/accept`, {});

	await an.refused("403 no_access card_hidden", `GET /cards/${card.id}`);
});

test("a hold stops the timers, tells the holder and the admins once, and leaves the deadline", async () => {
	const { owner, an, bao, cut, addCard } = await shopOfThree();
	const dueAt = toIso(server.now() + 30 * HOUR);
	const card = await addCard({
		schedule: [{ stage_id: cut.id, due_at: dueAt, holder_id: bao.id }],
	});
	await an.call(`POST /cards/${card.id}/timer`, {});

	const hold = () => an.call(`POST /cards/${card.id}/hold`, { reason: "No steel" });
	const held = await hold();
	assert.deepEqual(await hold(), held);
	assert.deepEqual(
		[held.hold, held.timing_ids, held.due_at],
		[{ reason: "No steel", since: toIso(server.now()) }, [], dueAt],
	);

	assert.equal((await an.call(`DELETE /cards/${card.id}/hold`)).hold, null);
	await owner.edit(card, { rush: true });

	assert.deepEqual(await textsOf(owner), ["Order #1 is on hold: No steel"]);
	assert.deepEqual((await textsOf(bao)).slice(1), [
		"Order #1 is on hold: No steel",
		"Order #1 is no longer on hold",
		"Order #1 is now a rush",
	]);
});
