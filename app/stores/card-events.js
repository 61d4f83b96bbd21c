import { dispatchLive } from "../services/socket";
import { eachCache, forget } from "./server-cache";

/** The reply to the user's own action takes the same way as its live event, which may come later. */
export const applyCardEvent = (event) => dispatchLive("card.changed", event);

/** An event has no `card` once that is out of sight. One that comes back into sight loads again. */
export function followCardAccess({ card_id: id, card }) {
	if (card) eachCache((cache) => cache.get(id) || cache.invalidate(id));
	else forget(id, "card_hidden");
}

/** A list of open cards after an event. The same list comes back where nothing changed. */
export function withCard(cards, id, card) {
	const known = cards.find((other) => other.id === id);
	if (card && known?.revision >= card.revision) return cards;
	const others = known ? cards.filter((other) => other !== known) : cards;
	return card?.status === "open" ? [...others, card] : others;
}

/** Freshly loaded cards, with unchanged ones as the objects that they were, so that none redraws. */
export function reusing(shown = [], loaded) {
	const byId = new Map(shown.map((card) => [card.id, card]));
	return loaded.map((card) => {
		const known = byId.get(card.id);
		return known && known.revision === card.revision ? known : card;
	});
}
