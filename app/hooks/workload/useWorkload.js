import { useMemo } from "react";
import { agenda, countBy } from "../../../rules/workload.js";
import { useWorkshop } from "../workshop/useWorkshop";

export const useLoadBy = (key, cards, { now }) =>
	useMemo(() => countBy(cards, key, now), [cards, key, now]);

export function useAgenda(cards, { now, today }) {
	const { zone } = useWorkshop();

	return useMemo(() => agenda(cards, now, today, zone), [cards, now, today, zone]);
}
