import { createServerCache } from "./server-cache";

/** A cache whose data is `{ items, next }`, newest first, and which `loadMore` extends. */
export function createPagedCache({ fetchPage, keptAs }) {
	const cache = createServerCache({
		keptAs,
		async fetch(key, shown) {
			// As far down as the reader had got, so that a refresh does not pull the list from under them.
			let page = await fetchPage(key);
			while (page.next && shown?.wasExtended && page.items.length < shown.items.length) {
				page = join(page, await fetchPage(key, page.next));
			}
			return page;
		},
	});

	return Object.assign(cache, {
		async loadMore(key) {
			const cursor = cache.get(key)?.next;
			if (!cursor) return;
			const older = await fetchPage(key, cursor);
			cache.update(key, (page) => (page.next === cursor ? join(page, older) : page));
		},
	});
}

const join = (page, older) => ({
	...page,
	items: [...page.items, ...older.items],
	next: older.next,
	wasExtended: true,
});

export const withoutItem = (list, id) => ({
	...list,
	items: list.items.filter((item) => item.id !== id),
});

/** `list` with `item` in it, in place of an earlier copy. */
export function withItem(list, item) {
	const isKnown = list.items.some(({ id }) => id === item.id);
	// A new item goes on top. An unknown one from below the pages that are loaded stays out.
	if (!isKnown && list.next && item.arrival < list.items.at(-1)?.arrival) return list;
	const items = isKnown
		? list.items.map((other) => (other.id === item.id ? { ...other, ...item } : other))
		: [item, ...list.items];
	return { ...list, items: item.arrival ? items.sort((a, b) => b.arrival - a.arrival) : items };
}
