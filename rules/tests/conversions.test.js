import assert from "node:assert/strict";
import { test } from "node:test";
import { likelyRenames } from "../conversions.js";

const renames = (after) =>
	likelyRenames(["Steel", "Brass", "Oak"], after).map(({ from, to }) => `${from} → ${to}`);

test("an option in the place of one that has gone is its new name", () => {
	assert.deepEqual(renames(["Steel", "Bronze", "Oak"]), ["Brass → Bronze"]);
	assert.deepEqual(renames(["S235", "CZ121", "Oak", "Ash"]), ["Steel → S235", "Brass → CZ121"]);
});

test("adding, dropping and reordering rename nothing", () => {
	assert.deepEqual(renames(["Copper", "Oak", "Brass", "Steel"]), []);
	assert.deepEqual(renames(["Steel", "Oak", "Ash"]), []);
});
