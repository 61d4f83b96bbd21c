import assert from "node:assert/strict";
import { DAY } from "../rules/time.js";
import { COMMANDS } from "../server/operator/commands.js";
import { PASSWORD, signUp as createAccount } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { MORNING, signUp } from "./support/steps.js";

const { server, open, story, atBothSizes } = useStage();

atBothSizes(
	"an invite link survives sign-up; access then changes on the open screen and in its cache",
	async (openAt, size) => {
		const { owner, addCard } = await openShop(server);
		await addCard({ title: "Classified" });
		const admin = await openAt(owner, "team");
		await admin.press("Invite someone");
		await admin.type("Email", ` Bao-${size}@Example.com`);
		await admin.press("Create invite link");
		const link = (await admin.byId("invite-link").innerText()).split("/app/")[1];
		await admin.press("Done");
		await admin.reads("meter-seats", /1\/3, 1 invited/);

		const bao = await openAt(null, link);
		await signUp(bao, "Bảo", null, PASSWORD);
		await bao.press("Join the workshop");
		await bao.sees("Ask Olga Owner to give you access");
		await (await openAt(null, link)).sees("This invite has already been used");

		async function toggle(stage) {
			await admin.press(/^Bảo/);
			await admin.tick(`Orders: ${stage}`);
			await admin.press("Save");
		}
		await toggle("All stages");
		await bao.press(/^Orders/);
		await bao.card(1).click();
		await eventually(async () => assert.match(await bao.stored(), /qr_token/));
		await toggle("Cut");
		await bao.sees("No access to this order");
		await bao.press("Back");
		await bao.byId("column-Cut").waitFor({ state: "hidden" });
		await eventually(async () => assert.doesNotMatch(await bao.stored(), /Classified/));

		await admin.press(/^Bảo/);
		await admin.press("Remove from the workshop");
		await admin.press("Remove");
		await bao.sees("Were you invited?");
		await bao.sees("You were removed from Test Works");
		await admin.reads("meter-seats", /1\/3$/);
	},
);

story(
	"an invite for another address, or an expired one, says which; a pending one is revoked",
	async () => {
		server.setTime(MORNING);
		const { owner, invite } = await openShop(server);
		const [wrong, lapsed] = [await invite("right@example.com"), await invite("late@example.com")];
		await (
			await open(await createAccount(server, "Other"), `invite/${wrong.token}`)
		).sees("This invite is for right@example.com");
		const admin = await open(owner, "team");
		await admin.page.getByRole("button", { name: "Revoke" }).last().click();
		await admin.seesNo("right@example.com");
		server.advance(7 * DAY);
		await (await open(null, `invite/${lapsed.token}`)).sees("This invite has expired");
	},
);

story(
	"removal hands the cards on, the owner hands over and leaves, and the new owner deletes the workshop",
	async () => {
		const { owner, cut, addCard, hire } = await openShop(server);
		const [ada, an] = [await hire("Ada", { role: "admin" }), await hire("An")];
		const card = await addCard({ schedule: [{ stage_id: cut.id, holder_id: an.id }] });
		const user = await open(owner, `team/${an.membership.id}`);
		await user.press("Remove from the workshop");
		await user.press(/^Who takes/);
		await user.press(/^Ada/);
		await user.press("Remove");
		await eventually(async () =>
			assert.equal((await owner.call(`GET /cards/${card.id}`)).holder_id, ada.id),
		);

		await user.go(`team/${ada.membership.id}`);
		await user.press("Hand over ownership");
		await user.press("Hand over");
		await user.sees("New board");
		await user.go("settings");
		await user.press("Leave workshop");
		await user.press("Leave");
		await user.sees("Were you invited?");

		const heir = await open(ada, "settings");
		await heir.press("Delete workshop");
		await heir.press("Delete for good");
		await heir.sees("This is required");
		await heir.type("Type the workshop's name", "Test Works");
		await heir.press("Delete for good");
		await heir.sees("Were you invited?");
	},
);

atBothSizes("buying at a limit returns the admin to what they were doing", async (openAt) => {
	const { owner, addBoard } = await openShop(server);
	await Promise.all([addBoard(), addBoard()]);
	const user = await openAt(owner, "boards");
	await user.press("New board");
	await user.press("See Pro plans");
	await user.press("Pro, 6 months");
	await user.press("Confirm purchase");
	await user.input("Board name").waitFor();
});

story(
	"ending soon, expired, at the ceiling and over a limit each say what to do, to admin and member",
	async () => {
		server.setTime(MORNING);
		const { owner, id, board, cut, addCard, addBoard, hire, buy } = await openShop(server);
		const an = await hire("An", { stages: [cut] });
		await Promise.all([addCard(), addBoard()]);
		const grant = (options) => COMMANDS.grantPlan(server.services, { workshop: id, ...options });

		server.advance(76 * DAY);
		const admin = await open(owner, "boards");
		await admin.sees("The plan ends on 9 Jun 2031");
		server.advance(14 * DAY);
		const member = await open(an, `boards/${board.id}`);
		await member.card(1).waitFor();
		await member.press("New order");
		await member.sees("Ask an admin: Olga Owner");
		await member.press("OK");
		await admin.page.reload();
		await admin.sees("The plan ended on 9 Jun 2031");

		await buy();
		await grant({ maxBoards: 2 });
		await admin.seesNo("The plan ended");
		await admin.press("New board");
		await admin.sees("Archive a board to make room");
		await admin.press("OK");
		await grant({ maxBoards: 1 });
		await admin.sees("No new orders can be added until that is put right");
		await member.press("New order");
		await member.sees("The plan allows 1 boards, and 2 are in use");
	},
);

story("a member's page shows another admin's change, and saving keeps it", async () => {
	const { owner, board, path, cut, weld, paint, hire } = await openShop(server);
	const an = await hire("An", { stages: [cut, weld] });
	const user = await open(owner, `team/${an.membership.id}`);
	await user.isLive();
	await user.tick("Orders: Paint");

	await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [weld.id] });
	await owner.editBoard(board, { stages: [cut, paint] });
	await user.page.getByRole("checkbox", { name: "Orders: Cut", checked: false }).waitFor();
	await user.press("Save");

	await eventually(async () =>
		assert.deepEqual((await owner.list(`${path}/members`))[1].stage_ids, [paint.id]),
	);
});

story("an open question goes with its workshop, and never turns to the next one", async () => {
	const alpha = await openShop(server, { name: "Alpha" });
	const an = await alpha.hire("An");
	await an.call("POST /workshops", { name: "Beta", time_zone: "UTC" });
	const user = await open(an, "settings");
	await user.isLive();
	await user.press("Leave workshop");
	await user.sees("Leave Alpha?");

	await alpha.owner.call(`DELETE /members/${an.membership.id}`);
	await user.sees("You were removed from Alpha");
	await user.sees("Create your first board");
	assert.equal(await user.page.getByRole("dialog").count(), 0);
});

story("a purchase whose reply was lost counts once, and not in place of a later one", async () => {
	server.setTime(MORNING);
	const { owner, path } = await openShop(server);
	const user = await open(owner, "plan");
	const purchases = async () => (await owner.list(`${path}/purchases`)).length;

	async function buy({ losesReply }) {
		const lose = (route) => route.fetch().then(() => route.abort());
		if (losesReply) await user.page.route("**/workshop/plan", lose, { times: 1 });
		await user.press("Pro, 6 months");
		await user.press("Confirm purchase");
		await user.sees(losesReply ? "This needs a connection" : "The workshop is on Pro");
	}

	await buy({ losesReply: true });
	await buy({ losesReply: false });
	assert.equal(await purchases(), 1);

	await buy({ losesReply: true });
	for (let visit = 0; visit < 4; visit++) {
		server.advance(150 * DAY);
		await owner.call("GET /me");
	}
	await user.page.reload();
	await user.sees("Expired");
	await buy({ losesReply: false });
	assert.equal(await purchases(), 3);
	await user.sees("Pro runs until");
});
