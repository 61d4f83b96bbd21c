import assert from "node:assert/strict";
import { MINUTE } from "../rules/time.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { dueIn } from "./support/steps.js";

const { server, open, story } = useStage();

story(
	"a wall turns its pages, says when its data is old, comes back, and ends when revoked",
	async () => {
		const { owner, cut, addCard } = await openShop(server);
		for (let count = 0; count < 10; count++) await addCard({ schedule: [dueIn(server, cut, -2)] });
		await owner.call(`POST /cards/${(await addCard()).id}/hold`, { reason: "No steel" });

		const admin = await open(owner, "team");
		await admin.sees("Sees everything");
		await admin.press("Add a display");
		await admin.type("Name", "Hall");
		await admin.press("Make the link");
		const link = await admin.byId("shared-link").innerText();
		await admin.press("Close");

		const wall = await open(null, link.split("/app/")[1], {
			viewport: { width: 1920, height: 1080 },
			prepare: (page) => page.clock.install(),
		});
		await wall.reads("count-late", /^10/);
		await wall.sees("Page 1 of 2");
		await wall.page.clock.fastForward(12_000);
		await wall.sees("No steel");

		await server.stop();
		await wall.page.clock.fastForward(2 * MINUTE);
		await wall.sees("No connection. This is how it stood on");
		await server.start();
		await addCard({ schedule: [dueIn(server, cut, -2)] });
		await wall.page.clock.fastForward(10_000);
		await wall.reads("count-late", /^11/);
		await wall.seesNo("No connection");

		const upgrade = async (route) =>
			route.fulfill({ json: { ...(await (await route.fetch()).json()), release: "99.0.0" } });
		await wall.page.route("**/display", upgrade);
		await Promise.all([wall.page.waitForEvent("load"), wall.page.clock.fastForward(10_000)]);
		await wall.reads("count-late", /^11/);
		await wall.page.unrouteAll({ behavior: "wait" });

		await admin.press("Revoke: Hall");
		await admin.press("Revoke");
		await admin.seesNo("Hall");
		await wall.page.clock.fastForward(10_000);
		await wall.sees("This display was revoked");
	},
);

story("a wall is dark also on a television that prefers light", async () => {
	const { owner, path, board } = await openShop(server);
	const { url } = await owner.call(`POST ${path}/displays`, {
		name: "Hall",
		board_ids: [board.id],
	});
	const wall = await open(null, url.split("/app/")[1], { colorScheme: "light" });
	await wall.reads("count-late", /^0/);

	const themes = await wall.page
		.locator("meta[name=theme-color]")
		.evaluateAll((tags) => tags.map(({ content }) => content));
	assert.deepEqual(new Set(themes), new Set(["#0C0F17"]));
	assert.equal(
		await wall.page.evaluate(() => getComputedStyle(document.documentElement).backgroundColor),
		"rgb(12, 15, 23)",
	);
});
