import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "../../rules/time.js";
import { COMMANDS } from "../operator/commands.js";
import { signUp } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const BOARD = { name: "More", stages: [{ name: "Cut" }] };
const newEmail = () => `${randomUUID()}@example.com`;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const statuses = (replies) => replies.map(({ status }) => status).sort();
const oneWinner = (count) => [200, ...Array(count - 1).fill(402)];
const grant = (shop, options) =>
	COMMANDS.grantPlan(server.services, { workshop: shop.id, ...options });

test("a new workshop is on trial for 90 days, with no board and one seat taken", async () => {
	const owner = await signUp(server, "Olga");
	const { id } = await owner.call("POST /workshops", {
		name: "New",
		time_zone: "asia/ho chi minh",
	});
	const { plan, days_left, boards, seats } = await owner.call(`GET /workshops/${id}/plan`);
	assert.deepEqual(
		{ plan, days_left, boards, seats },
		{
			plan: "trial",
			days_left: 90,
			boards: { used: 0, max: 3 },
			seats: { used: 1, invited: 0, max: 3 },
		},
	);
});

for (const [plan, maxBoards, maxSeats] of [
	["trial", 3, 3],
	["pro", 15, 20],
]) {
	test(`${plan}: of 10 parallel requests for board ${maxBoards}, one wins; unarchiving counts too`, async () => {
		const { owner, path, board, addBoard, addCard } = await openShop(server, {
			pro: plan === "pro",
		});
		await times(maxBoards - 2, () => addBoard());
		const replies = await times(10, () => owner.attempt(`POST ${path}/boards`, BOARD));
		assert.deepEqual(statuses(replies), oneWinner(10));
		const { limit, used, max } = replies.find(({ status }) => status === 402).body;
		assert.deepEqual({ limit, used, max }, { limit: "boards", used: maxBoards, max: maxBoards });
		await addCard();

		await owner.editBoard(board, { archived: true });
		const rivals = await Promise.all([
			owner.attempt(`POST ${path}/boards`, BOARD),
			owner.attempt(`PATCH /boards/${board.id}`, { version: 2, archived: false }),
		]);
		assert.deepEqual(statuses(rivals), oneWinner(2));
	});

	test(`${plan}: of 10 parallel invites for seat ${maxSeats}, one wins, and it can be accepted`, async () => {
		const shop = await openShop(server, { pro: plan === "pro" });
		await times(maxSeats - 2, (n) => shop.hire(`Worker ${n}`));
		const replies = await times(10, () =>
			shop.owner.attempt(`POST ${shop.path}/invites`, { email: newEmail() }),
		);
		assert.deepEqual(statuses(replies), oneWinner(10));
		assert.deepEqual((await shop.plan()).seats, { used: maxSeats - 1, invited: 1, max: maxSeats });

		const { email } = replies.find(({ status }) => status === 200).body;
		const { token } = await shop.invite(email);
		const last = await signUp(server, "Last", email);
		assert.deepEqual(
			statuses(await times(3, () => last.attempt(`POST /invites/${token}/accept`, {}))),
			[200, 409, 409],
		);
		await shop.owner.refused("402 plan_limit limit_seats", `POST ${shop.path}/invites`, {
			email: newEmail(),
		});
		await shop.addBoard();
	});
}

test("the trial has one admin, whether by promotion, invite or handing over; Pro has several", async () => {
	const shop = await openShop(server);
	const { owner, path } = shop;
	await grant(shop, { maxSeats: 12 });
	const members = await times(5, (n) => shop.hire(`Worker ${n}`));
	const promote = (member) =>
		owner.attempt(`PATCH /members/${member.membership.id}`, { role: "admin" });
	const replies = await Promise.all([
		...members.map(promote),
		...[1, 2].map(() =>
			owner.attempt(`POST ${path}/invites`, { email: newEmail(), role: "admin" }),
		),
	]);
	assert.deepEqual(statuses(replies), oneWinner(7));

	const member = members[replies.findIndex(({ status }) => status === 402)];
	await owner.refused("402 plan_limit limit_admins", `POST ${path}/owner`, { user_id: member.id });
	await shop.buy();
	assert.deepEqual(statuses(await Promise.all(members.map(promote))), Array(5).fill(200));
});

test("accepting checks the limits again", async () => {
	const shop = await openShop(server);
	const people = await times(2, (n) => signUp(server, `Worker ${n}`));
	const invites = await Promise.all(people.map(({ email }) => shop.invite(email)));
	await grant(shop, { maxSeats: 2 });
	const replies = await times(2, (n) =>
		people[n].attempt(`POST /invites/${invites[n].token}/accept`, {}),
	);
	assert.deepEqual(statuses(replies), oneWinner(2));
});

async function assertFrozen(shop, an, card, reason) {
	const { owner, path, board, cut, weld } = shop;
	for (const [call, input] of [
		[`POST ${path}/boards`, BOARD],
		[`POST /boards/${board.id}/cards`, { title: "New" }],
		[`POST ${path}/invites`, { email: newEmail() }],
		[`PATCH /members/${an.membership.id}`, { role: "admin" }],
	]) {
		await owner.refused(`402 plan_limit ${reason}`, call, input);
	}
	await an.edit(card, { title: "Still editable" });
	await an.comment(card, "Still talking");
	await an.call(`POST /cards/${card.id}/timer`, {});
	await an.move(card, cut, weld);
	await owner.editBoard(board, { name: "Still renamed" });
	await owner.call(`GET /boards/${board.id}/exports/hours`);
}

test("the trial lasts to the last millisecond of day 90; then only new things are refused", async () => {
	server.setTime("2026-01-01T00:00:00Z");
	const shop = await openShop(server);
	const an = await shop.hire("An", { stages: [shop.cut] });
	server.advance(90 * DAY - 1);
	assert.deepEqual(await shop.plan().then(({ plan, days_left }) => [plan, days_left]), [
		"trial",
		1,
	]);
	const card = await shop.addCard();

	server.advance(1);
	assert.deepEqual(await shop.plan().then(({ plan, days_left }) => [plan, days_left]), [
		"expired",
		0,
	]);
	await assertFrozen(shop, an, card, "plan_expired");
	await shop.buy();
	await shop.addCard();
});

test("over a limit new things are refused until the workshop is back within it", async () => {
	const shop = await openShop(server, { pro: true });
	const an = await shop.hire("An", { stages: [shop.cut] });
	const [card, spare] = [await shop.addCard(), await shop.addBoard()];
	await grant(shop, { maxBoards: 1 });
	await assertFrozen(shop, an, card, "limit_boards");
	await shop.owner.editBoard(spare, { archived: true });
	await shop.addCard();
	await grant(shop, { maxBoards: "plan" });
	assert.equal((await shop.plan()).boards.max, 15);
});

test("a purchase adds calendar months to the latest end, once for each receipt, and all hear of it", async () => {
	server.setTime(Date.parse("2026-08-31T10:00:00Z") - 90 * DAY);
	const { owner, id, path, buy, hire } = await openShop(server);
	const an = await hire("An");
	const hears = await an.listen({ workshop_id: id });
	const receipt = randomUUID();

	for (const plan of await times(5, () => buy("pro_6m", receipt))) {
		assert.deepEqual(
			[plan.plan, plan.ends_at, plan.boards.max, plan.seats.max],
			["pro", "2027-02-28T10:00:00.000Z", 15, 20],
		);
	}
	assert.deepEqual(
		(await hears.drain()).map(({ name, payload }) => [name, payload.plan]),
		[["plan.changed", "pro"]],
	);
	assert.equal((await buy("pro_12m")).ends_at, "2028-02-28T10:00:00.000Z");
	assert.deepEqual(
		(await owner.list(`${path}/purchases`)).map(({ months }) => months),
		[12, 6],
	);

	const other = await openShop(server);
	await other.owner.refused("409 conflict receipt_taken", "POST /workshop/plan", {
		workshop_id: other.id,
		plan_id: "pro_6m",
		receipt,
	});
});

test("no request writes a plan or its maximums, and the sandbox can be turned off", async (t) => {
	const shop = await openShop(server);
	const changed = await shop.owner.call(`PATCH ${shop.path}`, {
		plan: "pro",
		max_boards: 99,
		pro_expires_at: "2099-01-01T00:00:00Z",
	});
	assert.deepEqual([changed.plan, changed.max_boards], ["trial", 3]);

	server.services.settings.SANDBOX_BILLING = false;
	t.after(() => (server.services.settings.SANDBOX_BILLING = true));
	await shop.owner.refused("403 no_access sandbox_off", "POST /workshop/plan", {
		workshop_id: shop.id,
		plan_id: "pro_6m",
		receipt: "r",
	});
	assert.match(await grant(shop, { months: 1 }), /: pro, /);
});
