export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far two servers' clocks may differ without one taking back what the other has sent. */
export const CLOCK_TOLERANCE = 5 * MINUTE;

/** Milliseconds since 1970, from either that or an ISO instant. */
export const toMillis = (instant) => (typeof instant === "string" ? Date.parse(instant) : instant);

export const toIso = (instant) => new Date(instant).toISOString();
