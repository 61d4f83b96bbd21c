import { useDeferredValue, useMemo, useState } from "react";
import { activeDeadline, deadlineState } from "../../../rules/deadlines.js";
import { matchesSearch, searchWords } from "../../../rules/text.js";
import { useLastCrossing } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";

const NONE = { mine: false, soon: false, late: false, query: "" };

export function useBoardFilters(board, cards) {
	const { me } = useWorkshop();
	const [filters, setFilters] = useState(NONE);
	const { mine, soon, late } = filters;
	const query = useDeferredValue(filters.query);
	const now = useLastCrossing(
		useMemo(() => (soon || late ? cards.map((card) => card.due_at) : []), [cards, soon, late]),
	);

	const shown = useMemo(() => {
		const words = searchWords(query);
		const wanted = { soon, late, normal: false };
		return cards.filter(
			(card) =>
				(!mine || card.holder_id === me.user_id) &&
				(!(soon || late) || wanted[deadlineState(activeDeadline(card, board), now)]) &&
				(words.length === 0 || matchesSearch(card, words)),
		);
	}, [board, cards, me, mine, soon, late, query, now]);

	return {
		filters,
		shown,
		/** Differs for each choice of filters, and is empty for none. */
		filterKey: mine || soon || late || query ? [mine, soon, late, query].join() : "",
		changeFilters: (change) => setFilters((current) => ({ ...current, ...change })),
	};
}
