import assert from "node:assert/strict";
import { test } from "node:test";
import { CONCERNS } from "../../rules/standing.js";
import { DAY, HOUR, toIso } from "../../rules/time.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const MONDAY = Date.parse("2031-03-10T08:00:00Z");

async function shopWithOrders() {
	// In Berlin this is already the 1st of March.
	server.setTime("2031-02-28T23:30:00Z");
	const shop = await openShop(server, {
		fields: [
			{ label: "Quantity", type: "number" },
			{ label: "Price", type: "number", admins_only: true },
		],
	});
	const { path, owner, board, cut, weld, paint, addCard } = shop;
	const an = await shop.hire("An", { stages: [cut] });
	const valued = (...amounts) => ({
		values: Object.fromEntries(amounts.map((amount, n) => [board.fields[n].id, amount])),
	});
	const due = (stage, hours) => [{ stage_id: stage.id, due_at: toIso(MONDAY + hours * HOUR) }];

	const first = await addCard({ title: "gate", customer: "Müller Bau", ...valued(10, 1) });
	await owner.move(first, cut, null);
	server.setTime(toIso(MONDAY));
	await addCard({ title: "Bench for Müller", schedule: due(cut, -1), ...valued(9, 2) });
	await addCard({
		title: "Fence",
		customer: "Muller",
		schedule: due(paint, -1),
		...valued(100, 3),
	});
	const last = await addCard({ title: "Arch", stage_id: weld.id, rush: true });
	await owner.call(`POST /cards/${last.id}/hold`, { reason: "No steel" });

	const rows = (query, person = owner) => person.call(`GET ${path}/orders?${query}`);
	const numbers = async (...args) => (await rows(...args)).items.map(({ number }) => number);
	return { ...shop, an, rows, numbers };
}

test("the table filters by state, stage, holder, customer and the workshop's days", async () => {
	const { weld, rows, numbers, an } = await shopWithOrders();

	for (const [query, expected] of [
		["", [4, 3, 2]],
		["state=finished", [1]],
		["state=cancelled", []],
		[`stage_id=${weld.id}`, [4]],
		[`holder_id=${an.id}`, []],
		["holder_id=nobody", [4, 3, 2]],
		["state=all&q=muller", [3, 2, 1]],
		["state=all&customer=muller", [3, 1]],
		["state=all&customer=muller&date=closed&from=2031-03-01&to=2031-03-01", [1]],
		["state=all&to=2031-02-28", []],
		["cursor=2", [2]],
	]) {
		assert.deepEqual(await numbers(query), expected, query);
	}

	const { items: open } = await rows("");
	for (const state of ["late", "behind", "hold", "rush"]) {
		const [byRule] = open.filter((card) => CONCERNS[state](card, { now: server.now() }));
		assert.deepEqual(await numbers(`state=${state}`), [byRule.number], state);
	}
});

test("it sorts words without case and numbers as numbers, with empty cells last", async () => {
	const { board, numbers } = await shopWithOrders();
	const byQuantity = `state=all&sort=field&sort_field_ids=${board.fields[0].id}`;

	assert.deepEqual(await numbers("state=all&sort=title&direction=asc"), [4, 2, 3, 1]);
	assert.deepEqual(await numbers(`${byQuantity}&direction=asc`), [2, 1, 3, 4]);
	assert.deepEqual(await numbers(`${byQuantity}&direction=desc`), [3, 1, 2, 4]);
});

test("a member's table counts only what they see, and shows or sorts by no hidden field", async () => {
	const { board, an, rows, numbers } = await shopWithOrders();
	const [quantity, price] = board.fields;

	const { items, total } = await rows("", an);
	assert.deepEqual([total, items[0].values], [2, { [quantity.id]: 100 }]);
	for (const direction of ["asc", "desc"]) {
		const query = `sort=field&sort_field_ids=${price.id}&direction=${direction}`;
		assert.deepEqual(await numbers(query, an), [3, 2]);
	}
});

test("the week ahead has every deadline still on a route, and each stage's pace", async () => {
	server.setTime(toIso(MONDAY));
	const { path, owner, cut, weld, paint, addCard } = await openShop(server);
	const schedule = [cut, weld, paint].map(({ id }) => ({
		stage_id: id,
		due_at: toIso(MONDAY + 9 * DAY),
	}));

	const [moved, undone, sentBack] = [await addCard({ schedule }), await addCard(), await addCard()];
	await owner.move(moved, cut, weld);
	const slip = await owner.move(undone, cut, weld);
	await owner.call(`POST /cards/${undone.id}/moves/${slip.id}/undo`, {});
	await owner.move(sentBack, cut, weld);
	await owner.move(sentBack, weld, cut);
	const skipping = await addCard({ schedule: [schedule[0]], skipped_stage_ids: [weld.id] });

	server.setTime(toIso(MONDAY + 3 * DAY));
	const loads = await owner.list(`${path}/week-ahead`);
	const loadOf = (stage) => {
		const { deadlines, usual_per_day: usual } = loads.find((load) => load.stage_id === stage.id);
		return [deadlines.map((deadline) => deadline.card_id), usual];
	};

	assert.deepEqual([cut, weld, paint].map(loadOf), [
		[[skipping.id], 0.5],
		[[moved.id], null],
		[[moved.id], null],
	]);
});
