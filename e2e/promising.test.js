import assert from "node:assert/strict";
import { eventually } from "../server/tests/support/eventually.js";
import { fileForm } from "../server/tests/support/client.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story, atBothSizes } = useStage();

const MONDAY_MORNING = "2027-03-08T06:00:00Z";
const FRIDAY_CLOSING = "2027-03-12T16:00:00.000Z";

const pickMarch = (user, day) =>
	user.page.getByRole("dialog").getByTestId(`react-native-paper-dates-day-2027-2-${day}`).click();

const deadlinesOf = async (owner, { id }) =>
	(await owner.call(`GET /cards/${id}`)).schedule.map((step) => step.due_at?.slice(8, 16));

async function openShopWithHours() {
	server.setTime(MONDAY_MORNING);
	const shop = await openShop(server);
	const stages = shop.board.stages.map((stage, index) => ({
		...stage,
		usual_hours: [4, 8, 8][index],
	}));
	await shop.owner.editBoard(shop.board, { stages });

	return shop;
}

atBothSizes(
	"a six-stage order gets its customer and all its deadlines in 8 presses",
	async (openAt) => {
		server.setTime(MONDAY_MORNING);
		const { owner, addBoard, addCard } = await openShop(server);
		await addCard({ customer: "Müller Bau", customer_phone: "030 1111" });
		const board = await addBoard({
			stages: ["Saw", "Turn", "Mill", "Weld", "Paint", "Ship"].map((name) => ({ name })),
		});
		const user = await openAt(owner, `boards/${board.id}`);

		const presses = [
			() => user.press("New order"),
			() =>
				user
					.input("Title")
					.fill("Gate")
					.then(() => user.page.keyboard.press("Enter")),
			() => user.page.keyboard.type("mul"),
			() => user.press(/^Müller Bau/),
			() => user.press(/^Promised for/),
			() => pickMarch(user, 12),
			() => user.press(/^Set promise/),
			() => user.press("Save order"),
		];
		assert.ok(presses.length <= 8);
		for (const press of presses) await press();
		await user.card(2).waitFor();

		const [listed] = (await owner.call(`GET /boards/${board.id}`)).cards;
		const card = await owner.call(`GET /cards/${listed.id}`);
		assert.deepEqual([card.customer_phone, card.promised_at], ["030 1111", FRIDAY_CLOSING]);
		assert.deepEqual(await deadlinesOf(owner, card), [
			"08T14:00",
			"09T13:00",
			"10T11:00",
			"11T10:00",
			"12T08:00",
			"12T16:00",
		]);
	},
);

story(
	"the form says when time is short, and saves the plan that it shows with the files",
	async () => {
		const { owner, board } = await openShopWithHours();
		const user = await open(owner, `boards/${board.id}/new-order`);
		await user.type("Title", "Gate");
		await user.press(/^Promised for/);
		await user.press(/^Set promise/);
		await user.sees("2 h of working time less");
		await user.reads("plan", /Cut Mon 8 → Weld Tue 9 → Paint Tue 9/);

		await user.press(/^Stages and deadlines/);
		await user.tick("Weld");
		await user.seesNo("working time less");
		await user.sees("Mon 8 Mar, 14:00");
		await user.pick(() => user.press("Add files"), {
			name: "gate.pdf",
			mimeType: "application/pdf",
			buffer: Buffer.from("%PDF"),
		});
		await user.sees("gate.pdf");
		await user.press("Save order");
		await user.card(1).waitFor();

		const [card] = (await owner.call(`GET /boards/${board.id}`)).cards;
		assert.deepEqual(await deadlinesOf(owner, card), ["08T13:00", "09T16:00"]);
		await eventually(async () =>
			assert.equal((await owner.list(`/cards/${card.id}/attachments`))[0].filename, "gate.pdf"),
		);
	},
);

story("a new promise is planned again after a preview, around what was set by hand", async () => {
	const { owner, cut, addCard } = await openShopWithHours();
	const card = await addCard({
		promised_at: "2027-03-12",
		schedule: [{ stage_id: cut.id, due_at: "2027-03-08T16:00:00Z" }],
	});
	const user = await open(owner, `cards/${card.id}/edit`);

	await user.press(/^Promised for/);
	await pickMarch(user, 16);
	await user.press(/^Set promise/);
	await user.sees("Thu 11 Mar, 17:00");
	await user.sees("Was Wed 10 Mar, 17:00");
	await user.tick("Plan again from the promise");
	await user.seesNo("Thu 11 Mar, 17:00");
	await user.tick("Plan again from the promise");
	await user.press("Save order");
	await user.card(1).waitFor();

	assert.deepEqual(await deadlinesOf(owner, card), ["08T16:00", "11T16:00", "16T16:00"]);
});

story(
	"postponing by a day happens once, though a reply is lost and a colleague does the same",
	async () => {
		const { owner, cut, addCard } = await openShopWithHours();
		const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: FRIDAY_CLOSING }] });
		const users = [await open(owner, `cards/${card.id}`), await open(owner, `cards/${card.id}`)];
		for (const user of users) await user.press("Postpone");

		const loseReply = (route) => route.fetch().then(() => route.abort());
		await users[0].page.route("**/postponements", loseReply, { times: 1 });
		await users[0].press("Postpone");
		await users[0].sees("This needs a connection");

		for (const user of users) {
			await user.press("Postpone");
			await user.seesNo("How many");
		}
		assert.deepEqual(await deadlinesOf(owner, card), ["15T16:00"]);
	},
);

story("the order forms close when their stage is taken away, or their user removed", async () => {
	const { owner, board, cut, weld, addCard, hire } = await openShop(server);
	const card = await addCard({ title: "Secret gate" });
	const an = await hire("An", { stages: [cut, weld] });
	const [editing, adding] = [
		await open(an, `cards/${card.id}/edit`),
		await open(an, `boards/${board.id}/new-order`),
	];

	for (const user of [editing, adding]) {
		await user.type("Customer", "Half-typed");
		await user.isLive();
	}

	await owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [weld.id] });
	await editing.sees("No access to this order");
	assert.equal(await editing.input("Title").count(), 0);

	await owner.call(`DELETE /members/${an.membership.id}`);
	await adding.input("Title").waitFor({ state: "hidden" });
});

story(
	"a repeat keeps the route, is planned from its own promise, and brings the ticked drawings",
	async () => {
		const { owner, board, weld, addCard } = await openShopWithHours();
		const card = await addCard({
			reference: "J-1",
			promised_at: "2027-03-09",
			skipped_stage_ids: [weld.id],
		});
		for (const name of ["gate.pdf", "old.pdf"])
			await owner.call(`POST /cards/${card.id}/attachments`, fileForm(name, "%PDF"));

		const user = await open(owner, `cards/${card.id}`);
		await user.press("Repeat order");
		await user.tick("old.pdf");
		await user.press("Promised for: No promise");
		await pickMarch(user, 12);
		await user.press(/^Set promise/);
		await user.press("Save order");
		await user.card(2).waitFor();

		const repeat = (await owner.call(`GET /boards/${board.id}`)).cards.find(
			({ number }) => number === 2,
		);
		const files = await owner.list(`/cards/${repeat.id}/attachments`);
		assert.deepEqual([repeat.title, repeat.reference], ["Gate", ""]);
		assert.deepEqual(await deadlinesOf(owner, repeat), ["09T13:00", "12T16:00"]);
		assert.deepEqual(
			files.map(({ filename }) => filename),
			["gate.pdf"],
		);
	},
);

atBothSizes(
	"saving an edit keeps the way back to the list that the order was opened from",
	async (openAt, size) => {
		const { owner, board, cut, addCard } = await openShop(server);
		await owner.move(await addCard(), cut, null);
		const user = await openAt(owner, `boards/${board.id}/finished`);

		await user.text("Gate").click();
		await user.press("Edit order");
		await user.type("Title", "Garden gate");
		await user.press("Save order");
		await user.input("Title").waitFor({ state: "hidden" });
		await user.press(size === "phone" ? "Back" : "Close");

		await user.page.waitForURL("**/finished");
		await user.sees("Garden gate");
	},
);
