// This build of moment-timezone has no zone data. The server loads all of it, and the app only
// its workshops' zones, so both read a wall clock by the same table.
import moment from "moment-timezone/moment-timezone.js";
import { DAY, HOUR, MINUTE, toIso, toMillis } from "./time.js";

export const utcDayOf = (millis) => toIso(millis).split("T")[0];

export const addZone = (packedZone) => moment.tz.add(packedZone);

export const isKnownZone = (zone) => moment.tz.zone(zone) !== null;

export const inZone = (instant, zone) => moment.tz(toMillis(instant), zone);

export const minutesBehindUtc = (millis, zone) => moment.tz.zone(zone).utcOffset(millis);

export function dayOf(instant, zone) {
	const millis = toMillis(instant);
	return utcDayOf(millis - minutesBehindUtc(millis, zone) * MINUTE);
}

/**
 * The instant at which the zone's clocks show what UTC's show at `wallClock`. An hour that the
 * clocks skip becomes the next; one that happens twice is the first.
 */
export const fromWallClock = (wallClock, zone) =>
	wallClock + moment.tz.zone(zone).parse(wallClock) * MINUTE;

export const instantAt = (day, hour, zone) => fromWallClock(Date.parse(day) + hour * HOUR, zone);

/** Not every zone's hours begin with UTC's. */
export const startOfHour = (millis, zone) =>
	millis - ((millis - minutesBehindUtc(millis, zone) * MINUTE) % HOUR);

export const addDays = (day, days) => utcDayOf(Date.parse(day) + days * DAY);

/** As instants for PostgreSQL. Both days are included, and one that is left out sets no limit. */
export const rangeOfDays = ({ from, to }, zone) => ({
	start: from ? toIso(instantAt(from, 0, zone)) : "-infinity",
	end: to ? toIso(instantAt(addDays(to, 1), 0, zone)) : "infinity",
});

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
