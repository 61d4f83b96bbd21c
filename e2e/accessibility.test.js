import assert from "node:assert/strict";
import axe from "axe-core";
import { openBusyShop } from "../server/tests/support/busy-shop.js";
import { useStage } from "./support/stage.js";
import { dueIn } from "./support/steps.js";

const { server, open, story } = useStage();

/** Each screen's address, something that shows once it has loaded, and a dialog to open on it. */
const screensOf = ({ board, card, thread, an, pending }) => [
	["boards", /open orders/],
	[`boards/${board.id}`, /Due in/],
	[`boards/${board.id}/edit`, "Custom fields", /^Default assignees/],
	[`boards/${board.id}/new-order`, "Stages and deadlines", /^Promised for/],
	[`boards/${board.id}/finished`, "No finished orders"],
	[`cards/${card.id}`, "History", "Change holder"],
	[`cards/${card.id}?tab=thread`, "remark"],
	[`cards/${card.id}?tab=files`, ".pdf"],
	[`cards/${card.id}?tab=time`, "Total", "Add hours"],
	[`cards/${card.id}/edit`, "Stages and deadlines"],
	[`cards/${card.id}/label`, "Print"],
	["search", /Due in/],
	["orders", /Müller/],
	["workload", "Paint"],
	["workload?tab=week", "Paint"],
	["workload?tab=people", "Ada"],
	["jobs", /Due in/],
	["scan", "Order or job number"],
	["messages", "Private word"],
	[`messages/${thread.id}`, "Private word"],
	["inbox", /mentioned/],
	["menu", "Settings"],
	["my-hours", "No time logged"],
	["unsent", "Everything has been sent"],
	["report", /No order was finished/],
	["new-worker", "4 to 8 digits"],
	["plan", "Purchase history"],
	["team", "Pending invites"],
	[`team/${an.membership.id}`, "All stages"],
	["new-invite", "All stages"],
	[`boards/${board.id}/import`, "Choose a file"],
	["export", /will be exported/, /^Board/],
	["settings", "Last good backup"],
	["settings/two-factor", "Set it up"],
	["workshops", "Were you invited?"],
	[`invite/${pending.token}`, "This invite is for"],
];

async function faultsOn({ page }) {
	await page.evaluate(axe.source);
	const { violations } = await page.evaluate(() =>
		globalThis.axe.run({ resultTypes: ["violations"] }),
	);
	const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
	const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
	return [
		...serious.map(
			({ id, nodes }) =>
				`${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
		),
		...(overflows ? ["wider than the screen"] : []),
	];
}

for (const [size, colorScheme, textSize] of [
	["phone", "dark", "normal"],
	["phone", "light", "large"],
	["desktop", "light", "normal"],
]) {
	story(
		`axe finds nothing serious on any screen: ${size}, ${colorScheme}, ${textSize} text`,
		async () => {
			const shop = await openBusyShop(server);
			for (const hours of [5, 50])
				await shop.addCard({
					customer: "Müller",
					schedule: [dueIn(server, shop.cut, hours, shop.admin)],
				});
			const device = { size, colorScheme, preferences: { textSize } };
			const faults = [];

			async function inspect(user, [path, loaded, dialog]) {
				await user.go(path);
				await user.sees(loaded);
				faults.push(...(await faultsOn(user)).map((fault) => `${path} ${fault}`));
				if (!dialog) return;
				await user.press(dialog);
				faults.push(...(await faultsOn(user)).map((fault) => `${path} (dialog) ${fault}`));
			}

			const [admin, visitor] = [await open(shop.admin, "", device), await open(null, "", device)];
			for (const screen of screensOf(shop)) await inspect(admin, screen);
			for (const screen of [
				["sign-in", "Password"],
				["sign-up", "Your name"],
				["reset/token", /was used or has expired/],
			])
				await inspect(visitor, screen);
			assert.deepEqual(faults, []);
		},
	);
}
