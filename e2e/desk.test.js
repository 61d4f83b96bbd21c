import assert from "node:assert/strict";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story } = useStage();

const isAt = (user, path) =>
	eventually(() => assert.equal(new URL(user.page.url()).pathname, `/app/${path}`));
const focusOf = (user) => user.page.locator(":focus").getAttribute("data-testid");

story("an order opens beside its board, which stays live and usable", async () => {
	const { owner, board, cut, weld, addCard } = await openShop(server);
	const [gate, rail] = [await addCard(), await addCard({ title: "Rail" })];
	const user = await open(owner, `boards/${board.id}`);
	await user.isLive();

	await user.card(1).click();
	await user.reads("order-pane", /#1 Gate/);
	await isAt(user, `cards/${gate.id}`);

	await addCard({ title: "Hinge" });
	await owner.move(gate, cut, weld);
	await user.lists("column-Cut", [2, 3]);

	await user.card(2).click();
	await user.reads("order-pane", /#2 Rail/);
	await isAt(user, `cards/${rail.id}`);

	await user.page.keyboard.press("Escape");
	await isAt(user, `boards/${board.id}`);
	await eventually(async () => assert.equal(await focusOf(user), "card-2"));

	await user.page.goForward();
	await user.reads("order-pane", /#2 Rail/);
	await user.page.goBack();
	await user.byId("order-pane").waitFor({ state: "hidden" });
	await user.lists("column-Weld", [1]);
});

story(
	"a reload keeps the open order, the board under it and how far that was scrolled",
	async () => {
		const { owner, board, addCard } = await openShop(server);
		await Promise.all(Array.from({ length: 60 }, () => addCard()));
		const user = await open(owner, "boards");
		await user.press(/^Orders/);

		await user.card(1).hover();
		await eventually(async () => {
			await user.page.mouse.wheel(0, 300);
			assert.ok(await user.card(40).isVisible());
		});
		await user.card(37).click();
		await user.reads("order-pane", /#37 Gate/);

		await user.page.reload();
		await user.reads("order-pane", /#37 Gate/);
		await user.card(37).waitFor();

		await user.page.goBack();
		await isAt(user, `boards/${board.id}`);
		await user.byId("order-pane").waitFor({ state: "hidden" });
		await user.card(37).waitFor();
	},
);

story("a link to an order opens it beside its board, and closing it leaves the board", async () => {
	const { owner, board, addCard } = await openShop(server);
	const card = await addCard();
	const user = await open(owner, `cards/${card.id}`);

	await user.lists("column-Cut", [1]);
	await user.reads("order-pane", /#1 Gate/);

	await user.press("Close");
	await isAt(user, `boards/${board.id}`);
});
