import { waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { phone } from "./support/phone";
import { credentialsOf, openShop, server } from "./support/server";

let app;
let shop;
let card;

/** Starts the app's stores anew, with only what the phone has stored. */
async function launch() {
	jest.isolateModules(() => {
		app = {
			...require("../services/socket"),
			...require("../stores/lifecycle"),
			...require("../stores/useOutbox"),
			...require("../stores/usePreferences"),
		};
	});
	await app.startApp();
}

async function restart(wifi) {
	app.closeSocket();
	app.useOutbox.setState({ items: [] });
	phone.wifi = wifi;
	await launch();
}

const eventually = (check) => waitFor(check, { timeout: 30_000 });
const queued = () => app.useOutbox.getState().items;
const emptied = () => eventually(async () => expect(await storedKeys()).toEqual([]));
const storedKeys = async () =>
	(await phone.storage.getAllKeys()).filter((key) => key.includes("/outbox/"));
const comment = (body, { id } = card) =>
	app.enqueue("comment", id, "#1", { id: randomUUID(), body });
const posted = async () =>
	(await shop.owner.list(`/cards/${card.id}/comments`)).map(({ body }) => body);

beforeEach(async () => {
	shop = await openShop();
	card = await shop.addCard();
	await launch();
	await app.setPreferences({ serverUrl: server.url });
	await app.signIn(credentialsOf(shop.owner));
});
afterEach(() => {
	phone.wifi = "on";
	return app.signOut();
});

test("what was written with no Wi-Fi survives a restart, and arrives in order", async () => {
	phone.wifi = "off";
	for (const body of ["first", "second", "third"]) await comment(body);
	await restart("off");
	await eventually(() =>
		expect(queued().map(({ input }) => input.body)).toEqual(["first", "second", "third"]),
	);

	await restart("on");
	await emptied();
	expect(await posted()).toEqual(["third", "second", "first"]);
});

test("a comment and hours whose replies were lost are posted once", async () => {
	const hours = { id: randomUUID(), stage_id: shop.cut.id, minutes: 90 };
	for (const write of [
		() => comment("only once"),
		() => app.enqueue("time", card.id, "#1", hours),
	]) {
		phone.wifi = "losing replies";
		await write();
		await eventually(() =>
			expect(app.useOutbox.getState().tries[queued()[0].id].failure).toMatchObject({
				reason: "offline",
			}),
		);
		phone.wifi = "on";
		app.flushOutbox();
		await emptied();
	}
	expect(await posted()).toEqual(["only once"]);
	expect(await shop.owner.list(`/cards/${card.id}/time-logs`)).toMatchObject([{ minutes: 90 }]);
});

test("a refusal stays with its reason, holds nothing up, and can be tried again", async () => {
	const board = await shop.addBoard({ name: "Old" });
	const old = await shop.owner.call(`POST /boards/${board.id}/cards`, { title: "Fence" });
	const archive = ({ version }, archived) =>
		shop.owner.call(`PATCH /boards/${board.id}`, { version, archived });
	const archived = await archive(board, true);

	await comment("too late", old);
	await comment("in time");
	await eventually(async () => expect(await storedKeys()).toHaveLength(1));
	expect(await posted()).toEqual(["in time"]);

	await restart("on");
	await eventually(() =>
		expect(queued()).toMatchObject([
			{ input: { body: "too late" }, refusal: { reason: "board_archived" } },
		]),
	);

	await archive(archived, false);
	await app.retry(queued()[0]);
	await emptied();
	expect(await shop.owner.list(`/cards/${old.id}/comments`)).toMatchObject([{ body: "too late" }]);
});

test("what someone left on a shared device is sent as theirs", async () => {
	const an = await shop.hire("An", { stages: [shop.cut] });
	const id = randomUUID();
	const left = {
		id,
		kind: "comment",
		target: card.id,
		label: "#1",
		input: { id, body: "Mine" },
		place: 1,
	};
	await phone.storage.setItem(`${an.id}/outbox/${id}`, JSON.stringify(left));
	const send = (token) => app.sendOutboxOf({ userId: an.id, token });

	phone.wifi = "off";
	expect(await send(an.token)).toBe(1);
	phone.wifi = "on";
	expect([await send("ended"), await storedKeys()]).toEqual([0, [`${an.id}/outbox/${id}`]]);

	expect([await send(an.token), await storedKeys()]).toEqual([0, []]);
	expect(await shop.owner.list(`/cards/${card.id}/comments`)).toMatchObject([{ author_id: an.id }]);
});

test("what is still being prepared when its author leaves is sent as theirs", async () => {
	let finish;
	const prepared = new Promise((resolve) => (finish = resolve));
	app.prepareInTurn(() => prepared.then(() => comment("Before I go")));

	const left = app.leave();
	setTimeout(finish, 100);
	await left;

	await eventually(async () => expect(await posted()).toEqual(["Before I go"]));
});
