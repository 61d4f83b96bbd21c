// A link outlasts a restore, so what was taken off it must not come back with the orders.
import assert from "node:assert/strict";
import { test } from "node:test";
import { restore, writtenBackup } from "./support/backups.js";
import { fileForm } from "./support/client.js";
import { ask, customerAt, linkFor } from "./support/customers.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

test("a file that was removed does not return to the customer's page", async () => {
	const shop = await openShop(server);
	const { owner } = shop;
	const card = await shop.addCard();
	const file = await owner.call(`POST /cards/${card.id}/attachments`, fileForm("wrong.pdf", "a"));
	const customer = customerAt((await linkFor(owner, card)).url);
	await owner.call(`PATCH /cards/${card.id}/customer-link`, { show_file_ids: [file.id] });
	const archive = await writtenBackup(server, shop);

	await owner.call(`DELETE /attachments/${file.id}`);
	await restore(server, archive, { replace: true });

	assert.equal((await owner.list(`/cards/${card.id}/attachments`)).length, 1);
	assert.doesNotMatch((await customer.open()).html, /wrong\.pdf/);
	assert.equal((await customer.open(`/files/${file.id}`)).status, 404);
});

test("a question that was withdrawn is not put to the customer again", async () => {
	const shop = await openShop(server);
	const card = await shop.addCard();
	const { id, customer } = await ask(shop.owner, card, { text: "It will cost 90" });
	const archive = await writtenBackup(server, shop);
	assert.match((await customer.open()).html, /It will cost 90/);

	await shop.owner.call(`DELETE /cards/${card.id}/approvals/${id}`);
	await restore(server, archive, { replace: true });

	assert.doesNotMatch((await customer.open()).html, /It will cost 90/);
});
