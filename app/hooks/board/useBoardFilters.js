import { useDeferredValue, useMemo, useState } from "react";
import { concernsIn, hasAnyConcern } from "../../../rules/standing.js";
import { matchesSearch, searchWords } from "../../../rules/text.js";
import { useAddressParam } from "../common/useAddressParam";
import { useWorkshop } from "../workshop/useWorkshop";
import { useConcernCounts, useStanding } from "./useStanding";

const NO_CARDS = [];

/** The board's search and filters. `chosen` names "mine" and concerns, any one of which will do. */
export function useBoardFilters() {
	const [query, setQuery] = useAddressParam("q");
	const [show, setShow] = useAddressParam("show");
	const chosen = useMemo(
		() => [...(show.split(",").includes("mine") ? ["mine"] : []), ...concernsIn(show)],
		[show],
	);

	function toggle(name) {
		const others = chosen.filter((other) => other !== name);
		setShow((chosen.includes(name) ? others : [...others, name]).join());
	}

	return { query, setQuery, chosen, toggle, clearChosen: () => setShow("") };
}

/** Whether a phone shows the search and the chips. Folding one away also turns it off. */
export function useUnfolding(filters) {
	const [search, setSearch] = useState(filters.query !== "");
	const [chips, setChips] = useState(filters.chosen.length > 0);

	return {
		search: search || filters.query !== "",
		chips: chips || filters.chosen.length > 0,
		toggleSearch() {
			filters.setQuery("");
			setSearch(!search);
		},
		toggleChips() {
			filters.clearChosen();
			setChips(!chips);
		},
	};
}

export function useFiltered(board, cards, { chosen, query: typed }) {
	const { me } = useWorkshop();
	const query = useDeferredValue(typed);
	const judged = board.archived ? NO_CARDS : cards;
	const at = useStanding(judged);

	const shown = useMemo(() => {
		const words = searchWords(query);
		const concerns = chosen.filter((name) => name !== "mine");

		return (concerns.length ? judged : cards).filter(
			(card) =>
				(!chosen.includes("mine") || card.holder_id === me.user_id) &&
				(concerns.length === 0 || hasAnyConcern(card, concerns, at)) &&
				(words.length === 0 || matchesSearch(card, words)),
		);
	}, [cards, judged, me, chosen, query, at]);

	return {
		shown,
		counts: useConcernCounts(judged, at),
		/** Differs for each choice of filters, and is empty for none. */
		filterKey: [...chosen, query.trim()].join(),
	};
}
