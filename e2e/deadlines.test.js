import assert from "node:assert/strict";
import { DAY, HOUR, MINUTE } from "../rules/time.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { isColoured } from "./support/page.js";
import { useStage } from "./support/stage.js";
import { dueIn, MORNING, setDeadline } from "./support/steps.js";

process.env.TZ = "America/Los_Angeles";
const { server, open, story, atBothSizes } = useStage();

story(
	"untouched and offline, a card turns amber and then red, on a device that is 3 hours wrong in a third zone",
	async () => {
		server.setTime(MORNING);
		const { owner, board, cut, addCard } = await openShop(server, { zone: "Asia/Kathmandu" });
		await addCard({ schedule: [dueIn(server, cut, 25)] });
		const prepare = (page) => page.clock.install({ time: server.now() - 3 * HOUR });
		const user = await open(owner, `boards/${board.id}`, {
			prepare,
			timezoneId: "Australia/Sydney",
		});
		await user.reads("card-1", /Wed 14:45 UTC\+05:45/);
		await user.context.setOffline(true);

		for (const [passes, colour] of [
			[58 * MINUTE, "normal"],
			[2 * MINUTE, "amber"],
			[DAY - 2 * MINUTE, "amber"],
			[2 * MINUTE + 1_000, "red"],
		]) {
			await user.page.clock.fastForward(passes);
			await isColoured(user.card(1), colour);
		}
		await user.page.getByRole("img", { name: "1 late" }).waitFor();
	},
);

story("a device's clock is put right with a board open, and no colour changes", async () => {
	server.setTime(MORNING);
	const { owner, board, cut, addCard } = await openShop(server);
	await addCard({ schedule: [dueIn(server, cut, -0.5)] });
	await addCard({ schedule: [dueIn(server, cut, 0.5)] });
	const prepare = (page) => page.clock.install({ time: server.now() + HOUR });
	const user = await open(owner, `boards/${board.id}`, { prepare });
	await user.isLive();

	async function setDeviceClock(error) {
		await user.page.clock.setSystemTime(server.now() + error);
		await user.page.clock.runFor(11_000);
		await isColoured(user.card(1), "red");
		await isColoured(user.card(2), "amber");
	}
	await setDeviceClock(0);
	await setDeviceClock(3 * HOUR);
	await user.context.setOffline(true);
	await setDeviceClock(-HOUR);
	await setDeviceClock(0);
});

story(
	"offline, a board that was opened, My jobs, Workload and the Inbox draw from the device",
	async () => {
		const { an, board } = await shopWithEveryColour();
		const user = await open(an, `boards/${board.id}`);
		await user.isLive();
		await eventually(async () => assert.match(await user.stored(), /board-lists/));
		await eventually(async () => assert.match(await user.stored(), /cache\/notices/));
		await user.page.route(/\/(me|boards|workshops|notices)\b/, (route) =>
			route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
		);

		await user.page.reload();
		await user.lists("column-Cut", [4, 3, 2, 1]);
		await user.go("inbox");
		await user.byId("notice-stage_change").first().waitFor();
		await user.go("jobs");
		await user.lists(null, [4, 2]);
		await user.go("workload");
		await user.reads("load-Cut", /4$/);
	},
);

story(
	"on the real clock a card turns red by itself, and joins the late filter and the Boards tab's count",
	async () => {
		const { owner, board, cut, addCard } = await openShop(server);
		const [user, list] = [await open(owner, `boards/${board.id}`), await open(owner, "boards")];
		await Promise.all([user.isLive(), list.isLive()]);
		await user.press("Late");
		await addCard({ schedule: [dueIn(server, cut, 3 / 3600)] });
		await isColoured(user.card(1), "red");
		await list.sees("1 late");
	},
);

async function shopWithEveryColour() {
	server.setTime(MORNING);
	const shop = await openShop(server);
	const { cut, weld, paint, addCard } = shop;
	const an = await shop.hire("An", { stages: [cut] });
	await addCard({ title: "Undated" });
	await addCard({ title: "Far", schedule: [dueIn(server, cut, 72, an), dueIn(server, paint, -2)] });
	await addCard({ title: "Soon", schedule: [dueIn(server, cut, 5)] });
	await addCard({ title: "Late", schedule: [dueIn(server, cut, -2, an)] });
	await addCard({ title: "Elsewhere", stage_id: weld.id, schedule: [dueIn(server, weld, 30)] });
	return { ...shop, an };
}

atBothSizes(
	"a column sorts by deadline, filters agree with the colours, and a later stage stays neutral",
	async (openAt, size) => {
		const { owner, an, board } = await shopWithEveryColour();
		const user = await openAt(an, `boards/${board.id}`);
		await user.lists("column-Cut", [4, 3, 2, 1]);
		await user.reads("card-2", /Paint was due 2 h ago/);
		await isColoured(user.card(2), "normal");
		if (size === "phone") await user.press("Filter");
		for (const [filter, numbers] of [
			["Mine", [4, 2]],
			["Due soon 1", [3]],
			["Late 1", [4]],
			["Behind 1", [2]],
		]) {
			await user.press(filter);
			await user.lists("column-Cut", numbers);
			await user.press(filter);
		}
		if (size === "phone") await user.press("Search");
		await user.type("Search this board", "UNDÁTED");
		await user.lists("column-Cut", [1]);
		await (
			await openAt(owner, "boards")
		).page
			.getByRole("button", { name: /5 open orders\s*1 late\s*1 due soon\s*1 behind/ })
			.waitFor();
	},
);

atBothSizes(
	"the workload shows bars and what is due, and a worker's home has their jobs, then those of nobody",
	async (openAt) => {
		const { owner, an } = await shopWithEveryColour();
		const user = await openAt(owner, "workload");
		await user.page
			.getByRole("button", { name: /^Cut\s*1 late\s*1 due soon\s*1 behind\s*4/ })
			.waitFor();
		await user.tab("Deadlines");
		for (const heading of ["Late (1)", "Behind (1)", "Due today (1)", "Due tomorrow (1)"])
			await user.sees(heading);
		await user.tab("People");
		await user.byId("load-Nobody").click();
		await user.lists(null, [3, 5, 1]);

		const worker = await openAt(an, "boards");
		await worker.lists(null, [4, 2, 3, 1]);
	},
);

atBothSizes(
	"deadlines are picked on the workshop's clock, postponed together, and judged",
	async (openAt) => {
		server.setTime("2031-03-28T08:00:00Z");
		const { owner, cut, weld, addCard } = await openShop(server);
		const card = await addCard({ schedule: [dueIn(server, cut, -1), dueIn(server, weld, 6)] });
		const deadlines = async (id = card.id) =>
			(await owner.call(`GET /cards/${id}`)).schedule.map((step) => step.due_at.slice(5, 16));
		const user = await openAt(owner, `cards/${card.id}/edit`, { timezoneId: "America/New_York" });

		await setDeadline(user, "Paint", "Today", "10:00");
		await user.sees("This is before an earlier stage's deadline");
		await setDeadline(user, "Paint", "Next working day");
		await user.press("Save order");
		await user.card(1).click();
		assert.deepEqual(await deadlines(), ["03-28T07:00", "03-28T14:00", "03-31T08:00"]);

		await user.move("Move to Weld");
		await user.reads("step-Cut", /Missed/);
		await user.press("Postpone");
		await user.type("How many", "1");
		await user.press("Postpone");
		await user.reads("step-Weld", /Mon 31 Mar, 15:00 CEST/);
		assert.deepEqual(await deadlines(), ["03-28T07:00", "03-31T13:00", "04-01T08:00"]);
		await user.move("Move to Paint");
		await user.reads("step-Weld", /Met/);
	},
);
