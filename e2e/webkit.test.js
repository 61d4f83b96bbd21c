import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { PASSWORD } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { useServer } from "../server/tests/support/server.js";
import { openShop } from "../server/tests/support/shop.js";
import { launchWebKit } from "./support/webkit.js";

const FILE = fileURLToPath(new URL("../CHANGELOG.md", import.meta.url));
// The app takes a press so soon after the last for a glove's second tap.
const PAUSE = 450;

const skip = !process.env.TEST_WEBKIT && "needs TEST_WEBKIT=1, webkit2gtk-driver and xvfb";
const server = useServer();

test("in WebKit an order is entered, moved, discussed and given a file", { skip }, async (t) => {
	const { owner, board, weld } = await openShop(server);
	const user = await launchWebKit();
	t.after(user.close);
	const press = (name) => setTimeout(PAUSE).then(() => user.press(name));

	await user.driver.get(server.url);
	await user.type("Email", owner.email);
	await user.type("Password", PASSWORD);
	await press("Sign in");

	await press("Orders");
	await press("New order");
	await user.type("Title", "Garden gate");
	await press("Save order");

	await press("#1");
	await press("Move to Weld");
	await user.sees("went to Weld");

	await user.tab("Thread");
	await user.type("Write a comment", "Hinges on the left");
	await press("Send");

	await user.tab("Files");
	await user.pick(() => press("Pick a file"), FILE);
	await user.sees("CHANGELOG.md");

	const [card] = (await owner.call(`GET /boards/${board.id}`)).cards;
	assert.deepEqual([card.title, card.stage_id], ["Garden gate", weld.id]);
	await eventually(async () => {
		const [comment] = (await owner.call(`GET /cards/${card.id}/comments`)).items;
		const [file] = (await owner.call(`GET /cards/${card.id}/attachments`)).items;
		assert.equal(comment.body, "Hinges on the left");
		assert.equal(file.size_bytes, (await readFile(FILE)).length);
	});
});
