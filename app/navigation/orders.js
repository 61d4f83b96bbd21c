// At a desk an order is a route like any other, drawn beside the screen that it was opened from.
import { StackRouter } from "@react-navigation/native";
import { Dimensions } from "react-native";
import { DESK_FROM } from "../constants/Theme";

export const isOrder = (route) => route?.name === "Card";

/** Picking another order from the list replaces the open one, so that one Back closes it. */
export function OrderRouter(options) {
	const router = StackRouter(options);

	function getStateForAction(state, action, config) {
		const top = state.routes.at(-1);
		const isSwap =
			action.type === "NAVIGATE" &&
			isOrder(action.payload) &&
			isOrder(top) &&
			action.payload.params.id !== top.params.id &&
			Dimensions.get("window").width >= DESK_FROM;

		const start = isSwap ? withRoutes(state, state.routes.slice(0, -1)) : state;
		return router.getStateForAction(start, action, config);
	}

	return { ...router, getStateForAction };
}

export const withRoutes = (state, routes) => ({ ...state, routes, index: routes.length - 1 });
