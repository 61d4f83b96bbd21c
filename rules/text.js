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

export const searchWords = (query) =>
	fold(query)
		.split(/\s+/)
		.map((word) => word.replace(/^#(?=\d+$)/, ""))
		.filter(Boolean);

export function matchesSearch(card, words) {
	const text = fold(`${card.number} ${card.title} ${card.customer}`);
	return words.every((word) => text.includes(word));
}
