// A scanner types a label's address as keys, slashes included, far faster than this.
const PAUSE_BEFORE = 500;

const TAKES_KEYS = "input, textarea, select, [contenteditable], [role=dialog], [role=menu]";

/** Hears `key` where it is pressed by itself, outside any input. Gives a function that stops. */
export function onShortcut(key, listener) {
	let lastTypedAt = -Infinity;

	function hear(event) {
		if (event.key?.length !== 1) return;
		const isAlone = event.timeStamp - lastTypedAt > PAUSE_BEFORE;
		lastTypedAt = event.timeStamp;

		if (event.key !== key || !isAlone || event.ctrlKey || event.metaKey) return;
		if (event.target.closest(TAKES_KEYS)) return;

		event.preventDefault();
		listener();
	}

	document.addEventListener("keydown", hear);
	return () => document.removeEventListener("keydown", hear);
}
