// Letters that carry their mark inside them, so that Unicode does not split it off.
const STROKED = { đ: "d", ð: "d", ø: "o", ł: "l", ı: "i", ß: "ss", æ: "ae", œ: "oe", ς: "σ" };
// Signs that one keyboard types and another does not. An iPhone curls every quote.
const TYPESET = {
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
	"‐": "-",
	"–": "-",
	"—": "-",
	"⁄": "/",
	"×": "x",
};
const PLAIN = { ...STROKED, ...TYPESET };
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");
// Accents, and the vowel points of Hebrew and Arabic, which people leave out.
const OPTIONAL_MARK = /(?=\p{M})[\u0300-\u036f\u0591-\u05c7\u064b-\u0670]/gu;

/** Text without case or accents. Marks that are letters in their script, as in Thai, stay. */
export function fold(text) {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(OPTIONAL_MARK, "")
		.replace(NOT_PLAIN, (sign) => PLAIN[sign])
		.normalize("NFC");
}

// What people put into a number or leave out of it, and what a paste brings along unseen.
const JOINERS = /[-./,:;()+#'"\p{Cf}]/gu;

/** Text as it is searched. Spaces beside a digit go, so "B-XK 4471" is found as "bxk4471". */
export const searchableProse = (text) =>
	searchWords(text)
		.join(" ")
		.replace(/(\d) | (?=\d)/g, "$1");

/** The same for a job number, a plate or a phone, in which no space means anything. */
export const searchableCode = (text) => searchWords(text).join("");

export const searchWords = (query) => fold(query).replace(JOINERS, "").split(/\s+/).filter(Boolean);

// Cards are replaced and never changed, so each is folded once.
const cardTexts = new WeakMap();

/** Whether what a board shows of a card has all the `words`. */
export function matchesSearch(card, words) {
	if (!cardTexts.has(card)) {
		const codes = [card.number, card.reference ?? "", ...Object.values(card.shown_values ?? {})];
		const texts = [
			...codes.map(String).map(searchableCode),
			...[card.title, card.customer].map(searchableProse),
		];
		cardTexts.set(card, texts.join(" "));
	}

	return words.every((word) => cardTexts.get(card).includes(word));
}

const EXCERPT = { wordsBefore: 3, characters: 100 };

/** A line of `text` that begins just before the first of the `words`. */
export function excerpt(text, words) {
	const written = text.trim().split(/\s+/);
	const first = written.findIndex((one) =>
		words.some((word) => searchableCode(one).includes(word)),
	);
	const start = first > 2 * EXCERPT.wordsBefore ? first - EXCERPT.wordsBefore : 0;

	const letters = [...written.slice(start).join(" ")];
	const end = letters.length > EXCERPT.characters ? "…" : "";
	return (start ? "…" : "") + letters.slice(0, EXCERPT.characters).join("") + end;
}
