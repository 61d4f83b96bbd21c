import assert from "node:assert/strict";
import { TOTP } from "otpauth";
import { backUpDueWorkshops } from "../server/backups/schedule.js";
import { COMMANDS } from "../server/operator/commands.js";
import { PASSWORD } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { personAt } from "./support/page.js";
import { useStage } from "./support/stage.js";
import { dueIn, MORNING, signIn } from "./support/steps.js";

const { server, open, story, atBothSizes } = useStage();

atBothSizes("two-factor is set up, asked for at sign-in, and turned off", async (openAt) => {
	server.setTime(MORNING);
	const { owner } = await openShop(server);
	const user = await openAt(owner, "settings");
	await user.press(/^Two-factor sign-in/);
	await user.press("Set it up");
	const secret = (await user.byId("totp-secret").innerText()).replaceAll(" ", "");
	await user.type("Verification code", new TOTP({ secret }).generate({ timestamp: server.now() }));
	await user.press("Turn on");
	const [recoveryCode] = (await user.byId("recovery-codes").innerText()).split("\n");
	await user.press("Back");
	await user.sees("Leave without your recovery codes?");
	await user.press("Stay");

	const other = await openAt(null, "settings/two-factor");
	await signIn(other, owner, PASSWORD);
	await other.type("Code", "000000");
	await other.press("Verify");
	await other.sees("That code is wrong");
	await other.type("Code", recoveryCode);
	await other.press("Verify");
	await other.press("Turn off");
	await other.type("Current password", PASSWORD);
	await other.press("Turn off");
	await other.sees("Two-factor sign-in is off");
});

story("profile, notifications, workshop, theme and language are changed in Settings", async () => {
	server.setTime(MORNING);
	const { owner, board, cut, addCard } = await openShop(server);
	await backUpDueWorkshops(server.services);
	const user = await open(owner, "settings");
	for (const [label, value] of [
		["Your name", "Olga Nowak"],
		["Handle", "@Boss"],
		["Workshop name", "Nowak Metal"],
	]) {
		await user.press(new RegExp(`^${label}`));
		await user.type(label, value);
		await user.press("Save");
		await user.page
			.getByRole("button", { name: new RegExp(`^${label}\\s*${value}`, "i") })
			.waitFor();
	}
	await user.press(/^Time zone/);
	await user.type("Search", "hanoi");
	await user.press(/^Asia\/Ho Chi Minh\s*Tue 15:00 · Vietnam/);
	await user.sees("one that reads Tue 09:00 will read Tue 15:00");
	await user.press("Change time zone");
	await user.sees(/Tue 11 Mar, 15:00 UTC\+07:00/);
	await user.page.getByRole("switch", { name: "6 hours before a deadline" }).click();
	await user.page
		.getByRole("switch", { name: "6 hours before a deadline", checked: false })
		.waitFor();
	await addCard({ schedule: [dueIn(server, cut, 2)] });
	await user.page.getByRole("tab", { name: "Inbox, 1 unread" }).waitFor();
	assert.equal(await user.byId("toast").count(), 0);

	await user.choose("Light");
	await user.choose("Tiếng Việt");
	await user.sees("Cài đặt");
	await user.go(`boards/${board.id}`);
	await user.reads("card-1", /Còn 1 giờ/);
	assert.equal(await user.page.evaluate(() => document.documentElement.style.colorScheme), "light");
});

story(
	"a new password, set in Settings or by the operator's link, signs other devices out",
	async () => {
		const { owner } = await openShop(server);
		const [elsewhere, user] = [await open(owner, "boards"), await open(null, "settings")];
		await elsewhere.isLive();
		await signIn(user, owner, PASSWORD);
		await user.press(/^Change password/);
		await user.type("Current password", PASSWORD);
		await user.type("New password", "the second one");
		await user.press("Save");
		await elsewhere.input("Email").waitFor();

		await elsewhere.go((await COMMANDS.resetPassword(server.services, owner)).split("/app/")[1]);
		await elsewhere.sees(owner.email);
		await elsewhere.type("New password", "the third one");
		await elsewhere.press("Save");
		await signIn(elsewhere, owner, "the third one");
		await elsewhere.sees("New board");
		await user.input("Email").waitFor();
	},
);

story("the calendar takes hours as people type them, and a run of closed days", async () => {
	server.setTime(MORNING);
	const { owner, path } = await openShop(server);
	const user = await open(owner, "settings");

	await user.press(/^Working hours/);
	await user.press("Sat");
	await user.type("Opens", "7.30");
	await user.type("Closes", "4 pm");
	await user.press("Save");
	await user.sees("Mon, Tue, Wed, Thu, Fri, Sat · 07:30–16:00");

	await user.press(/^Add closed days/);
	for (const [end, day] of [
		[/^First day/, /\b20\b/],
		[/^Last day/, /\b21\b/],
	]) {
		await user.press(end);
		await user.press(day);
	}
	await user.press("Save");
	await user.sees("Thu 20 Mar 2031 – Fri 21 Mar 2031");
	assert.deepEqual((await owner.call(`GET ${path}`)).calendar.closed_days, [
		"2031-03-20",
		"2031-03-21",
	]);

	await user.press(/^Remove: Thu 20/);
	await user.seesNo("Thu 20 Mar 2031");
});

story("signing out offline reaches another tab at once, and the server when it can", async () => {
	const { owner } = await openShop(server);
	const user = await open(owner, "settings");
	const otherTab = personAt(await user.context.newPage(), server.url);
	await otherTab.go("boards");
	await otherTab.isLive();

	const isApi = ({ pathname }) => !pathname.startsWith("/app/");
	await user.context.route(isApi, (route) => route.abort());
	await user.press("Sign out");
	await otherTab.input("Email").waitFor();
	await owner.call("GET /me");

	await user.context.unroute(isApi);
	await user.page.evaluate(() => dispatchEvent(new Event("online")));
	await eventually(() => owner.refused("401 unauthenticated signed_out", "GET /me"));
});
