import { overlayLoads } from "../components/ui/lazyPart";
import { ALWAYS, IN_WORKSHOP, OTHER_TABS, SIGNED_IN, SIGNED_OUT } from "./routes";

const FIRST_SCREEN_SETTLED = 500;
const LIKELIEST_FIRST = {
	Card: IN_WORKSHOP.Card,
	...OTHER_TABS,
	...IN_WORKSHOP,
	...SIGNED_IN,
	...ALWAYS,
	...SIGNED_OUT,
};

let hasBegun = false;

/**
 * Fetches the other screens' code, so that presses are instant and survive a loss of Wi-Fi. One at
 * a time, which leaves the connection and the page free for what the user does meanwhile.
 */
export function fetchAhead() {
	if (hasBegun) return;
	hasBegun = true;
	setTimeout(async () => {
		await Promise.allSettled(overlayLoads.map((load) => load()));
		for (const [, screen] of Object.values(LIKELIEST_FIRST)) await screen.load().catch(() => {});
	}, FIRST_SCREEN_SETTLED);
}
