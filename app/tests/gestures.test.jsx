import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { openApp, press, signInAs } from "./support/app";
import { credentialsOf, openShop } from "./support/server";

// The height that the tests' set-up gives each row of a list.
const ROW = 120;

let shop;
beforeAll(async () => {
	shop = await openShop();
	await signInAs(credentialsOf(shop.owner));
});

test("a long column draws only the cards near the view, and scrolls to its last", async () => {
	await Promise.all(Array.from({ length: 80 }, () => shop.addCard()));
	openApp(`boards/${shop.board.id}`);
	const first = await screen.findByTestId("card-1");
	expect(screen.queryByTestId("card-80")).toBeNull();

	fireEvent.scroll(first, {
		nativeEvent: {
			contentOffset: { x: 0, y: 80 * ROW - 800 },
			contentSize: { width: 390, height: 80 * ROW },
			layoutMeasurement: { width: 390, height: 800 },
		},
	});

	await waitFor(() => expect(screen.getByTestId("card-80")).toBeOnTheScreen());
	expect(screen.queryByTestId("card-1")).toBeNull();
	expect(within(screen.getByTestId("column-Cut")).getAllByTestId(/^card-/).length).toBeLessThan(25);
});

test("stages are put in order by dragging a handle and by the arrows", async () => {
	const { id } = await shop.addBoard({ name: "Repairs" });
	openApp(`boards/${id}/edit`);
	await screen.findByTestId("drag-Cut");
	for (const name of ["Cut", "Weld", "Paint"]) {
		const nativeEvent = { layout: { height: ROW } };
		fireEvent(screen.getByTestId(`drag-${name}`), "layout", { nativeEvent });
	}

	act(() =>
		fireGestureHandler(getByGestureTestId("drag-Cut"), [
			{ state: State.BEGAN, translationY: 0 },
			{ state: State.ACTIVE, translationY: ROW },
			{ state: State.END, translationY: 2 * ROW },
		]),
	);
	await press("Move Paint up");
	await press("Save board");

	await waitFor(async () => {
		const { stages } = await shop.owner.call(`GET /boards/${id}`);
		expect(stages.map(({ name }) => name)).toEqual(["Paint", "Weld", "Cut"]);
	});
});
