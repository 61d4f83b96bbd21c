import moment from "moment";
import { LIMITS } from "./limits.js";
import { readNumber } from "./numbers.js";
import { fold } from "./text.js";

export const FIELD_TYPES = ["text", "number", "date", "choice", "file"];

const DATE_FORMATS = ["YYYY-M-D", "D-M-YYYY", "M-D-YYYY"];

function readDate(text) {
	const parts = text
		.trim()
		.split(/[-./]\s*/)
		.map((part) => part.replace(/^0(?=\d$)/, ""));
	const days = new Set(
		DATE_FORMATS.map((format) => moment.utc(parts.join("-"), format, true))
			.filter((date) => date.isValid())
			.map((date) => date.format("YYYY-MM-DD")),
	);
	if (days.size === 1) return { value: [...days][0] };
	return { reason: days.size ? "ambiguous_date" : "not_a_date" };
}

function readChoice(text, { options }) {
	const matches = options.includes(text) ? [text] : options.filter((o) => fold(o) === fold(text));
	return matches.length === 1 ? { value: matches[0] } : { reason: "not_an_option" };
}

const READERS = {
	text: (text) =>
		[...text].length > LIMITS.fieldText
			? { reason: "too_long", maximum: LIMITS.fieldText }
			: { value: text },
	number: (text, _field, decimalSeparator) => readNumber(text, decimalSeparator),
	date: readDate,
	choice: readChoice,
	file: () => ({ reason: "file_by_upload" }),
};

/** Reads `input` as a value of `field`, into `{ value }` (null where empty) or `{ reason }`. */
export function readFieldValue(field, input, decimalSeparator) {
	if (field.type === "number" && typeof input === "number") return { value: input };
	const text = String(input ?? "").trim();
	return text === "" ? { value: null } : READERS[field.type](text, field, decimalSeparator);
}

/** What a stored value becomes when its field changes type: null where it has to be cleared. */
export const convertValue = (value, fromType, field) =>
	fromType === "file" ? null : (readFieldValue(field, value).value ?? null);

/**
 * Reads a card's custom values into `{ values, problems }`, both by field id. On a new card every
 * required field counts; on an old one only those in `inputs`, so that it can still be edited.
 * A required file is asked for once the card exists.
 */
export function readCardValues(fields, inputs, { isNew, decimalSeparator }) {
	const values = {};
	const problems = {};
	for (const field of fields) {
		if (!isNew && !(field.id in inputs)) continue;
		const reading = readFieldValue(field, inputs[field.id], decimalSeparator);
		const missing = reading.value === null && field.required && field.type !== "file";
		if (reading.reason || missing) problems[field.id] = missing ? { reason: "required" } : reading;
		else values[field.id] = reading.value;
	}
	return { values, problems };
}
