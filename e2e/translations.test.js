import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { NOTICE_TEXTS } from "../rules/notices.js";
import { REASONS } from "../rules/reasons.js";

const APP = fileURLToPath(new URL("../app", import.meta.url));
const NOT_SOURCE = new Set(["node_modules", "tests", "android", "ios", "dist", ".expo"]);
const TRANSLATED = /\b(?:t|translate)\(\s*(["'])((?:\\.|(?!\1).)*)\1/g;

const sourcesIn = (folder) =>
	readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
		const place = path.join(folder, entry.name);
		if (entry.isDirectory()) return NOT_SOURCE.has(entry.name) ? [] : sourcesIn(place);
		return /\.jsx?$/.test(entry.name) ? [place] : [];
	});

const textsIn = (file) =>
	[...readFileSync(file, "utf8").matchAll(TRANSLATED)].map(([, , literal]) =>
		literal.replace(/\\(.)/g, (_, escaped) => (escaped === "n" ? "\n" : escaped)),
	);

const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();

const texts = new Set([
	...sourcesIn(APP).flatMap(textsIn),
	...Object.values(REASONS).map(({ text }) => text),
	...Object.values(NOTICE_TEXTS),
]);
const vietnamese = JSON.parse(readFileSync(path.join(APP, "locales/vi.json"), "utf8"));

test("every text has a Vietnamese translation", () => {
	assert.deepEqual(
		[...texts].filter((text) => !vietnamese[text]),
		[],
	);
});

test("every translation is of a text in use", () => {
	assert.deepEqual(
		Object.keys(vietnamese).filter((text) => !texts.has(text)),
		[],
	);
});

test("a translation has its text's placeholders", () => {
	assert.deepEqual(
		Object.entries(vietnamese).filter(
			([text, translation]) => placeholders(text) !== placeholders(translation),
		),
		[],
	);
});

test("a starting set has as many stages in Vietnamese", () => {
	const sets = textsIn(path.join(APP, "hooks/editor/startingSets.js"));
	const lengths = (lists) => lists.map((list) => list.split(", ").length);
	assert.ok(sets.length > 0);
	assert.deepEqual(lengths(sets.map((text) => vietnamese[text])), lengths(sets));
});
