import { getStateFromPath } from "@react-navigation/native";
import { awaitLink } from "./awaited";
import { ALWAYS, BOARDS_TAB, IN_WORKSHOP, OTHER_TABS, SIGNED_IN, SIGNED_OUT } from "./routes";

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
				BoardsTab: { initialRouteName: "Boards", screens: pathsOf(BOARDS_TAB) },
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
		const route = getStateFromPath(path, options)?.routes.at(-1);
		if (
			phase === "signedOut" &&
			route &&
			!(route.name in SIGNED_OUT) &&
			route.name !== "ResetPassword"
		)
			awaitLink(route);
		return stateFor(phase, route);
	},
});
