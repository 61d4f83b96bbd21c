import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import qrCode from "qrcode";
import { client, PASSWORD } from "../support/client.js";
import { freePort } from "../support/cluster.js";
import { emptyInstallation } from "../support/databases.js";
import { runCommand, spawnServer } from "../support/process.js";
import { openShop } from "../support/shop.js";

async function embeddedInstallation(t) {
	const { environment, remove } = await emptyInstallation(null);
	const servers = [];
	t.after(async () => {
		await Promise.all(servers.map((server) => server.close()));
		await remove();
	});
	return {
		environment,
		start: async () => servers[servers.push(await spawnServer(environment)) - 1],
	};
}

async function assertStopsWith(line, ...command) {
	const { code, stderr } = await runCommand(...command);
	assert.equal(code, 1);
	assert.match(stderr, line);
	assert.doesNotMatch(stderr, /\n/);
}

test("a bad setting, a taken port, a folder in use or an unreachable database stops the start with one line", async (t) => {
	const { environment, start } = await embeddedInstallation(t);
	const other = await embeddedInstallation(t);
	const { port } = new URL((await start()).url);
	for (const [settings, line] of [
		[
			{ ...other.environment, BACKUP_DIR: path.join(environment.DATA_DIR, "unmounted", "backups") },
			/^Bad setting BACKUP_DIR.*Is its disk mounted/,
		],
		[{ WORKSHOP_FILES_GB: "5 GB" }, /^Bad setting WORKSHOP_FILES_GB: must be a number/],
		[{ PORT: "http" }, /^Bad setting PORT: must be a whole number/],
		[{ PUBLIC_URL: "shop.example" }, /^Bad setting PUBLIC_URL/],
		[{ DATABASE_URL: "mysql://x" }, /^Bad setting DATABASE_URL/],
		[{ S3_BUCKET: "files" }, /^Bad setting S3_ENDPOINT: is needed with S3_BUCKET/],
		[{ DATA_DIR: path.join(environment.DATA_DIR, "lock") }, /^Bad setting DATA_DIR/],
		[{}, /is in use by another/],
		[{ ...other.environment, PORT: port }, new RegExp(`^Port ${port} is taken`)],
		[
			{ DATABASE_URL: `postgres://a:hunter2@127.0.0.1:${await freePort()}/a` },
			/^Cannot use the database(?!.*hunter2)/,
		],
	]) {
		await assertStopsWith(line, { ...environment, ...settings });
	}
});

test("the commands work beside a running server and without one", async (t) => {
	const { environment, start } = await embeddedInstallation(t);
	const server = await start();
	const shop = await openShop(server, { name: "Xưởng Cơ Khí" });
	const card = await shop.addCard();
	const output = async (...args) => (await runCommand(environment, ...args)).stdout;

	assert.match(
		await output("--help"),
		/serve[^]*demo[^]*backup[^]*restore[^]*reset-password[^]*grant-plan/,
	);
	assert.match(
		await output("grant-plan", "xưởng cơ khí", "--months", "6", "--max-seats", "30"),
		/pro, .* seats 1\/30$/,
	);
	assert.match(await output("reset-password", shop.owner.email), /\/app\/reset\/[\w-]+$/);
	await assertStopsWith(/^No workshop has/, environment, "backup", "Nowhere");
	const archive = (await output("backup")).split(": ")[1];
	await shop.owner.edit(card, { title: "Changed after the backup" });

	await server.close();
	await assertStopsWith(/--replace/, environment, "restore", archive);
	assert.match(await output("restore", archive, "--replace"), /^Restored Xưởng Cơ Khí/);
	assert.equal(
		(await client(await start(), shop.owner.token).call(`GET /cards/${card.id}`)).title,
		"Gate",
	);
});

test("the demo holds a shop with orders in every colour, prints its sign-ins, and leaves nothing", async (t) => {
	const demo = await spawnServer({ PORT: "0" }, { args: ["demo"], readyAt: /Inspect\n/ });
	t.after(() => demo.close());
	const [, email, password] = /(\S+@\S+) +(\S+) +owner/.exec(demo.output);
	const owner = client(
		demo,
		(await client(demo).call("POST /auth/login", { email, password })).token,
	);
	const boards = await owner.list(`/workshops/${(await owner.list("/workshops"))[0].id}/boards`);
	assert.deepEqual(
		boards.map(({ card_count }) => card_count),
		[39, 20],
	);
	for (const { card_count: all, due_soon_count: soon, overdue_count: late } of boards)
		assert.ok(soon > 0 && late > 0 && soon + late < all);

	await demo.close("SIGINT");
	assert.ok(!existsSync(/Data folder: (.*)/.exec(demo.output)[1]));
});

test("a damaged database stops the start with its cause, and is left as it is", async (t) => {
	const { environment, start } = await embeddedInstallation(t);
	const server = await start();
	await openShop(server);
	await server.close();
	const inDatabase = (name) => path.join(environment.DATA_DIR, "database", name);

	await rename(inDatabase("PG_VERSION"), inDatabase("aside"));
	await assertStopsWith(
		/^Cannot open the database in .*PG_VERSION is missing/,
		environment,
		"workshops",
	);
	await rename(inDatabase("aside"), inDatabase("PG_VERSION"));

	const control = await readFile(inDatabase("global/pg_control"));
	await writeFile(inDatabase("global/pg_control"), Buffer.alloc(control.length, 7));
	await assertStopsWith(
		/^Cannot open the database in .*restore a backup/,
		environment,
		"workshops",
	);
	await writeFile(inDatabase("global/pg_control"), control);

	assert.match((await runCommand(environment, "workshops")).stdout, /Test Works/);
});

test("without its database a data folder does not start, and its newest backup restores into it", async (t) => {
	const { environment, start } = await embeddedInstallation(t);
	const server = await start();
	const shop = await openShop(server);
	const archive = (await runCommand(environment, "backup")).stdout.split(": ")[1];
	await server.close();

	await rm(path.join(environment.DATA_DIR, "database"), { recursive: true });
	await assertStopsWith(/is missing from a data folder that has been used/, environment);

	assert.match((await runCommand(environment, "restore", archive)).stdout, /^Restored Test Works/);
	await client(await start()).call("POST /auth/login", {
		email: shop.owner.email,
		password: PASSWORD,
	});
});

test("the start prints the address for phones with its QR code, or what would let them in", async (t) => {
	const { environment } = await embeddedInstallation(t);
	const outputWith = async (settings) => {
		const server = await spawnServer({ ...environment, ...settings });
		await server.close();
		return server.output;
	};

	assert.match(await outputWith({}), /Only this computer can open it. HOST=0.0.0.0/);

	const output = await outputWith({ PUBLIC_URL: "http://192.168.1.20:3000" });
	assert.match(output, /On a phone, open http:\/\/192.168.1.20:3000 /);
	assert.ok(
		output.includes(await qrCode.toString("http://192.168.1.20:3000/app/", { type: "utf8" })),
	);
});
