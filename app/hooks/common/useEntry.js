import { useCallback, useEffect, useSyncExternalStore } from "react";
import { throttled } from "../../stores/throttled";
import { useIsInView } from "./useIsInView";

const NOTHING_YET = {};
// A covered screen redraws this much later, so that the one in view answers first.
const COVERED_DELAY = 250;

/** A cache's entry, loaded where it is missing or stale while its screen is in view. */
export function useEntry(cache, key) {
	const isInView = useIsInView();
	const subscribe = useCallback(
		(notify) => cache.store.subscribe(isInView ? notify : throttled(notify, COVERED_DELAY)),
		[cache, isInView],
	);
	const entry = useSyncExternalStore(subscribe, () => cache.store.getState()[key]) ?? NOTHING_YET;

	useEffect(() => {
		if (key && isInView && (entry === NOTHING_YET || entry.stale)) cache.load(key);
	}, [cache, key, entry, isInView]);

	useEffect(() => cache.show(key), [cache, key]);

	return { ...entry, reload: () => cache.reload(key), loadMore: () => cache.loadMore(key) };
}
