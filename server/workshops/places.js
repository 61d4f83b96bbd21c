import cityZones from "city-timezones";
import moment from "moment-timezone";
import zoneFacts from "moment-timezone/data/meta/latest.json" with { type: "json" };

const SMALLEST_CITY = 100_000;

const cities = cityZones.cityMapping
	.filter(({ pop }) => pop >= SMALLEST_CITY)
	.sort((a, b) => b.pop - a.pop);

/** The zones in use today, each with the names that people would look for it by. */
export function listPlaces(language, now) {
	const namers = [language, "en"].map((each) => new Intl.DisplayNames(each, { type: "region" }));

	return [...Object.values(zoneFacts.zones), { name: "UTC", countries: [] }].map((zone) => ({
		time_zone: zone.name,
		utc_offset: moment.tz(now, zone.name).utcOffset(),
		// A zone lists its own country first, and then those that only keep the same time.
		country_names: zone.countries
			.slice(0, 1)
			.flatMap((code) => namers.map((each) => each.of(code))),
		cities: cities.filter(({ timezone }) => timezone === zone.name).map(({ city }) => city),
	}));
}
