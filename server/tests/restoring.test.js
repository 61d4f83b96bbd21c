import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { cp, mkdir, readdir, readFile, rm, truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import * as tar from "tar";
import { removeWorkshop } from "../backups/deletion.js";
import { TABLES } from "../backups/tables.js";
import {
	interruptWhen,
	ownServer,
	restore,
	scratch,
	storedBackup,
	writtenBackup,
} from "./support/backups.js";
import { FILE_BYTES, openBusyShop } from "./support/busy-shop.js";
import { client, fileForm, PASSWORD, signUp } from "./support/client.js";
import { emptyInstallation } from "./support/databases.js";
import { openShop } from "./support/shop.js";

const REPLACE = { replace: true };

async function allRows(server) {
	const rows = {};
	for (const { name } of TABLES) {
		const found = await server.services.database.operator.transaction(async (tx) => {
			await tx.json({ text: "set local timezone = 'UTC'", values: [] });
			return tx.value({ text: `select coalesce(json_agg(t), '[]') from ${name} t`, values: [] });
		});
		// Deriving a summary again counts as a revision.
		rows[name] = found.map((row) => JSON.stringify(row).replace(/revision\\?":\d+/g, "")).sort();
	}
	return rows;
}

async function signIn(server, { email }, password = PASSWORD) {
	const { token } = await client(server).call("POST /auth/login", { email, password });
	return client(server, token);
}

async function fileOf(person, card) {
	const [{ url }] = await person.list(`/cards/${card.id}/attachments`);
	return (await fetch(url)).text();
}

test("a restore onto an empty server brings every row and file, in both directions between the databases", async (t) => {
	let source = await ownServer(t);
	const shop = await openBusyShop(source);
	const expected = await allRows(source);
	for (const [name, rows] of Object.entries(expected)) {
		assert.ok(rows.length > 0, `${name} is not exercised`);
	}
	await openShop(source, { name: "A neighbour who must not come along" });

	for (const [clusterUrl, backUp] of [
		[null, writtenBackup],
		[undefined, storedBackup],
	]) {
		const target = await ownServer(t, { installation: await emptyInstallation(clusterUrl) });
		await restore(target, await backUp(source, shop));
		assert.deepEqual(await allRows(target), expected);
		source = target;
	}

	const an = await signIn(source, shop.an);
	assert.equal(await fileOf(an, shop.card), FILE_BYTES);
	const comment = await an.comment(shop.card, "After the move");
	assert.equal((await an.list(`/cards/${shop.card.id}/comments`))[0].id, comment.id);
});

test("a restore overwrites only when asked, and refuses a damaged archive or a namesake's account", async (t) => {
	const server = await ownServer(t);
	const shop = await openShop(server);
	await shop.owner.comment(await shop.addCard(), "Hello");
	const archive = await writtenBackup(server, shop);
	const cards = async () => (await shop.owner.call(`GET /boards/${shop.board.id}`)).cards.length;
	await shop.addCard();
	await assert.rejects(restore(server, archive), /already. Add --replace/);

	const [bytes, edited] = [await readFile(archive), scratch(server, "edited")];
	await writeFile(scratch(server, "cut.tar.gz"), bytes.subarray(0, bytes.length / 2));
	await mkdir(edited);
	await tar.extract({ file: archive, cwd: edited });
	await writeFile(path.join(edited, "tables/comments.jsonl"), "");
	await tar.create({ file: `${edited}.tar.gz`, cwd: edited, gzip: true }, await readdir(edited));
	for (const file of ["cut.tar.gz", "edited.tar.gz", "absent.tar.gz", "edited"]) {
		await assert.rejects(restore(server, scratch(server, file), REPLACE), /is damaged/);
	}
	assert.equal(await cards(), 2);

	const [, replaced] = /What it replaced is in (.*)/.exec(await restore(server, archive, REPLACE));
	assert.equal(await cards(), 1);
	await restore(server, replaced, REPLACE);
	assert.equal(await cards(), 2);

	const other = await ownServer(t);
	await signUp(other, "Namesake", shop.owner.email);
	await assert.rejects(restore(other, archive), /belongs to another account/);
});

test("a file that is cut short in storage is restored, and one that is damaged in the backup is refused", async (t) => {
	const server = await ownServer(t);
	const shop = await openShop(server);
	const card = await shop.addCard();
	await shop.owner.call(`POST /cards/${card.id}/attachments`, fileForm("a", "whole"));
	const archive = await storedBackup(server, shop);
	const onlyFileIn = async (name) => {
		const folder = server.services.files.locate(`workshops/${shop.id}/${name}`);
		return path.join(folder, (await readdir(folder))[0]);
	};

	await truncate(await onlyFileIn("files"), 1);
	await restore(server, archive, REPLACE);
	assert.equal(await fileOf(shop.owner, card), "whole");

	const other = await ownServer(t);
	await cp(archive, scratch(other, "alone.tar.gz"));
	await writeFile(await onlyFileIn("backup-files"), "wrong");
	for (const location of [archive, scratch(other, "alone.tar.gz")]) {
		await assert.rejects(restore(other, location), /1 of this backup's files are missing/);
	}
	assert.match(await restore(other, archive, { skipMissingFiles: true }), /not be restored: 1/);
});

const isHalfway = (on) => async () => (await on.sql("select count(*) from cards")) === 50;

/** Like a process that is killed, it gets no further with the database, not even to clear up. */
async function killRestore(t, server, archive, lastAct) {
	interruptWhen(t, server, isHalfway(server), async () => {
		await lastAct?.();
		for (const name of ["json", "value", "transaction"]) {
			server.services.database.operator[name] = () => Promise.reject(new Error("Killed"));
		}
	});
	await assert.rejects(restore(server, archive, REPLACE), /Killed/);
}

test("a restore that fails or is killed halfway leaves the workshop as it was", async (t) => {
	const server = await ownServer(t);
	const shop = await openBusyShop(server);
	const neighbour = await openShop(server);
	await Promise.all(Array.from({ length: 60 }, () => shop.addCard()));
	const archive = await writtenBackup(server, shop);
	await shop.owner.call(`POST /cards/${shop.card.id}/attachments`, fileForm("b", "later"));
	await shop.owner.comment(shop.card, "Later");
	const before = await allRows(server);

	interruptWhen(t, server, isHalfway(server), async () => {
		await shop.an.refused("503 unavailable being_restored", `GET /boards/${shop.board.id}`);
		await neighbour.owner.call(`GET /boards/${neighbour.board.id}`);
		throw new Error("A fault");
	});
	await assert.rejects(restore(server, archive, REPLACE), /A fault/);
	assert.deepEqual(await allRows(server), before);

	for (const target of [server, await ownServer(t)]) {
		const expected = await allRows(target);
		await killRestore(t, target, archive);
		await target.restart();

		const { users, credentials } = expected;
		assert.deepEqual({ ...(await allRows(target)), users, credentials }, expected);
	}
	assert.equal(await fileOf(shop.owner, shop.card), "later");
});

test("a half-restored workshop whose way back is lost can be restored or deleted", async (t) => {
	const server = await ownServer(t);
	const shop = await openShop(server);
	const leaver = await shop.hire("An", { stages: [shop.cut] });
	await Promise.all(Array.from({ length: 60 }, () => shop.addCard()));
	const archive = await writtenBackup(server, shop);
	await shop.owner.call(`DELETE /members/${leaver.membership.id}`);
	const board = `GET /boards/${shop.board.id}`;

	async function strand() {
		await killRestore(t, server, archive, async () => {
			const key = await server.sql("select to_json(object_key) from closed_workshops");
			await rm(server.services.archives.locate(key));
		});
		await server.restart();
		await shop.owner.refused("503 unavailable being_restored", board);
	}

	await strand();
	await restore(server, archive, REPLACE);
	assert.equal((await shop.owner.call(board)).cards.length, 60);
	await leaver.refused("403 no_access board_hidden", board);

	await strand();
	await removeWorkshop(server.services, shop.id);
	assert.deepEqual((await shop.owner.call("GET /me")).workshops, []);
	assert.equal(await server.sql("select count(*) from cards"), 0);
});

test("going back to a backup gives back no access, link or order number", async (t) => {
	const server = await ownServer(t);
	const shop = await openShop(server, { pro: true, fields: [{ label: "Price", type: "number" }] });
	const { owner, cut, weld } = shop;
	const [ada, an, bao] = [
		await shop.hire("Ada", { role: "admin" }),
		await shop.hire("An", { stages: [cut, weld] }),
		await shop.hire("Bảo", { stages: [cut] }),
	];
	const [used, revoked] = [await signUp(server, "Used"), await signUp(server, "Revoked")];
	const usedInvite = await shop.invite(used.email, { role: "admin" });
	const revokedInvite = await shop.invite(revoked.email);
	const [price] = shop.board.fields;
	const held = await shop.addCard({ schedule: [{ stage_id: cut.id, holder_id: bao.id }] });
	const priced = await shop.addCard({ stage_id: weld.id, values: { [price.id]: 900 } });
	const archive = await writtenBackup(server, shop);

	const joined = await used.call(`POST /invites/${usedInvite.token}/accept`, {});
	await owner.call(`DELETE /members/${joined.id}`);
	await owner.call(`DELETE ${shop.path}/invites/${revokedInvite.id}`);
	await owner.call(`PATCH /members/${ada.membership.id}`, { role: "member" });
	await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [weld.id] });
	await owner.call(`DELETE /members/${bao.membership.id}`);
	await owner.editBoard(shop.board, { fields: [{ ...price, admins_only: true }] });
	const newcomer = await shop.hire("Chi", { stages: [cut] });
	await shop.addCard();
	await restore(server, archive, REPLACE);

	for (const [person, { token }] of [
		[used, usedInvite],
		[revoked, revokedInvite],
	]) {
		assert.notEqual((await person.attempt(`POST /invites/${token}/accept`, {})).status, 200);
	}
	for (const person of [ada, an, bao, used]) {
		await person.refused("403 no_access card_hidden", `GET /cards/${held.id}`);
	}
	assert.deepEqual((await an.call(`GET /cards/${priced.id}`)).values, {});
	assert.equal((await newcomer.call(`GET /cards/${held.id}`)).holder_id, null);
	assert.equal((await shop.addCard()).number, 4);
});

test("going back to a backup keeps later purchases, and a timer that runs elsewhere", async (t) => {
	const server = await ownServer(t);
	const shop = await openShop(server);
	const { owner } = shop;
	const card = await shop.addCard();
	await owner.comment(card, "One\u2028line");
	await owner.call(`POST /cards/${card.id}/timer`);
	const archive = await writtenBackup(server, shop);

	const { ends_at: endsAt } = await shop.buy();
	const other = await owner.call("POST /workshops", { name: "Other", time_zone: "UTC" });
	const board = await owner.call(`POST /workshops/${other.id}/boards`, {
		name: "B",
		stages: [{ name: "S" }],
	});
	const elsewhere = await owner.call(`POST /boards/${board.id}/cards`, { title: "Far" });
	await owner.call(`POST /cards/${elsewhere.id}/timer`);
	await restore(server, archive, REPLACE);

	const me = await owner.call("GET /me");
	assert.equal(me.workshops.find(({ id }) => id === shop.id).plan_status.ends_at, endsAt);
	assert.equal(me.running_timer.card_id, elsewhere.id);
	assert.equal((await owner.list(`/cards/${card.id}/time-logs`))[0].minutes, 1);
	assert.equal((await owner.list(`/cards/${card.id}/comments`))[0].body, "One\u2028line");
});

test("of several backups, the newest decides a password and a team, in whatever order they are restored", async (t) => {
	const server = await ownServer(t);
	const shop = await openShop(server);
	const { owner } = shop;
	const other = await owner.call("POST /workshops", { name: "Other", time_zone: "UTC" });
	const an = await shop.hire("An");
	const oldest = await writtenBackup(server, shop);

	const password = randomUUID();
	await owner.call("POST /auth/password", { password: PASSWORD, new_password: password });
	await owner.call(`DELETE /members/${an.membership.id}`);
	const bao = await shop.hire("Bảo");
	const [newer, newest] = [await writtenBackup(server, other), await writtenBackup(server, shop)];

	for (const archives of [
		[oldest, newer],
		[newer, oldest],
	]) {
		const target = await ownServer(t);
		for (const archive of archives) await restore(target, archive);
		await assert.rejects(signIn(target, owner));
		assert.equal((await (await signIn(target, owner, password)).list("/workshops")).length, 2);

		await restore(target, newest, REPLACE);
		assert.equal((await (await signIn(target, an)).list("/workshops")).length, 0);
		assert.equal((await (await signIn(target, bao)).list("/workshops")).length, 1);
	}
});
