// Where two features meet.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { finishSweeps } from "../boards/sweeps.js";
import { fileForm } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

async function shopWithOrder(options) {
	const shop = await openShop(server, options);
	const an = await shop.hire("An", { stages: [shop.cut] });
	const card = await shop.addCard({ schedule: [{ stage_id: shop.cut.id, holder_id: an.id }] });
	const upload = (name, query = "") =>
		shop.owner.call(`POST /cards/${card.id}/attachments${query}`, fileForm(name, "a"));

	return { ...shop, an, card, upload };
}

test("purging a field for admins shows no member its files, and takes nothing from history", async () => {
	const { owner, an, board, card, path, upload } = await shopWithOrder({
		fields: [{ label: "Quote", type: "file", admins_only: true }],
	});
	const inField = `?field_id=${board.fields[0].id}`;
	await upload("Sealed.pdf", inField);
	await owner.call(`DELETE /attachments/${(await upload("Wrong.pdf", inField)).id}`);
	assert.equal((await owner.list(`${path}/search?q=sealed`)).length, 1);

	await owner.editBoard(board, { fields: [] });
	await server.sql("update field_defs set deleted_at = deleted_at - interval '31 days'");
	await server.sql("select app.purge_deleted_fields()");
	await finishSweeps(server.services);

	assert.deepEqual(await an.list(`${path}/search?q=sealed`), []);
	assert.equal((await owner.list(`/cards/${card.id}/history`))[0].kind, "removal");
});

test("holding many orders at once still tells a worker that their timer was stopped", async () => {
	const { owner, an, card, path } = await shopWithOrder();
	await an.call(`POST /cards/${card.id}/timer`, {});

	await owner.call(`POST ${path}/bulk-changes`, {
		id: randomUUID(),
		cards: [{ id: card.id, version: card.version }],
		change: { kind: "hold", reason: "No steel" },
	});

	const wordings = (await an.list("/notices")).map(({ details }) => details.wording);
	assert.deepEqual(wordings.sort(), ["new_order", "on_hold", "timer_stopped"]);
});

test("a repeated copy does not bring back a file that was removed since", async () => {
	const { owner, addCard, upload } = await shopWithOrder();
	const [drawing, repeat] = [await upload("Drawing.pdf"), await addCard()];
	const copy = () =>
		owner.call(`POST /cards/${repeat.id}/attachments/copies`, { attachment_ids: [drawing.id] });

	await owner.call(`DELETE /attachments/${(await copy()).items[0].id}`);

	assert.deepEqual((await copy()).items, []);
});

test("a promise for the first instant of 1970 is planned like any other in the past", async () => {
	const { addCard } = await shopWithOrder();
	const { schedule } = await addCard({ promised_at: "1970-01-01T00:00:00Z" });

	assert.equal(schedule.at(-1).due_at, "1970-01-01T00:00:00.000Z");
});
