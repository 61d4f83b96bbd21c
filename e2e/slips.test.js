// What a hand in a glove, or a slow connection, does by accident.
import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story, atBothSizes } = useStage();

atBothSizes(
	"a double press does one thing, whatever has come to lie under it",
	async (openAt, size) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const user = await openAt(owner, `cards/${card.id}`);
		async function pressTwice(name) {
			const button = user.page.getByRole("button", { name });
			await button.scrollIntoViewIfNeeded();
			await setTimeout(500);
			const { x, y, width, height } = await button.boundingBox();
			const place = [x + width / 2, y + height / 2];
			if (size === "desktop") await user.page.mouse.dblclick(...place, { delay: 60 });
			else
				for (const _half of [1, 2])
					await user.page.touchscreen.tap(...place).then(() => setTimeout(80));
			await setTimeout(500);
		}

		await pressTwice("Move to another stage");
		await user.press("Close");
		assert.equal((await owner.call(`GET /cards/${card.id}`)).version, card.version);
		await user.tab("Time");
		await pressTwice("Start timer");
		await user.sees("Stop timer");
	},
);

story("text in a sheet is not lost unasked, and a dialog goes with its screen", async () => {
	const { owner, board, addCard } = await openShop(server);
	await addCard();
	const user = await open(owner, `boards/${board.id}`);
	await user.card(1).click();
	await user.press("Add note");
	await user.type("Status note", "Nearly done");
	await user.page.keyboard.press("Escape");
	await user.press("Keep editing");
	await user.page.goBack();
	await user.press("Keep editing");
	assert.equal(await user.input("Status note").inputValue(), "Nearly done");
	await user.press("Close");
	await user.press("Discard");

	await user.press("Cancel order");
	await user.sees("Cancel order #1?");
	await user.page.goBack();
	await user.seesNo("Cancel order #1?");
});

story("quick changes to notifications are all saved on a slow connection", async () => {
	const { owner } = await openShop(server);
	const user = await open(owner, "settings");
	await user.sees("Mentions");
	await user.page.route(`${server.url}/me`, (route) =>
		setTimeout(400).then(() => route.continue()),
	);
	for (const name of ["Mentions", "Private messages"]) {
		await user.page.getByRole("switch", { name }).click();
	}
	await eventually(async () =>
		assert.deepEqual((await owner.call("GET /me")).user.muted_kinds, ["mention", "dm"]),
	);
	await user.page.unrouteAll({ behavior: "ignoreErrors" });
});

story("turning the phone keeps the stage", async () => {
	const { owner, addBoard } = await openShop(server);
	const board = await addBoard({
		stages: Array.from({ length: 14 }, (_, n) => ({ name: `Stage ${n + 1}` })),
	});
	const user = await open(owner, `boards/${board.id}`, { size: "phone" });
	await user.tab(/^Stage 9/);
	const chosen = user.page.getByRole("tab", { name: /^Stage 9/, selected: true });
	await chosen.waitFor();
	await user.page.setViewportSize({ width: 740, height: 360 });
	await chosen.waitFor({ state: "hidden" });
	await user.isInView("Stage 9");
	await user.page.setViewportSize({ width: 360, height: 740 });
	await chosen.waitFor();
	await user.isInView("Stage 9");
});
