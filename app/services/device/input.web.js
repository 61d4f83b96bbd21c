export function onAnyInput(listener) {
	for (const name of ["pointerdown", "keydown", "input", "wheel"]) {
		addEventListener(name, listener, { capture: true, passive: true });
	}
}

/** `listener` gets each key's name, and gives whether it used it. Gives a function that stops it. */
export function onKey(listener) {
	const hear = (event) => listener(event.key) && event.preventDefault();

	addEventListener("keydown", hear);
	return () => removeEventListener("keydown", hear);
}
