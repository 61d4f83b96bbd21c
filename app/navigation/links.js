import { findFocusedRoute, getStateFromPath } from "@react-navigation/native";
import { pageMemory } from "../services/device/page-memory";
import { awaitLink } from "./awaited";
import { withRoutes } from "./orders";
import { ALWAYS, BOARDS_TAB, IN_WORKSHOP, OTHER_TABS, SIGNED_IN, SIGNED_OUT } from "./routes";
import { tabsOnBoard } from "./targets";

const pathsOf = (routes) =>
	Object.fromEntries(Object.entries(routes).map(([name, [path]]) => [name, path]));

/** The screens that exist in each phase of signing in, the first of which is its home. */
export const PHASES = {
	signedOut: { ...SIGNED_OUT, ...ALWAYS },
	noWorkshop: { ...SIGNED_IN, ...ALWAYS },
	inWorkshop: { Tabs: [], ...IN_WORKSHOP, ...SIGNED_IN, ...ALWAYS },
};

const config = {
	path: "app",
	screens: {
		Tabs: {
			screens: {
				BoardsTab: { screens: pathsOf(BOARDS_TAB) },
				...pathsOf(OTHER_TABS),
			},
		},
		...pathsOf({ ...IN_WORKSHOP, ...SIGNED_IN, ...SIGNED_OUT, ...ALWAYS }),
	},
};

/** `route` on top of the phase's home, so that Back has somewhere to go. */
export function stateFor(phase, route) {
	const [home] = Object.keys(PHASES[phase]);
	if (!(route?.name in PHASES[phase])) return { routes: [{ name: home }] };
	return { routes: route.name === home ? [route] : [{ name: home }, route] };
}

export const linkingFor = (phase) => ({
	prefixes: ["workshoptracker://"],
	config,
	getStateFromPath(path, options) {
		const linked = getStateFromPath(path, options);
		const route = linked && linkedRoute(linked);
		const needsUser = route && (route.name === "Invite" || !(route.name in PHASES.signedOut));
		if (phase === "signedOut" && needsUser) awaitLink(route);

		return (linked && screensBeforeReload(phase, linked)) ?? stateFor(phase, route);
	},
});

// A board lies on the list of boards. The router's `initialRouteName` would do the same, but it
// compares by locale, and the first such comparison holds a browser up for 20 ms.
function linkedRoute(linked) {
	const { name, params } = findFocusedRoute(linked);
	return name === "Board" ? tabsOnBoard(params) : linked.routes.at(-1);
}

export const noteScreens = (state) => pageMemory.note("screens", settled(state));

// A navigator's params say where it was last sent, and it would go there again.
const settled = (state) => ({
	...state,
	routes: state.routes.map((route) =>
		route.state ? { ...route, params: undefined, state: settled(route.state) } : route,
	),
});

/** An address names one screen. After a reload, those that lay under it are put back too. */
function screensBeforeReload(phase, linked) {
	const state = pageMemory.recall("screens");
	if (phase !== "inWorkshop" || state?.routes[0].name !== "Tabs") return undefined;

	const wanted = findFocusedRoute(linked);
	return state.routes
		.map((_, index) => withRoutes(state, state.routes.slice(0, index + 1)))
		.findLast((stack) => {
			const { name, params } = findFocusedRoute(stack);
			return name === wanted.name && params?.id === wanted.params?.id;
		});
}
