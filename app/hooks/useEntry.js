import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useEffect, useSyncExternalStore } from "react";
import { useStore } from "zustand";

const NOTHING_YET = {};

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
	const entry = useStore(subject.store, (entries) => entries[key]) ?? NOTHING_YET;
	const isInView = useIsInView();

	useEffect(() => {
		if (key && isInView && (entry === NOTHING_YET || entry.stale)) subject.load(key);
	}, [subject, key, entry, isInView]);

	useEffect(() => subject.show(key), [subject, key]);

	return { ...entry, reload: () => subject.reload(key), loadMore: () => subject.loadMore(key) };
}
