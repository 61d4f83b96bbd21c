import { NavigationRouteContext } from "@react-navigation/native";
import { use, useMemo } from "react";
import { pageMemory } from "../../services/device/page-memory";

/** Gives `[before, note]`: where a screen's scroller called `name` stood before a reload. */
export function usePlace(name) {
	const key = `${use(NavigationRouteContext)?.key}/${name}`;

	return useMemo(() => [pageMemory.recall(key), (place) => pageMemory.note(key, place)], [key]);
}
