import { LIMITS } from "./limits.js";

const EXACT_DIGITS = 15;
const READINGS = [
	{ decimal: ".", pattern: /^[+-]?(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?$/ },
	{ decimal: ",", pattern: /^[+-]?(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?$/ },
];

/**
 * Reads a number as people type it, into `{ value }` or `{ reason }`. Text such as 1,234 reads
 * two ways, and is taken only where its separator is the device's `decimalSeparator`.
 */
export function readNumber(input, decimalSeparator) {
	const text = input.normalize("NFKC").trim().replace("−", "-");
	const digits = text.replace(/\D/g, "").length;
	const readings = READINGS.filter(({ pattern }) => digits > 0 && pattern.test(text)).map(
		({ decimal }) => ({
			decimal,
			value: Number(text.replace(new RegExp(`[^-\\d${decimal}]`, "g"), "").replace(decimal, ".")),
		}),
	);
	if (readings.length === 0 || digits > EXACT_DIGITS) return { reason: "not_a_number" };
	if (readings.every(({ value }) => value === readings[0].value))
		return { value: readings[0].value };
	const local = readings.find(
		({ decimal }) => decimal === decimalSeparator && text.includes(decimal),
	);
	return local ? { value: local.value } : { reason: "ambiguous_number" };
}

/** Reads hours typed as 1.5, 1,5 or 1:30 into `{ value }` in minutes, or `{ reason }`. */
export function readHours(input) {
	const text = input
		.normalize("NFKC")
		.replace(/\s*h?\s*$/i, "")
		.trim();
	const clock = /^(\d+)\s*[:h]\s*([0-5]\d)$/i.exec(text);
	const decimal = /^\d*[.,]?\d+$/.test(text) && Number(text.replace(",", "."));
	// toFixed drops the binary residue that would round 4.15 h up to 250 minutes.
	const minutes = clock ? clock[1] * 60 + Number(clock[2]) : Math.ceil((decimal * 60).toFixed(6));
	return minutes >= 1 && minutes <= LIMITS.entryMinutes
		? { value: minutes }
		: { reason: "not_hours" };
}
