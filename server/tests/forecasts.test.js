import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../../rules/time.js";
import { assessAllOrders, watchOrders } from "../forecasts/assess.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const assess = () => assessAllOrders(server.services);

/** On Monday at opening time, with stages that usually take 4, 12 and 4 hours. */
async function openShopWithHours() {
	server.setTime("2027-03-08T07:00:00Z");
	const shop = await openShop(server);
	const stages = shop.board.stages.map((stage, index) => ({
		...stage,
		usual_hours: [4, 12, 4][index],
	}));
	await shop.owner.editBoard(shop.board, { stages });

	return shop;
}

const riskNotices = async (person) =>
	(await person.list("/notices")).map(({ text }) => text).filter((text) => /at risk/.test(text));

test("an order's forecast follows its route, and names where it will wait longest", async () => {
	const { owner, board, cut, weld, paint, addCard } = await openShopWithHours();
	const whole = await owner.call(`GET /cards/${(await addCard()).id}/forecast`);
	const short = await owner.call(
		`GET /boards/${board.id}/forecast?stage_ids=${cut.id},${paint.id}`,
	);

	assert.match(whole.likely_at, /^2027-03-10/);
	assert.match(whole.safe_at, /^2027-03-11/);
	assert.equal(whole.longest_stage_id, weld.id);
	assert.ok(short.likely_at < "2027-03-09T09");
});

test("without usual hours there is no forecast until the stages have finished work", async () => {
	server.setTime("2027-03-08T07:00:00Z");
	const { owner, board, cut, weld, paint, addCard } = await openShop(server);
	const [first, second] = [await addCard(), await addCard()];
	const forecast = () => assess().then(() => owner.call(`GET /boards/${board.id}/forecast`));

	server.advance(HOUR);
	await owner.move(first, cut, weld);
	assert.deepEqual(await forecast(), {
		likely_at: null,
		safe_at: null,
		longest_stage_id: null,
		unknown_stage_ids: [weld.id, paint.id],
	});

	for (const [from, to] of [
		[weld, paint],
		[paint, null],
	]) {
		server.advance(HOUR);
		await owner.move(first, from, to);
	}
	assert.ok((await forecast()).likely_at > "2027-03-08T12");
	assert.ok((await owner.call(`GET /cards/${second.id}/forecast`)).likely_at);
	assert.equal((await owner.call(`GET /cards/${first.id}/forecast`)).likely_at, null);
});

test("an order at risk is marked, and the admins alone are told, once", async () => {
	const { owner, cut, addCard, hire } = await openShopWithHours();
	const an = await hire("An", { stages: [cut] });
	const cards = [
		await addCard({ promised_at: "2027-03-09" }),
		await addCard({ promised_at: "2027-03-19" }),
	];
	const marks = () =>
		assess().then(() =>
			Promise.all(cards.map(async ({ id }) => (await an.call(`GET /cards/${id}`)).at_risk)),
		);

	assert.deepEqual(await marks(), [true, false]);
	await owner.edit(cards[0], { promised_at: "2027-03-18" });
	assert.deepEqual(await marks(), [false, false]);
	await owner.edit(cards[0], { promised_at: "2027-03-09" });
	assert.deepEqual(await marks(), [true, false]);

	server.setTime("2027-03-09T16:00:01Z");
	assert.deepEqual(await marks(), [false, false]);
	assert.deepEqual(await riskNotices(owner), ["Order #1 is at risk of missing its promise"]);
	assert.deepEqual(await riskNotices(an), []);
});

test("many orders that become at risk together make one notice", async () => {
	const { owner, addCard } = await openShopWithHours();
	await Promise.all(Array.from({ length: 7 }, () => addCard({ promised_at: "2027-03-09" })));

	await Promise.all([assess(), assess()]);
	assert.deepEqual(await riskNotices(owner), [
		"7 orders are at risk of missing their promise: #1, #2, #3, #4, #5, …",
	]);
});

test("a new order is assessed without waiting for the job, and its version stays", async (t) => {
	const { id, owner, addCard } = await openShopWithHours();
	const live = await owner.listen({ workshop_id: id });
	t.after(watchOrders(server.services));

	const [{ card }, created] = await Promise.all([
		live.next("card.changed"),
		addCard({ promised_at: "2027-03-09" }),
	]);
	assert.deepEqual([card.at_risk, card.version], [true, created.version]);
});

test("the report says how often the safe date of an order's first forecast held", async () => {
	const { owner, path, cut, addCard } = await openShopWithHours();
	const [early, late] = [await addCard(), await addCard()];
	await assess();
	await owner.move(early, cut, null);

	server.setTime("2027-03-15T08:00:00Z");
	await assess();
	await owner.move(late, cut, null);
	await owner.move(await addCard(), cut, null);

	const report = await owner.call(`GET ${path}/report?from=2027-03-01&to=2027-03-31`);
	assert.deepEqual([report.finished, report.forecast, report.safe_held], [3, 2, 1]);
});
