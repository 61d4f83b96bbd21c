import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import vietnamese from "../locales/vi.json";
import { setPreferences } from "../stores/usePreferences";
import { looseText, openApp, press, signInAs, type } from "./support/app";
import { phone } from "./support/phone";
import { credentialsOf, inHours, openShop } from "./support/server";

let shop;
let welder;
beforeAll(async () => {
	shop = await openShop();
	welder = await shop.hire("Bảo Nguyễn", { stages: [shop.weld] });
	await signInAs(credentialsOf(welder));
});
afterEach(async () => {
	Date.now.mockRestore?.();
	await setPreferences({ language: "en" });
});

const addToWeld = (title, hours = 100) =>
	shop.addCard({
		title,
		stage_id: shop.weld.id,
		schedule: [{ stage_id: shop.weld.id, due_at: inHours(hours) }],
	});

const onServer = (card) => shop.owner.call(`GET /cards/${card.id}`);

test("an order arrives on a member's board live, and leaves it when they hand it on", async () => {
	const card = await shop.addCard({ title: "Trailer ramp" });
	openApp(`boards/${shop.board.id}`);
	await screen.findByText("No orders");

	const move = { id: randomUUID(), from_stage_id: shop.cut.id, to_stage_id: shop.weld.id };
	await shop.owner.call(`POST /cards/${card.id}/moves`, move);
	await press(/^#1 .*Trailer ramp/);
	await press(/Move to Paint/);

	await screen.findByText("No orders");
	expect((await onServer(card)).stage_id).toBe(shop.paint.id);
});

test("a phone set 3 hours fast takes the time from the server", async () => {
	const card = await addToWeld("Handrail", 2);
	const realNow = Date.now;
	jest.spyOn(Date, "now").mockImplementation(() => realNow() + 3 * 3_600_000);
	openApp(`boards/${shop.board.id}`);
	phone.setAppState("active");
	const onBoard = within(await screen.findByTestId(`card-${card.number}`));
	await waitFor(() => expect(onBoard.getByText(/Due in (2 h|1 h 59 min)/)).toBeOnTheScreen());
});

test("a comment written with no Wi-Fi shows as pending, and is sent on waking", async () => {
	const card = await addToWeld("Bike rack");
	openApp(`cards/${card.id}?tab=thread`);
	await type("Write a comment", "Out of wire");
	phone.wifi = "off";
	await press("Send");
	await screen.findByText("Pending");
	await screen.findByText(/^Offline/);

	phone.wifi = "on";
	phone.setAppState("active");
	await waitFor(() => expect(screen.queryByText("Pending")).toBeNull());
	expect(await shop.owner.list(`/cards/${card.id}/comments`)).toMatchObject([
		{ body: "Out of wire" },
	]);
});

test("hours are typed with a decimal comma", async () => {
	const card = await addToWeld("Shelf frames");
	openApp(`cards/${card.id}?tab=time`);
	await press("Add hours");
	await type("Hours", "1,5");
	await press("Save");
	await waitFor(async () =>
		expect(await shop.owner.list(`/cards/${card.id}/time-logs`)).toMatchObject([{ minutes: 90 }]),
	);
});

test("a new order gets its deadline from the picker", async () => {
	openApp(`boards/${shop.board.id}/new-order`);
	await type("Title", "Fire pit");
	await press(/^Stages and deadlines/);
	await press(/^Weld deadline/);
	await screen.findByText("Set deadline");
	// The calendar draws its month once it has been measured.
	const layout = { x: 0, y: 0, width: 360, height: 400 };
	for (const view of screen.root.findAll(({ type, props }) => type === "View" && props.onLayout))
		fireEvent(view, "layout", { nativeEvent: { layout }, persist() {} });
	await screen.findAllByText("28");
	expect(looseText()).toEqual([]);
	await press(/^(Tomorrow|Next working day)$/);
	await press("15:00");
	await press(/Set deadline/);
	await press("Save order");
	await screen.findByText(/was added/);

	const { cards } = await shop.owner.call(`GET /boards/${shop.board.id}`);
	const { due_at: dueAt } = cards.find(({ title }) => title === "Fire pit");
	expect(new Date(dueAt).toLocaleTimeString("de", { timeZone: "Europe/Berlin" })).toBe("15:00:00");
});

test("an order is found by a part of its title", async () => {
	await addToWeld("Café table");
	openApp("search");
	await type("Find an order", "cafe");
	await waitFor(() => expect(screen.getByText(/Café table/)).toBeOnTheScreen());
});

test("in Vietnamese, the words and the weekdays are Vietnamese", async () => {
	const card = await addToWeld("Cổng sắt");
	await setPreferences({ language: "vi" });
	openApp(`cards/${card.id}`);
	await waitFor(() => expect(screen.getByText(vietnamese.Info)).toBeOnTheScreen());
	expect(await screen.findAllByText(/\b(T[2-7]|CN)\b/)).not.toHaveLength(0);
});
