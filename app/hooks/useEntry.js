import { useCallback, useEffect, useSyncExternalStore } from "react";
import { throttled } from "../stores/throttled";
import { useIsInView } from "./useIsInView";

const NOTHING_YET = {};
// A covered screen redraws this much later, so that the one in view answers first.
const COVERED_DELAY = 250;

/** A subject's entry, loaded where it is missing or stale while its screen is in view. */
export function useEntry(subject, key) {
	const isInView = useIsInView();
	const subscribe = useCallback(
		(notify) => subject.store.subscribe(isInView ? notify : throttled(notify, COVERED_DELAY)),
		[subject, isInView],
	);
	const entry = useSyncExternalStore(subscribe, () => subject.store.getState()[key]) ?? NOTHING_YET;

	useEffect(() => {
		if (key && isInView && (entry === NOTHING_YET || entry.stale)) subject.load(key);
	}, [subject, key, entry, isInView]);

	useEffect(() => subject.show(key), [subject, key]);

	return { ...entry, reload: () => subject.reload(key), loadMore: () => subject.loadMore(key) };
}
