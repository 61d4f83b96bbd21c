import { onLive } from "../services/socket";
import { forget } from "./server-cache";

const listeners = [];

/** `listener` gets a card's id and its summary, which is missing once the card is out of sight. */
export const onCardEvent = (listener) => listeners.push(listener);

/** For live events, and for the replies to the user's own actions, which may come first. */
export function applyCardEvent({ card_id: id, card }) {
	if (!card) forget(id, "card_hidden");
	for (const listener of listeners) listener(id, card);
}

for (const name of ["card.created", "card.changed", "card.moved"]) onLive(name, applyCardEvent);

/** A list of open cards after an event. The same list comes back where nothing changed. */
export function withCard(cards, id, card) {
	const known = cards.find((other) => other.id === id);
	if (card && known?.version >= card.version) return cards;
	const others = known ? cards.filter((other) => other !== known) : cards;
	return card?.status === "open" ? [...others, card] : others;
}

/** Freshly loaded cards, with unchanged ones as the objects that they were, so that none redraws. */
export function reusing(shown = [], loaded) {
	const byId = new Map(shown.map((card) => [card.id, card]));
	return loaded.map((card) => {
		const known = byId.get(card.id);
		return known?.version === card.version && known.later?.stage_id === card.later?.stage_id
			? known
			: card;
	});
}
