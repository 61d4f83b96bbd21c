import assert from "node:assert/strict";
import { test } from "node:test";
import {
	handleFor,
	isHandle,
	mentionAt,
	mentionedHandles,
	splitMentions,
	suggestPeople,
} from "../mentions.js";

test("a handle is the first name without case or accents", () => {
	for (const [name, handle] of [
		["Bảo", "bao"],
		["Đức", "duc"],
		["An Trần", "an"],
		["Łukasz", "lukasz"],
		["O'Neil", "oneil"],
		["Иван Петров", "иван"],
		["สมศักดิ์", "สมศักดิ์"],
		["김민수", "김민수"],
		["🔧 Mia", "mia"],
		["???", "member"],
	])
		assert.equal(handleFor(name), handle);
});

test("a long name leaves room for a number", () =>
	assert.equal(handleFor("a".repeat(80)).length, 27));

test("a handle has only letters, digits and _", () =>
	assert.deepEqual(["an2", "a_b", "", "a b", "a.b"].map(isHandle), [
		true,
		true,
		false,
		false,
		false,
	]));

for (const [text, handles] of [
	["@An, please check", ["an"]],
	["ask @Bảo", ["bao"]],
	["ask @Bảo".normalize("NFD"), ["bao"]],
	["@anh", ["anh"]],
	["(@an2) and @AN2 and @duc.", ["an2", "duc"]],
	["x@an.com", []],
	["请@李 看图", ["李"]],
	["3 @ 40 mm", []],
]) {
	test(`${JSON.stringify(text)} mentions ${handles.join(" and ") || "nobody"}`, () =>
		assert.deepEqual(mentionedHandles(text), handles));
}

test("splitting keeps the text as it was typed", () =>
	assert.deepEqual(splitMentions("Hi @Bảo!"), [
		{ text: "Hi ", handle: null },
		{ text: "@Bảo", handle: "bao" },
		{ text: "!", handle: null },
	]));

test("the mention being typed ends at the caret", () => {
	assert.deepEqual(mentionAt("Hi @Bả there", 6), { start: 3, query: "ba" });
	assert.deepEqual(mentionAt("@", 1), { start: 0, query: "" });
	assert.equal(mentionAt("Hi @bao there", 13), null);
	assert.equal(mentionAt("x@an", 4), null);
});

test("suggestions match the start of a handle or of any name", () => {
	const people = [
		{ handle: "an", display_name: "An Trần" },
		{ handle: "welder", display_name: "Bảo Nguyễn" },
	];
	const suggested = (query) => suggestPeople(people, query).map(({ handle }) => handle);
	assert.deepEqual(["", "tr", "nguy", "wel", "ao"].map(suggested), [
		["an", "welder"],
		["an"],
		["welder"],
		["welder"],
		[],
	]);
});
