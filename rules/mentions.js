import { LIMITS } from "./limits.js";
import { fold } from "./text.js";

const LETTER = "\\p{L}\\p{M}\\p{N}_";
// The character before the @ must not be part of an email address. These scripts have no spaces.
const UNSPACED = "\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}";
const OPENING = `(?:(?<![${LETTER}@])|(?<=[${UNSPACED}]))@`;
const MENTION = new RegExp(`(${OPENING}[${LETTER}]+)`, "u");
const UNFINISHED_MENTION = new RegExp(`${OPENING}([${LETTER}]*)$`, "u");
const NOT_A_LETTER = new RegExp(`[^${LETTER}]`, "gu");

export const isHandle = (text) => text !== "" && text === text.replace(NOT_A_LETTER, "");

/** The handle that a name asks for. The database adds a number where it is taken. */
export function handleFor(displayName) {
	const words = fold(displayName)
		.split(/\s+/)
		.map((word) => word.replace(NOT_A_LETTER, ""));
	return [...(words.find(Boolean) ?? "member")].slice(0, LIMITS.handle - 3).join("");
}

/** `text` in pieces, where those that look like a mention carry the `handle` that they name. */
export const splitMentions = (text) =>
	text
		.split(MENTION)
		.map((piece, index) => ({ text: piece, handle: index % 2 ? fold(piece.slice(1)) : null }));

export const mentionedHandles = (text) => [
	...new Set(splitMentions(text).flatMap(({ handle }) => handle ?? [])),
];

/** The mention being typed just before the caret, as `{ start, query }`, or null. */
export function mentionAt(text, caret) {
	const match = UNFINISHED_MENTION.exec(text.slice(0, caret));
	return match && { start: match.index, query: fold(match[1]) };
}

export const suggestPeople = (people, query) =>
	people.filter(
		(person) =>
			person.handle.startsWith(query) ||
			fold(person.display_name)
				.split(/\s+/)
				.some((word) => word.startsWith(query)),
	);
