import { create } from "zustand";
import { toIso } from "../../rules/time.js";
import { cardService } from "../services/cards";
import { serverNow } from "../services/clock";
import { environment } from "../services/device/environment";
import { newId } from "../services/device/ids";
import { boards } from "./boards";
import { applyCardEvent } from "./card-events";
import { eachCache } from "./server-cache";
import { whilePending } from "./usePendingCards";

/** The user's last move that took a card out of their sight, which they could not otherwise undo. */
export const useMoves = create(() => ({ handedOn: null }));

export const dismissHandedOn = () => useMoves.setState({ handedOn: null });

// A move whose reply was lost is tried again under the same id, so that it happens once.
let unanswered = null;

function applyMove(move) {
	environment.confirmByTouch();
	applyCardEvent(move);
	return move;
}

export const moveCard = (card, stageId, reason) =>
	whilePending(card.id, expectedAfterMove(card, stageId), sendMove(card, stageId, reason));

/** A board's list knows less of an order's plan than the order in full, and the reply fills that in. */
function expectedAfterMove(card, stageId) {
	if (!stageId) return { status: "done", closed_at: toIso(serverNow()) };

	const step = (card.schedule ?? [card.later]).find((each) => each?.stage_id === stageId);
	return {
		stage_id: stageId,
		due_at: step?.due_at ?? null,
		holder_id: card.holders_on_entry?.[stageId] ?? null,
		later: null,
		rework: null,
	};
}

async function sendMove(card, stageId, reason) {
	const route = [card.id, card.version, card.stage_id, stageId].join();
	if (unanswered?.route !== route) unanswered = { route, id: newId() };
	try {
		const move = await cardService.move(card.id, {
			id: unanswered.id,
			from_stage_id: card.stage_id,
			to_stage_id: stageId,
			reason,
		});
		unanswered = null;
		return applyMove(move);
	} catch (error) {
		if (error.code === "stale") {
			boards.invalidate(card.board_id);
			eachCache((cache) => cache.invalidate(card.id));
		}
		throw error;
	}
}

export async function undoMove(move) {
	const undone = await cardService.undo(move.card_id, move.id);
	dismissHandedOn();
	return applyMove(undone);
}

export const cancelCard = (card) => cardService.cancel(card.id).then(applyMove);

export const reopenCard = (card, stageId) => cardService.reopen(card.id, stageId).then(applyMove);
