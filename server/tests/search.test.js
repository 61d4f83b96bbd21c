import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { catchUp } from "../cards/catch-up.js";
import { fileForm } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const searchIn = (path) => (person, q) =>
	person.list(`${path}/search?${new URLSearchParams({ q })}`);
const finderIn = (path) => async (person, q) =>
	(await searchIn(path)(person, q)).map(({ number }) => number);

test("an order is found by each of its texts, however they are typed, with where it matched", async () => {
	const { path, owner, board, addCard } = await openShop(server, {
		fields: [{ label: "Plate", type: "text" }],
	});
	const [plate] = board.fields;
	await addCard({ title: "Something else" });
	const card = await addCard({
		title: "Trep\u00adpengeländer",
		customer: "O’Neil",
		reference: "J-0042/A",
		customer_phone: "+49 171 555 0134",
		description: "Hot-dip galvanised",
		values: { [plate.id]: "B-XK 4471" },
	});
	await owner.call(`POST /cards/${card.id}/comments`, {
		id: randomUUID(),
		body: "Hinge is\nloose",
	});
	await owner.call(`POST /cards/${card.id}/attachments`, fileForm("Zeichnung_rev-B.pdf", "%PDF"));

	for (const [q, ...matches] of [
		["treppengelander"],
		["oneil"],
		["j0042a"],
		["bxk4471", "field: B-XK 4471"],
		["b-xk 4471", "field: B-XK 4471"],
		["555 0134", "phone: +49 171 555 0134"],
		["5550134", "phone: +49 171 555 0134"],
		["hot dip", "description: Hot-dip galvanised"],
		["o'neil HINGE", "comment: Hinge is loose"],
		["g_rev", "file: Zeichnung_rev-B.pdf"],
	]) {
		const found = await searchIn(path)(owner, q);
		assert.deepEqual(
			found.map((order) => [order.number, ...order.matches.map((m) => `${m.in}: ${m.text}`)]),
			[[2, ...matches]],
			q,
		);
	}
	for (const q of ["isloose", "h_nge", "\\", "a & !b:*"]) {
		assert.deepEqual(await finderIn(path)(owner, q), [], q);
	}
});

test("an exact number comes first, then an exact job number, and neither comes twice", async () => {
	const { path, owner, addCard } = await openShop(server);
	await addCard({ reference: "2" });
	await addCard();
	await addCard({ title: "2 gates" });

	assert.deepEqual(await finderIn(path)(owner, "#2"), [2, 1, 3]);
});

test("what is changed or removed is found no more", async () => {
	const { path, owner, addCard } = await openShop(server);
	const found = (q) => finderIn(path)(owner, q);
	const card = await addCard({ title: "Gate" });
	const comment = { id: randomUUID(), body: "wrong order" };
	await owner.call(`POST /cards/${card.id}/comments`, comment);
	const file = await owner.call(
		`POST /cards/${card.id}/attachments`,
		fileForm("mistake.pdf", "%PDF"),
	);
	assert.deepEqual(await found("gate wrong mistake"), [1]);

	await owner.call(`DELETE /cards/${card.id}/comments/${comment.id}`);
	assert.deepEqual(await found("wrong"), []);
	await owner.call(`DELETE /attachments/${file.id}`);
	assert.deepEqual(await found("mistake"), []);
	await owner.edit(card, { title: "Fence" });
	assert.deepEqual([await found("gate"), await found("fence")], [[], [1]]);
});

test("a field finds nothing for a member once it is for admins only, nor for anyone once deleted", async () => {
	const { path, owner, board, cut, addCard, hire } = await openShop(server, {
		fields: [{ label: "Price", type: "text" }],
	});
	const an = await hire("An", { stages: [cut] });
	const [price] = board.fields;
	await addCard({ values: { [price.id]: "9876" } });

	async function finders() {
		const counts = [];
		for (const person of [owner, an]) {
			const { total } = await person.call(`GET ${path}/orders?q=9876`);
			counts.push(total + (await finderIn(path)(person, "gate 9876")).length);
		}
		return counts;
	}
	assert.deepEqual(await finders(), [2, 2]);

	await owner.editBoard(board, { fields: [{ ...price, admins_only: true }] });
	assert.deepEqual(await finders(), [2, 0]);
	await owner.editBoard(board, { fields: [] });
	assert.deepEqual(await finders(), [0, 0]);
});

test("orders that have no texts are indexed by an upgrade, however long those are", async () => {
	const { id, path, owner, addCard } = await openShop(server);
	const card = await addCard({ title: "Gate" });
	for (let count = 0; count < 8; count++) {
		const letters = Array.from({ length: 10_000 }, (_, n) => 0x4e00 + ((n * (count + 1)) % 20_000));
		const body = String.fromCodePoint(...letters);
		await owner.call(`POST /cards/${card.id}/comments`, { id: randomUUID(), body });
	}
	await server.sql("delete from card_texts where workshop_id = $1", id);

	await catchUp(server.services.database.operator, id);
	assert.equal(
		await server.sql("select to_json(is_stale) from card_texts where card_id = $1", card.id),
		false,
	);
	assert.deepEqual(await finderIn(path)(owner, "gate"), [1]);
});

test("old orders are found and listed as new ones are, by each reader's access", async () => {
	const { id, path, owner, board, cut, weld, paint, addCard, hire } = await openShop(server, {
		pro: true,
	});
	const [painter, welder] = [
		await hire("An", { stages: [paint] }),
		await hire("Bao", { stages: [weld] }),
	];
	const finish = async (title, stage, holder) => {
		const card = await addCard({ title, stage_id: stage.id });
		if (holder) await owner.edit(card, { holder_id: holder.id });
		await owner.move(card, stage, null);
		return card.number;
	};
	const old = [
		await finish("Cổng sắt 50%", paint),
		await finish("Cổng ประตู", cut, painter),
		await finish("Cổng", weld),
	];
	// More cards than a search looks through one by one, all of them the welder's.
	await server.sql(
		`insert into cards (id, workshop_id, board_id, number, title, stage_id, qr_token, status, closed_order)
		select gen_random_uuid(), $1, $2, n, 'Bracket', $3, lpad(n::text, 22, 'q'), 'done', -n
		from generate_series(4, 2200) n`,
		id,
		board.id,
		weld.id,
	);
	await server.sql("update workshops set last_card_number = 2200 where id = $1", id);
	const recent = await finish("Cổng mới", paint);

	const numbers = async (person, list) => (await person.list(list)).map(({ number }) => number);
	const found = finderIn(path);
	assert.deepEqual(await found(owner, "CONG"), [recent, ...old.toReversed()]);
	assert.deepEqual(await found(painter, "ong"), [recent, old[1], old[0]]);
	assert.deepEqual(await found(welder, "cong"), [old[2]]);
	for (const [q, number] of [
		["at co", old[0]],
		["%", old[0]],
		["0%", old[0]],
		["ระต", old[1]],
	]) {
		for (const person of [owner, painter]) assert.deepEqual(await found(person, q), [number]);
	}
	assert.deepEqual(await found(owner, "zeppelin"), []);
	assert.deepEqual(await found(painter, "bracket"), []);
	assert.deepEqual(await numbers(painter, `/boards/${board.id}/finished`), [
		recent,
		old[1],
		old[0],
	]);
});
