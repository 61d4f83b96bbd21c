import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { DAY } from "../../rules/time.js";
import { deleteRemovedFiles } from "../files/removal.js";
import { fileForm } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer({ environment: { LOG_LEVEL: "silent" } });

const HIDDEN = "403 no_access card_hidden";
const remark = () => ({ id: randomUUID(), body: "Done, see photo" });
const photo = () => fileForm("weld.jpg", "bytes");

async function shopWithCard() {
	server.setTime("2026-03-02T08:00:00Z");
	const shop = await openShop(server, { pro: true, fields: [{ label: "Drawing", type: "file" }] });
	const an = await shop.hire("An", { stages: [shop.cut] });
	const card = await shop.addCard();
	const at = `/cards/${card.id}`;

	return {
		...shop,
		an,
		card,
		at,
		stored: () => readdir(server.services.files.locate(`workshops/${shop.id}/files`)),
		removals: async () =>
			(await shop.owner.list(`${at}/history`))
				.filter(({ kind }) => kind === "removal")
				.map((event) => [event.details.what, event.by_user_id]),
	};
}

test("comments and files arrive for 7 days after the order moved out of sight", async () => {
	const { owner, an, card, at, cut, weld, paint, hire } = await shopWithCard();
	const painter = await hire("Bảo", { stages: [paint] });
	await owner.move(card, cut, weld);
	server.advance(7 * DAY);

	const comment = await an.call(`POST ${at}/comments`, remark());
	const file = await an.call(`POST ${at}/attachments?comment_id=${comment.id}`, photo());
	assert.equal(file.url, undefined);
	assert.doesNotMatch(JSON.stringify([comment, file]), /Gate/);
	assert.equal((await owner.list(`${at}/attachments`))[0].comment_id, comment.id);
	await an.refused(HIDDEN, `GET ${at}/comments`);
	await painter.refused(HIDDEN, `POST ${at}/comments`, remark());

	server.advance(1);
	const backdated = { ...remark(), created_at: "2026-03-02T07:00:00Z" };
	await an.refused(HIDDEN, `POST ${at}/comments`, backdated);
	await an.refused(HIDDEN, `POST ${at}/attachments`, photo());
});

test("so they do from a former holder, but not once a stage or the membership is taken away", async () => {
	const { owner, an, card, at, cut, weld, hire } = await shopWithCard();
	const helper = await hire("Bảo");
	await owner.edit(card, { holder_id: helper.id });
	await owner.edit(card, { holder_id: null });
	await helper.call(`POST ${at}/comments`, remark());

	await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [] });
	await owner.move(card, cut, weld);
	await owner.call(`DELETE /members/${helper.membership.id}`);

	for (const person of [an, helper]) await person.refused(HIDDEN, `POST ${at}/comments`, remark());
});

test("a late file does not replace the one that a field has", async () => {
	const { owner, an, board, card, at, cut, weld } = await shopWithCard();
	const toField = `POST ${at}/attachments?field_id=${board.fields[0].id}`;
	await owner.move(card, cut, weld);
	const current = await owner.call(toField, photo());

	await an.call(toField, photo());

	assert.deepEqual(Object.values((await owner.call(`GET ${at}`)).values), [current.id]);
	assert.equal((await owner.list(`${at}/attachments`)).length, 2);
});

test("its author or an admin removes a comment, file or entry, once and for good", async () => {
	const { owner, an, at, cut, hire, stored, removals } = await shopWithCard();
	const bao = await hire("Bảo", { stages: [cut] });
	const id = randomUUID();
	const kinds = [
		["comments", `${at}/comments`, "", { id, body: "Wrong order, @bao" }],
		["attachments", "/attachments", `?id=${id}`, photo()],
		["time-logs", "/time-logs", "", { id, stage_id: cut.id, minutes: 5 }],
	];

	for (const [list, path, query, input] of kinds) {
		const add = [`POST ${at}/${list}${query}`, input];
		await an.call(...add);
		await bao.refused("403 no_access not_yours", `DELETE ${path}/${id}`);

		await an.call(`DELETE ${path}/${id}`);
		await Promise.all([an, owner].map((person) => person.call(`DELETE ${path}/${id}`)));

		await an.refused("409 conflict removed_since", ...add);
		assert.deepEqual(await owner.list(`${at}/${list}`), []);
	}

	assert.deepEqual(
		(await removals()).sort(),
		["comment", "file", "time"].map((what) => [what, an.id]),
	);
	assert.doesNotMatch(JSON.stringify(await owner.list(`${at}/history`)), /Wrong order|weld\.jpg/);
	assert.deepEqual(await stored(), []);
	assert.deepEqual(
		(await bao.list("/notices")).filter(({ kind }) => kind === "mention"),
		[],
	);
});

test("a comment takes its files with it, and a file its field's value or its wordless comment", async () => {
	const { owner, an, board, card, at, stored } = await shopWithCard();
	const attach = (query) => an.call(`POST ${at}/attachments?${query}`, photo());
	const comment = await an.comment(card, "See this");
	await attach(`comment_id=${comment.id}`);
	const alone = await attach("as_comment=true");
	const drawing = await attach(`field_id=${board.fields[0].id}`);
	assert.deepEqual(
		(await owner.list(`${at}/comments`)).map(({ id, body }) => [id, body]),
		[
			[alone.comment_id, ""],
			[comment.id, "See this"],
		],
	);

	await owner.call(`DELETE ${at}/comments/${comment.id}`);
	for (const { id } of [alone, drawing]) await owner.call(`DELETE /attachments/${id}`);
	await owner.call(`DELETE ${at}/comments/${alone.comment_id}`);

	const after = await owner.call(`GET ${at}`);
	assert.deepEqual([after.values, after.has_files, after.has_comments], [{}, false, false]);
	assert.deepEqual([await owner.list(`${at}/comments`), await stored()], [[], []]);
});

test("bytes that storage could not delete leave it with the next job", async (t) => {
	const { an, at, stored } = await shopWithCard();
	const file = await an.call(`POST ${at}/attachments`, photo());
	const failing = t.mock.method(server.services.files, "delete", async () => {
		throw new Error("Storage is down");
	});

	await an.call(`DELETE /attachments/${file.id}`);
	assert.deepEqual([(await fetch(file.url)).status, (await stored()).length], [403, 1]);

	failing.mock.restore();
	await deleteRemovedFiles(server.services);
	assert.deepEqual(await stored(), []);
});

test("bytes that storage keeps refusing to delete hold up no others", async (t) => {
	const { an, at, stored } = await shopWithCard();
	const failing = t.mock.method(server.services.files, "delete");
	const failOnce = () =>
		failing.mock.mockImplementationOnce(() => Promise.reject(new Error("Not permitted")));

	for (const name of ["a", "b"]) {
		const file = await an.call(`POST ${at}/attachments`, fileForm(name, name));
		failOnce();
		await an.call(`DELETE /attachments/${file.id}`);
	}
	assert.equal((await stored()).length, 2);

	failOnce();
	await deleteRemovedFiles(server.services);
	assert.equal((await stored()).length, 1);
});
