import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { startTestServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

// In Berlin the clocks go forward in the night to Sunday, 28 March 2027.
const berlin = (day, time) => `2027-03-${day}T${time}:00${day > 27 ? "+02:00" : "+01:00"}`;
const RANGE = "from=2027-03-26&to=2027-03-29";

let server;
let shop;
let an;

/*
 * Hours in each stage:
 *
 *   order  Cut     Weld    Paint  finished    first promise
 *   1      2       4       9:59   Fri 23:59   Fri 17:00, later put off to Monday: missed
 *   2      4 + 1   2 + 56  -      Mon 00:00   Mon 17:00: kept. Reworked, and 23 h on hold
 *   3      6       -       -      Fri 14:00   none. A move of its was undone
 *
 * Order 4 is finished at 00:00 on Tuesday, 5 is cancelled, and 6 is still open.
 */
before(async () => {
	server = await startTestServer();
	server.setTime(berlin(26, "08:00"));
	shop = await openShop(server);
	an = await shop.hire("An", { stages: shop.board.stages });
	const { owner, cut, weld, paint, addCard } = shop;

	const one = await addCard({ promised_at: "2027-03-26" });
	const two = await addCard({ promised_at: "2027-03-29" });
	const [three, four, five, six] = [
		await addCard(),
		await addCard(),
		await addCard(),
		await addCard(),
	];
	const log = (person, card, minutes) =>
		person.call(`POST /cards/${card.id}/time-logs`, {
			id: randomUUID(),
			stage_id: cut.id,
			minutes,
		});
	let slip;

	for (const [day, time, act] of [
		[26, "09:00", async () => (slip = await owner.move(three, cut, paint))],
		[26, "09:03", () => owner.call(`POST /cards/${three.id}/moves/${slip.id}/undo`)],
		[26, "10:00", () => owner.move(one, cut, weld)],
		[26, "10:00", () => owner.edit(one, { promised_at: "2027-03-29" })],
		[26, "10:00", () => owner.call(`POST /cards/${five.id}/cancel`)],
		[26, "12:00", () => owner.move(two, cut, weld)],
		[26, "12:00", () => Promise.all([log(an, one, 50), log(an, six, 100), log(owner, two, 20)])],
		[26, "14:00", () => owner.move(one, weld, paint)],
		[26, "14:00", () => owner.move(two, weld, cut)],
		[26, "14:00", () => owner.move(three, cut, null)],
		[26, "15:00", () => owner.move(two, cut, weld)],
		[26, "23:59", () => owner.move(one, paint, null)],
		[27, "12:00", () => owner.call(`POST /cards/${two.id}/hold`, { reason: "Steel" })],
		[28, "12:00", () => owner.call(`DELETE /cards/${two.id}/hold`)],
		[29, "00:00", () => owner.move(two, weld, null)],
		[30, "00:00", () => owner.move(four, cut, null)],
		[30, "00:00", () => log(an, four, 600)],
	]) {
		server.setTime(berlin(day, time));
		await act();
	}
});

after(() => server.close());

const report = (range = RANGE) => shop.owner.call(`GET ${shop.path}/report?${range}`);

test("promises count against the first one, by the week in which the order was finished", async () => {
	const { finished, promised, on_time, reworked, weeks } = await report();

	assert.deepEqual([finished, promised, on_time, reworked], [3, 2, 1, 1]);
	assert.deepEqual(weeks, [
		{ monday: "2027-03-22", finished: 2, promised: 1, on_time: 0 },
		{ monday: "2027-03-29", finished: 1, promised: 1, on_time: 1 },
	]);
});

test("time in a stage and on hold is elapsed time, over all visits and a clock change", async () => {
	const { stages, held, median_held_hours: onHold } = await report();

	assert.deepEqual(
		stages.map((stage) => [stage.name, stage.orders, stage.median_hours, stage.reworked]),
		[
			["Cut", 3, 5, 1],
			["Weld", 2, 31, 0],
			["Paint", 1, 599 / 60, 0],
		],
	);
	assert.deepEqual([held, onHold], [1, 23]);
});

test("hours are those of the entries that ended in the range, on any order", async () => {
	assert.deepEqual((await report()).people, [
		{ user_id: an.id, hours: 2.5 },
		{ user_id: shop.owner.id, hours: 1 / 3 },
	]);
});

test("a range ends at the workshop's midnight, and an empty one has no medians", async () => {
	const finishedOn = async (day) =>
		(await report(`from=2027-03-${day}&to=2027-03-${day}`)).finished;
	assert.deepEqual(await Promise.all([26, 27, 28, 29, 30].map(finishedOn)), [2, 0, 0, 1, 1]);

	const { weeks, stages } = await report("from=2027-03-27&to=2027-03-28");
	assert.deepEqual([weeks, stages.map((stage) => stage.median_hours)], [[], [null, null, null]]);
});

test("each number opens its orders, longest first where it is a time", async () => {
	const behind = async (query) =>
		(await shop.owner.list(`${shop.path}/report/orders?${RANGE}&group=${query}`))
			.map(({ number, hours }) =>
				hours === null ? `#${number}` : `#${number} ${hours.toFixed(1)}`,
			)
			.join(", ");

	for (const [query, orders] of [
		["finished", "#2, #1, #3"],
		["promised", "#1 7.0, #2 0.0"],
		["on_time", "#2"],
		["missed", "#1 7.0"],
		["held", "#2 23.0"],
		["reworked", "#2"],
		[`reworked&of=${shop.weld.id}`, ""],
		[`stage&of=${shop.cut.id}`, "#3 6.0, #2 5.0, #1 2.0"],
		[`person&of=${an.id}`, "#6 1.7, #1 0.8"],
	]) {
		assert.equal(await behind(query), orders, query);
	}
});
