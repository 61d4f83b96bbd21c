import assert from "node:assert/strict";
import { test } from "node:test";
import { readHours, readNumber } from "../numbers.js";

test("hours are typed as a decimal or as a clock, and round up to a minute", () => {
	for (const [text, value] of [
		["1.5", 90],
		["1,5", 90],
		["1:30", 90],
		[" 1h30 ", 90],
		["2 h", 120],
		[".25", 15],
		["4.15", 249],
		["0.001", 1],
		["1000", 60_000],
	])
		assert.deepEqual(readHours(text), { value }, text);
});

test("anything else is not hours", () => {
	for (const text of ["", "0", "0:00", "-1", "1:75", "1:5", "1.2.3", "1e2", "soon", "5²", "1000.1"])
		assert.deepEqual(readHours(text), { reason: "not_hours" }, text);
});

test("a number that reads one way is taken on any device", () => {
	for (const [text, value] of [
		["12", 12],
		["2.5", 2.5],
		["2,5", 2.5],
		["−3", -3],
		["0,125", 0.125],
		["1234.567", 1234.567],
		["1,234.5", 1234.5],
		["1.234,5", 1234.5],
		["1,234,567", 1234567],
		["1 234", 1234],
		["１２", 12],
		["€12", 12],
		["1.250,00\u00a0€", 1250],
		["-$1,250.50", -1250.5],
		["US$ 5", 5],
		["12,50 EUR", 12.5],
		["1.500.000đ", 1500000],
	])
		assert.deepEqual(readNumber(text), { value }, text);
});

test("a number that reads two ways is taken only with the device's decimal separator", () => {
	assert.deepEqual(readNumber("1,234"), { reason: "ambiguous_number" });
	assert.deepEqual(readNumber("1.234"), { reason: "ambiguous_number" });
	assert.deepEqual(readNumber("1,234", "."), { reason: "ambiguous_number" });
	assert.deepEqual(readNumber("1,234", ","), { value: 1.234 });
	assert.deepEqual(readNumber("1.234", "."), { value: 1.234 });
});

test("words, and more digits than stay exact, are not a number", () => {
	for (const text of [
		"",
		"-",
		"12 kg",
		"5²",
		"1½",
		"€",
		"$5€",
		"1$2",
		"1e3",
		"1,2,3",
		"Infinity",
		"1234567890123456",
	])
		assert.deepEqual(readNumber(text, "."), { reason: "not_a_number" }, text);
});
