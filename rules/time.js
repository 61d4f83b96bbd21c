export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far two servers' clocks may differ without one taking back what the other has sent. */
export const CLOCK_TOLERANCE = 5 * MINUTE;

// A board's instants are read again for every count, at every change.
const MOST_REMEMBERED = 20_000;
const parsed = new Map();

/** Milliseconds since 1970, from either that or an ISO instant. */
export function toMillis(instant) {
	if (typeof instant !== "string") return instant;

	let millis = parsed.get(instant);
	if (millis === undefined) {
		if (parsed.size === MOST_REMEMBERED) parsed.clear();
		parsed.set(instant, (millis = Date.parse(instant)));
	}
	return millis;
}

export const toIso = (instant) => new Date(instant).toISOString();
