import assert from "node:assert/strict";
import { test } from "node:test";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

async function shopWithWorker() {
	const shop = await openShop(server);
	return { ...shop, an: await shop.hire("An", { stages: shop.board.stages }) };
}

test("reading a thread marks its mentions, and no other notice", async () => {
	const { owner, an, addCard } = await shopWithWorker();
	const [read, other] = [await addCard(), await addCard()];
	await owner.comment(read, "@an one");
	await owner.comment(other, "@an two");
	await owner.edit(read, { holder_id: an.id });

	await an.call("POST /notices/read", { mentions_on: read.id });

	assert.deepEqual(
		(await an.list("/notices")).map((notice) => [notice.kind, notice.card_id, notice.read]),
		[
			["stage_change", read.id, false],
			["mention", other.id, false],
			["mention", read.id, true],
		],
	);
});

test("marking all read reaches past one batch, and leaves a colleague's alone", async () => {
	const { id, owner, an } = await shopWithWorker();
	await server.sql(
		`insert into notices (workshop_id, user_id, kind, text, details)
		select $1, person, 'dm', '', '{"wording": "dm"}'
		from generate_series(1, 2500), unnest($2::uuid[]) person`,
		id,
		[owner.id, an.id],
	);

	assert.deepEqual(await an.call("POST /notices/read", {}), { ids: null, unread: 0 });
	assert.equal((await owner.call("GET /notices")).unread, 2500);
});

test("braces in a stage's name stay as they were typed", async () => {
	const { owner, an, board, cut, weld, addCard } = await shopWithWorker();
	await owner.editBoard(board, {
		stages: [cut, { ...weld, name: "{{number}}", assignee_ids: [an.id] }],
	});
	await owner.move(await addCard(), cut, weld);

	assert.equal((await an.list("/notices"))[0].text, "Order #1 moved to {{number}}");
});
