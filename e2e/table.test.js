import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { dueIn, MORNING } from "./support/steps.js";

const { server, open, story, atBothSizes } = useStage();

async function shopWithWelder() {
	server.setTime(MORNING);
	const shop = await openShop(server);
	const { weld, addCard, hire } = shop;
	const [bao, an] = [await hire("Bao", { stages: [weld] }), await hire("An", { stages: [weld] })];

	const cards = [];
	for (const title of ["Gate", "Arch", "Fence"]) {
		cards.push(
			await addCard({ title, stage_id: weld.id, schedule: [dueIn(server, weld, 30, bao)] }),
		);
	}
	await addCard({ title: "Bench" });

	return { ...shop, bao, an, cards };
}

story(
	"a sick welder's orders go to a colleague in five presses, and what is shown exports",
	async () => {
		const { owner, an } = await shopWithWelder();
		const user = await open(owner, "workload?tab=people");
		await user.reads("person-An", /Has nothing to work on/);

		await user.byId("load-Bao").click();
		await user.press("Table");
		await user.lists(null, [3, 2, 1]);
		assert.match((await user.download(() => user.press("Export"))).name, /\.xlsx$/);
		await user.tick("Select all");
		await user.press("Change holder");
		await user.press(/^An/);

		await user.sees("3 orders changed");
		await user.sees("Nothing matches");
		assert.equal((await an.list("/notices")).length, 1);
	},
);

atBothSizes(
	"ticked orders are held together, but not one that a colleague changed",
	async (openAt, size) => {
		const { owner, board, cards } = await shopWithWelder();
		const user = await openAt(owner, `orders?board_id=${board.id}&sort=title&direction=asc`);
		await user.lists(null, [2, 4, 3, 1]);

		if (size === "phone") await user.press("Select");
		await user.tick(/#1 Gate/);
		await user.tick(/#2 Arch/);
		await owner.edit(cards[1], { title: "Archway" });

		if (size === "phone") {
			await user.press("More");
			await user.page.getByRole("menuitem", { name: "Put on hold" }).click();
		} else {
			await user.press("Put on hold");
		}
		await user.press("Waiting for material");

		await user.sees("1 could not be changed");
		await user.page.getByRole("dialog").getByText("#2 Arch").waitFor();
		const held = (await owner.call(`GET /boards/${board.id}`)).cards.filter((card) => card.hold);
		assert.deepEqual(
			held.map(({ number }) => number),
			[1],
		);
	},
);

story("a search says where it matched, and a day of the week ahead opens its orders", async () => {
	const { owner, cards } = await shopWithWelder();
	await owner.call(`POST /cards/${cards[0].id}/comments`, {
		id: randomUUID(),
		body: "Use RAL 7016",
	});

	const user = await open(owner, "workload?tab=week");
	await user.press(/^Weld, Wed 12 Mar 2031, 3 orders/);
	await user.lists(null, [1, 2, 3]);

	await user.type("Find an order", "ral7016");
	await user.lists(null, [1]);
	await user.reads("order-1", /Comment: Use RAL 7016/);
});

story("a worker starts an order that nobody holds from their home", async () => {
	const { owner, cut, addCard, hire } = await openShop(server);
	const card = await addCard();
	const an = await hire("An", { stages: [cut] });

	const user = await open(an, "boards", { size: "phone" });
	await user.press("Start");
	await user.page.getByRole("group", { name: "My jobs" }).getByText("An working").waitFor();
	assert.equal((await owner.call(`GET /cards/${card.id}`)).holder_id, an.id);
});
