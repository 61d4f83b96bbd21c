// A search's words, in the two forms that the database looks for them in.

const KEY_LENGTH = 3;

export const likePatterns = (words) => words.map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);

/** A query for search_keys(). A word that is shorter than a key is the start of one. */
export const indexQuery = (words) => [...new Set(words.flatMap(keysOf))].join(" & ");

function keysOf(word) {
	const letters = [...word];
	if (letters.length < KEY_LENGTH) return [`${quoted(word)}:*`];

	return letters
		.slice(KEY_LENGTH - 1)
		.map((_, start) => quoted(letters.slice(start, start + KEY_LENGTH).join("")));
}

const quoted = (key) => `'${key.replace(/['\\]/g, "\\$&")}'`;
