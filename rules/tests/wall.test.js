import assert from "node:assert/strict";
import { test } from "node:test";
import { boardPages, overviewPages } from "../wall.js";

const numbered = (count, stageId) =>
	Array.from({ length: count }, (_, index) => ({ number: index + 1, stage_id: stageId }));

test("short sections share a page, a long one goes on, and no heading stands alone", () => {
	const sections = Object.entries({ late: 2, risk: 0, hold: 5, today: 1 }).map(([name, count]) => ({
		name,
		orders: numbered(count),
	}));

	assert.deepEqual(
		overviewPages(sections, 6).map((page) =>
			page.map(({ name, orders }) => `${name} ${orders.length}`),
		),
		[
			["late 2", "hold 2"],
			["hold 3", "today 1"],
		],
	);
});

test("a board's pages show every order, and split its stages evenly", () => {
	const stages = [..."abcdefg"].map((id) => ({ id, name: id }));
	const board = { name: "Orders", stages, orders: [...numbered(5, "a"), ...numbered(1, "b")] };

	assert.deepEqual(
		boardPages(board, { across: 5, down: 3 }).map(({ columns }) =>
			columns.map(({ orders }) => orders.length),
		),
		[
			[3, 1, 0, 0],
			[2, 1, 0, 0],
			[0, 0, 0],
		],
	);
});
