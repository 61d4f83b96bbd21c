// Cells are built here, since xlsx would shift dates by the process's zone.
import { DAY, MINUTE } from "../../rules/time.js";
import { minutesBehindUtc } from "../../rules/zones.js";

const SERIAL_OF_1970 = 25_569;

const serial = (millis) => millis / DAY + SERIAL_OF_1970;

// Typed as text, so that it is never a formula. A literal _x000A_ is kept from being read as an escape.
const text = (value) => ({
	t: "s",
	v: String(value)
		.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_")
		.replace(/[\ufffe\uffff]/g, ""),
});

const CELLS = {
	number: (value) => ({ t: "n", v: value }),
	hours: (value) => ({ t: "n", v: value, z: "0.00" }),
	date: (day) => ({ t: "n", v: serial(Date.parse(day)), z: "yyyy-mm-dd" }),
	instant(iso, zone) {
		const millis = Date.parse(iso);
		const wallClock = millis - minutesBehindUtc(millis, zone) * MINUTE;
		return { t: "n", v: serial(wallClock), z: "yyyy-mm-dd hh:mm" };
	},
};

export const cellOf = (value, kind, zone) =>
	value == null || value === "" ? undefined : (CELLS[kind] ?? text)(value, zone);
