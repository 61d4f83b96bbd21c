const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const changedKeys = (before, after) =>
	Object.keys(after).filter((key) => !isSame(before[key], after[key]));

/** A form that was opened on `base`, moved onto `latest`. What the user changed stays. */
export const rebase = (base, latest, typed) => ({
	...latest,
	...Object.fromEntries(changedKeys(base, typed).map((key) => [key, typed[key]])),
});

/** The same for a list of things with ids, where the user's new ones have none yet. */
export function rebaseList(base, latest, typed) {
	const find = (list, id) => id && list.find((item) => item.id === id);
	const kept = typed.flatMap((item) => {
		const [was, is] = [find(base, item.id), find(latest, item.id)];
		if (!was) return item;
		if (is) return rebase(was, is, item);
		// Deleted by someone else. If the user had changed it, it comes back as a new one.
		return isSame(was, item) ? [] : { ...item, id: undefined };
	});
	const placeOf = (item) => latest.findIndex(({ id }) => id === item.id);
	const wasRearranged = typed.some((item, index) => item.id !== base[index]?.id);
	if (!wasRearranged && kept.every(({ id }) => id)) kept.sort((a, b) => placeOf(a) - placeOf(b));
	latest.forEach((item, index) => {
		if (!find(base, item.id) && !find(kept, item.id)) kept.splice(index, 0, item);
	});
	return kept;
}
