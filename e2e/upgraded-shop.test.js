import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";
import { releasedInstallation, signIn } from "../server/tests/support/releases.js";
import { useStage } from "./support/stage.js";

const { server, open, story } = useStage({
	installation: await releasedInstallation("1.0.0"),
	// A dump has no files, which the backup would report.
	environment: { LOG_LEVEL: "silent" },
});

/** Both aim at the button while it says `label`. The second finger lands later, on whatever is there. */
async function pressAgainstEachOther(users, label, gap) {
	const places = [];
	for (const { page } of users) {
		const button = page.getByRole("button", { name: new RegExp(`^${label}`) });
		await button.click({ trial: true });
		places.push(await button.boundingBox());
	}

	await Promise.all(
		users.map(async ({ page }, turn) => {
			const { x, y, width, height } = places[turn];
			await setTimeout(turn * gap);
			await page.mouse.click(x + width / 2, y + height / 2);
		}),
	);
}

story(
	"on 1.0.0's data, an order goes from entry to done with two browsers pressing against each other",
	async () => {
		server.setTime("2027-01-05T09:00:00Z");
		const [owner, an] = [await signIn(server, "owner"), await signIn(server, "an")];
		const [{ id: shopId, people }] = await owner.list("/workshops");
		const [{ id: boardId }] = await owner.list(`/workshops/${shopId}/boards`);
		const readBoard = () => owner.call(`GET /boards/${boardId}`);
		await owner.call(`PATCH /members/${people.find(({ user_id: id }) => id === an.id).id}`, {
			stage_ids: (await readBoard()).stages.map(({ id }) => id),
		});

		const office = await open(owner, `boards/${boardId}`);
		const floor = await open(an, `boards/${boardId}`, { size: "phone" });
		await office.reads("card-1", /Classified gate[^]*late/);
		await office.reads("card-2", /Railing/);
		await Promise.all([office.isLive(), floor.isLive()]);

		await office.press("New order");
		await office.type("Title", "Stairs");
		await office.press("Save order");
		for (const user of [office, floor]) await user.card(4).click();
		const { id } = (await readBoard()).cards.find(({ number }) => number === 4);

		await pressAgainstEachOther([office, floor], "Move to Weld", 0);
		await pressAgainstEachOther([floor, office], "Move to Paint", 300);
		await pressAgainstEachOther([office, floor], "Mark as done", 100);
		for (const user of [office, floor]) await user.reads("standing", /Done/);

		const { status, moves } = await owner.call(`GET /cards/${id}`);
		assert.deepEqual(
			[status, ...moves.map(({ kind }) => kind)],
			["done", "create", "move", "move", "move"],
		);
	},
);
