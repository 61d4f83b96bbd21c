import { act, screen, waitFor } from "@testing-library/react-native";
import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { workInBackground } from "../services/device/background";
import { closeSocket } from "../services/socket";
import { noteAlarms } from "../stores/announcements";
import { signOut } from "../stores/lifecycle";
import { catchUpWhileClosed } from "../stores/push";
import { openApp, signInAs } from "./support/app";
import { phone } from "./support/phone";
import { credentialsOf, inHours, openShop } from "./support/server";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(async () => {}),
}));

workInBackground(catchUpWhileClosed);
const [[name, runTask]] = defineTask.mock.calls;

const tray = phone.notifications;
const titles = () => tray.shown.map(({ content }) => content.title);

let shop;
let welder;
let card;
const mention = () => shop.owner.comment(card, "@bao look at this");

beforeEach(async () => {
	tray.permission = "granted";
	shop = await openShop();
	welder = await shop.hire("Bao", { stages: [shop.weld] });
	card = await shop.addCard({
		title: "Secret prototype",
		schedule: [{ stage_id: shop.weld.id, holder_id: welder.id }],
	});
	await mention();

	await signInAs(credentialsOf(welder));
	openApp();
	await waitFor(async () =>
		expect((await welder.call("GET /me")).user.push_tokens).toHaveLength(1),
	);
	phone.setAppState("background");
});
afterEach(async () => {
	await signOut();
	phone.setAppState("active");
});

test("a closed phone shows what has come since, once each, and opens it on a tap", async () => {
	expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
	closeSocket();
	await shop.owner.move(card, shop.cut, shop.weld);
	await mention();

	expect([await runTask(), await runTask()]).toEqual([1, 1]);
	expect(titles()).toEqual(["Order #1 moved to Weld", "Olga Owner mentioned you on order #1"]);
	expect(JSON.stringify(tray.shown)).not.toMatch(/Secret/);

	phone.setAppState("active");
	act(() => tray.tap(tray.shown[1]));
	await screen.findByText("#1 Secret prototype");
	expect(screen.getByRole("tab", { name: /^Thread/ })).toBeSelected();
});

test("what arrives live in the background is shown at once, and not again by the task", async () => {
	await mention();
	await waitFor(() => expect(titles()).toHaveLength(1));

	await runTask();
	expect(titles()).toHaveLength(1);
});

test("a muted kind, and a reminder whose alarm has rung, are left out", async () => {
	closeSocket();
	await welder.call("PATCH /me", { muted_kinds: ["stage_change"] });
	const dueSoon = () =>
		shop.addCard({
			stage_id: shop.weld.id,
			schedule: [{ stage_id: shop.weld.id, due_at: inHours(2), holder_id: welder.id }],
		});
	const [rung] = [await dueSoon(), await dueSoon()];
	await noteAlarms([{ cardId: rung.id, at: Date.now() - 60_000 }]);

	await runTask();
	expect(titles()).toEqual(["Order #3 has a stage due within 6 hours"]);
});

test("with no Wi-Fi the task fails, and the next one shows the notice", async () => {
	closeSocket();
	await mention();

	phone.wifi = "off";
	expect(await runTask()).toBe(2);
	phone.wifi = "on";
	await runTask();
	expect(titles()).toHaveLength(1);
});
