import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { DAY, HOUR } from "../../rules/time.js";
import { backUpDueWorkshops } from "../backups/schedule.js";
import { LEFT_OUT, TABLES } from "../backups/tables.js";
import { clearExpired } from "../clearing/clear-expired.js";
import { COMMANDS } from "../operator/commands.js";
import { interruptWhen, ownServer, restore, storedBackup } from "./support/backups.js";
import { fileForm } from "./support/client.js";
import { openShop } from "./support/shop.js";

const YEAR = 365 * DAY;

/** A shop with one order, which has one file. */
async function shopWithFile(t, options) {
	const server = await ownServer(t, options);
	server.setTime("2026-01-01T12:00:00Z");
	const shop = await openShop(server);
	const card = await shop.addCard();
	const bytes = randomBytes(200_000);
	const file = await shop.owner.call(`POST /cards/${card.id}/attachments`, fileForm("a", bytes));

	const folder = (name) => server.services.archives.locate(`workshops/${shop.id}/${name}`);
	const list = () => shop.owner.list(`${shop.path}/backups`);
	const count = async (wanted) =>
		(await list()).filter(({ kind, status }) => wanted === (status === "ok" ? kind : status))
			.length;

	async function runAfter(millis) {
		server.advance(millis);
		await Promise.all([backUpDueWorkshops(server.services), backUpDueWorkshops(server.services)]);
	}

	async function assertFileOpens() {
		const [{ url }] = await shop.owner.list(`/cards/${card.id}/attachments`);
		assert.ok(bytes.equals(Buffer.from(await (await fetch(url)).arrayBuffer())));
	}

	return { server, shop, card, file, folder, list, count, runAfter, assertFileOpens };
}

test("every table is backed up, or is named as belonging to the server", async (t) => {
	const tables = await (
		await ownServer(t)
	).sql("select json_agg(tablename) from pg_tables where schemaname = 'public'");
	assert.deepEqual(tables.sort(), [...TABLES.map(({ name }) => name), ...LEFT_OUT].sort());
});

test("backups settle at 03:00, 8 weekly and 7 nightly ones are kept, and they share each file", async (t) => {
	const { folder, list, count, runAfter } = await shopWithFile(t);

	await runAfter(0);
	await runAfter(13 * HOUR);
	assert.equal((await list()).length, 1);
	await runAfter(HOUR);
	assert.equal((await list())[0].taken_at, "2026-01-02T02:00:00.000Z");

	for (let night = 0; night < 63; night++) await runAfter(DAY);
	assert.deepEqual([await count("weekly"), await count("nightly")], [8, 7]);
	assert.equal((await readdir(folder("backups"))).length, 15);
	assert.equal((await readdir(folder("backup-files"))).length, 1);

	const weekly = (await list()).filter(({ kind }) => kind === "weekly");
	assert.equal(Date.parse(weekly[0].taken_at) - Date.parse(weekly[7].taken_at), 49 * DAY);
});

test("a failure is retried daily and pushes no good backup out", async (t) => {
	const { server, folder, list, count, runAfter } = await shopWithFile(t);
	await runAfter(0);
	const kept = await readdir(folder("backups"));

	await rename(folder("backups"), folder("away"));
	await writeFile(folder("backups"), "not a folder");
	await runAfter(DAY);
	await runAfter(DAY - 1);
	assert.equal(await count("failed"), 1);
	for (let day = 0; day < 10; day++) await runAfter(DAY);
	await rm(folder("backups"));
	await rename(folder("away"), folder("backups"));
	assert.deepEqual([await count("weekly"), await readdir(folder("backups"))], [1, kept]);

	server.advance(20 * DAY);
	await server.restart();
	const [latest] = await list();
	assert.deepEqual([latest.status, Date.parse(latest.taken_at)], ["ok", server.now()]);
});

test("a backup that lacks files is not good, and the command says so", async (t) => {
	const { server, shop, card, folder, list, count, runAfter, assertFileOpens } =
		await shopWithFile(t);
	const whole = await storedBackup(server, shop);

	await rm(folder("files"), { recursive: true });
	await assert.rejects(storedBackup(server, shop), /that the backups still have: 1/);

	await shop.owner.call(`POST /cards/${card.id}/attachments`, fileForm("b", "never copied"));
	await writeFile(path.join(folder("files"), (await readdir(folder("files")))[0]), "cut");
	await assert.rejects(storedBackup(server, shop), /not complete.*: 1/);
	await assert.rejects(storedBackup(server, shop, { out: folder("out") }), /not complete.*: 2/);

	for (let night = 0; night < 16; night++) await runAfter(DAY);
	const [{ status, missing_files: missing }] = await list();
	assert.deepEqual([status, missing], ["failed", 1]);
	assert.deepEqual([await count("weekly"), await count("nightly")], [1, 1]);

	await restore(server, whole, { replace: true });
	await assertFileOpens();
});

test("a removed file stays for as long as a backup has it", async (t) => {
	const { server, shop, file, folder, runAfter, assertFileOpens } = await shopWithFile(t);
	await runAfter(0);
	const archive = path.join(folder("backups"), (await readdir(folder("backups")))[0]);
	const remove = () => shop.owner.call(`DELETE /attachments/${file.id}`);

	await remove();
	for (let night = 0; night < 8; night++) await runAfter(DAY);
	await restore(server, archive, { replace: true });
	await assertFileOpens();

	await remove();
	for (let week = 0; week < 8; week++) await runAfter(7 * DAY);
	assert.deepEqual(await readdir(folder("backup-files")), []);
});

test("a backup taken while people work restores as a whole", async (t) => {
	const { server, shop, file, card, list } = await shopWithFile(t);
	const { owner, cut, weld, paint } = shop;
	const cards = await Promise.all(Array.from({ length: 60 }, () => shop.addCard()));
	const last = cards.find(({ number }) => number === 61);

	// The first order has been read by now, in a stage that then goes.
	interruptWhen(
		t,
		server,
		(read) => read.texts?.cards,
		async () => {
			for (const each of [card, ...cards]) await owner.move(each, cut, weld);
			await owner.editBoard(shop.board, { stages: [weld, paint] });
			await owner.call(`DELETE /attachments/${file.id}`);
			await (await shop.hire("An", { stages: [weld] })).comment(last, "New here");
			await shop.addCard();
		},
	);
	const archive = await storedBackup(server, shop);
	assert.equal((await list())[0].status, "ok");

	await restore(server, archive, { replace: true });
	const board = await owner.call(`GET /boards/${shop.board.id}`);
	assert.equal(board.cards.filter(({ stage_id: stageId }) => stageId === weld.id).length, 62);
	assert.equal((await owner.list(`/cards/${last.id}/comments`))[0].body, "New here");
});

test("a BACKUP_DIR whose disk has gone is not made again", async (t) => {
	const disk = await mkdtemp(path.join(os.tmpdir(), "workshop-disk-"));
	t.after(() => rm(disk, { recursive: true }));
	const BACKUP_DIR = path.join(disk, "backups");
	const { server, shop, list } = await shopWithFile(t, { environment: { BACKUP_DIR } });
	await storedBackup(server, shop);

	await rename(BACKUP_DIR, path.join(disk, "unmounted"));
	server.advance(DAY);
	await server.restart();
	assert.deepEqual([(await list())[0].status, existsSync(BACKUP_DIR)], ["failed", false]);

	await mkdir(BACKUP_DIR);
	await assert.rejects(storedBackup(server, shop), /Mount its disk/);
	assert.deepEqual(await readdir(BACKUP_DIR), []);

	await mkdir(path.join(BACKUP_DIR, "workshops"));
	assert.ok((await readFile(await storedBackup(server, shop))).length);
});

test("one start with the clock a year ahead neither stops backups nor drops one", async (t) => {
	const { server, folder, list, runAfter } = await shopWithFile(t);
	for (let week = 0; week < 8; week++) await runAfter(7 * DAY);
	const before = await readdir(folder("backups"));

	await runAfter(YEAR);
	await runAfter(DAY - YEAR);

	assert.equal(Date.parse((await list())[0].taken_at), server.now());
	assert.deepEqual((await readdir(folder("backups"))).slice(0, -1), before);
});

test("a deleted workshop's last backup is kept for 30 days", async (t) => {
	const { server, shop, folder, assertFileOpens } = await shopWithFile(t);
	const an = await shop.hire("An");
	await storedBackup(server, shop);
	const last = await storedBackup(server, shop);
	const remove = () => shop.owner.call(`DELETE ${shop.path}`, { name: "Test Works" });

	await shop.owner.call(`DELETE /members/${an.membership.id}`);
	await remove();
	assert.deepEqual(await readdir(folder("")), ["backup-files", "backups"]);
	assert.deepEqual(await readdir(folder("backups")), [path.basename(last)]);
	await an.refused("409 conflict id_taken", "POST /workshops", {
		id: shop.id,
		name: "Mine now",
		time_zone: "UTC",
	});

	await restore(server, last);
	await assertFileOpens();
	assert.deepEqual(await an.list("/workshops"), []);

	await remove();
	for (let day = 0; day <= 30; day++) {
		assert.ok(existsSync(last));
		await clearExpired(server.services);
		server.advance(DAY);
	}
	assert.ok(!existsSync(folder("")));
});

test("the operator deletes a workshop, with its backups where asked", async (t) => {
	const { server, shop, folder } = await shopWithFile(t);
	await storedBackup(server, shop);
	const remove = (options) =>
		COMMANDS.deleteWorkshop(server.services, { workshop: "test works", ...options });

	await assert.rejects(remove(), /Add --yes/);
	await remove({ yes: true, withBackups: true });

	assert.deepEqual(await shop.owner.list("/workshops"), []);
	assert.ok(!existsSync(folder("")));
});
