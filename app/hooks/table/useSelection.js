import { useCallback, useState } from "react";
import { LIMITS } from "../../../rules/limits.js";
import { t } from "../../locales/i18n";
import { showToast } from "../../stores/useOverlays";

const NONE = new Map();

/**
 * The ticked orders by id, each as it was when ticked, so that a colleague's change since then is
 * not overwritten unseen. Another `listKey` starts afresh.
 */
export function useSelection(listKey) {
	const [state, setState] = useState({ listKey, selected: NONE });
	if (state.listKey !== listKey) setState({ listKey, selected: NONE });
	const { selected } = state;

	const select = useCallback(
		(cards) => {
			const most = LIMITS.cardsAtOnce;
			if (cards.length > most) showToast({ text: t("Up to {{most}} orders at once", { most }) });

			setState({ listKey, selected: new Map(cards.slice(0, most).map((card) => [card.id, card])) });
		},
		[listKey],
	);

	const toggle = useCallback(
		(card) => {
			const others = [...selected.values()].filter(({ id }) => id !== card.id);
			select(selected.has(card.id) ? others : [...others, card]);
		},
		[select, selected],
	);

	function toggleAll(cards) {
		const areAll = cards.slice(0, LIMITS.cardsAtOnce).every(({ id }) => selected.has(id));
		select(areAll ? [] : cards);
	}

	return { selected, toggle, toggleAll, clear: () => select([]) };
}
