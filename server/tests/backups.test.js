import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import * as tar from "tar";
import { DAY, HOUR } from "../../rules/time.js";
import { backUpDueWorkshops } from "../backups/schedule.js";
import { LEFT_OUT, TABLES } from "../backups/tables.js";
import { COMMANDS } from "../operator/commands.js";
import { FILE_BYTES, openBusyShop } from "./support/busy-shop.js";
import { client, PASSWORD, signUp } from "./support/client.js";
import { emptyInstallation } from "./support/databases.js";
import { startTestServer, useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer({ environment: { LOG_LEVEL: "silent" } });
const scratch = (name) => path.join(server.services.settings.DATA_DIR, name);

const backUp = async (source, shop) =>
	(await COMMANDS.backup(source.services, { workshop: shop.id, out: scratch("out") })).split(
		": ",
	)[1];

async function allRows(source) {
	const rows = {};
	for (const { name } of TABLES) {
		const found = await source.services.database.operator.transaction(async (tx) => {
			await tx.json({ text: "set local timezone = 'UTC'", values: [] });
			return tx.value({ text: `select coalesce(json_agg(t), '[]') from ${name} t`, values: [] });
		});
		rows[name] = found.map((row) => JSON.stringify(row)).sort();
	}
	return rows;
}

test("every table is backed up, or is named as belonging to the server", async () => {
	const tables = await server.sql(
		"select json_agg(tablename) from pg_tables where schemaname = 'public'",
	);
	assert.deepEqual(tables.sort(), [...TABLES.map(({ name }) => name), ...LEFT_OUT].sort());
});

test("a restore onto an empty server brings every row and file, in both directions between the databases", async (t) => {
	const shop = await openBusyShop(server);
	const expected = await allRows(server);
	for (const [name, rows] of Object.entries(expected))
		assert.ok(rows.length > 0, `${name} is not exercised`);
	await openShop(server, { name: "A neighbour who must not come along" });

	let source = server;
	for (const installation of [await emptyInstallation(null), await emptyInstallation()]) {
		const target = await startTestServer({ installation });
		t.after(() => target.close());
		await COMMANDS.restore(target.services, { archive: await backUp(source, shop) });
		assert.deepEqual(await allRows(target), expected);
		source = target;
	}

	const { token } = await client(source).call("POST /auth/login", {
		email: shop.an.email,
		password: PASSWORD,
	});
	const an = client(source, token);
	const [file] = await an.list(`/cards/${shop.card.id}/attachments`);
	assert.equal(await (await fetch(file.url)).text(), FILE_BYTES);
	const comment = await an.comment(shop.card, "After the move");
	assert.equal((await an.list(`/cards/${shop.card.id}/comments`))[0].id, comment.id);
	assert.equal((await an.call(`POST /boards/${shop.board.id}/cards`, { title: "Next" })).number, 2);
});

test("a restore overwrites only when asked, and refuses a damaged archive or a namesake's account", async (t) => {
	const shop = await openBusyShop(server);
	const archive = await backUp(server, shop);
	const cards = async () => (await shop.owner.call(`GET /boards/${shop.board.id}`)).cards.length;
	const restore = (file, replace, target = server) =>
		COMMANDS.restore(target.services, { archive: file, replace });
	await shop.addCard();
	await assert.rejects(restore(archive), /already. Add --replace/);

	const bytes = await readFile(archive);
	await writeFile(scratch("cut.tar.gz"), bytes.subarray(0, bytes.length / 2));
	await mkdir(scratch("edited"));
	await tar.extract({ file: archive, cwd: scratch("edited") });
	await writeFile(scratch("edited/tables/comments.jsonl"), "");
	await tar.create(
		{ file: scratch("edited.tar.gz"), cwd: scratch("edited"), gzip: true },
		await readdir(scratch("edited")),
	);
	for (const file of ["cut.tar.gz", "edited.tar.gz", "absent.tar.gz"])
		await assert.rejects(restore(scratch(file), true), /is damaged/);
	assert.equal(await cards(), 2);

	await restore(archive, true);
	assert.equal(await cards(), 1);

	const other = await startTestServer();
	t.after(() => other.close());
	await signUp(other, "Namesake", shop.owner.email);
	await assert.rejects(restore(archive, false, other), /belongs to another account/);
});

test("backups are weekly, 8 are kept, a failure is retried daily and pushes none out, and a missed week is made up", async (t) => {
	const own = await startTestServer({ environment: { LOG_LEVEL: "silent" } });
	t.after(() => own.close());
	own.setTime("2026-01-01T12:00:00Z");
	const shop = await openShop(own);
	const runAfter = async (millis) => {
		own.advance(millis);
		await Promise.all([backUpDueWorkshops(own.services), backUpDueWorkshops(own.services)]);
	};
	const count = async (status) =>
		(await shop.owner.list(`${shop.path}/backups`)).filter((backup) => backup.status === status)
			.length;
	const folder = own.services.archives.locate(`workshops/${shop.id}/backups`);

	await runAfter(0);
	await runAfter(7 * DAY - 1);
	assert.equal(await count("ok"), 1);
	await runAfter(1);
	assert.equal(await count("ok"), 2);
	// Given the chance, it moves to 03:00 on the workshop's clock, and stays weekly there.
	const nightly = [];
	for (let night = 0; night < 14; night++) {
		await runAfter(night === 0 ? 14 * HOUR : DAY);
		nightly.push(await count("ok"));
	}
	assert.deepEqual(nightly, [2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 3, 3, 3, 4]);
	own.advance(10 * HOUR);
	for (let week = 0; week < 8; week++) await runAfter(7 * DAY);
	const kept = await readdir(folder);
	assert.deepEqual([await count("ok"), kept.length], [8, 8]);

	await rename(folder, `${folder}.away`);
	await writeFile(folder, "not a folder");
	await runAfter(7 * DAY);
	await runAfter(DAY - 1);
	assert.equal(await count("failed"), 1);
	for (let day = 0; day < 10; day++) await runAfter(DAY);
	await rm(folder);
	await rename(`${folder}.away`, folder);
	assert.deepEqual([await count("ok"), await readdir(folder)], [8, kept]);

	own.advance(20 * DAY);
	await own.restart();
	const [latest] = await shop.owner.list(`${shop.path}/backups`);
	assert.deepEqual([latest.status, Date.parse(latest.taken_at)], ["ok", own.now()]);
});

test("going back to a backup keeps later removals and purchases, and a timer that runs elsewhere", async (t) => {
	const own = await startTestServer();
	t.after(() => own.close());
	const shop = await openShop(own);
	const { owner } = shop;
	const an = await shop.hire("An", { stages: [shop.cut] });
	const card = await shop.addCard();
	await owner.comment(card, "One\u2028line");
	await owner.call(`POST /cards/${card.id}/timer`);
	const archive = await backUp(own, shop);

	const { ends_at: endsAt } = await shop.buy();
	await owner.call(`DELETE /members/${an.membership.id}`);
	const other = await owner.call("POST /workshops", { name: "Other", time_zone: "UTC" });
	const board = await owner.call(`POST /workshops/${other.id}/boards`, {
		name: "B",
		stages: [{ name: "S" }],
	});
	const elsewhere = await owner.call(`POST /boards/${board.id}/cards`, {
		id: randomUUID(),
		title: "Far",
	});
	await owner.call(`POST /cards/${elsewhere.id}/timer`);
	await COMMANDS.restore(own.services, { archive, replace: true });

	await an.refused("403 no_access card_hidden", `GET /cards/${card.id}`);
	const me = await owner.call("GET /me");
	assert.equal(me.workshops.find(({ id }) => id === shop.id).plan_status.ends_at, endsAt);
	assert.equal(me.running_timer.card_id, elsewhere.id);
	assert.equal((await owner.list(`/cards/${card.id}/time-logs`))[0].minutes, 1);
	assert.equal((await owner.list(`/cards/${card.id}/comments`))[0].body, "One\u2028line");
});
