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
import { emptyInstallation } from "../support/databases.js";
import { spawnServer } from "../support/process.js";
import { openShop } from "../support/shop.js";

const KILLS = Number(process.env.TEST_KILLS ?? 4);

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

test("upkeep vacuums worn tables and makes a checkpoint", async (t) => {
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
});

test(`${KILLS} kills under writes lose no acknowledged write`, async (t) => {
	const { environment, remove } = await emptyInstallation(null);
	let server = await spawnServer(environment);
	t.after(() => server.close().then(remove));
	const { owner, board } = await openShop(server);
	const acknowledged = [];

	for (let kill = 0; kill < KILLS; kill++) {
		const writer = client(server, owner.token);
		const writers = Array.from({ length: 4 }, async () => {
			for (;;)
				acknowledged.push(
					(await writer.call(`POST /boards/${board.id}/cards`, { id: randomUUID(), title: "Gate" }))
						.id,
				);
		});
		const ended = Promise.allSettled(writers);
		await setTimeout(400 + ((kill * 137) % 500));
		await server.close("SIGKILL");
		for (const { reason } of await ended) assert.equal(reason.name, "TypeError", reason.message);
		server = await spawnServer(environment);
	}

	const { cards } = await client(server, owner.token).call(`GET /boards/${board.id}`);
	const kept = new Set(cards.map(({ id }) => id));
	assert.ok(acknowledged.length > 0);
	assert.deepEqual(
		acknowledged.filter((id) => !kept.has(id)),
		[],
	);
	assert.equal(Math.max(...cards.map(({ number }) => number)), cards.length);
	t.diagnostic(`${acknowledged.length} writes were acknowledged`);
});
