import { useEffect, useEffectEvent, useState } from "react";
import { onShortcut } from "../../services/device/shortcuts";
import { searches, searchKey } from "../../stores/orders";
import { useEntry } from "../common/useEntry";
import { useWorkshop } from "../workshop/useWorkshop";

const PAUSE_IN_TYPING = 60;

export function useSearchKey(onPress) {
	const press = useEffectEvent(onPress);
	useEffect(() => onShortcut("/", press), []);
}

/** The results for `query`. Those of the last one stay on show until they are in. */
export function useSearch(query) {
	const wanted = searchKey(useWorkshop().id, query.trim());
	const [shown, setShown] = useState(wanted);

	useEffect(() => {
		if (wanted === shown) return undefined;
		let isCurrent = true;
		const timer = setTimeout(
			() => searches.load(wanted).then(() => isCurrent && setShown(wanted)),
			PAUSE_IN_TYPING,
		);
		return () => {
			isCurrent = false;
			clearTimeout(timer);
		};
	}, [wanted, shown]);

	useEffect(() => () => searches.drop((key) => key === shown), [shown]);

	return useEntry(searches, shown);
}
