import assert from "node:assert/strict";
import sharp from "sharp";
import { fileForm } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { dueIn } from "./support/steps.js";

const { server, open, story } = useStage();

const movesOf = async (person, card) =>
	(await person.list(`/cards/${card.id}/history`)).filter(({ kind }) => kind === "move").length;

story(
	"phone: finding a job, seeing its drawing, starting and handing on take at most 4 presses",
	async () => {
		const { owner, cut, weld, paint, addCard, hire } = await openShop(server);
		const an = await hire("An", { stages: [cut] });
		const card = await addCard({
			description: "Two leaves, 40 × 40",
			skipped_stage_ids: [weld.id],
		});
		const drawing = await sharp({
			create: { width: 800, height: 600, channels: 3, background: "white" },
		})
			.png()
			.toBuffer();
		await owner.call(
			`POST /cards/${card.id}/attachments`,
			fileForm("gate.png", drawing, "image/png"),
		);
		await owner.comment(card, "Hinges on the left");

		const user = await open(an, "boards", { size: "phone" });
		await user.page.evaluate(() => {
			window.presses = 0;
			addEventListener("click", () => window.presses++, { capture: true });
		});

		await user.page.getByTestId(/^(card|order)-1$/).click();
		await user.isInView("Two leaves, 40 × 40");
		await user.isInView("Hinges on the left");
		const picture = user.page.getByRole("button", { name: "gate.png" }).locator("img");
		await eventually(async () => assert.ok(await picture.evaluate((node) => node.naturalWidth)));

		await user.press("Start");
		await user.sees("Stop timer");
		await user.move("Move to Paint");
		await user.sees("#1 went to Paint");

		// The fourth is left for opening the drawing full screen.
		assert.equal(await user.page.evaluate(() => window.presses), 3);
		const history = await owner.list(`/cards/${card.id}/history`);
		assert.deepEqual([history[0].details.to_stage_id, history[1].details.to], [paint.id, an.id]);
		assert.equal((await owner.list(`/cards/${card.id}/time-logs`))[0].minutes, 1);
	},
);

story("a press on a button that a colleague has just relabelled moves nothing", async () => {
	const { owner, board, weld, paint, addCard, hire } = await openShop(server);
	const an = await hire("An", { stages: board.stages });
	const card = await addCard({ stage_id: weld.id });
	const user = await open(an, `cards/${card.id}`, { size: "phone" });
	await user.isLive();

	// The finger comes down as soon as the label has changed, however slow the machine is.
	const button = await user.page.getByRole("button", { name: /^Move to Paint/ }).elementHandle();
	await button.evaluate((node) => {
		const watcher = new MutationObserver(() => {
			if (!node.textContent.includes("Mark as done")) return;
			watcher.disconnect();
			node.click();
		});
		watcher.observe(node, { subtree: true, characterData: true, childList: true });
	});
	await owner.move(card, weld, paint);

	await user.page.getByRole("button", { name: "Mark as done" }).click({ trial: true });
	assert.equal(await movesOf(owner, card), 1);

	await user.move("Mark as done");
	await eventually(async () => assert.equal(await movesOf(owner, card), 2));
});

story("a picker acts on the order as it was when it opened", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const an = await hire("An");
	const card = await addCard();
	const user = await open(owner, `cards/${card.id}`, { size: "phone" });
	await user.isLive();

	await user.press("Move to another stage");
	await owner.move(card, cut, weld);
	await user.reads("standing", /Weld/);
	await user.press(/^Paint/);
	await user.sees("Someone else has just moved this order");
	assert.equal(await movesOf(owner, card), 1);

	await user.press("Change holder");
	await owner.edit(card, { holder_id: an.id });
	await user.reads("standing", /An/);
	await user.press(/Olga Owner/);
	await user.sees("Someone else changed this in the meantime");
	assert.equal((await owner.call(`GET /cards/${card.id}`)).holder_id, an.id);
});

story(
	"desk: a late order is held, postponed, moved and sent back, and its record says so",
	async () => {
		const { owner, cut, addCard } = await openShop(server);
		const card = await addCard({ description: "Two leaves", schedule: [dueIn(server, cut, -3)] });
		await owner.comment(card, "Hinges on the left");
		const user = await open(owner, `cards/${card.id}`);
		await user.isInView("Two leaves");
		await user.isInView("Hinges on the left");
		await user.sees("Thread 1");

		await user.press("Hold");
		await user.press("Waiting for material");
		await user.press("Lift hold");
		await user.press("Rush");
		await user.reads("standing", /Rush/);

		await user.press("Postpone");
		await user.press("Postpone");
		await user.reads("standing", /Due in/);
		await user.move("Move to Weld");
		await user.reads("step-Cut", /Missed/);

		const tick = user.byId("step-Cut").getByRole("img", { name: "Done" });
		await tick.waitFor();
		await user.press("Move back to Cut");
		await user.type("What needs doing again?", "2 mm short");
		await user.press("Move back");
		await user.sees("Rework: 2 mm short");
		await tick.waitFor({ state: "hidden" });

		await user.reads(
			"history",
			/Sent back from Weld to Cut: 2 mm short.*Cut → Weld.*Cut deadline.*rush.*Hold lifted.*Waiting for material.*Created/s,
		);
	},
);

story(
	"desk: a move, a hold and a new holder show before the server answers, and go back if it refuses",
	async () => {
		const { owner, board, cut, weld, addCard, hire } = await openShop(server);
		await hire("An");
		const card = await addCard();
		const user = await open(owner, `cards/${card.id}`);
		await user.lists(`column-${cut.name}`, [1]);
		await user.isLive();

		const waiting = [];
		await user.page.route(`${server.url}/cards/**`, (route) =>
			route.request().method() === "GET" ? route.continue() : waiting.push(route),
		);
		const letThrough = () => eventually(() => waiting.shift().continue());

		await user.press("Change holder");
		await user.press(/^An\b/);
		await user.reads("standing", /Saving….*An/s);
		await letThrough();
		await user.seesNo("Saving…");

		await user.press("Hold");
		await user.press("Outside work");
		await user.isInView("Lift hold");
		await user.reads("card-1", /On hold/);
		await letThrough();
		await user.seesNo("Saving…");

		await user.move("Move to Weld");
		await user.reads("standing", /^Weld.*Saving…/s);
		await user.lists(`column-${weld.name}`, [1]);

		await owner.editBoard(board, { archived: true });
		await letThrough();
		await user.reads("toast", /archived/);
		await user.reads("standing", /^Cut/);
		await user.lists(`column-${cut.name}`, [1]);
	},
);

story(
	"a plain order says nothing twice, and says what a forecast lacks once it is promised",
	async () => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard({ title: "Brakes", customer: "Example Farms" });
		const user = await open(owner, `cards/${card.id}`, { size: "phone" });
		await user.sees("Too little history for a forecast");
		await user.isLive();
		for (const words of ["Details", "No forecast yet"]) await user.seesNo(words);

		await owner.edit(card, { customer_phone: "555 0100", promised_at: "2040-01-02" });
		for (const words of ["555 0100", "No forecast yet"]) await user.sees(words);
	},
);
