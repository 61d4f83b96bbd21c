import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { Writable } from "node:stream";
import { test } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { DAY } from "../../rules/time.js";
import { ownServer, restore, writtenBackup } from "./support/backups.js";
import { fileForm } from "./support/client.js";
import { ask, customerAt, linkFor } from "./support/customers.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const upload = (person, card, name, bytes = name, query = "") =>
	person.call(`POST /cards/${card.id}/attachments${query}`, fileForm(name, bytes));

const changeLink = (admin, card, change) =>
	admin.call(`PATCH /cards/${card.id}/customer-link`, change);

test("nothing internal reaches the page, its headers, its files or the message", async () => {
	const shop = await openShop(server, {
		fields: [
			{ label: "MARKER label", type: "text", on_card: true },
			{ label: "MARKER price", type: "text", admins_only: true },
			{ label: "MARKER drawing", type: "file" },
		],
	});
	const { owner, cut, weld, paint, board } = shop;
	const [shown, price, drawing] = board.fields;
	await owner.editBoard(board, {
		name: "MARKER board",
		stages: [cut, weld, paint, { name: "MARKER skipped" }],
	});
	const skipped = (await owner.call(`GET /boards/${board.id}`)).stages[3];
	await owner.call("PATCH /me", { display_name: "MARKER owner" });
	const worker = await shop.hire("MARKER worker", { stages: [cut, weld] });

	const other = await shop.addCard({ title: "MARKER other", customer_note: "MARKER other note" });
	const card = await shop.addCard({
		title: "MARKER title",
		customer: "MARKER customer",
		customer_phone: "MARKER phone",
		reference: "MARKER reference",
		description: "MARKER description",
		values: { [shown.id]: "MARKER value", [price.id]: "MARKER price" },
		skipped_stage_ids: [skipped.id],
		schedule: [{ stage_id: cut.id, due_at: "2091-05-17T09:41:00Z", holder_id: worker.id }],
	});
	await worker.comment(card, "MARKER comment");
	await worker.call(`POST /cards/${card.id}/time-logs`, {
		id: randomUUID(),
		stage_id: cut.id,
		minutes: 7777,
	});
	await owner.move(card, cut, weld);
	await owner.call(`POST /cards/${card.id}/moves`, {
		id: randomUUID(),
		from_stage_id: weld.id,
		to_stage_id: cut.id,
		reason: "MARKER rework",
	});
	await owner.call(`POST /cards/${card.id}/hold`, { reason: "MARKER hold" });

	const hidden = [
		await upload(worker, card, "MARKER plain"),
		await upload(owner, card, "MARKER field", "MARKER", `?field_id=${drawing.id}`),
		await upload(owner, other, "MARKER elsewhere"),
	];
	const [marked, proof] = [
		await upload(worker, card, "plan.pdf"),
		await upload(worker, card, "proof.pdf"),
	];
	await ask(owner, card, { text: "MARKER replaced question", file_ids: [hidden[0].id] });
	const { customer } = await ask(owner, card, { file_ids: [proof.id] });
	const { wordings } = await changeLink(owner, card, { show_file_ids: [marked.id] });

	const replies = [await customer.open()];
	for (const { id } of [marked, proof, ...hidden])
		replies.push(await customer.open(`/files/${id}`));
	assert.deepEqual(
		replies.map(({ status }) => status),
		[200, 200, 200, 404, 404, 404],
	);

	const all = JSON.stringify([wordings, replies.map(({ html, headers }) => [html, [...headers]])]);
	assert.doesNotMatch(all, /marker|2091|\b7777\b|example\.com/i);
	for (const secret of [card.id, card.qr_token, shop.id, board.id, cut.id, owner.id, worker.id]) {
		assert.ok(!all.includes(secret));
	}
	await owner.refused("404 not_found missing", `PATCH /cards/${card.id}/customer-link`, {
		show_file_ids: [hidden[2].id],
	});
});

test("the page and the message show real progress, the promise and a note that still holds", async (t) => {
	server.setTime("2027-03-08T09:00:00Z");
	t.after(() => server.setTime(null));
	const { owner, path, cut, weld, paint, addCard } = await openShop(server);
	await owner.call(`PATCH ${path}`, { phone: "+49 30 555 01" });
	const card = await addCard({ promised_at: "2027-03-12", customer_note: "We weld tomorrow" });
	const { url } = await linkFor(owner, card, { title: "Garden gate" });
	const read = async () => (await customerAt(url).open()).text;
	const message = async () => (await linkFor(owner, card)).wordings.en.message;

	await owner.move(card, cut, weld);
	assert.match(
		await read(),
		/Test Works Call \+49 30 555 01 Order #1 · Garden gate Now at Weld, step 2 of 3 Promised for Friday,? 12 March 2027.*17:00 Progress Cut done Weld now Paint still to do Note from the workshop We weld tomorrow Monday,? 8 March 2027.*10:00/,
	);
	assert.match(
		await message(),
		/^Test Works: your order #1 \(Garden gate\) is at Weld, step 2 of 3.\nPromised for Friday.*\nWe weld tomorrow\n.*\/c\/[\w-]{22}$/,
	);
	assert.match(
		(await customerAt(url, { "accept-language": "de, vi-VN;q=0.8" }).open()).text,
		/Đơn hàng #1/,
	);

	const slip = await owner.move(card, weld, paint);
	await owner.call(`POST /cards/${card.id}/moves/${slip.id}/undo`);
	assert.match(await read(), /Cut done Weld now Paint still to do/);

	await owner.call(`POST /cards/${card.id}/cancel`);
	assert.equal(
		await message(),
		`Test Works: your order #1 (Garden gate) was cancelled.\nFollow it here: ${url}`,
	);
	assert.doesNotMatch(await read(), /tomorrow|Promised/);
	await owner.edit(card, { customer_note: "Your deposit is on its way" });
	assert.match(await read(), /Cancelled.*Your deposit/);
});

test("an order has one link, and a revoked, an ended and an unknown one look alike", async (t) => {
	t.after(() => server.setTime(null));
	const { owner, cut, addCard, hire } = await openShop(server);
	const [revoked, ended] = [await addCard(), await addCard()];
	const links = await Promise.all([revoked, revoked, ended].map((card) => linkFor(owner, card)));
	assert.equal(links[0].url, links[1].url);
	assert.equal(links[0].link.is_public, false);

	const seen = await (
		await hire("An", { stages: [cut] })
	).call(`GET /cards/${revoked.id}/customer`);
	assert.doesNotMatch(JSON.stringify(seen), /\/c\//);

	await owner.call(`DELETE /cards/${revoked.id}/customer-link`);
	await owner.refused("409 stale link_revoked", `PATCH /cards/${revoked.id}/customer-link`, {});
	assert.notEqual((await linkFor(owner, revoked)).url, links[0].url);

	server.advance(0);
	await owner.move(ended, cut, null);
	server.advance(90 * DAY - 1);
	assert.equal((await customerAt(links[2].url).open()).status, 200);
	server.advance(1);
	await owner.refused("409 conflict link_ended", `POST /cards/${ended.id}/customer-link`, {});

	const looks = new Set();
	const look = async (url) => {
		const { status, html } = await customerAt(url).open();
		looks.add(`${status} ${html}`);
	};
	for (const url of [links[0].url, links[2].url, `${server.url}/c/${ended.qr_token}`])
		await look(url);
	await owner.call(`POST /cards/${ended.id}/reopen`, { stage_id: cut.id });
	await look(links[2].url);
	assert.equal(looks.size, 1);
	assert.match([...looks][0], /^404 [^]*This link does not work/);
});

test("the office is offered a message when the promise changes or the order is done", async () => {
	const { owner, cut, addCard } = await openShop(server);
	const [card, unshared] = [await addCard(), await addCard()];
	await linkFor(owner, card);
	const offers = async () => [
		(await linkFor(owner, card)).link.news,
		...(await owner.list("/notices"))
			.filter(({ kind }) => kind === "customer")
			.map(({ details }) => details.wording),
	];

	await owner.edit(card, { promised_at: "2100-01-01" });
	assert.deepEqual(await offers(), ["promise", "tell_of_promise"]);
	await changeLink(owner, card, { told: true });
	assert.deepEqual(await offers(), [null]);

	await owner.move(unshared, cut, null);
	const finish = await owner.move(card, cut, null);
	assert.deepEqual(await offers(), ["done", "tell_of_done"]);
	await owner.call(`POST /cards/${card.id}/moves/${finish.id}/undo`);
	assert.deepEqual(await offers(), [null]);
});

test("orders that are finished together are each offered a message", async () => {
	const { owner, path, addCard } = await openShop(server);
	const cards = [await addCard(), await addCard()];
	for (const card of cards) await linkFor(owner, card);

	await owner.call(`POST ${path}/bulk-changes`, {
		id: randomUUID(),
		change: { kind: "move", to_stage_id: null },
		cards: cards.map(({ id, version }) => ({ id, version })),
	});
	assert.deepEqual(
		(await owner.list("/notices")).map(({ details }) => details.wording),
		["tell_of_done", "tell_of_done"],
	);
});

test("the fullest page is under 30 kB, and all that was typed stays text", async () => {
	const typed = (length) => '<img src=x>"{{url}}'.padEnd(length, "x");
	const { owner, path, addBoard } = await openShop(server, { name: typed(LIMITS.name) });
	await owner.call(`PATCH ${path}`, { phone: typed(LIMITS.phone) });
	const stages = Array.from({ length: LIMITS.stages }, (_, n) => ({ name: n + typed(38) }));
	const card = await owner.call(`POST /boards/${(await addBoard({ stages })).id}/cards`, {
		title: "Gate",
		customer_note: typed(LIMITS.note),
	});
	const fileIds = [];
	for (let n = 0; n < LIMITS.customerFiles; n++)
		fileIds.push((await upload(owner, card, typed(200))).id);

	const { id, customer } = await ask(owner, card, { text: typed(LIMITS.note), file_ids: fileIds });
	await changeLink(owner, card, { title: typed(LIMITS.title), show_file_ids: fileIds });
	await owner.refused(
		"400 invalid too_many_customer_files",
		`PATCH /cards/${card.id}/customer-link`,
		{
			show_file_ids: [(await upload(owner, card, "one more")).id],
		},
	);

	const answer = { question: id, name: typed(LIMITS.name), message: typed(LIMITS.note) };
	const pages = [await customer.answer(answer)];
	await customer.answer({ ...answer, outcome: "changes" });
	pages.push(await customer.open());

	for (const { html } of pages) {
		assert.ok(Buffer.byteLength(html) < 30_000, `${Buffer.byteLength(html)} bytes`);
		assert.doesNotMatch(html, /<img|<script/);
		assert.match(html, /&lt;img src=x&gt;&quot;{{url}}/);
	}
});

test("the page is not indexed, cached, referred to or logged, and is rate-limited", async (t) => {
	let log = "";
	const logTo = new Writable({ write: (line, _encoding, done) => done(void (log += line)) });
	const own = await ownServer(t, { logTo, environment: { LOG_LEVEL: "debug" } });
	const { owner, addCard } = await openShop(own);
	const card = await addCard();
	const { url } = await linkFor(owner, card);
	const file = await upload(owner, card, "plan.pdf");
	await changeLink(owner, card, { show_file_ids: [file.id] });
	const customer = customerAt(url);

	for (const suffix of ["", `/files/${file.id}`, "/files/none", "/other"]) {
		const { headers } = await customer.open(suffix);
		assert.match(headers.get("x-robots-tag"), /noindex/);
		assert.match(headers.get("cache-control"), /private/);
		assert.equal(headers.get("referrer-policy"), "no-referrer");
	}
	assert.equal((await customer.open()).headers.get("refresh"), "60");

	t.mock.method(own.services.files, "get", () => Promise.reject(new Error("A fault")));
	assert.equal((await customer.open(`/files/${file.id}`)).status, 500);
	assert.match(log, /A fault/);
	assert.ok(!log.includes(url.slice(-22)));

	const replies = await Promise.all(Array.from({ length: 121 }, () => customer.open()));
	assert.match(replies.find(({ status }) => status === 429).text, /try again in a minute/);
	await owner.call("GET /me");
});

test("links survive backup and restore, and a revoked one stays revoked", async (t) => {
	const shop = await openShop(server);
	const { owner, addCard } = shop;
	const cards = [await addCard(), await addCard(), await addCard()];
	const file = await upload(owner, cards[0], "plan.pdf");
	const [kept, revoked] = [await linkFor(owner, cards[0]), await linkFor(owner, cards[1])];
	await changeLink(owner, cards[0], { show_file_ids: [file.id] });
	const archive = await writtenBackup(server, shop);

	await owner.call(`DELETE /cards/${cards[1].id}/customer-link`);
	const [later, undone] = [await linkFor(owner, cards[2]), await linkFor(owner, await addCard())];
	await restore(server, archive, { replace: true });

	const statuses = [kept, revoked, later, undone].map(
		async ({ url }) => (await customerAt(url).open()).status,
	);
	assert.deepEqual(await Promise.all(statuses), [200, 404, 200, 404]);

	const other = await ownServer(t);
	await restore(other, archive);
	const moved = customerAt(kept.url.replace(server.url, other.url));
	assert.equal((await moved.open(`/files/${file.id}`)).html, "plan.pdf");
});
