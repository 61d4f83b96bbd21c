import assert from "node:assert/strict";
import os from "node:os";
import { test } from "node:test";
import { isPublicOrigin, outsideOrigin } from "../http/addresses.js";
import { ownServer } from "./support/backups.js";
import { openShop } from "./support/shop.js";

const adapter = (address, internal = false) => [{ address, family: "IPv4", internal }];
const LAPTOP = {
	lo: adapter("127.0.0.1", true),
	docker0: adapter("172.17.0.1"),
	eth0: adapter("169.254.3.4"),
	wlan0: adapter("192.168.1.20"),
};

test("the network address is the one that a phone on the Wi-Fi reaches", (t) => {
	const interfaces = t.mock.method(os, "networkInterfaces", () => LAPTOP);

	for (const [settings, origin] of [
		[{ HOST: "0.0.0.0" }, "http://192.168.1.20:3000"],
		[{ HOST: "::" }, "http://192.168.1.20:3000"],
		[{ HOST: "10.0.0.5" }, "http://10.0.0.5:3000"],
		[{ HOST: "127.0.0.1" }, null],
		[{ HOST: "::1" }, null],
		[{ HOST: "0.0.0.0", PUBLIC_URL: "https://a.example" }, "https://a.example"],
	]) {
		assert.equal(outsideOrigin(settings, 3000), origin, settings.HOST);
	}

	interfaces.mock.mockImplementation(() => ({ lo: LAPTOP.lo, docker0: LAPTOP.docker0 }));
	assert.equal(outsideOrigin({ HOST: "0.0.0.0" }, 3000), null);
});

test("only a public address opens for a customer", () => {
	const hosts =
		"127.0.0.1 localhost 192.168.1.20 10.1.1.1 172.20.0.1 100.64.0.1 [::1] [fd00::1] office shop.local";
	for (const host of hosts.split(" ")) assert.ok(!isPublicOrigin(`http://${host}:3000`), host);

	for (const host of ["orders.example.com", "172.32.0.1"])
		assert.ok(isPublicOrigin(`https://${host}`));
});

test("links made at a loopback address use the network's, once the server listens there", async (t) => {
	t.mock.method(os, "networkInterfaces", () => LAPTOP);

	for (const HOST of ["0.0.0.0", "127.0.0.1"]) {
		const server = await ownServer(t, { environment: { HOST } });
		const { owner, invite, addCard } = await openShop(server);
		const network = HOST === "0.0.0.0" ? server.url.replace("127.0.0.1", "192.168.1.20") : null;

		assert.equal((await owner.call("GET /me")).network_url, network);
		for (const { url } of [
			await invite("new@example.com"),
			await owner.call(`POST /cards/${(await addCard()).id}/customer-link`, {}),
		]) {
			assert.equal(new URL(url).origin, network ?? server.url);
		}
	}
});
