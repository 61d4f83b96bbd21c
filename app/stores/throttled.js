/** A function that runs `action` once, `delay` after the first of a burst of calls. */
export function throttled(action, delay) {
	let timer = null;
	return () => {
		timer ??= setTimeout(() => {
			timer = null;
			action();
		}, delay);
	};
}
