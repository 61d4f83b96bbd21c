import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readdir, rename, rm, writeFile } from "node:fs/promises";
import http from "node:http";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import sharp from "sharp";
import { MINUTE } from "../../rules/time.js";
import { catchUp } from "../cards/catch-up.js";
import { fileForm } from "./support/client.js";
import { eventually } from "./support/eventually.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer({ environment: { LOG_LEVEL: "silent" } });

async function shopWithCard(options) {
	const shop = await openShop(server, options);
	const card = await shop.addCard();
	const stored = () =>
		readdir(server.services.files.locate(`workshops/${shop.id}/files`)).catch(() => []);
	return { ...shop, card, upload: `POST /cards/${card.id}/attachments`, stored };
}
const spooled = () => readdir(server.services.spoolDir);

test("a file keeps its bytes and its name, in any script", async () => {
	const { owner, upload } = await shopWithCard();
	const bytes = gzipSync(randomBytes(70_000));
	const name = 'Bản vẽ 図面 "1".dxf';
	const { filename, url } = await owner.call(upload, fileForm(name, bytes));
	const response = await fetch(url);
	assert.equal(filename, name);
	assert.deepEqual(Buffer.from(await response.arrayBuffer()), bytes);
	assert.ok(response.headers.get("content-disposition").includes(encodeURIComponent(name)));
});

test("26,214,400 bytes are taken; one more, none or no file are refused and leave nothing", async () => {
	const { owner, upload, stored } = await shopWithCard();
	await owner.refused(
		"413 too_large file_too_large",
		upload,
		fileForm("big", Buffer.alloc(26_214_401)),
	);
	await owner.refused(
		"413 too_large file_too_large",
		upload,
		fileForm("huge", Buffer.alloc(40_000_000)),
	);
	await owner.refused("400 invalid empty_file", upload, fileForm("empty", ""));
	await owner.refused("400 invalid no_file", upload, {});
	await owner.refused(
		"400 invalid unknown_field",
		`${upload}?field_id=${randomUUID()}`,
		fileForm("a", "a"),
	);
	assert.deepEqual([await stored(), await spooled()], [[], []]);
	assert.equal(
		(await owner.call(upload, fileForm("most", Buffer.alloc(26_214_400)))).size_bytes,
		26_214_400,
	);
});

test("an interrupted upload leaves nothing", async () => {
	const { owner, card, stored } = await shopWithCard();
	const request = http.request(`${server.url}/cards/${card.id}/attachments`, {
		method: "POST",
		headers: {
			authorization: `Bearer ${owner.token}`,
			"content-type": "multipart/form-data; boundary=b",
		},
	});
	request.on("error", () => {});
	request.write(
		`--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${"x".repeat(100_000)}`,
	);
	await eventually(async () => assert.equal((await spooled()).length, 1));
	request.destroy();
	await eventually(async () => assert.deepEqual(await spooled(), []));
	assert.deepEqual([await stored(), await owner.list(`/cards/${card.id}/attachments`)], [[], []]);
});

test("an upload fills a file field or joins a comment, and its retry stores it once", async () => {
	const { owner, board, card, upload, stored } = await shopWithCard({
		fields: [{ label: "Drawing", type: "file" }],
	});
	const [id, fieldId] = [randomUUID(), board.fields[0].id];
	for (let n = 0; n < 2; n++)
		await owner.call(`${upload}?id=${id}&field_id=${fieldId}`, fileForm("a.pdf", "a"));
	assert.equal((await stored()).length, 1);
	assert.deepEqual((await owner.call(`GET /cards/${card.id}`)).values, { [fieldId]: id });
	const comment = await owner.comment(card, "See this");
	assert.equal(
		(await owner.call(`${upload}?comment_id=${comment.id}`, fileForm("b", "b"))).comment_id,
		comment.id,
	);
});

test("an uploaded page can never run as part of the app", async () => {
	const { owner, upload } = await shopWithCard();
	for (const type of ["text/html", "image/svg+xml", "text/javascript"]) {
		const { headers } = await fetch(
			(await owner.call(upload, fileForm("page", "<script>1</script>", type))).url,
		);
		assert.equal(headers.get("content-type"), "application/octet-stream");
		assert.equal(headers.get("x-content-type-options"), "nosniff");
		assert.match(headers.get("content-disposition"), /^attachment/);
	}
});

test("a link stops working when it is altered, expires, or its user loses sight of the card", async () => {
	const { owner, card, cut, weld, upload, hire } = await shopWithCard();
	const an = await hire("An", { stages: [cut] });
	const { url } = await an.call(upload, fileForm("a", "a"));
	const [own] = await owner.list(`/cards/${card.id}/attachments`);
	const status = async (address) => (await fetch(address)).status;

	assert.deepEqual(
		[await status(url.replace(an.id, owner.id)), await status(url.split("?")[0])],
		[403, 403],
	);
	await owner.move(card, cut, weld);
	server.advance(14 * MINUTE);
	assert.deepEqual([await status(url), await status(own.url)], [403, 200]);
	server.advance(17 * MINUTE);
	assert.equal(await status(own.url), 403);
});

test("failing storage gives a clear error, and uploads work again when it is back", async () => {
	const { owner, card, upload } = await shopWithCard();
	const folder = server.services.files.locate("workshops");
	await rename(folder, `${folder}.away`);
	await writeFile(folder, "not a folder");
	await owner.refused("503 unavailable storage_down", upload, fileForm("a", "a"));
	await rm(folder);
	await rename(`${folder}.away`, folder);
	await owner.call(upload, fileForm("a", "a"));
	assert.equal((await owner.list(`/cards/${card.id}/attachments`)).length, 1);
});

test("a picture has a small upright thumbnail, and what only claims to be one has none", async () => {
	const { owner, upload } = await shopWithCard();
	const thumbnailOf = async (bytes) =>
		fetch(`${(await owner.call(upload, fileForm("a", bytes, "image/jpeg"))).url}&thumbnail=true`);
	const sideways = await sharp({
		create: { width: 4000, height: 3000, channels: 3, background: "teal" },
	})
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer();

	const made = await thumbnailOf(sideways);
	const bytes = await made.arrayBuffer();
	const { width, height } = await sharp(bytes).metadata();
	assert.deepEqual([width, height], [480, 640]);
	assert.deepEqual(await (await fetch(made.url)).arrayBuffer(), bytes);

	const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
	assert.equal((await (await thumbnailOf(drawing)).json()).reason, "not_a_picture");
});

test("the files of a field for admins only reach a member by no route or event", async () => {
	const { id, owner, board, card, cut, upload, hire, addCard } = await shopWithCard({
		fields: [{ label: "Quote", type: "file" }],
	});
	const [field] = board.fields;
	const an = await hire("An", { stages: [cut] });
	const toField = `${upload}?field_id=${field.id}`;
	const earlier = await an.call(toField, fileForm("Secret 1.pdf", "a"));

	await owner.editBoard(board, { fields: [{ ...field, admins_only: true }] });
	const hears = await an.listen({ workshop_id: id });
	const quote = await owner.call(toField, fileForm("Secret 2.pdf", "b"));
	const mistake = await owner.call(toField, fileForm("Secret 3.pdf", "c"));
	await owner.call(`DELETE /attachments/${mistake.id}`);

	assert.deepEqual(await an.list(`/cards/${card.id}/attachments`), []);
	assert.equal((await an.call(`GET /cards/${card.id}`)).has_files, false);
	assert.doesNotMatch(JSON.stringify(await hears.drain()), /attachment|Secret/);
	assert.equal((await fetch(earlier.url)).status, 403);
	await an.refused("400 invalid unknown_field", toField, fileForm("a", "a"));
	await an.refused("404 not_found missing", `DELETE /attachments/${earlier.id}`);
	await an.refused(
		"404 not_found missing",
		`POST /cards/${(await addCard()).id}/attachments/copies`,
		{
			attachment_ids: [quote.id],
		},
	);
	assert.equal((await owner.list(`/cards/${card.id}/attachments`)).length, 2);
});

test("a file of 1.0.0 follows its field, and only a plain field's files outlive it for members", async () => {
	const { id, owner, board, card, cut, upload, hire } = await shopWithCard({
		fields: ["Quote", "Drawing"].map((label) => ({ label, type: "file" })),
	});
	const [quote, drawing] = board.fields;
	const an = await hire("An", { stages: [cut] });
	const seen = async (person) =>
		(await person.list(`/cards/${card.id}/attachments`)).map(({ filename }) => filename).sort();
	for (const field of board.fields)
		await owner.call(`${upload}?field_id=${field.id}`, fileForm(field.label, "a"));

	await server.sql("update attachments set field_id = null where card_id = $1", card.id);
	await catchUp(server.services.database.operator, id);
	await owner.editBoard(board, { fields: [{ ...quote, admins_only: true }, drawing] });
	assert.deepEqual(await seen(an), ["Drawing"]);

	await server.sql("delete from field_defs where board_id = $1", board.id);
	assert.deepEqual([await seen(an), await seen(owner)], [["Drawing"], ["Drawing", "Quote"]]);
});

test("a copy fills the same field, is made once, and outlasts its original", async () => {
	const { owner, board, upload, addCard, stored } = await shopWithCard({
		fields: [{ label: "Drawing", type: "file" }],
	});
	const fieldId = board.fields[0].id;
	const original = await owner.call(`${upload}?field_id=${fieldId}`, fileForm("a.pdf", "plan"));
	const repeat = await addCard();
	const copyOver = () =>
		owner.call(`POST /cards/${repeat.id}/attachments/copies`, { attachment_ids: [original.id] });

	await copyOver();
	const { items } = await copyOver();
	assert.deepEqual((await owner.call(`GET /cards/${repeat.id}`)).values, {
		[fieldId]: items[0].id,
	});
	assert.equal(items.length, 1);

	await owner.call(`DELETE /attachments/${original.id}`);
	assert.equal(await (await fetch(items[0].url)).text(), "plan");
	await owner.call(`DELETE /attachments/${items[0].id}`);
	assert.deepEqual(await stored(), []);
});
