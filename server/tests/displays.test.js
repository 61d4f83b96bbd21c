import assert from "node:assert/strict";
import { test } from "node:test";
import { assessAllOrders } from "../forecasts/assess.js";
import { openBusyShop } from "./support/busy-shop.js";
import { client } from "./support/client.js";
import { callText, goodCall, ROUTES } from "./support/route-table.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

async function addDisplay({ owner, path, board }) {
	const display = await owner.call(`POST ${path}/displays`, {
		name: "Hall",
		board_ids: [board.id],
	});
	return { ...client(server, display.token), id: display.id };
}

test("a display shows its boards' open orders, and no phone, field, comment or label", async () => {
	const shop = await openShop(server, {
		fields: [{ label: "Secret field", type: "text", on_card: true }],
	});
	const { owner, board, cut, paint } = shop;
	const card = await shop.addCard({
		customer: "Brook Farm",
		customer_phone: "0555 Secret",
		values: { [board.fields[0].id]: "Secret value" },
		schedule: [{ stage_id: cut.id, holder_id: owner.id }],
	});
	await owner.comment(card, "Secret remark");
	await owner.call(`POST /cards/${card.id}/timer`, {});
	await owner.move(
		await shop.addCard({ title: "Secret, as finished", stage_id: paint.id }),
		paint,
		null,
	);
	await owner.call(`POST /boards/${(await shop.addBoard()).id}/cards`, {
		title: "Secret, as elsewhere",
	});

	const wall = await (await addDisplay(shop)).call("GET /display");

	assert.doesNotMatch(JSON.stringify(wall), new RegExp(`Secret|${card.qr_token}|${card.id}`));
	assert.deepEqual(
		wall.boards[0].orders.map(({ customer, holder, working }) => [customer, holder, working]),
		[["Brook Farm", "Olga Owner", ["Olga Owner"]]],
	);
	assert.equal((await shop.plan()).seats.used, 1);
});

test("a display marks the orders that are at risk", async () => {
	server.setTime("2027-03-08T07:00:00Z");
	const shop = await openShop(server);
	const stages = shop.board.stages.map((stage) => ({ ...stage, usual_hours: 8 }));
	await shop.owner.editBoard(shop.board, { stages });
	for (const day of ["2027-03-08", "2027-04-30"]) await shop.addCard({ promised_at: day });
	await assessAllOrders(server.services);

	const [{ orders }] = (await (await addDisplay(shop)).call("GET /display")).boards;

	assert.deepEqual(
		orders.filter((order) => order.at_risk).map(({ number }) => number),
		[1],
	);
});

test("a display names its own workshop's boards, drops an archived one, and can be revoked", async () => {
	const [shop, other] = [await openShop(server), await openShop(server)];
	await shop.owner.refused("404 not_found missing", `POST ${shop.path}/displays`, {
		name: "Hall",
		board_ids: [other.board.id],
	});

	const display = await addDisplay(shop);
	await shop.owner.editBoard(shop.board, { archived: true });
	assert.deepEqual((await display.call("GET /display")).boards, []);

	await shop.owner.call(`DELETE /displays/${display.id}`);
	await display.refused("401 unauthenticated display_revoked", "GET /display");
});

test("a display's token opens no other route, and no live connection", async () => {
	const shop = await openBusyShop(server);
	const display = await addDisplay(shop);

	for (const [signature, { who, bearer }] of Object.entries(ROUTES)) {
		if (who.includes("signedOut") || bearer === "display") continue;

		const call = goodCall(signature, shop, display);
		assert.equal(
			(await display.attempt(callText(signature, call), call.body)).status,
			401,
			signature,
		);
	}
	await assert.rejects(display.listen(), /unauthenticated/);
});
