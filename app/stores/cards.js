import { toIso } from "../../rules/time.js";
import { cardService } from "../services/cards";
import { serverNow } from "../services/clock";
import { applyCardEvent } from "./card-events";
import { createServerCache } from "./server-cache";
import { whilePending } from "./usePendingCards";

/** By id: a card in full. */
export const cards = createServerCache({ keptAs: "cards", fetch: cardService.read });

/** By card id. */
export const histories = createServerCache({ keptAs: "histories", fetch: cardService.history });

/** What a card has in full, beyond the summary that boards list. */
const DETAILS = [
	"workshop_id",
	"description",
	"customer_phone",
	"customer_note",
	"created_at",
	"updated_at",
	"values",
	"first_promised_at",
	"promise_correction",
	"skipped_stage_ids",
	"schedule",
	"holders_on_entry",
	"moves",
	"reader_ids",
	"board",
];

export const createCard = (boardId, input) => cardService.create(boardId, input).then(applySaved);

/** What the server stores as it is sent, and so can be shown before it answers. */
const STORED_AS_SENT = ["title", "customer", "reference", "description", "holder_id", "rush"];

export function changeCard(card, change) {
	const expected = Object.entries(change).filter(([key]) => STORED_AS_SENT.includes(key));
	const request = cardService.change(card.id, { version: card.version, ...change });

	return save(card, request, Object.fromEntries(expected));
}

/** For what a summary holds, which is on screen as soon as it is heard of. */
export const changeSummary = (card, change) =>
	changeCard(card, { version: card.heardVersion ?? card.version, ...change });

/** `steps` are `{ stage_id, from, to }`, with `from` as the user saw it. */
export function postponeCard(card, steps) {
	const current = steps.find((step) => step.stage_id === card.stage_id);
	return save(card, cardService.postpone(card.id, steps), { due_at: current?.to ?? card.due_at });
}

export const holdCard = (card, reason) =>
	save(card, cardService.hold(card.id, reason), { hold: { reason, since: toIso(serverNow()) } });

export const liftHold = (card) => save(card, cardService.liftHold(card.id), { hold: null });

/** One change to many cards, as the user saw them. The same `id` makes it once. */
export async function changeCards(workshopId, id, seen, change) {
	const versions = seen.map((card) => ({ id: card.id, version: card.version }));
	const result = await cardService.changeMany(workshopId, { id, cards: versions, change });

	result.changed.forEach(applyCardEvent);
	return result;
}

function save(card, request, expected) {
	const saving = request.then(applySaved, (error) => {
		if (error.code === "stale") cards.invalidate(card.id);
		throw error;
	});
	return whilePending(card.id, expected, saving);
}

function applySaved(card) {
	if (card.hidden) {
		applyCardEvent({ card_id: card.id });
		return card;
	}

	if (!(cards.get(card.id)?.revision > card.revision)) cards.set(card.id, card);

	const summary = Object.entries(card).filter(([key]) => !DETAILS.includes(key));
	applyCardEvent({ card_id: card.id, card: Object.fromEntries(summary) });
	return card;
}

export const refetchHistory = ({ card_id: id }) => histories.invalidate(id);

export function applySummary({ card_id: id, card: summary }) {
	if (summary) histories.invalidate(id);

	// A move is heard of twice, from its reply and from its event.
	const isKnown = (card) => card?.revision >= summary.revision;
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
