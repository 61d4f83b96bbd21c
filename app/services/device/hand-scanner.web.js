import { labelToken } from "../../../rules/links.js";

const LONGEST_PAUSE = 2_000;
const ADDRESS = /https?:\S*$/i;

/** A hand scanner is a keyboard that types a label's address and Enter. Gives a function to stop. */
export function watchHandScanner(onLabel) {
	let typed = "";
	let lastKeyAt = 0;

	function onKey(event) {
		const { key = "", target, timeStamp } = event;
		if (target.matches("input, textarea, [contenteditable]")) return;

		if (timeStamp - lastKeyAt > LONGEST_PAUSE) typed = "";
		lastKeyAt = timeStamp;
		const [address] = ADDRESS.exec(typed) ?? [];

		// No key of an address is a shortcut, and its Enter presses no button.
		if (address && (key.length === 1 || key === "Enter")) {
			event.preventDefault();
			event.stopImmediatePropagation();
		}

		if (key.length === 1) typed += key;
		if (key === "Enter") typed = "";

		const token = key === "Enter" && address && labelToken(address);
		if (token) onLabel(token);
	}

	addEventListener("keydown", onKey, true);
	return () => removeEventListener("keydown", onKey, true);
}
