// The files in deploy/, through real Caddy.
import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import https from "node:https";
import { buffer } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";
import { LIMITS } from "../rules/limits.js";
import { CADDY, startCaddy } from "../server/tests/support/caddy.js";
import { PASSWORD } from "../server/tests/support/client.js";
import { linkFor } from "../server/tests/support/customers.js";
import { eventually } from "../server/tests/support/eventually.js";
import { startTestServer } from "../server/tests/support/server.js";
import { openShop } from "../server/tests/support/shop.js";
import { launchBrowser, SHOP_HOST, SIZES } from "./support/browser.js";
import { personAt } from "./support/page.js";

const HOSTS = { public: SHOP_HOST, shop: "127.0.0.1" };

for (const [kind, host] of Object.entries(HOSTS)) {
	describe(`behind Caddyfile.${kind}`, { skip: !CADDY && "needs Caddy" }, () => {
		let caddy, server, browser, shop, card;

		before(async () => {
			caddy = await startCaddy(kind, host);
			const environment = { ...caddy.environment, NEW_WORKSHOPS: "on" };
			server = await startTestServer({ environment });
			shop = await openShop(server);
			card = await shop.addCard();

			environment.NEW_WORKSHOPS = caddy.environment.NEW_WORKSHOPS;
			await server.restart();
			// Chromium has no way to trust one authority for one run.
			browser = await launchBrowser(["--ignore-certificate-errors"]);
		});
		after(() => Promise.all([browser?.close(), server?.close(), caddy?.stop()]));

		/** A request that checks Caddy's certificate, from the loopback address `from`. */
		async function get(url, { from, headers } = {}) {
			const { port, pathname, search } = new URL(url);
			const request = https.get({
				host: "127.0.0.1",
				port,
				path: pathname + search,
				headers: { host: `${host}:${port}`, ...headers },
				localAddress: from,
				ca: caddy.authority,
			});
			const [response] = await once(request, "response");
			return { status: response.statusCode, body: await buffer(response) };
		}

		test("a phone signs in, hears of a move, sends 25 MB and reopens the app offline", async (t) => {
			const context = await browser.newContext({ ...SIZES.phone, locale: "en-GB" });
			t.after(() => context.close());
			context.setDefaultTimeout(Number(process.env.TEST_TIMEOUT ?? 30_000));
			const user = personAt(await context.newPage(), caddy.origin);

			await user.page.goto(caddy.origin);
			await user.type("Email", shop.owner.email);
			await user.type("Password", PASSWORD);
			await user.press("Sign in");
			await user.isLive();

			await user.go(`cards/${card.id}`);
			await user.reads("standing", /Cut/);
			await shop.owner.move(card, shop.cut, shop.weld);
			await user.reads("standing", /^Weld/);

			const bytes = randomBytes(LIMITS.fileBytes);
			await user.tab(/^Files/);
			await user.pick(() => user.press("Pick a file"), {
				name: "big.bin",
				mimeType: "application/octet-stream",
				buffer: bytes,
			});
			const [{ url }] = await eventually(
				async () => {
					const files = await shop.owner.list(`/cards/${card.id}/attachments`);
					assert.equal(files.length, 1);
					return files;
				},
				{ tries: 300 },
			);
			assert.ok(url.startsWith(caddy.origin) && bytes.equals((await get(url)).body));

			await user.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
			await server.stop();
			t.after(() => server.start());
			for (const isOffline of [false, true]) {
				await context.setOffline(isOffline);
				await user.page.reload();
				await user.sees(/^Offline/);
				await user.sees("#1 Gate");
			}
		});

		test("a customer's link opens, is limited by the true address, and stays out of Caddy's log", async (t) => {
			const { url } = await linkFor(shop.owner, card);
			assert.match((await get(url)).body.toString(), /Order #1/);

			const statuses = [];
			for (let n = 0; n < 121; n++) {
				const headers = { "x-forwarded-for": `192.0.2.${n}` };
				statuses.push((await get(url, { from: "127.0.0.2", headers })).status);
			}
			assert.deepEqual(statuses.slice(-2), [200, 429]);
			assert.equal((await get(url, { from: "127.0.0.3" })).status, 200);

			caddy.log = "";
			await server.stop();
			t.after(() => server.start());
			assert.equal((await get(url)).status, 502);
			await eventually(() => assert.match(caddy.log, /"status":502/));
			assert.ok(!caddy.log.includes(url.slice(-22)));
		});

		if (kind === "public") {
			test("nobody makes another workshop", async () => {
				const input = { name: "Other", time_zone: "UTC" };
				await shop.owner.refused("403 no_access no_new_workshops", "POST /workshops", input);
			});
		} else {
			test("a device fetches the certificate to trust, and nothing beside it", async () => {
				const plain = (path) => fetch(caddy.plainOrigin + path, { redirect: "manual" });
				assert.equal(await (await plain("/root.crt")).text(), caddy.authority.toString());
				assert.equal((await plain("/root.key")).status, 302);
			});
		}
	});
}
