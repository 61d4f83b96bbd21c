import * as z from "zod";

export const PAGE_SIZE = 50;

/** Pages run newest first, and a cursor is the place of the last item that was given. */
export const pageQuery = z.object({
	cursor: z.preprocess(
		(cursor) => cursor || undefined,
		z.coerce.number().int().min(0).default(Number.MAX_SAFE_INTEGER),
	),
});

export const wholeList = (itemsJson) => `{"items":${itemsJson},"next":null}`;

/** `items` is read with one more than PAGE_SIZE, which tells whether a page follows. */
export function page(items, place = "arrival") {
	const shown = items.slice(0, PAGE_SIZE);
	return { items: shown, next: items.length > PAGE_SIZE ? String(shown.at(-1)[place]) : null };
}
