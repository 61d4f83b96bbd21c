import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readdir, rename, rm, writeFile } from "node:fs/promises";
import http from "node:http";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { MINUTE } from "../../rules/time.js";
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
