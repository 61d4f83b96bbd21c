import { useMemo } from "react";
import { dayOfWork, daysAhead } from "../../../rules/workload.js";
import { weeksAhead } from "../../stores/orders";
import { useEntry } from "../common/useEntry";
import { useWorkshop } from "../workshop/useWorkshop";

/**
 * An entry whose data has the working `days` ahead, and by stage its `usual` output for a day and
 * the ids of the orders `due` on each. It asks the server only if it `isWanted`.
 */
export function useWeekAhead({ now, today }, isWanted = true) {
	const { id, zone, calendar } = useWorkshop();
	const entry = useEntry(weeksAhead, isWanted ? id : null);

	const data = useMemo(() => {
		if (!entry.data) return undefined;
		const days = daysAhead(today, calendar);

		function describe({ deadlines, usual_per_day: usual }) {
			const due = {};
			for (const { card_id: cardId, due_at: dueAt } of deadlines) {
				(due[dayOfWork(dueAt, days, now, zone)] ??= []).push(cardId);
			}
			return { usual, due };
		}

		return {
			days,
			stages: new Map(entry.data.items.map((load) => [load.stage_id, describe(load)])),
		};
	}, [entry.data, now, today, zone, calendar]);

	return { ...entry, data };
}
