import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

test("a mention makes one notice for an active member, and other @text stays plain", async () => {
	const { owner, cut, addCard, hire } = await openShop(server, { pro: true });
	const [an, bao, gone] = [
		await hire("An", { stages: [cut] }),
		await hire("Bảo", { stages: [cut] }),
		await hire("Chi"),
	];
	await owner.call(`DELETE /members/${gone.membership.id}`);
	const card = await addCard();

	assert.deepEqual((await owner.comment(card, "@anh x@an.com @chi @nobody")).mentions, []);
	const comment = await owner.comment(card, "@An, check drawing @an");
	assert.deepEqual(comment.mentions, [an.id]);
	const edited = await owner.call(`PATCH /cards/${card.id}/comments/${comment.id}`, {
		body: "@an and @Bảo",
	});
	assert.ok(edited.edited_at);
	for (const person of [an, bao]) {
		assert.deepEqual(
			(await person.list("/notices")).map(({ kind, card_id, title }) => [kind, card_id, title]),
			[["mention", card.id, "Gate"]],
		);
	}
	await an.refused("403 no_access not_yours", `PATCH /cards/${card.id}/comments/${comment.id}`, {
		body: "Mine now",
	});
});

test("a mention gives no access, and its notice carries the number only", async () => {
	const { owner, addCard, hire } = await openShop(server);
	const an = await hire("An");
	const hears = await an.listen();
	const card = await addCard({ title: "Secret gate" });
	await owner.comment(card, "@an secret plans");
	const seen = [await an.list("/notices"), await hears.drain()];
	assert.equal(seen[0][0].text, "Olga Owner mentioned you on order #1");
	assert.doesNotMatch(JSON.stringify(seen), /secret/i);
	await an.refused("403 no_access card_hidden", `GET /cards/${card.id}/comments`);
});

test("a queued comment keeps its own time and posts once, even after the card has left", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const an = await hire("An", { stages: [cut] });
	const card = await addCard();
	const post = `POST /cards/${card.id}/comments`;
	const queued = { id: randomUUID(), body: "<b>Done</b>", created_at: "2026-01-01T08:00:00.000Z" };
	const [first] = await Promise.all([an.call(post, queued), an.call(post, queued)]);
	await owner.move(card, cut, weld);
	assert.deepEqual(await an.call(post, queued), first);
	assert.deepEqual(
		(await owner.list(`/cards/${card.id}/comments`)).map(({ body, created_at }) => [
			body,
			created_at,
		]),
		[[queued.body, queued.created_at]],
	);

	await owner.refused("409 conflict id_taken", post, queued);
	await owner.refused("400 invalid required", post, { id: randomUUID(), body: " \n" });
	await owner.refused("400 invalid too_long", post, { id: randomUUID(), body: "x".repeat(10_001) });
	await owner.comment(card, "x".repeat(10_000));
});

test("a private message is live, counted, marked read, and hidden from admins", async () => {
	const { owner, id, path, hire } = await openShop(server);
	const [an, bao] = [await hire("An"), await hire("Bảo")];
	const [baoHears, ownerHears] = await Promise.all(
		[bao, owner].map((person) => person.listen({ workshop_id: id })),
	);
	const thread = await an.call(`POST ${path}/threads`, { user_id: bao.id });
	assert.equal((await bao.call(`POST ${path}/threads`, { user_id: an.id })).id, thread.id);
	await an.refused("400 invalid message_to_self", `POST ${path}/threads`, { user_id: an.id });

	const message = { id: randomUUID(), body: "Lunch?" };
	await Promise.all([1, 2].map(() => an.call(`POST /threads/${thread.id}/messages`, message)));
	assert.deepEqual(
		(await baoHears.drain()).map(({ name }) => name),
		["dm.new", "notice.new"],
	);
	assert.deepEqual(await ownerHears.drain(), []);
	assert.equal((await bao.list(`${path}/threads`))[0].unread_count, 1);
	assert.deepEqual(await owner.list(`${path}/threads`), []);
	await owner.refused("403 no_access thread_hidden", `GET /threads/${thread.id}/messages`);

	await bao.call(`POST /threads/${thread.id}/read`);
	assert.equal((await bao.call("GET /notices")).unread, 0);
	assert.ok((await an.list(`/threads/${thread.id}/messages`))[0].read_at);
});

test("a hyphenated name calls that person and no other", async () => {
	const { owner, addCard, hire } = await openShop(server, { pro: true });
	const [, jeanLuc, zoe] = await Promise.all(
		["Jean", "Jean-Luc", "Zoë-Marie"].map((name) => hire(name)),
	);

	const { mentions } = await owner.comment(await addCard(), "@Jean-Luc and @Zoë-Marie, look");

	assert.deepEqual(mentions.sort(), [jeanLuc.id, zoe.id].sort());
});
