// What admins are told of the server that they work on.
import assert from "node:assert/strict";
import { DAY } from "../rules/time.js";
import { storedBackup } from "../server/tests/support/backups.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story } = useStage();

story("admins see a banner while the last good backup is over two days old", async () => {
	const shop = await openShop(server);
	await storedBackup(server, shop);
	server.advance(3 * DAY);

	const user = await open(shop.owner, "boards");
	await user.sees(/^The last good backup is from .* Tell whoever runs the server/);

	await storedBackup(server, shop);
	await Promise.all([user.page.waitForResponse(/\/backups$/), user.page.reload()]);
	await user.sees("Orders");
	await user.seesNo(/The last good backup/);
});

story("Add a phone shows a code that another device can open, or says what to change", async () => {
	const { owner } = await openShop(server);

	const atTheServer = await open(owner, "settings");
	await atTheServer.press(/^Add a phone/);
	await atTheServer.sees(/start it with HOST=0.0.0.0/);

	const onTheNetwork = await open(owner, "settings", { plainHttp: true });
	await onTheNetwork.press(/^Add a phone/);
	await onTheNetwork.reads("shared-link", /^http:\/\/shop.test:\d+\/app\/$/);
	assert.ok(await onTheNetwork.page.getByRole("img", { name: /QR code/ }).isVisible());
});
