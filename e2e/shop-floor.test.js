import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { comment, fromMenu, MORNING, openMenu } from "./support/steps.js";

const { server, open, story, atBothSizes } = useStage();

atBothSizes(
	"a timer survives closing the app, and hours are added and corrected",
	async (openAt) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		await (await openAt(owner, `cards/${card.id}?tab=time`)).press("Start timer");
		const user = await openAt(owner, "boards");
		await user.press("Timer on #1");
		await user.tab("Time");
		await user.press("Stop");
		await user.press("Add hours");
		await user.type("Hours", "soon");
		await user.press("Save");
		await user.sees("Enter up to 1000 hours");
		await user.type("Hours", "13");
		await user.press("Save");
		await user.sees("Over 12 h");
		await user.go("boards");
		await openMenu(user, "My hours");
		await user.reads("time-entry", /^13:00/);
		await fromMenu(user, "Change this entry", "Correct the time");
		await user.type("Hours", "1:30");
		await user.press("Save");
		await user.reads("time-entry", /^1:30 · #1 Gate/);
		await user.go(`cards/${card.id}?tab=time`);
		await user.reads("time-totals", /Cut\s+1:31/);

		await fromMenu(user, "Change this entry", "Correct the time");
		await user.press(/^Stage/);
		await user.press("Weld");
		await user.press("Save");
		await user.reads("time-totals", /Cut\s+0:01\s+Weld\s+1:30/);
		await fromMenu(user, "Change this entry", "Remove");
		await user.press("Remove");
		await user.reads("time-totals", /^Total\s+0:01/);
	},
);

atBothSizes(
	"a thread completes names, warns about outsiders, keeps bad text, is edited and paged",
	async (openAt) => {
		const { owner, addCard, hire } = await openShop(server);
		const card = await addCard();
		await hire("Đức Lê");
		for (let n = 1; n <= 55; n++) await owner.comment(card, `Note ${n}.`);
		const user = await openAt(owner, `cards/${card.id}?tab=thread`);
		await user.isInView("Note 55.");

		await comment(user, "x".repeat(10_001));
		await user.sees("Use at most 10000 characters");
		assert.equal((await user.input("Write a comment").inputValue()).length, 10_001);
		await user.type("Write a comment", "<b>Hi</b> @DU");
		await user.press("Đức Lê @duc");
		await user.sees("Đức Lê cannot see this order");
		await user.press("Send");
		await user.isInView("<b>Hi</b> @duc");
		await user
			.byId("bubble")
			.filter({ hasText: "<b>Hi</b>" })
			.getByRole("button", { name: "Change this comment" })
			.click();
		await user.page.getByRole("menuitem", { name: "Edit comment" }).click();
		await user.type("Comment", "Rewritten");
		await user.press("Save");
		await user.sees(/· edited/);
		await owner.comment(card, "From elsewhere");
		await user.isInView("From elsewhere");

		await user.press("Show earlier");
		await user.seesNo("Show earlier");
	},
);

atBothSizes("a private message arrives live, is counted, and is marked read", async (openAt) => {
	const { owner, path, hire } = await openShop(server);
	const anAccount = await hire("An");
	const [olga, an] = [await openAt(owner, "messages"), await openAt(anAccount, "boards")];
	await olga.press("New message");
	await olga.press(/^An\b/);
	await olga.type("Write a message", "Lunch?");
	await olga.press("Send");
	await an.tab("Messages, 1 unread");
	await an.press(/^Olga Owner\s*Lunch/);
	await olga.reads("bubble", /· Read/);
	const [thread] = await owner.list(`${path}/threads`);
	await anAccount.call(`POST /threads/${thread.id}/messages`, {
		id: randomUUID(),
		body: "At noon",
	});
	await olga.sees("At noon");
});

story("Start after a Stop that has not got through starts a new timer", async () => {
	const { owner, addCard } = await openShop(server);
	const card = await addCard();
	const user = await open(owner, `cards/${card.id}?tab=time`, { size: "phone" });
	await user.press("Start timer");
	await user.byId("timer-bar").waitFor();
	await user.page.route("**/timer?*", (route) => route.abort());
	await user.press("Stop");

	await user.press("Start timer");
	await user.sees("This needs a connection");
	await user.page.unrouteAll();
	await user.press("Start timer");

	await user.byId("timer-bar").waitFor();
	assert.doesNotMatch(await user.stored(), /outbox/);
	const entries = await owner.list(`/cards/${card.id}/time-logs`);
	assert.deepEqual(
		entries.map((entry) => entry.ended_at === null),
		[true, false],
	);
});

story(
	"yesterday's hours are added from My hours after handing on, with no connection",
	async () => {
		server.setTime(MORNING);
		const { owner, cut, weld, addCard, hire } = await openShop(server);
		const [card, an] = [await addCard(), await hire("An", { stages: [cut] })];
		await an.move(card, cut, weld);
		const user = await open(an, "my-hours", { size: "phone" });
		await eventually(async () => assert.match(await user.stored(), /handedOn/));
		await user.page.route(/\/(my-time-logs|handed-on|time-logs)/, (route) => route.abort());
		await user.page.reload();

		await user.press("Add hours");
		await user.press(/^#1\s*Cut/);
		await user.type("Hours", "2");
		await user.press(/^Day/);
		await user.press(/^10$|\b10 Mar/);
		await user.press("Save");
		await user.sees("2:00 · #1");

		await user.page.unrouteAll();
		await user.reads("time-entry", /^2:00 · #1 · Cut\s+An · Mon 10 Mar/);
		assert.equal((await owner.list(`/cards/${card.id}/time-logs`))[0].stage_id, cut.id);
	},
);

story(
	"Enter sends a complete @name as it is, and ends a composed letter without sending",
	async () => {
		const { owner, cut, addCard, hire } = await openShop(server);
		await hire("Anna", { stages: [cut] });
		const [an, card] = [await hire("An", { stages: [cut] }), await addCard()];
		const user = await open(owner, `cards/${card.id}?tab=thread`);
		const composer = user.input("Write a comment");

		await composer.fill("See www.example.com/a_(b), not plate.zip @an");
		await composer.dispatchEvent("keydown", { key: "Enter", keyCode: 229 });
		await composer.fill(`${await composer.inputValue()}n`);
		await composer.press("Enter");
		await composer.pressSequentially("@an\n");

		await user.reads("bubble", /^See www.example.com\/a_\(b\), not plate.zip @anna @an\n/);
		const links = await user
			.byId("bubble")
			.getByRole("link")
			.evaluateAll((nodes) => nodes.map(({ href }) => href));
		assert.deepEqual(links, ["https://www.example.com/a_(b)"]);

		const mentions = async () =>
			(await an.list("/notices")).filter(({ kind }) => kind === "mention");
		await eventually(async () =>
			assert.deepEqual(
				(await mentions()).map(({ read }) => read),
				[false],
			),
		);
		const reader = await open(an, `cards/${card.id}?tab=thread`, { size: "phone" });
		await reader.isLive();
		await owner.comment(card, "And today, @an");
		await eventually(async () =>
			assert.deepEqual(
				(await mentions()).map(({ read }) => read),
				[true, true],
			),
		);
		assert.equal(await reader.page.getByText("mentioned you").count(), 0);

		await fromMenu(user, "Change this comment", "Remove");
		await user.press("Remove");
		await reader.seesNo("plate.zip");
	},
);
