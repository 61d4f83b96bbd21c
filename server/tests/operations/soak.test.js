import assert from "node:assert/strict";
import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { inspect } from "node:util";
import { DAY, toIso } from "../../../rules/time.js";
import { client, fileForm, moveInput } from "../support/client.js";
import { customerAt } from "../support/customers.js";
import { emptyInstallation } from "../support/databases.js";
import { importing } from "../support/imports.js";
import { spawnServer } from "../support/process.js";
import { openShop } from "../support/shop.js";

const SECONDS = Number(process.env.TEST_SOAK_SECONDS ?? 10);
const CLIENTS = 20;
const PAUSE = 250;

// A shorter run is all warm-up: code is being compiled and the database's cache is filling.
const WATCHES_MEMORY = SECONDS >= 300 && existsSync("/proc/self/status");
const MOST_GROWTH_MIB = 48;

const pick = (list) => list[randomInt(list.length)];
const median = (numbers) => numbers.toSorted((a, b) => a - b)[numbers.length >> 1];
const residentMib = (pid) =>
	Math.round(/VmRSS:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))[1] / 1024);

/** One person's round of work, which gives the number of live events that they heard. */
async function workARound(server, shop, person, ask) {
	const live = await person.listen({ workshop_id: shop.id });
	const created = await ask("create", `POST /boards/${shop.board.id}/cards`, {
		id: randomUUID(),
		title: `Gate ${randomInt(1_000)}`,
		promised_at: toIso(Date.now() + randomInt(1, 9) * DAY),
		schedule: [{ stage_id: shop.cut.id, due_at: new Date(Date.now() + 3_600_000).toISOString() }],
	});
	await ask("postpone", `POST /cards/${created.id}/postponements`, {
		steps: [{ stage_id: shop.cut.id, from: created.due_at, to: toIso(Date.now() + DAY) }],
	});
	await ask("boards", `GET ${shop.path}/boards`);
	const { cards } = await ask("board", `GET /boards/${shop.board.id}`);

	// Anybody's card, so that people get in each other's way.
	const card = pick([created, ...cards]);
	const path = `/cards/${card.id}`;
	await live.socket.emitWithAck("join", { card_id: card.id });
	await ask("timer", `POST ${path}/timer`, {});
	await ask("comment", `POST ${path}/comments`, { id: randomUUID(), body: "Over to you, @olga" });
	const file = await ask("upload", `POST ${path}/attachments`, fileForm("a", randomBytes(20_000)));
	await ask("download", `GET ${file.url.slice(server.url.length)}`);
	await ask("remove", `DELETE /attachments/${file.id}`);
	await ask("stop", `DELETE ${path}/timer`);
	await ask("hold", `POST ${path}/hold`, { reason: "No steel" });
	await ask("history", `GET ${path}/history`);
	await ask("lift", `DELETE ${path}/hold`);
	await ask("forecast", `GET ${path}/forecast`);
	await ask("search", `GET ${shop.path}/search?q=gate+${randomInt(100)}`);
	await ask("inbox", "GET /notices");

	// As many orders are finished as are entered, which keeps the board at a shop's size.
	const { stages } = shop.board;
	for (let at = stages.findIndex(({ id }) => id === card.stage_id); at < stages.length; at++) {
		await ask("move", `POST ${path}/moves`, moveInput(stages[at], stages[at + 1]));
	}
	const events = await live.drain();
	live.socket.close();
	return events.length;
}

/** An admin's round. `askAs(token)` asks as a station, a display or a customer. */
async function runTheOffice(shop, ask, askAs) {
	const { path, board, importBoard, worker } = shop;
	const { cards } = await ask("board", `GET /boards/${board.id}`);

	const { id } = await ask(
		"import",
		...importing(importBoard, `Part,Due${"\nDoor,2040-01-02".repeat(20)}`),
	);
	await ask("export", `GET ${path}/exports/orders`);
	await ask("undo import", `DELETE /imports/${id}`);
	await ask("bulk", `POST ${path}/bulk-changes`, {
		id: randomUUID(),
		change: { kind: "holder", holder_id: shop.owner.id },
		cards: cards.slice(0, 20),
	});
	for (const read of ["orders", "report", "week-ahead", "exports/time"]) {
		await ask(read, `GET ${path}/${read}`);
	}

	const order = `/cards/${pick(cards).id}`;
	const question = randomUUID();
	await ask("link", `POST ${order}/customer-link`, {});
	const { url } = await ask("ask", `POST ${order}/approvals`, { id: question, text: "900?" });
	if (url) {
		await askAs()("customer", `GET ${new URL(url).pathname}`);
		const reply = await customerAt(url).answer({ question, outcome: "approved", name: "Cara" });
		assert.ok([303, 409].includes(reply.status), reply.text);
	}

	const display = await ask("display", `POST ${path}/displays`, {
		name: "Hall",
		board_ids: [board.id],
	});
	await askAs(display.token)("wall", "GET /display");
	await ask("revoke", `DELETE /displays/${display.id}`);

	const station = await ask("station", `POST ${path}/stations`, { name: "Saw" });
	const session = await askAs(station.token)("pin", "POST /station/sign-in", worker);
	await askAs(session.token)("board", `GET /boards/${board.id}`);
	await ask("revoke", `DELETE /stations/${station.id}`);
}

test(`${CLIENTS} clients doing mixed work for ${SECONDS} s meet no server error`, async (t) => {
	const { environment, remove } = await emptyInstallation();
	const server = await spawnServer(environment);
	t.after(() => server.close().then(remove));
	const shop = await openShop(server, { pro: true });
	const people = [shop.owner];
	while (people.length < CLIENTS) {
		people.push(await shop.hire(`Worker ${people.length}`, { stages: shop.board.stages }));
	}
	for (let n = 0; n < 200; n++) await shop.addCard();

	shop.importBoard = await shop.addBoard();
	shop.worker = { user_id: people[1].id, pin: "4826" };
	await people[1].call(`PUT /members/${people[1].membership.id}/pin`, shop.worker);

	const answers = {};
	let events = 0;
	const asker = (person) => async (kind, call, input) => {
		await setTimeout(randomInt(2 * PAUSE));
		const { status, body } = await person.attempt(call, input).catch((error) => {
			assert.fail(`${call}: ${inspect(error)}\n${server.output}`);
		});
		// 409 is the answer to whoever comes second to a card.
		assert.ok([200, 409].includes(status), `${call}: ${status} ${body?.message}\n${server.output}`);
		answers[`${kind} ${status}`] = (answers[`${kind} ${status}`] ?? 0) + 1;
		return body;
	};

	const memory = [];
	const sampling = WATCHES_MEMORY && setInterval(() => memory.push(residentMib(server.pid)), 1_000);
	const end = Date.now() + SECONDS * 1_000;
	async function repeat(round) {
		do await round();
		while (Date.now() < end);
	}

	await Promise.all([
		repeat(() => runTheOffice(shop, asker(shop.owner), (token) => asker(client(server, token)))),
		...people.map((person) =>
			repeat(async () => {
				const heard = await workARound(server, shop, person, asker(person));
				events += heard;
			}),
		),
	]).finally(() => clearInterval(sampling));

	t.diagnostic(`${events} live events, and answers: ${JSON.stringify(answers)}`);
	assert.ok(events > 0);
	for (const kind of [
		"timer",
		"comment",
		"move",
		"hold",
		"postpone",
		"import",
		"bulk",
		"wall",
		"pin",
	])
		assert.ok(answers[`${kind} 200`] > 0, kind);
	if (!WATCHES_MEMORY) return;

	const tenth = Math.floor(memory.length / 10);
	const tenths = Array.from({ length: 10 }, (_, n) =>
		median(memory.slice(n * tenth, (n + 1) * tenth)),
	);
	t.diagnostic(`The server's memory in MiB, by tenths of the run: ${tenths.join(", ")}`);
	assert.ok(tenths[9] - tenths[3] <= MOST_GROWTH_MIB, "Memory kept growing after the warm-up");
});
