import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";
import { TOTP } from "otpauth";
import { readSettings } from "../../settings.js";
import { createStore } from "../../storage/open.js";
import { s3Driver } from "../../storage/s3.js";
import { client, fileForm, PASSWORD, signUp } from "../support/client.js";
import { CLUSTER_URL, emptyInstallation, onCluster } from "../support/databases.js";
import { eventually } from "../support/eventually.js";
import { runCommand, spawnServer } from "../support/process.js";
import { startS3, WEED } from "../support/s3.js";
import { openShop } from "../support/shop.js";

describe(
	"servers on one PostgreSQL and one S3 store",
	{ skip: !(CLUSTER_URL && WEED) && "needs PostgreSQL and SeaweedFS" },
	() => {
		const running = [];
		let s3, installation, first, second;

		const settings = (name) => ({
			...installation.environment,
			...s3.environment,
			DATA_DIR: path.join(installation.environment.DATA_DIR, name),
		});
		const start = async (name) => running[running.push(await spawnServer(settings(name))) - 1];
		const query = async (statement) =>
			(await onCluster(statement, installation.environment.DATABASE_URL)).rows;

		before(async () => {
			[s3, installation] = await Promise.all([startS3(), emptyInstallation()]);
			[first, second] = await Promise.all([start("first"), start("second")]);
		});
		after(async () => {
			await Promise.all(running.map((server) => server.close()));
			await Promise.all([s3.stop(), installation.remove()]);
		});

		test("share sessions, limits and files", async () => {
			const shop = await openShop(first);
			const owners = [shop.owner, client(second, shop.owner.token)];
			const replies = await Promise.all(
				Array.from({ length: 10 }, (_, n) =>
					owners[n % 2].attempt(`POST ${shop.path}/boards`, { name: "B", stages: [{ name: "S" }] }),
				),
			);
			assert.equal(replies.filter(({ status }) => status === 200).length, 2);

			const bytes = randomBytes(3_000_000);
			const { url } = await shop.owner.call(
				`POST /cards/${(await shop.addCard()).id}/attachments`,
				fileForm("図.bin", bytes),
			);
			assert.ok(
				bytes.equals(
					Buffer.from(await (await fetch(url.replace(first.url, second.url))).arrayBuffer()),
				),
			);

			const { stdout } = await runCommand(settings("cli"), "backup", shop.id);
			const [archive] = /s3:\/\/workshop\/.*\.tar\.gz$/.exec(stdout);
			await shop.owner.call(`DELETE ${shop.path}`, { name: "Test Works" });
			assert.doesNotMatch(first.output, /Could not/);

			assert.match((await runCommand(settings("cli"), "restore", archive)).stdout, /^Restored/);
			assert.ok(bytes.equals(Buffer.from(await (await fetch(url)).arrayBuffer())));
		});

		test("send a large object to S3 in parts, and a part again after a 503", async (t) => {
			const puts = [];
			const flaky = http.createServer((request, response) => {
				if (request.method === "PUT" && puts.push(request.url) === 1) {
					return request.resume().on("end", () => response.writeHead(503).end());
				}
				const { method, headers, url } = request;
				const onward = http.request(s3.environment.S3_ENDPOINT + url, { method, headers });
				onward.on("response", (reply) =>
					reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
				);
				request.pipe(onward);
			});
			await once(flaky.listen(0, "127.0.0.1"), "listening");
			t.after(() => flaky.close().closeAllConnections());

			const S3_ENDPOINT = `http://127.0.0.1:${flaky.address().port}`;
			const store = createStore(s3Driver(readSettings({ ...s3.environment, S3_ENDPOINT })));
			const bytes = randomBytes(20_000_000);
			await store.put("large", bytes);

			assert.equal(puts.filter((url) => url.includes("partNumber")).length, 4);
			assert.ok(bytes.equals(await buffer(await store.get("large"))));
		});

		test("share the two-factor lock, and end a connection on the other", async () => {
			const an = await signUp(first, "An");
			const { secret } = await an.call("POST /auth/totp/enable", {});
			await an.call("POST /auth/totp/enable", { code: new TOTP({ secret }).generate() });
			const { challenge } = await client(first).call("POST /auth/login", {
				email: an.email,
				password: PASSWORD,
			});
			const replies = await Promise.all(
				Array.from({ length: 8 }, (_, n) =>
					client([first, second][n % 2]).attempt("POST /auth/totp/verify", {
						challenge,
						code: "wrong",
					}),
				),
			);
			assert.deepEqual(
				replies.map(({ status }) => status).sort(),
				[401, 401, 401, 401, 423, 423, 423, 423],
			);

			const dropped = (await client(second, an.token).listen()).next("disconnect");
			await an.call("POST /auth/logout");
			assert.equal(await dropped, "io server disconnect");
		});

		test("run each job once", async () => {
			const shop = await openShop(first);
			await shop.addCard({ schedule: [{ stage_id: shop.cut.id, due_at: "2100-01-01T00:00:00Z" }] });
			await query(
				`update stage_deadlines set due_at = date_trunc('second', now()) where workshop_id = '${shop.id}'; update cards set title = title`,
			);

			const twins = await Promise.all([start("third"), start("fourth")]);
			await eventually(async () =>
				assert.ok((await shop.owner.list(`${shop.path}/backups`)).length),
			);
			await Promise.all(twins.map((twin) => twin.close()));
			assert.deepEqual(
				(await shop.owner.list("/notices")).map(({ kind }) => kind),
				["due_6h"],
			);
			assert.deepEqual(
				(await shop.owner.list(`${shop.path}/backups`)).map(({ status }) => status),
				["ok"],
			);
		});

		test("show a move or a long comment on one live on the other, also after one is killed", async () => {
			const { owner, id, cut, weld, paint, addCard } = await openShop(first);
			const card = await addCard();
			const hears = await client(second, owner.token).listen({ workshop_id: id });
			const heard = async (name, action) => (await Promise.all([hears.next(name), action()]))[0];

			assert.equal(
				(await heard("card.moved", () => owner.move(card, cut, weld))).to_stage_id,
				weld.id,
			);
			assert.equal(
				(await heard("comment.new", () => owner.comment(card, "ả".repeat(10_000)))).body.length,
				10_000,
			);
			await first.close("SIGKILL");
			assert.equal(
				(await heard("card.moved", () => client(second, owner.token).move(card, weld, paint)))
					.to_stage_id,
				paint.id,
			);
			const restarted = client(await start("first"), owner.token);
			assert.equal(
				(await heard("card.moved", () => restarted.move(card, paint, null))).card.status,
				"done",
			);
		});
	},
);
