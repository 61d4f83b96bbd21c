import assert from "node:assert/strict";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story, atBothSizes } = useStage();

/** Turns the mouse wheel over the middle of `over`, a screenful at a time, until `words` are drawn. */
async function scrollTo(user, over, words, direction = 1) {
	await over.hover();
	await eventually(
		async () => {
			await user.page.mouse.wheel(0, direction * 300);
			assert.ok(await user.text(words).isVisible());
		},
		{ tries: 150 },
	);
	await user.text(words).scrollIntoViewIfNeeded();
}

atBothSizes(
	"a long column draws only what is in view, and is where it was left after opening a card",
	async (openAt, size) => {
		const { owner, board, paint, addCard } = await openShop(server);
		await Promise.all(Array.from({ length: 120 }, () => addCard({ stage_id: paint.id })));
		const user = await openAt(owner, `boards/${board.id}`);
		if (size === "phone") await user.tab(/^Paint/);
		await scrollTo(user, user.card(1), "#60 Gate");
		await user.card(60).click();
		await user.byId("standing").waitFor();
		await user.press(size === "phone" ? "Back" : "Close");
		await user.isInView("#60 Gate");
		assert.equal(await user.page.locator(":focus").getAttribute("data-testid"), "card-60");
		assert.ok((await user.page.getByTestId(/^card-/).count()) < 20);

		await scrollTo(user, user.card(60), "#120 Gate");
		await user.isInView("#120 Gate");
	},
);

story("Tab goes through every card of a long column", async () => {
	const { owner, board, addCard } = await openShop(server);
	await Promise.all(Array.from({ length: 25 }, () => addCard()));
	const user = await open(owner, `boards/${board.id}`);
	await user.card(1).focus();
	for (let number = 2; number <= 25; number++) {
		await user.page.keyboard.press("Tab", { delay: 50 });
		assert.equal(await user.page.locator(":focus").getAttribute("data-testid"), `card-${number}`);
	}
});

atBothSizes("finished orders go on loading to the oldest", async (openAt) => {
	const { owner, board, cut, addCard } = await openShop(server);
	for (let n = 0; n < 60; n++) await owner.move(await addCard(), cut, null);
	const user = await openAt(owner, `boards/${board.id}/finished`);
	await scrollTo(user, user.byId("order-60"), "#1 Gate");
	await user.isInView("#1 Gate");
	const { x, width } = await user.byId("order-1").boundingBox();
	assert.ok(Math.abs(2 * x + width - user.page.viewportSize().width) < 20, "The list is centred");
});

atBothSizes("a thread stays where it is read, whatever is added above or below", async (openAt) => {
	const { owner, addCard } = await openShop(server);
	const card = await addCard();
	for (let n = 1; n <= 80; n++) await owner.comment(card, `Note ${n}.${"\nmore".repeat(n % 4)}`);
	const user = await openAt(owner, `cards/${card.id}?tab=thread`);
	await user.isInView("Note 80.");
	await user.isLive();

	await scrollTo(user, user.text("Note 80."), "Note 31.", -1);
	await user.press("Show earlier");
	await user.page.getByRole("tab", { name: "Thread 80" }).waitFor();
	await user.isInView("Note 32.");
	await owner.comment(card, "From elsewhere");
	await user.page.getByRole("tab", { name: "Thread 81" }).waitFor();
	await user.isInView("Note 32.");

	await scrollTo(user, user.text("Note 32."), "Note 1.", -1);
	await user.isInView("Note 1.");
});

story(
	"a scrolled column stays put when a card above leaves, and a filter starts from the top",
	async () => {
		const { owner, board, cut, weld, addCard } = await openShop(server);
		const cards = [];
		for (let n = 0; n < 50; n++) cards.push(await addCard());
		const user = await open(owner, `boards/${board.id}`);
		await user.isLive();
		await scrollTo(user, user.card(1), "#30 Gate");
		await user.page.waitForTimeout(500);
		const { y } = await user.card(30).boundingBox();
		await owner.move(cards[2], cut, weld);
		await user.lists("column-Weld", [3]);
		await eventually(async () => assert.equal((await user.card(30).boundingBox()).y, y));

		await user.type("Search this board", "gate");
		await user.isInView("#1 Gate");
	},
);

story("a thread's newest comments stay in view when a keyboard takes the room", async () => {
	const { owner, addCard } = await openShop(server);
	const card = await addCard();
	for (let n = 1; n <= 30; n++) await owner.comment(card, `Note ${n}.`);
	const user = await open(owner, `cards/${card.id}?tab=thread`, { size: "phone" });
	await user.isLive();
	await user.page.setViewportSize({ width: 360, height: 420 });
	await user.isInView("Note 30.");
	await owner.comment(card, "From elsewhere");
	await user.isInView("From elsewhere");
});
