import { cardService } from "../services/cards";
import { applyCardEvent } from "./card-events";
import { createServerCache } from "./server-cache";

/** By id: a card in full. */
export const cards = createServerCache({ keptAs: "cards", fetch: cardService.read });

/** What a board lists of a card. */
const SUMMARY = [
	"id",
	"board_id",
	"number",
	"title",
	"customer",
	"stage_id",
	"holder_id",
	"due_at",
	"later",
	"status",
	"version",
];

function applySaved(card) {
	if (card.hidden) {
		applyCardEvent({ card_id: card.id });
		return card;
	}
	if (!(cards.get(card.id)?.version > card.version)) cards.set(card.id, card);
	applyCardEvent({
		card_id: card.id,
		card: Object.fromEntries(SUMMARY.map((key) => [key, card[key]])),
	});
	return card;
}

export const createCard = (boardId, input) => cardService.create(boardId, input).then(applySaved);

export const changeCard = (card, change) =>
	cardService.change(card.id, { version: card.version, ...change }).then(applySaved, (error) => {
		if (error.code === "stale") cards.invalidate(card.id);
		throw error;
	});

export function applySummary({ card_id: id, card: summary }) {
	// A move is heard of twice, from its reply and from its event.
	const isKnown = (card) => (card?.heardVersion ?? card?.version) >= summary.version;
	if (!summary || isKnown(cards.get(id))) return;
	// The stage and holder show at once. The version waits for the rest, or a form opened meanwhile
	// could save over changes that it has not seen.
	cards.update(id, (card) =>
		isKnown(card)
			? card
			: { ...card, ...summary, version: card.version, heardVersion: summary.version },
	);
	cards.invalidate(id);
}

export function applyLayoutToCards(board) {
	for (const id of cards.keys().filter((key) => cards.get(key)?.board_id === board.id)) {
		cards.update(id, (card) => ({ ...card, board }));
		cards.invalidate(id);
	}
}
