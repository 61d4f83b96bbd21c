import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../rules/time.js";
import { finishSweeps } from "../boards/sweeps.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

async function purge() {
	await server.sql("select app.purge_deleted_fields()");
	await finishSweeps(server.services);
}

/** A shop whose one field holds each of `typed` on an order. */
async function shopWithValues(definition, typed) {
	const shop = await openShop(server, { fields: [{ label: "Size", ...definition }] });
	const [field] = shop.board.fields;

	const cards = [];
	for (const value of typed) cards.push(await shop.addCard({ values: { [field.id]: value } }));

	const valueOf = async ({ id }) => (await shop.owner.call(`GET /cards/${id}`)).values[field.id];

	return {
		...shop,
		field,
		cards,
		values: () => Promise.all(cards.map(valueOf)),
		change: (changes) =>
			shop.owner.editBoard(shop.board, { fields: [{ ...field, ...changes }], clear_values: true }),
	};
}

const TYPED = ["12", "2,5", "1,234", "5²", "00742", "+4917155501"];

test("a change of type first names the field and the orders that it would clear or rewrite", async () => {
	const { owner, board, field, values, change } = await shopWithValues({ type: "text" }, TYPED);
	const input = { version: 1, fields: [{ ...field, type: "number" }] };

	const refusal = await owner.refused(
		"409 conflict values_cleared",
		`PATCH /boards/${board.id}`,
		input,
	);
	assert.match(refusal.message, /Size.*Cleared: 2, rewritten: 2/);
	assert.deepEqual(refusal.fields[0].orders, [
		{ number: 6, from: "+4917155501", to: 4917155501 },
		{ number: 5, from: "00742", to: 742 },
		{ number: 4, from: "5²", to: null },
		{ number: 3, from: "1,234", to: null },
	]);
	assert.deepEqual(
		(await owner.call(`POST /boards/${board.id}/preview`, input)).fields,
		refusal.fields,
	);
	assert.deepEqual(await values(), TYPED);

	await change({ type: "number" });
	assert.deepEqual(await values(), [12, 2.5, undefined, undefined, 742, 4917155501]);
});

test("changing the type back restores the old values, except where a newer one was entered", async () => {
	const { owner, board, field, cards, values, change } = await shopWithValues(
		{ type: "text" },
		TYPED,
	);

	await change({ type: "number" });
	await owner.edit(await owner.call(`GET /cards/${cards[3].id}`), { values: { [field.id]: 25 } });
	await owner.editBoard(board, { fields: [field] });

	assert.deepEqual(await values(), TYPED.with(3, "25"));
});

test("after 30 days the old values are gone", async () => {
	server.setTime("2026-03-01T00:00:00Z");
	const { field, cards, values, change } = await shopWithValues({ type: "text" }, ["00742"]);
	await change({ type: "number" });

	server.advance(30 * DAY);
	await purge();
	assert.deepEqual(await server.sql('select "values" from cards where id = $1', cards[0].id), {
		[field.id]: 742,
	});

	await change({ type: "text" });
	assert.deepEqual(await values(), ["742"]);
});

test("orders follow a renamed option, finished ones too, and keep one that was replaced", async () => {
	const choice = { type: "choice", options: ["Steel", "Brass"] };
	const { owner, cut, cards, values, change } = await shopWithValues(choice, ["Steel", "Brass"]);
	await owner.move(cards[0], cut, null);

	await change({ options: ["Mild steel", "Brass"] });
	assert.deepEqual(await values(), ["Mild steel", "Brass"]);

	await change({ options: ["Mild steel", "Copper"], renamed_options: [] });
	assert.deepEqual(await values(), ["Mild steel", "Brass"]);
});

test("a change of type that is cut short goes on from where it stopped", async () => {
	const typed = Array.from({ length: 160 }, (_, index) => `0${index}`);
	const { owner, board, field, cards, values } = await shopWithValues({ type: "text" }, typed);
	const setCheck = (change) => server.sql(`alter table cards ${change}`);

	await setCheck(`add constraint fault check (id <> '${cards[0].id}') not valid`);
	await assert.rejects(
		owner.editBoard(board, { fields: [{ ...field, type: "number" }], clear_values: true }),
	);
	assert.deepEqual((await values()).slice(9, 11), ["09", 10]);

	await setCheck("drop constraint fault");
	await finishSweeps(server.services);
	assert.deepEqual(await values(), typed.map(Number));

	await owner.editBoard(board, { fields: [field] });
	assert.deepEqual(await values(), typed);
});

test("a value shows on open orders' cards once its field does, and leaves when that is for admins only", async () => {
	const { field, change } = await shopWithValues({ type: "text" }, ["M8"]);
	const shown = async (uses) => JSON.stringify((await change(uses)).cards[0].shown_values);

	assert.match(await shown({ on_card: true }), new RegExp(`${field.id}.*M8`));
	assert.doesNotMatch(await shown({ on_card: true, admins_only: true }), /M8/);
});

test("a member's board and its events leave out a field for admins only", async () => {
	const { owner, board, cut, hire } = await openShop(server);
	const bao = await hire("Bảo", { stages: [cut] });
	const live = await bao.listen({ workshop_id: board.workshop_id });
	const announced = live.next("board.changed");

	await owner.editBoard(board, {
		fields: [
			{ label: "Price", type: "number", admins_only: true },
			{ label: "Quantity", type: "number" },
		],
	});

	const labels = ({ fields }) => fields.map(({ label }) => label);
	assert.deepEqual(labels(await announced), ["Quantity"]);
	assert.deepEqual(labels(await bao.call(`GET /boards/${board.id}`)), ["Quantity"]);
	assert.deepEqual(labels(await owner.call(`GET /boards/${board.id}`)), ["Price", "Quantity"]);
});

test("a deleted field comes back with its values for 30 days, and is then removed", async () => {
	server.setTime("2026-03-01T00:00:00Z");
	const { owner, board, addCard } = await openShop(server, {
		fields: [{ label: "Colour", type: "text" }],
	});
	const [colour] = board.fields;
	const card = await addCard({ values: { [colour.id]: "RAL 5010" } });

	await owner.editBoard(board, { fields: [] });
	assert.deepEqual((await owner.edit(card, { title: "Edited meanwhile" })).values, {});
	server.advance(30 * DAY - 1);
	await purge();
	await owner.editBoard(board, { fields: [colour] });
	assert.deepEqual((await owner.call(`GET /cards/${card.id}`)).values, { [colour.id]: "RAL 5010" });

	const { version } = await owner.editBoard(board, { fields: [] });
	server.advance(30 * DAY);
	await purge();
	assert.deepEqual(await server.sql('select "values" from cards where id = $1', card.id), {});
	await owner.refused("400 invalid unknown_field", `PATCH /boards/${board.id}`, {
		version,
		fields: [colour],
	});
});

test("a newly required field blocks new cards only, and a required file blocks nothing", async () => {
	const { owner, board, cut, weld, addCard } = await openShop(server);
	const old = await addCard();
	const { fields } = await owner.editBoard(board, {
		fields: [
			{ label: "Quantity", type: "number", required: true },
			{ label: "Drawing", type: "file", required: true },
		],
	});
	await owner.move(old, cut, weld);
	await owner.edit(old, { title: "Still editable" });
	const refusal = await owner.refused("400 invalid required", `POST /boards/${board.id}/cards`, {
		title: "New",
	});
	assert.equal(refusal.label, "Quantity");
	assert.deepEqual((await addCard({ values: { [fields[0].id]: "0" } })).values, {
		[fields[0].id]: 0,
	});
});
