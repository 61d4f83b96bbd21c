import { act, screen, waitFor } from "@testing-library/react-native";
import { alarms } from "../services/device/alarms";
import { signOut } from "../stores/lifecycle";
import { refreshAlarms } from "../stores/push";
import { openApp, signInAs } from "./support/app";
import { phone } from "./support/phone";
import { credentialsOf, inHours, openShop } from "./support/server";

const tray = phone.notifications;
const alarmAt = (at) => ({ id: "an alarm", at, title: "Due", body: "Soon", cardId: "a card" });

describe("permission", () => {
	let freshAlarms;
	const schedule = (at = Date.now() + 60_000) => freshAlarms.replace([alarmAt(at)], "Deadlines");
	beforeEach(() => {
		Object.assign(tray, { permission: "unasked", answer: "granted", prompts: 0 });
		// The module remembers having asked, so each test gets its own.
		const reactNative = require("react-native");
		jest.isolateModules(() => {
			jest.doMock("react-native", () => reactNative);
			freshAlarms = require("../services/device/alarms").alarms;
		});
	});

	test("is asked for with the first reminder, and not before", async () => {
		await freshAlarms.replace([], "Deadlines");
		expect(tray.prompts).toBe(0);
		await schedule();
		expect([tray.prompts, tray.scheduled.length]).toEqual([1, 1]);
	});

	test("once denied, is not asked for again and nothing is scheduled", async () => {
		tray.answer = "denied";
		await schedule();
		await schedule();
		expect([tray.prompts, tray.scheduled.length]).toEqual([1, 0]);
	});

	test("is not asked for from the background", async () => {
		phone.setAppState("background");
		await schedule();
		phone.setAppState("active");
		expect(tray.prompts).toBe(0);
	});
});

test("a reminder that came due while it was fetched still rings", async () => {
	tray.permission = "granted";
	await alarms.replace([alarmAt(Date.now() - 1)], "Deadlines");
	expect(tray.scheduled).toHaveLength(1);
});

test("an open app shows the server's notice and not the alarm as well", async () => {
	expect(await tray.handler.handleNotification()).toMatchObject({
		shouldShowBanner: false,
		shouldShowList: false,
		shouldPlaySound: false,
	});
});

describe("the alarms of an order", () => {
	let shop;
	let card;
	const dueIn = (hours) => [{ stage_id: shop.cut.id, due_at: inHours(hours) }];
	const finalAlarms = () =>
		tray.scheduled.filter(({ identifier }) => identifier.endsWith("due_6h"));
	const hoursToFinal = () =>
		finalAlarms().map(({ trigger }) => Math.round((trigger.date - Date.now()) / 3_600_000));

	beforeEach(async () => {
		tray.permission = "granted";
		shop = await openShop();
		card = await shop.addCard({ title: "Secret prototype", customer: "Acme", schedule: dueIn(72) });
		await signInAs(credentialsOf(shop.owner));
		openApp();
		await screen.findByText("Orders");
		await waitFor(() => expect(hoursToFinal()).toEqual([66]));
	});
	afterEach(async () => {
		if (phone.keychain.size) await signOut();
	});

	test("name it by number only, and open it when tapped", async () => {
		const [alarm] = finalAlarms();
		expect(alarm.content.title).toBe("Order #1 has a stage due within 6 hours");
		expect(tray.channels).toContain(alarm.trigger.channelId);
		expect(JSON.stringify(tray.scheduled)).not.toMatch(/Secret|Acme/);

		act(() => tray.tap(alarm));
		await screen.findByText("#1 Secret prototype");
		expect(tray.lastResponse).toBeNull();
	});

	test("open it also where the tap starts the app", async () => {
		screen.unmount();
		tray.tap(finalAlarms()[0]);
		openApp();
		await waitFor(() => expect(screen.getByText("#1 Secret prototype")).toBeOnTheScreen());
	});

	test("are replaced and never doubled, and stay when there is no Wi-Fi", async () => {
		await shop.owner.call(`PATCH /cards/${card.id}`, {
			version: card.version,
			schedule: dueIn(96),
		});
		await Promise.all([refreshAlarms(), refreshAlarms()]);
		await waitFor(() => expect(hoursToFinal()).toEqual([90]));

		phone.wifi = "off";
		await refreshAlarms();
		expect(hoursToFinal()).toEqual([90]);
	});

	test("go at sign-out, with those already shown", async () => {
		tray.shown = ["an earlier alarm"];
		await signOut();
		expect([tray.scheduled, tray.shown]).toEqual([[], []]);
	});
});
