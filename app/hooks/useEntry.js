import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useEffect, useSyncExternalStore } from "react";
import { throttled } from "../stores/throttled";

const NOTHING_YET = {};
// A covered screen redraws this much later, so that the one in view answers first.
const COVERED_DELAY = 250;

// Bars and dialogs outside any screen count as always in view.
function useIsInView() {
	const navigation = use(NavigationContext);
	const subscribe = useCallback(
		(notify) => {
			const stops = ["focus", "blur"].map((name) => navigation?.addListener(name, notify));
			return () => stops.forEach((stop) => stop?.());
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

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
