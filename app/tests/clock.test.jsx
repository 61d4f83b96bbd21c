import "moment-timezone";
import { NavigationContext } from "@react-navigation/native";
import { act, render, renderHook, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import OrderCard from "../components/board/OrderCard";
import { ThemeContext, useAppTheme } from "../hooks/theme/useTheme";
import { WorkshopContext } from "../hooks/workshop/useWorkshop";
import "../locales/i18n";
import { checkClock, noteServerTime } from "../services/clock";

const HOUR = 3_600_000;
const NOW = Date.parse("2026-03-10T12:00:00Z");
const WORKSHOP = { zone: "UTC", nameOf: () => null };
const NAVIGATION = {};
const BOARD = { archived: false, stages: [], fields: [] };

let colors;
let drawn;

function Cards({ deadlines }) {
	const theme = useAppTheme();
	return (
		<ThemeContext value={theme}>
			<NavigationContext value={NAVIGATION}>
				<WorkshopContext value={WORKSHOP}>
					{deadlines.map((dueAt, number) => (
						<Profiler key={number} id={`card-${number}`} onRender={(id) => drawn.push(id)}>
							<OrderCard
								board={BOARD}
								card={{
									number,
									title: "Gate",
									status: "open",
									due_at: new Date(dueAt).toISOString(),
								}}
							/>
						</Profiler>
					))}
				</WorkshopContext>
			</NavigationContext>
		</ThemeContext>
	);
}

async function show(deadlines) {
	drawn = [];
	({ colors } = renderHook(useAppTheme).result.current);
	render(<Cards deadlines={deadlines} />);
	// The icon font loads, and draws each card once more.
	await act(() => jest.advanceTimersByTimeAsync(0));
	drawn = [];
}

const pass = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));
const expectStrip = (color) =>
	expect(screen.getByTestId("card-0")).toHaveStyle({ borderColor: colors[color] });

function setClocks(device) {
	jest.setSystemTime(device);
	noteServerTime(NOW, device, device);
}

beforeEach(() => {
	jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
	setClocks(NOW);
});
afterEach(() => void jest.useRealTimers());

describe.each([
	["right", 0],
	["3 hours fast", 3 * HOUR],
	["3 hours slow", -3 * HOUR],
])("on a phone whose clock is %s", (_, error) => {
	beforeEach(() => setClocks(NOW + error));

	test("a card turns amber at exactly 24 hours", async () => {
		await show([NOW + 24 * HOUR + 25_000]);
		pass(24_999);
		expectStrip("line");
		pass(1);
		expectStrip("soonStrip");
	});

	test("a card turns red the instant after its deadline, with words", async () => {
		await show([NOW + 25_000]);
		pass(25_000);
		expectStrip("soonStrip");
		expect(screen.getByText("Due in 1 min")).toBeOnTheScreen();
		pass(1);
		expectStrip("lateStrip");
		expect(screen.getByText("1 min late")).toBeOnTheScreen();
	});
});

test("one timer serves thirty cards, and only the one that turns is redrawn", async () => {
	await show(Array.from({ length: 30 }, (_, index) => NOW + 15_000 + index * 72.001 * HOUR));
	expect(jest.getTimerCount()).toBe(1);
	pass(15_000);
	expect(drawn).toEqual([]);
	pass(1);
	expect(drawn).toEqual(["card-0"]);
	expect(jest.getTimerCount()).toBe(1);
});

test("a deadline that passed while the phone slept shows on waking", async () => {
	await show([NOW + HOUR]);
	jest.setSystemTime(NOW + 3 * HOUR);
	act(checkClock);
	expectStrip("lateStrip");
	expect(screen.getByText("2 h late")).toBeOnTheScreen();
});

test.each([
	["fast", HOUR],
	["slow", -HOUR],
])("a clock that was an hour %s is put right, and no colour changes", async (_, error) => {
	setClocks(NOW + error);
	await show([NOW - HOUR / 2, NOW + HOUR / 2]);

	jest.setSystemTime(NOW);
	await act(() => jest.advanceTimersByTimeAsync(20_000));
	expect(screen.getByText("30 min late")).toBeOnTheScreen();
	expect(screen.getByText("Due in 29 min")).toBeOnTheScreen();
});

test("the server's time is known after a restart with no connection", async () => {
	setClocks(NOW + 3 * HOUR);
	await jest.advanceTimersByTimeAsync(0);
	let restarted;
	jest.isolateModules(() => (restarted = require("../services/clock")));
	await restarted.restoreClock();
	expect(restarted.serverNow()).toBe(NOW);
});
