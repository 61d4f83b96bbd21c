// Letters that carry their mark inside them, so that Unicode does not split it off.
const STROKED = { đ: "d", ð: "d", ø: "o", ł: "l", ı: "i", ß: "ss", æ: "ae", œ: "oe", ς: "σ" };
const STROKED_LETTER = new RegExp(`[${Object.keys(STROKED).join("")}]`, "g");

/** Text without case or accents. Marks that are letters in their script, as in Thai, stay. */
export function fold(text) {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\u0300-\u036f]/g, "")
		.replace(STROKED_LETTER, (letter) => STROKED[letter])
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
