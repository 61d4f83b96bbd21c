import { LIMITS } from "./limits.js";

const EXACT_DIGITS = 15;
const READINGS = [
	{ decimal: ".", pattern: /^[+-]?(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?$/ },
	{ decimal: ",", pattern: /^[+-]?(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?$/ },
];

// A sign such as € or US$, or the letters that stand for one, at either end.
const SIGN = String.raw`(?:[A-Z]{0,2}\p{Sc}|EUR|USD|GBP|CHF|VND|VNĐ|đ|kr\.?|zł|Kč)`;
const CURRENCY = new RegExp(String.raw`^([+−-]?)${SIGN}\s*|${SIGN}$`, "iu");

/**
 * Reads a number or an amount as people type it, into `{ value }` or `{ reason }`. 1,234 reads
 * two ways, and is taken only where its separator is the device's `decimalSeparator`.
 */
export function readNumber(input, decimalSeparator) {
	const text = withoutCurrency(plain(input)).replace("−", "-");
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
	const text = plain(input).replace(/\s*h$/i, "");
	const clock = /^(\d+)\s*[:h]\s*([0-5]\d)$/i.exec(text);
	const decimal = /^\d*[.,]?\d+$/.test(text) && Number(text.replace(",", "."));
	// toFixed drops the binary residue that would round 4.15 h up to 250 minutes.
	const minutes = clock ? clock[1] * 60 + Number(clock[2]) : Math.ceil((decimal * 60).toFixed(6));
	return minutes >= 1 && minutes <= LIMITS.entryMinutes
		? { value: minutes }
		: { reason: "not_hours" };
}

/** Full-width digits and odd spaces become plain ones. 5² and ½ stay, and so are no number. */
const plain = (text) => text.replace(/\P{No}+/gu, (run) => run.normalize("NFKC")).trim();

/** An amount without its currency, as in €12, 12,50 EUR or -$5. */
const withoutCurrency = (text) => text.trim().replace(CURRENCY, "$1").trim();
