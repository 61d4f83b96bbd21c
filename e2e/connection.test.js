import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { PASSWORD } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { comment, signIn } from "./support/steps.js";

const { server, open, story } = useStage();

/** Lets the next POST to `pattern` reach the server, and loses its reply. */
async function loseNextReply(user, pattern) {
	let isLost = false;
	await user.page.route(pattern, async (route) => {
		if (isLost || route.request().method() !== "POST") return route.continue();
		isLost = true;
		await route.fetch();
		return route.abort();
	});
}

story(
	"with no network, a reloaded page shows what was opened and its age, queues work and refuses a move",
	async () => {
		const { owner, board, addCard } = await openShop(server);
		const card = await addCard();
		await owner.comment(card, "Said earlier");
		const user = await open(owner, `boards/${board.id}`, {
			size: "phone",
			serviceWorkers: "allow",
		});
		await user.card(1).click();
		await user.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
		await eventually(async () => assert.match(await user.stored(), /Said earlier/));

		await user.context.setOffline(true);
		await server.stop();
		try {
			await user.page.reload();
			await user.sees(/Offline. Last updated 1 min ago/);
			await user.move("Move to Weld");
			await user.sees("Moving an order needs a connection");
			await user.tab("Time");
			await user.press("Add hours");
			await user.type("Hours", "1,5");
			await user.press("Save");
			await user.tab(/^Thread/);
			for (const text of ["First", "Second"]) await comment(user, text);
			await user.type("Write a comment", "A draft");
			await user.go(`boards/${board.id}`);
			await user.card(1).click();
			await user.tab(/^Thread/);
			await user.sees("Second");
			assert.equal(await user.input("Write a comment").inputValue(), "A draft");
		} finally {
			await server.start();
		}
		await user.context.setOffline(false);
		await user.seesNo("Pending");
		await user.seesNo("Offline");
		assert.deepEqual(
			(await owner.list(`/cards/${card.id}/comments`)).map(({ body }) => body),
			["Second", "First", "Said earlier"],
		);
		assert.deepEqual(
			(await owner.list(`/cards/${card.id}/time-logs`)).map(({ minutes }) => minutes),
			[90],
		);
	},
);

story("a comment, an order and a purchase whose reply is lost each happen once", async () => {
	const { owner, board, path } = await openShop(server);
	const user = await open(owner, `boards/${board.id}/new-order`);
	await loseNextReply(user, "**/boards/*/cards");
	await user.type("Title", "Gate");
	await user.press("Save order");
	await user.sees("This needs a connection");
	await user.type("Customer", "Typed after the lost reply");
	await user.press("Save order");
	await user.reads("card-1", /Typed after the lost reply/);
	await user.card(1).click();

	await loseNextReply(user, "**/comments");
	await user.tab("Thread");
	await comment(user, "Only once");
	await eventually(async () => assert.doesNotMatch(await user.stored(), /outbox/));
	assert.equal(await user.byId("bubble").count(), 1);

	await user.go("plan");
	await loseNextReply(user, "**/workshop/plan");
	await user.press("Pro, 12 months");
	await user.press("Cancel");
	for (const outcome of ["This needs a connection", "The workshop is on Pro"]) {
		await user.press("Pro, 6 months");
		await user.press("Confirm purchase");
		await user.sees(outcome);
	}
	const { cards } = await owner.call(`GET /boards/${board.id}`);
	const counts = [
		cards,
		await owner.list(`/cards/${cards[0].id}/comments`),
		await owner.list(`${path}/purchases`),
	].map((list) => list.length);
	assert.deepEqual(counts, [1, 1, 1]);
});

story("a connection that dies silently is replaced, and what was missed arrives", async () => {
	const { owner, board, path, addCard, hire } = await openShop(server);
	const an = await hire("An");
	const lines = [];
	const prepare = (page) =>
		page.routeWebSocket(/socket\.io/, (toPage) => {
			const line = { isDead: false };
			const toServer = toPage.connectToServer();
			lines.push(line);
			toServer.onMessage((message) => line.isDead || toPage.send(message));
			toServer.onClose(() => line.isDead || toPage.close());
		});
	const user = await open(owner, `boards/${board.id}`, { prepare });
	await user.isLive();
	for (const line of lines) line.isDead = true;

	await addCard();
	const thread = await an.call(`POST ${path}/threads`, { user_id: owner.id });
	await an.call(`POST /threads/${thread.id}/messages`, { id: randomUUID(), body: "Missed me?" });
	await user.card(1).waitFor({ timeout: 90_000 });
	await user.tab("Messages, 1 unread");
	await user.sees("Missed me?");
});

story(
	"what the server refuses stays visible with the reason, and signing out warns and clears the device",
	async () => {
		const { owner, cut, addCard, hire } = await openShop(server);
		const [card, an] = [
			await addCard({ title: "Classified" }),
			await hire("An", { stages: [cut] }),
		];
		const user = await open(an, `cards/${card.id}?tab=thread`);
		await user.sees("No comments yet");
		await user.page.route("**/comments", (route) => route.abort());
		await comment(user, "Too late");
		await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [] });
		await user.page.unrouteAll();

		await user.press("Review");
		await user.sees("Too late");
		await user.sees("Not sent: No access to this order");
		await eventually(async () => assert.doesNotMatch(await user.stored(), /Classified/));
		await user.go("settings");
		await user.press("Sign out");
		await user.sees("Sign out and lose what is unsent?");
		await user.press("Sign out");
		await user.input("Email").waitFor();
		await eventually(async () => assert.ok(!(await user.stored()).includes(an.id)));
		await an.refused("401 unauthenticated signed_out", "GET /me");
	},
);

story("a session that the server ends keeps what is unsent for the next sign-in", async () => {
	const { owner, addCard } = await openShop(server);
	const card = await addCard();
	const user = await open(owner, `cards/${card.id}?tab=thread`);
	await user.isLive();
	await user.page.route("**/comments", (route) =>
		route.request().method() === "POST" ? route.abort() : route.continue(),
	);
	await comment(user, "Kept");
	await owner.call("POST /auth/logout");
	await user.input("Email").waitFor();
	await user.page.unrouteAll();
	await signIn(user, owner, PASSWORD);
	await eventually(async () =>
		assert.equal(
			await server.sql("select to_json(body) from comments where card_id = $1", card.id),
			"Kept",
		),
	);
});

story(
	"an order that was never opened takes a comment and hours offline, though it then moves on",
	async () => {
		const { owner, board, cut, weld, addCard, hire } = await openShop(server);
		const [card, an] = [await addCard(), await hire("An", { stages: [cut] })];
		const user = await open(an, `boards/${board.id}`, { size: "phone" });
		await user.page.route(`${server.url}/cards/**`, (route) => route.abort());
		await user.card(1).click();
		await user.reads("standing", /Cut/);

		await user.tab("Thread");
		await comment(user, "Cut to size");
		await user.tab("Time");
		await user.press("Add hours");
		await user.type("Hours", "1");
		await user.press("Save");
		await user.sees("Pending");
		await owner.move(card, cut, weld);
		await user.page.unrouteAll();
		await user.page.reload();

		await eventually(async () => assert.doesNotMatch(await user.stored(), /outbox|Gate/));
		assert.equal((await owner.list(`/cards/${card.id}/comments`))[0].body, "Cut to size");
		assert.equal((await owner.list(`/cards/${card.id}/time-logs`))[0].minutes, 60);
	},
);

for (const release of ["1.0.0", "1.1.0"]) {
	story(`an outbox that ${release} wrote is sent whole`, () => sendOutboxOf(release));
}

async function sendOutboxOf(release) {
	const { owner, cut, path, addCard, hire } = await openShop(server);
	const [card, an] = [await addCard(), await hire("An")];
	const thread = await owner.call(`POST ${path}/threads`, { user_id: an.id });
	const timer = await owner.call(`POST /cards/${card.id}/timer`);

	let written = await readFile(new URL(`fixtures/outbox-${release}.json`, import.meta.url), "utf8");
	const here = { user: owner, card, stage: cut, thread, timer };
	for (const [name, id] of Object.entries(JSON.parse(written).ids))
		written = written.replaceAll(id, here[name].id);

	const user = await open(owner, "unsent");
	await user.page.evaluate(async ({ localStorage: items, files }) => {
		const opening = indexedDB.open("keyval-store");
		opening.onupgradeneeded = () => opening.result.createObjectStore("keyval");
		await new Promise((resolve) => (opening.onsuccess = resolve));

		const writing = opening.result.transaction("keyval", "readwrite");
		for (const [id, text] of Object.entries(files))
			writing.objectStore("keyval").put(new TextEncoder().encode(text).buffer, id);
		await new Promise((resolve) => (writing.oncomplete = resolve));

		Object.assign(localStorage, items);
	}, JSON.parse(written));
	await user.page.reload();
	await eventually(async () => assert.doesNotMatch(await user.stored(), /outbox/));

	const [[said], [plan], entries, [message]] = await Promise.all([
		...["comments", "attachments", "time-logs"].map((list) =>
			owner.list(`/cards/${card.id}/${list}`),
		),
		an.list(`/threads/${thread.id}/messages`),
	]);
	assert.deepEqual(
		[said.body, plan.comment_id, await (await fetch(plan.url)).text(), message.body],
		["See the plan", said.id, "%PDF", "Lunch?"],
	);
	assert.deepEqual(
		entries.map(({ minutes }) => minutes),
		[90, 1],
	);
}
