import assert from "node:assert/strict";
import { PASSWORD } from "../server/tests/support/client.js";
import { openShop } from "../server/tests/support/shop.js";
import { isColoured } from "./support/page.js";
import { useStage } from "./support/stage.js";
import { fromBoard, MORNING, openMenu, setDeadline, signIn, signUp } from "./support/steps.js";

const { server, atBothSizes, story, open: openOnDesktop } = useStage();

atBothSizes(
	"from nothing to a finished order over plain HTTP, followed live and kept over a restart",
	async (open, size) => {
		server.setTime(MORNING);
		const email = `first-${size}@example.com`;
		const user = await open(null, "", { plainHttp: true });
		await user.press("Create an account");
		await signUp(user, "Marta", email, "short");
		await user.sees("Use at least 8 characters");
		await user.type("Password", PASSWORD);
		await user.press("Sign up");
		assert.equal(await user.page.evaluate(() => isSecureContext), false);

		await user.type("Workshop name", "Keller Metal");
		await user.press("Create workshop");
		await user.press("New board");
		await user.type("Board name", "Fabrication");
		for (const [index, stage] of ["Cut", "Weld", "Paint"].entries()) {
			if (index > 0) await user.press("Add a stage");
			await user.type(`Stage ${index + 1}`, stage);
		}
		await user.press("Save board");

		for (const [title, day] of [
			["Railing", "Tomorrow"],
			["Gate", "Today"],
		]) {
			await user.press("New order");
			await user.type("Title", title);
			await setDeadline(user, "Cut", day);
			await user.page.getByRole("button", { name: "Save order" }).dblclick();
			await user.sees(/was added/);
		}
		await user.lists("column-Cut", [2, 1]);
		await user.reads("card-2", /Gate[^]*Due in [78] h/);
		await isColoured(user.card(2), "amber");

		const follower = await open(null, user.page.url().split("/app/")[1], { size: "desktop" });
		await signIn(follower, { email: email.toUpperCase() }, PASSWORD);
		await user.card(2).click();
		for (const stage of ["Weld", "Paint"]) {
			await user.move(`Move to ${stage}`);
			await follower.reads(`column-${stage}`, /#2 Gate/);
		}
		await user.move("Mark as done");
		await follower.card(2).waitFor({ state: "hidden" });

		await server.restart();
		await user.page.reload();
		await user.sees("Done after Paint");
		await user.press("Back");
		await user.card(1).click();
		await user.move("Move to Weld");
		await follower.reads("column-Weld", /#1 Railing/);
		await fromBoard(follower, "Finished orders");
		await follower.reads("order-2", /Done[^]*Gate|Gate[^]*Done/);
		assert.equal(await follower.card(3).count(), 0);
	},
);

atBothSizes("addresses, back, forward and reload lead where they should", async (open, size) => {
	const { owner, board, addCard } = await openShop(server);
	const card = await addCard({ title: "Cổng sắt", customer: "Müller" });
	const user = await open(owner, "", { plainHttp: true });
	const isAt = (path) => user.page.waitForURL(`**/app/${path}`);

	await user.press(/^Orders/);
	await isAt(`boards/${board.id}`);
	await user.card(1).click();
	await isAt(`cards/${card.id}`);
	await user.page.goBack();
	await user.card(1).waitFor();
	await user.page.goForward();
	await user.byId("standing").waitFor();
	await user.page.goBack();
	await user.tab("Inbox");
	await isAt("inbox");
	await user.page.goBack();
	await isAt(`boards/${board.id}`);
	await user.page.reload();
	await user.press("Back");
	if (size === "phone") await user.press("Find an order");
	await user.type("Find an order", "zz");
	await user.sees("Nothing matches");
	await user.type("Find an order", "CONG muller");
	await user.byId("order-1").click();
	await isAt(`cards/${card.id}`);
	await user.go(`q/${"A".repeat(22)}`);
	await user.sees("Code not recognised");
	await user.go(`q/${card.qr_token}`);
	await isAt(`cards/${card.id}`);
});

story(
	"one account in two workshops picks between them, and a link opens the right one",
	async () => {
		const [first, second] = [
			await openShop(server, { name: "First" }),
			await openShop(server, { name: "Second" }),
		];
		const { token } = await second.invite(first.owner.email, { role: "admin" });
		await second.addCard({ title: "In the second" });
		const user = await openOnDesktop(first.owner, "boards");
		await openMenu(user, "Workshops");
		await user.type("Invite link", `Join us: https://elsewhere.example/app/invite/${token} `);
		await user.press("Open the invite");
		await user.press("Join the workshop");
		await user.sees("1 open order");

		await openMenu(user, "Settings");
		await user.press("Sign out");
		await signIn(user, first.owner, PASSWORD);
		await user.press(/^First/);
		await user.sees("0 open orders");
		await user.go(`boards/${second.board.id}`);
		await user.reads("card-1", /In the second/);
		assert.match(await user.page.getByRole("banner").innerText(), /^Second/);
	},
);
