// Cells are built here, since xlsx would shift dates by the process's zone.
import { DAY, MINUTE } from "../../rules/time.js";
import { minutesBehindUtc } from "../../rules/zones.js";

const SERIAL_OF_1970 = 25_569;
const FORMATS = { hours: "0.00", date: "yyyy-mm-dd", instant: "yyyy-mm-dd hh:mm" };

export const EVERY_FORMAT = [
	{ t: "s", v: "-" },
	...Object.values(FORMATS).map((format) => ({ t: "n", v: 0, z: format })),
];

const serial = (millis) => millis / DAY + SERIAL_OF_1970;

const NUMBERS = {
	number: (value) => value,
	hours: (value) => value,
	date: (day) => (/^\d{4}-\d\d-\d\d$/.test(day) ? serial(Date.parse(day)) : null),
	instant(iso, zone) {
		const millis = Date.parse(iso);
		return serial(millis - minutesBehindUtc(millis, zone) * MINUTE);
	},
};

/** A value that a field's change of type has yet to reach is written as text. */
export function cellOf(value, kind, zone) {
	if (value == null || value === "") return undefined;

	const number = NUMBERS[kind]?.(value, zone);
	return Number.isFinite(number) ? { t: "n", v: number, z: FORMATS[kind] } : textCell(value);
}

// Typed as text, so that it is never a formula. A literal _x000A_ is kept from being read as an escape.
const textCell = (value) => ({
	t: "s",
	v: String(value)
		.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_")
		.replace(/[\ufffe\uffff]/g, ""),
});
