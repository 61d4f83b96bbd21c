import { LIMITS } from "./limits.js";
import { fold } from "./text.js";

const LETTER = "\\p{L}\\p{M}\\p{N}_";
// The character before the @ must not be part of an email address. These scripts have no spaces.
const UNSPACED = "\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}";
const OPENING = `(?:(?<![${LETTER}@])|(?<=[${UNSPACED}]))@`;
// Jean-Luc and O'Neil are one name each, whereas An's is An.
const JOINT = `(?:[-‐‑]|['’](?!(?:s|d|ll|ve)(?![${LETTER}])))`;
const NAME = `[${LETTER}]+(?:${JOINT}[${LETTER}]+)*`;
const MENTION = new RegExp(`(${OPENING}${NAME})`, "u");
const UNFINISHED_MENTION = new RegExp(`${OPENING}((?:${NAME}${JOINT}?)?)$`, "u");
const NOT_A_LETTER = new RegExp(`[^${LETTER}]`, "gu");

// Patterns over all of Unicode's letters are slow to compile, and most texts need none.
const mayMention = (text) => text.includes("@");

const asHandle = (name) => fold(name).replace(NOT_A_LETTER, "");

export const isHandle = (text) => text !== "" && text === text.replace(NOT_A_LETTER, "");

/** The handle that a name asks for. The database adds a number where it is taken. */
export function handleFor(displayName) {
	const words = displayName.split(/\s+/).map(asHandle);
	return [...(words.find(Boolean) ?? "member")].slice(0, LIMITS.handle - 3).join("");
}

/** `text` in pieces, where those that look like a mention carry the `handle` that they name. */
export const splitMentions = (text) =>
	(mayMention(text) ? text.split(MENTION) : [text]).map((piece, index) => ({
		text: piece,
		handle: index % 2 ? asHandle(piece) : null,
	}));

export const mentionedHandles = (text) => [
	...new Set(splitMentions(text).flatMap(({ handle }) => handle ?? [])),
];

/** The mention being typed just before the caret, as `{ start, query }`, or null. */
export function mentionAt(text, caret) {
	if (!mayMention(text)) return null;

	const match = UNFINISHED_MENTION.exec(text.slice(0, caret));
	return match && { start: match.index, query: asHandle(match[1]) };
}

/** Those whose handle or any name starts with `query`, with a handle that is typed in full first. */
export function suggestPeople(people, query) {
	const fits = ({ handle, display_name: name }) =>
		[handle, ...name.split(/\s+/).map(asHandle)].some((word) => word.startsWith(query));

	return people.filter(fits).sort((a, b) => (b.handle === query) - (a.handle === query));
}
