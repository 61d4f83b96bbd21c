import assert from "node:assert/strict";
import { test } from "node:test";
import { changedKeys, rebase, rebaseList } from "../rebase.js";

const [CUT, WELD, PAINT, BEND] = ["Cut", "Weld", "Paint", "Bend"].map((name) => ({
	id: name.toLowerCase(),
	name,
}));
const BASE = [CUT, WELD, PAINT];

test("lists and objects are compared by content", () =>
	assert.deepEqual(changedKeys({ a: [1], b: { c: 1 } }, { a: [1], b: { c: 2 } }), ["b"]));

test("what was typed stays, and the rest takes the latest", () =>
	assert.deepEqual(
		rebase(
			{ title: "Gate", customer: "Lee", note: "" },
			{ title: "Gate, 2 m", customer: "Li", note: "" },
			{ title: "Garden gate", customer: "Lee", note: "Rush" },
		),
		{ title: "Garden gate", customer: "Li", note: "Rush" },
	));

test("a list keeps both people's additions and renames", () => {
	const [saw, coat, pack] = [{ ...CUT, name: "Saw" }, { ...PAINT, name: "Coat" }, { name: "Pack" }];
	assert.deepEqual(rebaseList(BASE, [saw, BEND, WELD, PAINT], [CUT, WELD, coat, pack]), [
		saw,
		BEND,
		WELD,
		coat,
		pack,
	]);
});

test("the latest order holds unless the user rearranged the list", () => {
	assert.deepEqual(rebaseList(BASE, [PAINT, CUT, WELD], BASE), [PAINT, CUT, WELD]);
	assert.deepEqual(rebaseList(BASE, [PAINT, CUT, WELD], [WELD, CUT, PAINT]), [WELD, CUT, PAINT]);
});

test("what either person deleted is gone", () =>
	assert.deepEqual(rebaseList(BASE, [CUT, PAINT], [CUT, WELD]), [CUT]));

test("what the user changed and someone else deleted comes back as new", () =>
	assert.deepEqual(rebaseList(BASE, [CUT, PAINT], [CUT, { ...WELD, name: "TIG" }, PAINT]), [
		CUT,
		{ id: undefined, name: "TIG" },
		PAINT,
	]));
