import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { HOUR, MINUTE } from "../rules/time.js";
import { sendDueReminders } from "../server/notices/reminders.js";
import { signUp } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { readRows } from "../server/tests/support/workbook.js";
import { browserFilming } from "./support/camera.js";
import { isColoured } from "./support/page.js";
import { useStage } from "./support/stage.js";
import { comment, fromBoard, MORNING, openMenu, setDeadline } from "./support/steps.js";

const { server, atBothSizes } = useStage();

atBothSizes("1. Trial start", async (open) => {
	const user = await open(await signUp(server, "Olga"), "");
	await user.type("Workshop name", "Olga's Metal");
	await user.press("Create workshop");
	await user.sees("Create your first board");
	await openMenu(user, "Plan");
	await user.reads("plan", /^Trial\s+90 days left[^]*Boards\s+0\/3\s+Seats\s+1\/3/);
});

atBothSizes("2. Board limit", async (open) => {
	const { owner, path, addBoard } = await openShop(server);
	await Promise.all([addBoard(), addBoard()]);
	const user = await open(owner, "boards");
	await user.press("New board");
	await user.sees("Upgrade to Pro");
	await user.sees("The plan allows 3 boards, and 3 are in use");
	await user.press("Not now");
	assert.equal(await user.input("Board name").count(), 0);
	assert.equal((await owner.list(`${path}/boards`)).length, 3);
});

atBothSizes("3. Custom stages", async (open) => {
	const { owner, board, weld, addCard, hire } = await openShop(server);
	const card = await addCard({ stage_id: weld.id });
	const colleague = await open(await hire("Bảo", { stages: [weld] }), `cards/${card.id}`);
	await colleague.reads("standing", /^Weld\n/);

	const admin = await open(owner, `boards/${board.id}`);
	await fromBoard(admin, "Edit board");
	await admin.type("Stage 2", "Welding");
	await admin.press("Save board");
	await admin.reads("column-Welding", /#1 Gate/);
	await colleague.reads("standing", /^Welding\n/);
});

for (const [name, day, hour, colour, words] of [
	["4. Amber colour", "Tomorrow", "05:00", "amber", /Due in (19|20) h/],
	["5. Red colour", "Today", "08:00", "red", /1 h late/],
]) {
	atBothSizes(name, async (open) => {
		server.setTime(MORNING);
		const { owner, board, addCard } = await openShop(server);
		await addCard();
		const user = await open(owner, `boards/${board.id}`);
		await isColoured(user.card(1), "normal");
		await user.card(1).click();
		await user.press("Edit order");
		await setDeadline(user, "Cut", day, hour);
		await user.press("Save order");
		await isColoured(user.card(1), colour);
		await user.reads("card-1", words);
	});
}

atBothSizes("6. 6-hour reminder", async (open) => {
	server.setTime(MORNING);
	const { owner, addCard, hire } = await openShop(server);
	const [card, baoAccount] = [await addCard(), await hire("Bao")];
	const bao = await open(baoAccount, "inbox");
	await bao.isLive();

	const user = await open(owner, `cards/${card.id}/edit`);
	await setDeadline(user, "Cut", "Today", "14:00");
	await user.press(/^Cut holder/);
	await user.press(/^Bao/);
	await user.press("Save order");
	await bao.reads("toast", /Order #1 has a stage due within 6 hours: Gate/);
	await bao.reads("notice-due_6h", /Order #1/);

	for (const wait of [5 * MINUTE, 2 * HOUR, 24 * HOUR]) {
		server.advance(wait);
		await sendDueReminders(server.services);
	}
	assert.equal((await baoAccount.list("/notices")).length, 1);
});

atBothSizes("7. Mention", async (open) => {
	const { owner, cut, addCard, hire } = await openShop(server);
	const card = await addCard();
	const an = await open(await hire("An", { stages: [cut] }), "boards");
	await comment(await open(owner, `cards/${card.id}?tab=thread`), "@an check drawing");
	await an.tab("Inbox, 1 unread");
	await an.byId("notice-mention").click();
	await an.reads("bubble", /Olga Owner\s+@an check drawing/);
});

atBothSizes("8. Stage access", async (open, _size, t) => {
	const { owner, board, paint, addCard, hire } = await openShop(server);
	const [card, painter] = [await addCard(), await hire("Priya", { stages: [paint] })];
	await addCard({ stage_id: paint.id });
	const label = await open(owner, `cards/${card.id}/label`);
	const camera = await browserFilming(label.page.getByRole("img", { name: /^QR code/ }), t);

	const member = await open(painter, `boards/${board.id}`, camera);
	await member.card(2).waitFor();
	assert.deepEqual([await member.card(1).count(), await member.byId("column-Cut").count()], [0, 0]);
	await member.tab("Scan");
	await member.sees("No access to this order");
	await (await open(owner, "scan", camera)).sees("#1 Gate");
});

atBothSizes("9. Stage move", async (open) => {
	server.setTime(MORNING);
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const [anAccount, baoAccount] = [
		await hire("An", { stages: [cut] }),
		await hire("Bao", { stages: [weld] }),
	];
	const card = await addCard({ schedule: [{ stage_id: weld.id, holder_id: baoAccount.id }] });
	const bao = await open(baoAccount, "boards");
	await bao.isLive();

	const an = await open(anAccount, `cards/${card.id}?tab=time`);
	await an.press("Start timer");
	await an.sees("Stop timer");
	server.advance(25 * MINUTE);
	await an.tab("Info");
	await an.press(/^Move to Weld\s*to Bao/);
	await an.reads("toast", /#1 went to Weld, to Bao/);

	await bao.reads("toast", /Order #1 moved to Weld/);
	await bao.press("Open");
	await bao.sees("Cut → Weld");
	await bao.tab("Time");
	await bao.reads("time-entry", /^0:25 · Cut/);
	assert.equal((await owner.call(`GET /cards/${card.id}`)).moves.at(-1).by_user_id, anAccount.id);
});

atBothSizes("10. Export", async (open) => {
	const { owner, cut, weld, addCard } = await openShop(server);
	for (const card of [await addCard(), await addCard()]) {
		for (const [stage, minutes] of [
			[cut, 45],
			[weld, 120],
		]) {
			await owner.call(`POST /cards/${card.id}/time-logs`, {
				id: randomUUID(),
				stage_id: stage.id,
				minutes,
			});
		}
	}
	const user = await open(owner, "boards");
	await openMenu(user, "Export");
	await user.choose("Hours per stage");
	const { name, bytes } = await user.download(() => user.press("Export to Excel"));
	assert.match(name, /^Orders hours .*\.xlsx$/);
	assert.deepEqual(await readRows(bytes), [
		["Stage", "Hours"],
		["Cut", 1.5],
		["Weld", 4],
		["Paint", 0],
	]);
});

atBothSizes("11. Pro purchase", async (open) => {
	const { hire, plan } = await openShop(server);
	const member = await open(await hire("An"), "plan");
	const admin = await open(await hire("Ada", { role: "admin" }), "plan");
	await admin.press("Pro, 12 months");
	await admin.sees("No money is charged");
	await admin.press("Confirm purchase");
	for (const user of [admin, member])
		await user.reads("plan", /^Pro\s[^]*Boards\s+1\/15\s+Seats\s+3\/20/);

	await admin.go("team");
	await admin.press(/^An\b/);
	await admin.choose("Admin");
	await admin.press("Save");
	await eventually(async () => assert.equal((await plan()).admins.used, 2));
	await member.sees("Restore purchases");
});

atBothSizes("12. Offline comment", async (open) => {
	const { owner, cut, addCard, hire } = await openShop(server);
	const card = await addCard();
	const colleague = await open(owner, `cards/${card.id}?tab=thread`);
	const an = await open(await hire("An", { stages: [cut] }), `cards/${card.id}?tab=thread`);
	await an.sees("No comments yet");

	await an.context.setOffline(true);
	await comment(an, "Blade is worn");
	await an.reads("bubble", /Blade is worn[^]*Pending/);
	assert.deepEqual(await owner.list(`/cards/${card.id}/comments`), []);

	await an.context.setOffline(false);
	await colleague.reads("bubble", /An\s+Blade is worn/);
	await an.seesNo("Pending");
	assert.equal(await an.byId("bubble").count(), 1);
});
