import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { start } from "../../database/embedded.js";
import { claimFolder } from "../../database/folder.js";
import { openPglite } from "../../database/pglite.js";
import { pipeline } from "../../database/pipeline.js";
import { sql } from "../../database/sql.js";
import { tidy } from "../../database/upkeep.js";
import { client } from "../support/client.js";
import { ask } from "../support/customers.js";
import { emptyInstallation } from "../support/databases.js";
import { eventually } from "../support/eventually.js";
import { importing } from "../support/imports.js";
import { spawnServer } from "../support/process.js";
import { openShop } from "../support/shop.js";

const KILLS = Number(process.env.TEST_KILLS ?? 4);
// More than is stored in one transaction.
const IMPORTED = 250;

test("the embedded database syncs to disk at every commit, and not for a read", async (t) => {
	const { environment, remove } = await emptyInstallation(null);
	await (await start(environment.DATA_DIR, console)).close();
	// On this thread, where its calls can be counted.
	const pglite = await openPglite(path.join(environment.DATA_DIR, "database"));
	t.after(() => pglite.close().then(remove));
	const { prepare, execute } = pipeline(pglite);
	const [write, read] = [sql`insert into kept values (1)`, sql`select count(*) from kept`];
	await pglite.runScript("create table kept (n int)");
	await prepare([write, read]);
	const syncs = t.mock.method(fs, "fdatasyncSync").mock;

	for (let n = 0; n < 20; n++) await execute([write]);
	assert.ok(syncs.callCount() >= 20);
	syncs.resetCalls();
	for (let n = 0; n < 20; n++) assert.deepEqual(await execute([read]), ["20"]);
	assert.ok(syncs.callCount() < 20);
});

test("a checkpoint and a restart work where folders cannot be synced, as on Windows", async (t) => {
	const { environment, remove } = await emptyInstallation(null);
	t.after(remove);
	const { folder, release } = await claimFolder(environment.DATA_DIR);
	release();
	const { fdatasyncSync } = fs;
	let refusals = 0;
	t.mock.method(fs, "fdatasyncSync", (descriptor) => {
		if (!fs.fstatSync(descriptor).isDirectory()) return fdatasyncSync(descriptor);
		refusals++;
		throw Object.assign(new Error("operation not permitted"), { code: "EPERM" });
	});

	const first = await openPglite(folder);
	await first.runScript("create table kept as select 7 as n; checkpoint");
	await first.close();

	const second = await openPglite(folder);
	const { rows } = await second.runScript("select n from kept");
	await second.close();
	assert.deepEqual(rows, [{ n: 7 }]);
	assert.ok(refusals > 0);
});

test("a used data folder that has lost its database starts empty only for a restore", async (t) => {
	const { environment, remove } = await emptyInstallation(null);
	t.after(remove);
	const claim = async (options) => (await claimFolder(environment.DATA_DIR, options)).release();
	const folder = path.join(environment.DATA_DIR, "database");
	await claim();

	// As a first start leaves it when it is killed.
	fs.renameSync(folder, `${folder}.new`);
	fs.truncateSync(path.join(`${folder}.new`, "PG_VERSION"));
	await claim();
	assert.match(fs.readFileSync(path.join(folder, "PG_VERSION"), "utf8"), /^\d+/);

	fs.rmSync(folder, { recursive: true });
	await assert.rejects(spawnServer(environment), /database is missing from a data folder/);
	await assert.rejects(claim(), /restore a backup/);
	await claim({ mayStartEmpty: true });
	assert.ok(fs.existsSync(folder));
});

test("upkeep vacuums worn tables, large ones only at a quiet time, and makes a checkpoint", async (t) => {
	const installation = await emptyInstallation(null);
	const driver = await start(installation.environment.DATA_DIR, console);
	t.after(() => driver.close().then(installation.remove));
	const run = async (script) =>
		(await driver.withScripts((runScript) => runScript(script))).rows[0];
	const state = () =>
		run(
			"select (select reltuples from pg_class where relname = 'worn') as rows, checkpoint_lsn::text from pg_control_checkpoint()",
		);

	await run("create table worn as select generate_series(1, 5000) as n");
	await run("delete from worn where n > 1000");
	const before = await state();
	await tidy(driver.withScripts);
	const after = await state();
	assert.equal(after.rows, 1000);
	assert.notEqual(after.checkpoint_lsn, before.checkpoint_lsn);

	await run("create table large as select n, repeat('x', 1000) from generate_series(1, 20000) n");
	await run("delete from large where n > 10000");
	const vacuums = async () =>
		(await run("select pg_stat_get_vacuum_count('large'::regclass)::int as count")).count;

	await tidy(driver.withScripts);
	assert.equal(await vacuums(), 0);
	await tidy(driver.withScripts, { isQuiet: true });
	assert.equal(await vacuums(), 1);
});

/** Enters an order and works on it, noting what each answer has promised. */
async function writeAnOrder(writer, { path, board, cut, weld, owner }, promised) {
	const card = await writer.call(`POST /boards/${board.id}/cards`, {
		title: "Gate",
		schedule: [{ stage_id: cut.id, due_at: "2039-01-01T12:00:00Z" }],
	});
	const kinds = ["create"];
	promised.set(card.id, kinds);

	await writer.call(`POST ${path}/bulk-changes`, {
		id: randomUUID(),
		change: { kind: "holder", holder_id: owner.id },
		cards: [card],
	});
	kinds.push("holder");
	await writer.call(`POST /cards/${card.id}/postponements`, {
		steps: [{ stage_id: cut.id, from: card.due_at, to: "2039-01-02T12:00:00Z" }],
	});
	kinds.push("deadline");
	await writer.edit(card, { promised_at: "2040-01-02", replan: false });
	kinds.push("promise");
	await writer.move(card, cut, weld);
	kinds.push("move");
	await writer.call(`POST /cards/${card.id}/hold`, { reason: "No steel" });
	kinds.push("hold");

	const { id, customer } = await ask(writer, card);
	kinds.push("asked");
	const { status } = await customer.answer({ question: id, outcome: "approved", name: "Cara" });
	assert.equal(status, 303);
	kinds.push("approved");
}

test(`${KILLS} kills under writes lose no acknowledged write, and leave no half import`, async (t) => {
	const { environment, remove } = await emptyInstallation(null);
	let server = await spawnServer(environment);
	t.after(() => server.close().then(remove));
	const shop = await openShop(server);
	const importBoard = await shop.addBoard();
	const asOwner = () => client(server, shop.owner.token);
	const cardsOn = async ({ id }) => (await asOwner().call(`GET /boards/${id}`)).cards;

	const promised = new Map();
	let imports = 0;
	const write = () => writeAnOrder(asOwner(), shop, promised);
	async function importRows() {
		await asOwner().call(...importing(importBoard, `Part${"\nDoor".repeat(IMPORTED)}`));
		imports++;
	}

	for (let kill = 0; kill < KILLS; kill++) {
		const ended = Promise.allSettled(
			[write, write, write, importRows].map(async (work) => {
				for (;;) await work();
			}),
		);
		await eventually(async () => assert.ok((await cardsOn(importBoard)).length % IMPORTED), {
			tries: 1_000,
		});
		await setTimeout((kill * 137) % 500);
		await server.close("SIGKILL");
		for (const { reason } of await ended) assert.equal(reason.name, "TypeError", reason.message);

		server = await spawnServer(environment);
		await eventually(async () => assert.equal((await cardsOn(importBoard)).length % IMPORTED, 0), {
			tries: 300,
		});
	}

	assert.ok((await cardsOn(importBoard)).length >= imports * IMPORTED);
	assert.ok(promised.size > 0);
	for (const [id, kinds] of promised) {
		const history = (await asOwner().list(`/cards/${id}/history`)).map(({ kind }) => kind);
		const { approval } = await asOwner().call(`GET /cards/${id}`);
		const kept = [...history, approval && "asked", approval];

		assert.deepEqual(
			kinds.filter((kind) => !kept.includes(kind)),
			[],
		);
	}
	t.diagnostic(`${promised.size} orders and ${imports} imports were acknowledged`);
});
