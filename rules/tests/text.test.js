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
