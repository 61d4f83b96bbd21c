import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesSearch, searchWords } from "../text.js";

const CARD = { number: 142, title: "Cổng sắt Ø40", customer: "Müller Straßenbau" };
const finds = (query) => matchesSearch(CARD, searchWords(query));

test("a search ignores case, accents, word order and a number's #", () => {
	for (const query of ["", "#142", "CONG sat", "muller cổng", "strassen", "o40"])
		assert.ok(finds(query), query);
});

test("every word has to match", () => assert.equal(finds("muller fence"), false));

test("a search takes signs as any keyboard types them, and needs no vowel points", () => {
	for (const [title, query] of [
		["O’Neil", "o'neil"],
		["O'Neil", "O’Neil"],
		["½ inch", "1/2"],
		["40×40 A–B", "40x40 a-b"],
		["بوّابة", "بوابة"],
		["שַׁעַר", "שער"],
	])
		assert.ok(matchesSearch({ ...CARD, title }, searchWords(query)), query);
});
