import * as z from "zod";
import { REASONS } from "../reasons.js";
import { toIso } from "../time.js";

export const id = z.guid().toLowerCase();

export const storable = z.string().refine((text) => !/[\0\p{Cs}]/u.test(text), "bad_characters");

// The last is the empty Braille pattern, which Unicode counts as a symbol.
const INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Trimmed and in NFC, with its length counted in characters. What shows nothing counts as empty. */
export const text = (maximum) =>
	storable
		.trim()
		.normalize("NFC")
		.overwrite((value) => (INVISIBLE.test(value) ? "" : value))
		.refine((value) => [...value].length <= maximum, { error: "too_long", params: { maximum } })
		.meta({ maxLength: maximum });

export const requiredText = (maximum) => text(maximum).min(1, "required");

const inCalendarRange = (value) => value >= "1970" && value < "2200";
const outOfRange = { error: "bad_value", params: { detail: "the year must be 1970 to 2199" } };

export const instant = z
	.union(
		[z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
		"Invalid ISO datetime",
	)
	.refine(inCalendarRange, outOfRange)
	.transform(toIso);

export const day = z.iso.date("not_a_date").refine(inCalendarRange, outOfRange);

export const version = z.int32();

/** A check for a list in which no two items may share `key`. */
export const distinct =
	(key, reason, normalise = (value) => value) =>
	(items, context) => {
		const seen = new Set();
		items.forEach((item, index) => {
			if (item[key] === undefined) return;
			const value = normalise(item[key]);
			if (seen.has(value))
				context.addIssue({ code: "custom", message: reason, path: [index, key] });
			seen.add(value);
		});
	};

function reasonOf(issue) {
	if (issue.message in REASONS)
		return { reason: issue.message, ...issue.params, minimum: issue.minimum };
	if (issue.code === "too_big" && issue.origin === "array") {
		return { reason: "too_many_items", maximum: issue.maximum };
	}
	if (issue.code === "invalid_type" && issue.input === undefined) return { reason: "required" };
	return { reason: "bad_value", detail: issue.message };
}

/** Checks `input` into `{ value }` or `{ problems }`, each with the `field` that it is about. */
export function check(schema, input) {
	const result = schema.safeParse(input, { reportInput: true });
	if (result.success) return { value: result.data };
	return {
		problems: result.error.issues.map((issue) => ({
			field: issue.path.join("."),
			...reasonOf(issue),
		})),
	};
}
