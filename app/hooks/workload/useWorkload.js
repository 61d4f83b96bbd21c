import { useMemo } from "react";
import { agenda, countBy } from "../../../rules/workload.js";
import { dayOf } from "../../../rules/zones.js";
import { useClock, useLastCrossing } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";

export function useWorkload(cards) {
	const { zone } = useWorkshop();
	const now = useLastCrossing(useMemo(() => cards.map((card) => card.due_at), [cards]));
	const today = useClock((instant) => dayOf(instant, zone));
	return useMemo(
		() => ({
			byStage: countBy(cards, "stage_id", now),
			byHolder: countBy(cards, "holder_id", now),
			agenda: agenda(cards, now, today, zone),
		}),
		[cards, now, today, zone],
	);
}
