import { useMemo } from "react";
import { agenda, countBy } from "../../../rules/workload.js";
import { useWorkshop } from "../workshop/useWorkshop";

export function useWorkload(cards, { now, today }) {
	const { zone } = useWorkshop();

	return useMemo(
		() => ({
			byStage: countBy(cards, "stage_id", now),
			byHolder: countBy(cards, "holder_id", now),
			agenda: agenda(cards, now, today, zone),
		}),
		[cards, now, today, zone],
	);
}
