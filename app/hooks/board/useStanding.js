import { useMemo } from "react";
import { CONCERNS, turningPoints } from "../../../rules/standing.js";
import { addDays, instantAt } from "../../../rules/zones.js";
import { useLastCrossing, useToday } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";

/** What the rules need to judge `cards`. It keeps its identity until one of them turns. */
export function useStanding(cards) {
	const { zone } = useWorkshop();
	const today = useToday(zone);
	const now = useLastCrossing(useMemo(() => cards.flatMap(turningPoints), [cards]));

	return useMemo(
		() => ({ now, today, dayEnds: instantAt(addDays(today, 1), 0, zone) }),
		[now, today, zone],
	);
}

/** How many of `cards` have each concern. */
export const useConcernCounts = (cards, at) =>
	useMemo(
		() =>
			Object.fromEntries(
				Object.entries(CONCERNS).map(([name, has]) => [
					name,
					cards.filter((card) => has(card, at)).length,
				]),
			),
		[cards, at],
	);
