import assert from "node:assert/strict";
import { test } from "node:test";
import { fileForm } from "./support/client.js";
import { callText, goodCall, ROUTES } from "./support/route-table.js";
import { openBusyShop } from "./support/busy-shop.js";
import { useServer } from "./support/server.js";

const server = useServer();

const SECRET = /Sealed|987654/;

/** The busy shop, whose card has a price, a note and a file that are for admins only. */
async function shopWithSecrets() {
	const shop = await openBusyShop(server);
	const { owner, card } = shop;
	const hears = await shop.an.listen({ workshop_id: shop.id });

	const secret = { admins_only: true, on_card: true, required: true };
	const { fields } = await owner.editBoard(shop.board, {
		fields: [
			...shop.board.fields,
			{ label: "Price", type: "number", ...secret },
			{ label: "Terms", type: "text", ...secret },
			{ label: "Quote", type: "file", ...secret },
		],
	});
	const [size, price, terms, quote] = fields;

	await owner.edit(card, { values: { [price.id]: 987654, [terms.id]: "Sealed bid" } });
	const file = await owner.call(
		`POST /cards/${card.id}/attachments?field_id=${quote.id}`,
		fileForm("Sealed.pdf", "Sealed"),
	);
	return { ...shop, hears, size, price, quote, secretFile: file };
}

test("a value for admins only reaches a member by no route or event", async () => {
	const shop = await shopWithSecrets();
	const { owner, an, card, path, hears } = shop;
	assert.match(JSON.stringify(await owner.call(`GET /cards/${card.id}`)), SECRET);

	// Reads come first, as a write may take the card out of the member's sight.
	const signatures = Object.keys(ROUTES).filter((signature) =>
		ROUTES[signature].who.includes("an"),
	);
	const reads = signatures.filter((signature) => signature.startsWith("GET"));
	const writes = signatures.filter((signature) => /^(POST|PATCH) \/(cards|boards)/.test(signature));

	for (const query of ["sealed", "987654"]) {
		assert.deepEqual(await an.list(`${path}/search?q=${query}`), []);
	}
	for (const signature of [...reads, ...writes]) {
		const call = goodCall(signature, shop, an);
		const { body } = await an.attempt(callText(signature, call), call.body);
		assert.doesNotMatch(
			Buffer.isBuffer(body) ? `${body}` : JSON.stringify(body),
			SECRET,
			signature,
		);
	}
	assert.doesNotMatch(JSON.stringify(await hears.drain()), SECRET);
});

test("the database gives a member's own SQL no such value", async () => {
	const { an, card, size } = await shopWithSecrets();
	const ask = (text) => server.services.database.asUser(an.id).value({ text, values: [card.id] });

	await assert.rejects(ask('select "values" from cards where id = $1'), /permission denied/);
	await assert.rejects(ask("select to_json(c) from cards c where id = $1"), /permission denied/);
	await assert.rejects(ask("select parts from card_texts where card_id = $1"), /permission denied/);
	assert.deepEqual(await ask("select app.visible_values($1)"), { [size.id]: 2.5 });

	for (const table of ["attachments", "card_events"]) {
		const rows = await ask(`select json_agg(t) from ${table} t where card_id = $1`);
		assert.doesNotMatch(JSON.stringify(rows), /sealed|987654/i, table);
	}
});

test("it is never required of a member, whose save leaves it alone and cannot set it", async () => {
	const { owner, an, board, card, size, price } = await shopWithSecrets();

	await an.call(`POST /boards/${board.id}/cards`, { title: "No price asked" });
	const saved = await an.edit(card, { values: { [size.id]: 3 } });
	assert.deepEqual(saved.values, { [size.id]: 3 });

	const change = { version: saved.version, values: { [price.id]: 1 } };
	await an.refused("400 invalid unknown_field", `PATCH /cards/${card.id}`, change);
	await assert.rejects(
		server.services.database
			.asUser(an.id)
			.value({ text: "select app.change_card($1, $2)", values: [card.id, change] }),
		({ body }) => body.reason === "unknown_field",
	);

	assert.equal((await owner.call(`GET /cards/${card.id}`)).values[price.id], 987654);
});

test("a field on the card is in its summary until it becomes for admins only", async () => {
	const { owner, an, board, card, size } = await shopWithSecrets();
	const shownAs = async (settings) => {
		await owner.editBoard(board, { fields: [{ ...size, ...settings }] });
		return (await an.call(`GET /boards/${board.id}`)).cards.find(({ id }) => id === card.id)
			.shown_values;
	};

	assert.deepEqual(await shownAs({ on_card: true }), { [size.id]: 2.5 });
	assert.deepEqual(await shownAs({ on_card: true, admins_only: true }), {});
});
