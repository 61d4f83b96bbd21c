import moment from "moment-timezone";
import zoneData from "moment-timezone/data/packed/latest.json" with { type: "json" };
import { Refusal } from "../errors.js";

const byLowerCase = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]));
const offsets = new Map(
	zoneData.zones.map((zone) => [zone.split("|", 1)[0], zone.slice(zone.indexOf("|"))]),
);
for (const [target, alias] of zoneData.links.map((link) => link.split("|"))) {
	offsets.set(alias, offsets.get(target));
}

export const zoneNames = moment.tz.names();

/** The zone's name as IANA writes it. */
export function requireZone(name) {
	const zone = byLowerCase.get(name.toLowerCase().replaceAll(" ", "_"));
	if (!zone) throw new Refusal("unknown_time_zone", { field: "time_zone" });
	return zone;
}

/** The app carries no zone data, so a workshop brings its own. */
export const withZoneData = (workshop) => ({
	...workshop,
	zone_data: workshop.time_zone + offsets.get(workshop.time_zone),
});
