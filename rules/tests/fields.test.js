import assert from "node:assert/strict";
import { test } from "node:test";
import { convertValue, readCardValues, readFieldValue } from "../fields.js";

const [TEXT, NUMBER, DATE, FILE] = ["text", "number", "date", "file"].map((type) => ({ type }));
const CHOICE = { type: "choice", options: ["Thép", "Brass", "12"] };

test("a date is taken where it reads one way", () => {
	for (const text of ["2026-03-25", "2026/3/25", "25.03.2026", "25. 3. 2026", "03/25/2026"])
		assert.deepEqual(readFieldValue(DATE, text), { value: "2026-03-25" }, text);
	assert.deepEqual(readFieldValue(DATE, "04/04/2026"), { value: "2026-04-04" });
	assert.deepEqual(readFieldValue(DATE, "03/04/2026"), { reason: "ambiguous_date" });
	for (const text of ["2026-02-29", "25/03/26", "Friday"])
		assert.deepEqual(readFieldValue(DATE, text), { reason: "not_a_date" }, text);
});

test("text is measured in characters", () => {
	assert.equal(readFieldValue(TEXT, "🔧".repeat(2_000)).reason, undefined);
	assert.deepEqual(readFieldValue(TEXT, "a".repeat(2_001)), { reason: "too_long", maximum: 2_000 });
});

test("a change of type keeps what fits, and guesses nothing", () => {
	for (const [value, fromType, field, converted] of [
		["2,5", "text", NUMBER, 2.5],
		["0", "text", NUMBER, 0],
		["1,234", "text", NUMBER, null],
		["a dozen", "text", NUMBER, null],
		["25/03/2026", "text", DATE, "2026-03-25"],
		["03/04/2026", "text", DATE, null],
		["thep", "text", CHOICE, "Thép"],
		["Oak", "text", CHOICE, null],
		[12, "number", CHOICE, "12"],
		[1.234, "number", TEXT, "1.234"],
		["2026-03-25", "date", NUMBER, null],
		["drawing.pdf", "text", FILE, null],
		["an-attachment-id", "file", TEXT, null],
	])
		assert.equal(convertValue(value, fromType, field), converted, `${value} as ${field.type}`);
});

const FIELDS = [
	{ id: "quantity", ...NUMBER, required: true },
	{ id: "drawing", ...FILE, required: true },
	{ id: "note", ...TEXT },
];

test("a new card needs its required values, but not yet its required file", () =>
	assert.deepEqual(readCardValues(FIELDS, { note: " Rush " }, { isNew: true }), {
		values: { drawing: null, note: "Rush" },
		problems: { quantity: { reason: "required" } },
	}));

test("an old card can be edited without a newly required value, but cannot lose one", () => {
	const read = (inputs) => readCardValues(FIELDS, inputs, { isNew: false, decimalSeparator: "," });
	assert.deepEqual(read({ note: "" }), { values: { note: null }, problems: {} });
	assert.deepEqual(read({ quantity: "1,234" }).values, { quantity: 1.234 });
	assert.deepEqual(read({ quantity: " " }).problems, { quantity: { reason: "required" } });
});
