import assert from "node:assert/strict";
import { MINUTE } from "../rules/time.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { addWorker, enrol, PIN } from "../server/tests/support/stations.js";
import { useStage } from "./support/stage.js";
import { comment } from "./support/steps.js";

const { server, open, story } = useStage();

async function openStation(url, options) {
	const tablet = await open(null, url.split("/app/")[1], options);
	await tablet.press("Use this device as a station");
	await tablet.sees("Who are you?");
	return tablet;
}

async function typePin(tablet, pin) {
	for (const digit of pin) await tablet.press(digit);
	await tablet.press("Sign in");
}

async function signInAs(tablet, name, pin = PIN) {
	await tablet.press(name);
	await typePin(tablet, pin);
}

story(
	"two workers alternate on a station, each with their own moves, hours and unsent work",
	async () => {
		const shop = await openShop(server);
		const { owner, cut, weld } = shop;
		const lan = await addWorker(shop, "Lan", [weld]);
		const [gate, rail] = [await shop.addCard(), await shop.addCard({ title: "Rail" })];

		const admin = await open(owner, "team");
		await admin.press("Add a station worker");
		await admin.type("Name", "Tam");
		await admin.type("PIN", "1100");
		await admin.tick("Orders: Cut");
		await admin.press("Add worker");
		await admin.reads("meter-seats", /3\/3/);
		await admin.press("Add a station");
		await admin.type("Name", "Saw");
		await admin.press("Make the link");
		const tablet = await openStation(await admin.byId("shared-link").innerText(), {
			hasTouch: true,
		});
		const tam = (await owner.list(`${shop.path}/members`)).find(({ handle }) => handle === "tam");

		await tablet.press("Tam");
		await typePin(tablet, "9999");
		await tablet.sees("That PIN is wrong");
		await typePin(tablet, "1100");
		await tablet.sees("Rail");
		assert.equal(await tablet.page.getByRole("tab", { name: "Messages" }).count(), 0);

		await tablet.go(`cards/${gate.id}`);
		await tablet.move("Move to Weld");
		await eventually(async () =>
			assert.equal((await owner.call(`GET /cards/${gate.id}`)).stage_id, weld.id),
		);

		await tablet.go(`cards/${rail.id}`);
		await tablet.press(/^Start/);
		await eventually(async () =>
			assert.equal((await owner.list(`/cards/${rail.id}/time-logs`)).length, 1),
		);

		// The comment is still unsent when Tam leaves, and gets through while Lan is signed in.
		const comments = `**/cards/${rail.id}/comments`;
		await tablet.page.route(comments, (route) =>
			route.request().method() === "POST" ? route.abort() : route.continue(),
		);
		await comment(tablet, "Blade is blunt");
		await tablet.press("Tam · Switch");
		await tablet.sees("Who are you?");
		assert.doesNotMatch(await tablet.stored(), /\/cache\//);

		await signInAs(tablet, "Lan");
		await tablet.sees("Gate");
		await tablet.seesNo("Rail");
		await tablet.page.unroute(comments);
		await tablet.go(`cards/${gate.id}`);
		await tablet.move("Move to Paint");

		await eventually(async () => {
			const [said] = await owner.list(`/cards/${rail.id}/comments`);
			assert.deepEqual([said?.body, said?.author_id], ["Blade is blunt", tam.user_id]);

			const moves = (await owner.list(`/cards/${gate.id}/history`)).filter(
				({ kind }) => kind === "move",
			);
			assert.deepEqual(
				Object.fromEntries(moves.map((move) => [move.by_user_id, move.details.from_stage_id])),
				{ [tam.user_id]: cut.id, [lan.id]: weld.id },
			);
		});
		const [timer] = await owner.list(`/cards/${rail.id}/time-logs`);
		assert.deepEqual([timer.user_id, timer.ended_at], [tam.user_id, null]);
	},
);

story(
	"a label scanned at the names opens after the PIN; idleness and revoking end the session",
	async () => {
		const shop = await openShop(server);
		const tam = await addWorker(shop, "Tam", [shop.cut]);
		const card = await shop.addCard({ description: "Two hinges, left side" });
		const station = await enrol(server, shop);
		const tablet = await openStation(station.url, { prepare: (page) => page.clock.install() });
		const sessions = () => server.sql("select count(*) from sessions where user_id = $1", tam.id);

		await tablet.page.keyboard.type(`${server.url}/app/q/${card.qr_token}\n`);
		await tablet.sees("Tap your name to open the scanned order");
		await tablet.press("Tam");
		await tablet.page.keyboard.type(`${PIN}\n`);
		await tablet.sees("Two hinges, left side");

		await tablet.page.clock.fastForward(MINUTE);
		await tablet.text("Two hinges, left side").click();
		await tablet.page.clock.fastForward(1.2 * MINUTE);
		await tablet.sees("Two hinges, left side");
		await tablet.page.clock.fastForward(MINUTE);
		await tablet.sees("Who are you?");
		await eventually(async () => assert.equal(await sessions(), 0));
		assert.doesNotMatch(await tablet.stored(), /hinges|Gate/);

		await signInAs(tablet, "Tam");
		await tablet.sees("Gate");
		const admin = await open(shop.owner, "team");
		await admin.press("Revoke: Saw");
		await admin.press("Revoke");
		await tablet.press("Sign in with an email");
		await tablet.input("Email").waitFor();
	},
);
