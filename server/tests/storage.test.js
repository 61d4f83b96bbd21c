import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import http from "node:http";
import { Readable } from "node:stream";
import { describe, test } from "node:test";
import { ownServer } from "./support/backups.js";
import { fileForm, signUp } from "./support/client.js";
import { eventually } from "./support/eventually.js";
import { openShop } from "./support/shop.js";

const ONE_MEGABYTE_CAP = { environment: { WORKSHOP_FILES_GB: "0.001" } };

async function uploader(server) {
	const { owner, addCard } = await openShop(server);
	const card = await addCard();
	const upload = (size) =>
		owner.attempt(`POST /cards/${card.id}/attachments`, fileForm("a", Buffer.alloc(size)));
	return { owner, card, upload };
}

describe("room on the server", { concurrency: true }, () => {
	test("a workshop's cap holds under parallel uploads, and stops nothing else", async (t) => {
		const server = await ownServer(t, ONE_MEGABYTE_CAP);
		const { owner, card, upload } = await uploader(server);

		const replies = await Promise.all(Array.from({ length: 8 }, () => upload(300_000)));
		assert.deepEqual(replies.map(({ body }) => body.reason ?? "stored").sort(), [
			...Array(3).fill("stored"),
			...Array(5).fill("workshop_full"),
		]);

		await owner.comment(card, "Work goes on");
		assert.equal((await (await uploader(server)).upload(900_000)).status, 200);

		const [file] = await owner.list(`/cards/${card.id}/attachments`);
		await owner.call(`DELETE /attachments/${file.id}`);
		assert.equal((await upload(300_000)).status, 200);
	});

	test("an upload that has stalled is ended, and gives its room back", async (t) => {
		const server = await ownServer(t, ONE_MEGABYTE_CAP);
		const { owner, card, upload } = await uploader(server);

		const stalled = http.request(`${server.url}/cards/${card.id}/attachments`, {
			method: "POST",
			headers: {
				authorization: `Bearer ${owner.token}`,
				"content-type": "multipart/form-data; boundary=b",
				"content-length": 900_000,
			},
		});
		stalled.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nstart');
		await eventually(async () => assert.equal((await readdir(server.services.spoolDir)).length, 1));
		assert.equal((await upload(200_000)).body.reason, "workshop_full");

		assert.equal((await once(stalled, "error"))[0].code, "ECONNRESET");
		await eventually(async () => assert.equal((await upload(200_000)).status, 200));
		assert.deepEqual(await readdir(server.services.spoolDir), []);
	});

	test("an object is not there until it is whole", async (t) => {
		const { files } = (await ownServer(t)).services;

		async function* cutOff() {
			yield Buffer.alloc(1_000_000);
			assert.equal(await files.size("some/object"), null);
			throw new Error("Cut off");
		}
		await assert.rejects(
			files.put("some/object", Readable.from(cutOff())),
			({ cause }) => cause.message === "Cut off",
		);

		assert.deepEqual(await readdir(files.locate(""), { recursive: true }), ["unfinished"]);
	});

	test("with NEW_WORKSHOPS=off, people still sign up and nobody makes a workshop", async (t) => {
		const stranger = await signUp(
			await ownServer(t, { environment: { NEW_WORKSHOPS: "off" } }),
			"S",
		);
		await stranger.refused("403 no_access no_new_workshops", "POST /workshops", {
			name: "Mine",
			time_zone: "UTC",
		});
	});
});
