import { useEffect, useEffectEvent, useState } from "react";
import { onShortcut } from "../../services/device/shortcuts";
import { queryKey, searches, tables } from "../../stores/orders";
import { useEntry } from "../common/useEntry";
import { useWorkshop } from "../workshop/useWorkshop";

const PAUSE_IN_TYPING = 30;

export const useSearch = (words) => useResults(searches, words.trim());

export const useTableRows = (filters) => useResults(tables, filters);

/** The results for `query`. Those of the last one stay on show until they are in. */
function useResults(cache, query) {
	const wanted = queryKey(useWorkshop().id, query);
	const [shown, setShown] = useState(wanted);

	useEffect(() => {
		if (wanted === shown) return undefined;
		let isCurrent = true;
		const timer = setTimeout(
			() => cache.load(wanted).then(() => isCurrent && setShown(wanted)),
			PAUSE_IN_TYPING,
		);

		return () => {
			isCurrent = false;
			clearTimeout(timer);
		};
	}, [cache, wanted, shown]);

	useEffect(() => () => cache.drop((key) => key === shown), [cache, shown]);

	return { ...useEntry(cache, shown), shownKey: shown };
}

export function useSearchKey(onPress) {
	const press = useEffectEvent(onPress);
	useEffect(() => onShortcut("/", press), []);
}
