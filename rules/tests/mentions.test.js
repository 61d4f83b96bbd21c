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
	["@Jean-Luc, look", ["jeanluc"]],
	["@Zoë-Marie and @O’Neil", ["zoemarie", "oneil"]],
	["@An's drawing, @Jean - today, @duc-", ["an", "jean", "duc"]],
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
	assert.deepEqual(mentionAt("@Jean-", 6), { start: 0, query: "jean" });
	assert.deepEqual(mentionAt("@Jean-L", 7), { start: 0, query: "jeanl" });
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

test("a handle that is typed in full is suggested first", () => {
	const people = ["Anna", "An"].map((name) => ({ handle: handleFor(name), display_name: name }));
	assert.equal(suggestPeople(people, "an")[0].handle, "an");
});
