// Where a saved order's form leads.
import { findFocusedRoute } from "@react-navigation/native";
import { toBoard } from "../../navigation/targets";

const ORDER_SCREENS = ["Card", "NewCard", "EditCard"];

/** A board that is open underneath is uncovered as it was left, with its filters. */
export function returnToBoard(navigation, boardId) {
	const { origin, depth } = originOf(navigation);

	if (origin.name === "Board" && origin.params.id === boardId) navigation.pop(depth);
	else navigation.navigate(...toBoard(boardId));
}

/**
 * To the board, unless that would lose the user's place: the list or search that the order was
 * opened from, or at a desk the order beside its board.
 */
export function returnFromEditing(navigation, boardId, { isDesk, isHidden }) {
	const { origin, depth } = originOf(navigation);
	const cameFromOrder = depth > 1;

	if (!cameFromOrder || (origin.name === "Board" && !isDesk)) returnToBoard(navigation, boardId);
	else navigation.pop(isHidden ? depth : 1);
}

/** The screen under the order and its form, and how many screens cover it. */
function originOf(navigation) {
	const { routes } = navigation.getState();
	const index = routes.findLastIndex(({ name }) => !ORDER_SCREENS.includes(name));

	return { origin: findFocusedRoute({ routes, index }), depth: routes.length - 1 - index };
}
