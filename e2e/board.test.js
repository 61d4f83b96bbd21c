import assert from "node:assert/strict";
import { DAY, HOUR, toIso } from "../rules/time.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { isColoured } from "./support/page.js";
import { useStage } from "./support/stage.js";
import { dueIn, MORNING } from "./support/steps.js";

const { server, open, story } = useStage();

const addressHas = (user, name, value) =>
	eventually(() => assert.equal(new URL(user.page.url()).searchParams.get(name), value));

const isWhollyInView = (locator) =>
	eventually(async () => {
		const { x, width } = await locator.boundingBox();
		assert.ok(x >= 0 && x + width <= locator.page().viewportSize().width);
	});

story(
	"a card says its promise, hold, rush and fields, and home counts what is behind",
	async () => {
		server.setTime(MORNING);
		const { owner, board, cut, addCard } = await openShop(server, {
			fields: [{ label: "Quantity", type: "number", on_card: true }],
		});
		const promisedIn = (span) => ({ promised_at: toIso(server.now() + span) });
		const held = await addCard({ ...promisedIn(3 * DAY), values: { [board.fields[0].id]: 12 } });
		await owner.call(`POST /cards/${held.id}/hold`, { reason: "No steel" });
		await addCard({ ...promisedIn(-HOUR), schedule: [dueIn(server, cut, 30)] });
		await addCard({ rush: true });
		await server.sql("update cards set at_risk = true where id = $1", held.id);

		const user = await open(owner, "boards");
		await user.reads("count-late", /^0/);
		await user.reads("count-behind", /^1/);
		await user.reads("count-risk", /^1/);
		await user.press(/3 open orders/);
		await user.lists("column-Cut", [3, 1, 2]);
		await user.reads("card-1", /Quantity 12[^]*At risk[^]*On hold: No steel[^]*Promised Fri/);
		await user.reads("card-2", /Promise missed/);
		await isColoured(user.card(2), "normal");

		await user.press("On hold 1");
		await user.press("Rush 1");
		await user.type("Search this board", "gate");
		await addressHas(user, "show", "hold,rush");
		await addressHas(user, "q", "gate");
		await user.page.reload();
		await user.lists("column-Cut", [3, 1]);
		assert.equal(await user.input("Search this board").inputValue(), "gate");
	},
);

story("a phone turns to the column with a search's match, and a reload stays there", async () => {
	const { owner, board, paint, addCard } = await openShop(server);
	await addCard({ title: "Gate" });
	await addCard({ title: "Golf B-XK 4471", stage_id: paint.id });

	const user = await open(owner, `boards/${board.id}`, { size: "phone" });
	await user.press("Search");
	await user.type("Search this board", "bxk4471");
	await addressHas(user, "stage", paint.id);
	await user.press("Search");
	await addressHas(user, "q", null);

	await user.page.reload();
	await isWhollyInView(user.card(2));
});

story("a card that is dragged to the edge scrolls a long board, which stays live", async () => {
	const { owner, addBoard } = await openShop(server);
	const stages = Array.from({ length: 12 }, (_, index) => ({ name: `Galvanising ${index + 1}` }));
	const board = await addBoard({ name: "Long", stages });
	const add = (stage) =>
		owner.call(`POST /boards/${board.id}/cards`, { title: "Gate", stage_id: stage.id });
	await add(board.stages[0]);

	const user = await open(owner, `boards/${board.id}`);
	await user.isLive();
	const last = user.byId("column-Galvanising 12");
	await user.card(1).hover();
	await user.page.mouse.down();
	await user.page.mouse.move(1_230, 400, { steps: 5 });
	await user.page.mouse.move(1_240, 400, { steps: 2 });
	await isWhollyInView(last);
	await user.page.mouse.move(1_200, 400, { steps: 3 });
	await user.page.mouse.up();
	await user.lists("column-Galvanising 12", [1]);

	await user.card(1).click();
	await user.card(1).and(user.page.locator("[aria-current=true]")).waitFor();
	await add(board.stages[11]);
	await user.lists("column-Galvanising 12", [1, 2]);
	await user.type("Search this board", "#2");
	await user.lists("column-Galvanising 12", [2]);
	await user.byId("order-pane").waitFor();
});

story("the / key leads to search, but not from the middle of a scanned address", async () => {
	const { owner, board, addCard } = await openShop(server);
	await addCard({ title: "Gate" });
	await addCard({ title: "Fence" });
	const user = await open(owner, `boards/${board.id}`);
	const hasFocus = () => user.input("Find an order").evaluate((box) => box.matches(":focus"));
	await user.card(1).waitFor();

	await user.page.keyboard.type("http://shop.test/app/q/");
	assert.equal(await hasFocus(), false);

	await user.page.reload();
	await user.card(1).waitFor();
	await user.page.keyboard.type("/fence");
	await addressHas(user, "q", "fence");
	await user.page.reload();
	await user.lists(null, [2]);
	assert.equal(await user.input("Find an order").inputValue(), "fence");
});

story("a column keeps its place through an order and Back, and through a reload", async () => {
	const { owner, board, addCard } = await openShop(server);
	for (let count = 0; count < 30; count++) await addCard();
	const user = await open(owner, `boards/${board.id}`, { size: "phone" });
	await user.card(1).hover();
	await user.page.mouse.wheel(0, 1_200);
	await user.isInView("#20");

	await user.card(20).click();
	await user.press("Back");
	await user.isInView("#20");
	await user.page.reload();
	await user.isInView("#20");
});
