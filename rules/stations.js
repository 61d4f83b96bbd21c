import { MINUTE } from "./time.js";

export const PIN_LENGTH = { least: 4, most: 8 };

export const WRONG_PINS_TO_LOCK = 5;
export const PIN_LOCK_TIME = 15 * MINUTE;

/** A station that nobody has touched for this long returns to the names. */
export const STATION_IDLE_TIME = 2 * MINUTE;

/** The token in a station's link, or null. */
export const stationToken = (link) => /\/station\/([\w-]{43})(?![\w-])/.exec(link)?.[1] ?? null;
