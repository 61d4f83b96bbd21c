import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "../database/sql.js";
import { CLUSTER_URL } from "./support/databases.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

async function openReadShop() {
	server.setTime("2027-03-08T08:00:00Z");
	const shop = await openShop(server, {
		fields: [{ label: "Price", type: "number", admins_only: true }],
	});
	const path = `GET /boards/${shop.board.id}`;

	return { ...shop, boardCall: path, read: (person = shop.owner) => person.call(path) };
}

const titles = ({ cards }) => cards.map(({ title }) => title).sort();

test("an unchanged board is sent again without being read, compressed or not", async () => {
	const { owner, board, addCard, read } = await openReadShop();
	await addCard({ title: "Cổng" });
	const first = await read();

	// A change that no stamp records would show in any answer that was read anew.
	await server.sql("alter table cards disable trigger stamp");
	await server.sql("update cards set title = 'Unstamped' where board_id = $1", board.id);
	await server.sql("alter table cards enable trigger stamp");

	for (const [accepted, used] of [
		["br, gzip", "gzip"],
		["gzip;q=0", null],
	]) {
		const headers = { authorization: `Bearer ${owner.token}`, "accept-encoding": accepted };
		const reply = await fetch(`${server.url}/boards/${board.id}`, { headers });
		assert.equal(reply.headers.get("content-encoding"), used);
		assert.deepEqual(await reply.json(), first);
	}
});

test("every kind of change shows at the next reading", async () => {
	const { owner, board, cut, weld, paint, addCard, hire, read } = await openReadShop();
	const an = await hire("An");
	const card = await addCard();

	for (const change of [
		() => addCard({ title: "Second" }),
		() => owner.move(card, cut, weld),
		() => owner.comment(card, "Oak"),
		() => owner.editBoard(board, { name: "Renamed" }),
		() => owner.editBoard(board, { stages: [cut, weld, { ...paint, assignee_ids: [an.id] }] }),
		() => owner.call(`DELETE /members/${an.membership.id}`),
		() => server.sql("update stages set name = 'Saw' where id = $1", cut.id),
		() => server.sql("update field_defs set label = 'Cost' where board_id = $1", board.id),
		() => server.sql("delete from cards where id = $1", card.id),
	]) {
		const before = await read();
		await change();
		assert.notDeepEqual(await read(), before, String(change));
	}
});

test("what is kept ends with a stage, a role, a membership and a session", async () => {
	const { owner, cut, weld, addCard, hire, boardCall, read } = await openReadShop();
	await addCard({ title: "In Cut" });
	await addCard({ title: "In Weld", stage_id: weld.id });
	const ada = await hire("Ada", { role: "admin" });
	const member = `/members/${ada.membership.id}`;
	assert.equal((await read(ada)).fields.length, 1);

	await owner.call(`PATCH ${member}`, { role: "member", stage_ids: [cut.id, weld.id] });
	assert.deepEqual((await read(ada)).fields, []);

	await owner.call(`PATCH ${member}`, { stage_ids: [weld.id] });
	assert.deepEqual(titles(await read(ada)), ["In Weld"]);

	await owner.call(`DELETE ${member}`);
	await ada.refused("403 no_access board_hidden", boardCall);

	await read();
	await owner.call("POST /auth/logout", {});
	await owner.refused("401 unauthenticated signed_out", boardCall);
});

test(
	"writers on one board do not wait for each other, and the slower one's change shows",
	{ skip: !CLUSTER_URL && "needs several connections" },
	async () => {
		const { owner, addCard, read } = await openReadShop();
		const [slow, fast] = [await addCard(), await addCard()];

		await server.services.database.operator.transaction(async (tx) => {
			await tx.json(sql`update cards set title = 'Slow' where id = ${slow.id}`);
			await owner.edit(fast, { title: "Fast" });
			assert.deepEqual(titles(await read()), ["Fast", "Gate"]);
		});
		assert.deepEqual(titles(await read()), ["Fast", "Slow"]);
	},
);
