import assert from "node:assert/strict";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story, atBothSizes } = useStage();
const stageNames = async ({ owner, board }) =>
	(await owner.call(`GET /boards/${board.id}`)).stages.map(({ name }) => name);

atBothSizes(
	"the editor offers starting sets, marks bad input beside it, and asks before losing text",
	async (openAt) => {
		const { owner, path } = await openShop(server);
		const user = await openAt(owner, "new-board");
		await user.press("Car repair");
		await user.type("Stage 2", " REPAIR");
		await user.press("Add a field");
		await user.press("Save board");
		await user.sees("This name is already in the list");
		await user.sees("This is required");
		await user.press("Back");
		await user.press("Keep editing");

		await user.type("Stage 2", "Estimate");
		await user.type("Field 4", "Fuel");
		await user.press(/^Type of Fuel/);
		await user.press("Choice");
		await user.type("Options, one a line", "Petrol\n\n Diesel ");
		await user.press("Fuel: Required");
		await user.page.getByRole("button", { name: "Move Estimate up" }).press("Enter");
		await user.page.locator("[aria-label='Move Estimate up']:focus").waitFor();
		await user.press("Woodwork");
		await user.press("Keep mine");
		await user.press(/^Default assignees of Estimate/);
		await user.tick("Olga Owner");
		await user.press("Done");
		await user.press("Save board");
		await user.byId("column-Estimate").waitFor();

		const { name, stages, fields } = (await owner.list(`${path}/boards`))[1];
		assert.deepEqual(
			[name, stages[0].name, stages[0].usual_hours, stages[0].assignee_ids],
			["Car repair", "Estimate", 2, [owner.id]],
		);
		assert.deepEqual([fields[3].options, fields[3].required], [["Petrol", "Diesel"], true]);
	},
);

story(
	"stages are dragged into order, and a colleague's save meanwhile loses nobody's work",
	async () => {
		const shop = await openShop(server);
		await shop.addCard();
		const user = await open(shop.owner, `boards/${shop.board.id}/edit`);
		await user.press("Delete Cut");
		await user.sees("Cut cannot be deleted while it holds open orders (1)");

		const [from, to] = [
			await user.byId("drag-Paint").boundingBox(),
			await user.byId("drag-Cut").boundingBox(),
		];
		await user.page.mouse.move(from.x + 20, from.y + 20);
		await user.page.mouse.down();
		await user.page.mouse.move(to.x + 20, to.y + 20, { steps: 12 });
		await user.page.mouse.up();
		await user.type("Board name", "Mine");
		await shop.owner.editBoard(shop.board, { stages: [...shop.board.stages, { name: "Deliver" }] });
		await user.press("Save board");
		await user.sees("Stages: Cut → Weld → Paint → Deliver");
		assert.equal(await user.input("Board name").inputValue(), "Mine");
		await user.press("Save board");
		await user.sees("would pass by a stage they have yet to do: 1");
		await user.press("Save anyway");
		await user.card(1).waitFor();
		assert.deepEqual(await stageNames(shop), ["Paint", "Cut", "Weld", "Deliver"]);
	},
);

story(
	"a change of type names the orders and can be undone, and archiving keeps the edits",
	async () => {
		const { owner, board, addCard } = await openShop(server, {
			fields: [{ label: "Size", type: "text" }],
		});
		const card = await addCard({ values: { [board.fields[0].id]: "00742" } });
		const size = async () => (await owner.call(`GET /cards/${card.id}`)).values[board.fields[0].id];
		await owner.editBoard(board, { fields: [] });
		const user = await open(owner, `boards/${board.id}/edit`);
		await user.press("Restore Size");
		await user.press(/^Type of Size/);
		await user.press("Number");
		await user.press("Save board");
		await user.sees(/The new type of Size.*\s+#1\s+00742 → 742/);
		await user.press("Save anyway");
		await user.press("Edit board");
		assert.equal(await size(), 742);

		await user.press("Restore Size");
		await user.press("Archive board");
		await user.press("Save and archive");
		await user.sees("Archived boards");
		assert.equal(await size(), "00742");
		await user.press(/^Orders/);
		await user.press("Edit board");
		await user.press("Unarchive");
		await user.press("New order");
		await user.input("Title").waitFor();
	},
);

atBothSizes(
	"an order's form reads numbers as the device writes them, and asks for a required file afterwards",
	async (openAt) => {
		const fields = [
			{ label: "Length", type: "number", required: true },
			{ label: "Drawing", type: "file", required: true },
		];
		const { owner, board } = await openShop(server, { fields });
		const user = await openAt(owner, `boards/${board.id}/new-order`, { locale: "de-DE" });
		await user.type("Title", "<b>Gate</b>");
		await user.type("Length (required)", "1.234");
		await user.press("Save order");
		await user.sees("This reads two ways");
		await user.type("Length (required)", "1,234");
		await user.press("Save order");
		await user.sees("#1 <b>Gate</b>");
		await user.pick(() => user.press("Pick a file"), {
			name: "Bản vẽ.pdf",
			mimeType: "application/pdf",
			buffer: Buffer.from("%PDF"),
		});
		await user.sees("Replace the file");
		const { cards } = await owner.call(`GET /boards/${board.id}`);
		assert.equal((await owner.call(`GET /cards/${cards[0].id}`)).values[board.fields[0].id], 1.234);
	},
);

atBothSizes(
	"a colleague's change never wipes a half-typed order, and a stale save says what changed",
	async (openAt) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const user = await openAt(owner, `cards/${card.id}/edit`);
		await user.type("Title", "Half-typed");
		await owner.edit(card, { title: "Theirs", customer: "Müller" });
		await user.press("Save order");
		await user.sees(/Title: Theirs\s+Customer: Müller/);
		assert.deepEqual(
			[await user.input("Title").inputValue(), await user.input("Customer").inputValue()],
			["Half-typed", "Müller"],
		);
		await user.press("Save order");
		await user.reads("card-1", /Half-typed[^]*Müller/);
	},
);

atBothSizes(
	"a save shows at once, and its form comes back if it does not arrive",
	async (openAt) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const user = await openAt(owner, `cards/${card.id}/edit`);

		let drop;
		const isDropped = new Promise((resolve) => (drop = resolve));
		await user.page.route(`**/cards/${card.id}`, (route) =>
			route.request().method() === "PATCH" ? isDropped.then(() => route.abort()) : route.continue(),
		);

		await user.type("Title", "Wider gate");
		await user.press("Save order");
		await user.reads("card-1", /Wider gate/);
		assert.equal(await user.card(1).getAttribute("aria-busy"), "true");

		drop();
		await user.sees("This needs a connection");
		assert.equal(await user.input("Title").inputValue(), "Wider gate");

		await user.page.unrouteAll();
		await user.press("Save order");
		await eventually(async () =>
			assert.equal((await owner.call(`GET /cards/${card.id}`)).title, "Wider gate"),
		);
	},
);

story("on a desktop a card is dragged to another stage, and opened by keyboard", async () => {
	const { owner, board, addCard } = await openShop(server);
	await addCard();
	const user = await open(owner, `boards/${board.id}`);
	await user.card(1).dragTo(user.byId("column-Paint"));
	await user.reads("column-Paint", /#1 Gate/);
	await user.press("Undo");
	await user.reads("column-Cut", /#1 Gate/);
	await user.card(1).focus();
	await user.page.keyboard.press("Enter");
	await user.sees("Undone, back to Cut");
});

atBothSizes(
	"a double tap moves once; a card goes anywhere, changes holder, is cancelled and reopened",
	async (openAt) => {
		const { owner, addCard, hire } = await openShop(server);
		await hire("An");
		const user = await openAt(owner, `cards/${(await addCard()).id}`);
		await user.page.getByRole("button", { name: /^Move to Weld/ }).dblclick({ delay: 40 });
		await user.reads("standing", /^Weld/);
		await user.move("Move back to Cut");
		await user.press("Move back");
		await user.reads("standing", /^Cut/);
		await user.press("Move to another stage");
		await user.press(/^Paint/);
		await user.reads("standing", /^Paint/);
		await user.press("Change holder");
		await user.press(/^An\b/);
		await user.reads("standing", /\bAn\b/);
		await user.press("Dismiss");
		await user.press("Add note");
		await user.type("Status note", "Ready on Friday");
		await user.press("Save");
		await user.sees(/is at Paint, step 3 of 3.\s+Ready on Friday/);
		await user.press("Cancel order");
		await user.press("Cancel the order");
		await user.press("Reopen");
		await user.press("Weld");
		await user.sees("Reopened into Weld");
		assert.equal(await user.page.getByText("Weld → Paint").count(), 0);
	},
);

atBothSizes("a worker can undo a move that took the card out of their sight", async (openAt) => {
	const { board, cut, addCard, hire } = await openShop(server);
	await addCard();
	const user = await openAt(await hire("An", { stages: [cut] }), `boards/${board.id}`);
	await user.card(1).click();
	await user.move("Move to Weld");
	await user.sees("No orders");
	await user.byId("toast").getByRole("button", { name: "Dismiss" }).click();
	await user.press("Undo");
	await user.card(1).click();
	await user.reads("standing", /^Cut/);
});

story("a repeat keeps what was typed when its original leaves the user's sight", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const [card, an] = [await addCard(), await hire("An", { stages: [cut] })];
	const user = await open(an, `cards/${card.id}`);
	await user.isLive();
	await user.press("Repeat order");
	await user.type("Customer", "Example Farms");

	await owner.move(card, cut, weld);
	await eventually(async () => assert.doesNotMatch(await user.stored(), /cache\/cards\//));
	await user.press("Save order");
	await user.reads("card-2", /Example Farms/);
});
