import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { client, fileForm } from "../support/client.js";
import { startCluster } from "../support/cluster.js";
import { CLUSTER_URL, emptyInstallation } from "../support/databases.js";
import { eventually } from "../support/eventually.js";
import { runCommand, spawnServer } from "../support/process.js";
import { openShop } from "../support/shop.js";

const needsPostgres = { skip: !CLUSTER_URL && "needs PostgreSQL's programs" };
const needsRoot = {
	skip:
		!(process.platform === "linux" && process.getuid() === 0) &&
		"mounts a small disk, which needs root",
};

test(
	"while the database restarts, requests get a clear error; afterwards all works, live events too",
	needsPostgres,
	async (t) => {
		const cluster = await startCluster();
		const installation = await emptyInstallation(cluster.url);
		const [server, twin] = [
			await spawnServer(installation.environment),
			await spawnServer(installation.environment),
		];
		t.after(async () => {
			await Promise.all([server.close(), twin.close()]);
			await installation.remove();
			cluster.remove();
		});
		const { owner, id, board, addCard } = await openShop(server);
		const told = (await client(twin, owner.token).listen({ workshop_id: id })).next("disconnect");
		await addCard();

		cluster.stop();
		await owner.refused("503 unavailable database_down", `GET /boards/${board.id}`);
		await owner.refused("503 unavailable database_down", "GET /health");
		cluster.start();

		// The app reconnects by itself when its connection is closed, and then catches up.
		assert.equal(await told, "transport close");
		assert.equal((await owner.call(`GET /boards/${board.id}`)).cards.length, 1);
		const created = (await client(twin, owner.token).listen({ workshop_id: id })).next(
			"card.created",
		);
		await addCard();
		assert.equal((await created).card.number, 2);
	},
);

test(
	"a full disk gives a clear error, loses nothing acknowledged, and work goes on once there is room",
	needsRoot,
	async (t) => {
		const { environment, remove } = await emptyInstallation(null);
		execFileSync("mount", ["-t", "tmpfs", "-o", "size=160m", "tmpfs", environment.DATA_DIR]);
		let server = await spawnServer(environment);
		t.after(async () => {
			await server.close("SIGKILL");
			execFileSync("umount", [environment.DATA_DIR]);
			await remove();
		});
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		await owner.comment(card, "Before");
		const filler = path.join(environment.DATA_DIR, "filler");
		assert.throws(() => writeFileSync(filler, Buffer.alloc(170_000_000)), /ENOSPC/);

		await owner.refused(
			"503 unavailable disk_full",
			`POST /cards/${card.id}/attachments`,
			fileForm("a", Buffer.alloc(100_000)),
		);
		await owner.refused("503 unavailable disk_full", `POST /cards/${card.id}/comments`, {
			id: randomUUID(),
			body: "No room",
		});
		await owner.refused("503 unavailable disk_full", "GET /health");
		await owner.call("GET /me");
		await owner.call(`GET /cards/${card.id}`);

		rmSync(filler);
		await eventually(() => owner.comment(card, "There is room again"));
		await server.close("SIGKILL");
		server = await spawnServer(environment);
		const kept = await client(server, owner.token).list(`/cards/${card.id}/comments`);
		assert.deepEqual(
			kept.map(({ body }) => body),
			["There is room again", "Before"],
		);
	},
);

test(
	"by default no workshop takes the disk from the others, the database or the backups",
	needsRoot,
	async (t) => {
		const { environment, remove } = await emptyInstallation(null);
		execFileSync("mount", ["-t", "tmpfs", "-o", "size=400m", "tmpfs", environment.DATA_DIR]);
		const server = await spawnServer(environment);
		t.after(async () => {
			await server.close("SIGKILL");
			execFileSync("umount", [environment.DATA_DIR]);
			await remove();
		});

		async function uploadUntilRefused() {
			const { owner, addCard } = await openShop(server);
			const card = await addCard();
			for (let stored = 0; ; stored++) {
				const form = fileForm("a", randomBytes(4_000_000));
				const { status, body } = await owner.attempt(`POST /cards/${card.id}/attachments`, form);
				if (status === 200) continue;

				await owner.comment(card, "Work goes on");
				return { stored, reason: body.reason };
			}
		}

		const [first, second] = [await uploadUntilRefused(), await uploadUntilRefused()];
		assert.deepEqual([first.reason, second.reason], ["workshop_full", "workshop_full"]);
		assert.ok(second.stored > 2 && first.stored > second.stored);

		while ((await uploadUntilRefused()).stored > 0);
		for (let night = 0; night < 3; night++) {
			const { code, stderr } = await runCommand(environment, "backup");
			assert.equal(code, 0, stderr);
		}
		await client(server).call("GET /health");
	},
);
