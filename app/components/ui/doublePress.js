// A glove often presses twice. By then another control may lie under it, such as "Mark as done".
const WITHIN = { millis: 400, pixels: 24 };

let last = { at: -Infinity };

/** Notes a press, and tells whether it is only the second half of the one before. */
export function isSecondHalf({ pageX, pageY }) {
	const at = Date.now();
	const isSecond =
		at - last.at < WITHIN.millis &&
		Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN.pixels;
	if (!isSecond) last = { at, pageX, pageY };
	return isSecond;
}
