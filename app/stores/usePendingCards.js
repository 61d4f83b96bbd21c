import { create } from "zustand";

/**
 * By card id: what a request on its way is expected to change. Screens lay this over what the server
 * has said, so it is never kept on the device, and a refusal leaves nothing to put back.
 */
export const usePendingCards = create(() => ({}));

/** Shows `expected` until `request`, which applies its own reply, is over. */
export function whilePending(cardId, expected, request) {
	usePendingCards.setState({ [cardId]: expected });

	return request.finally(() => {
		const { [cardId]: shown, ...others } = usePendingCards.getState();
		if (shown === expected) usePendingCards.setState(others, true);
	});
}

export const withPending = (card, expected) =>
	expected ? { ...card, ...expected, isPending: true } : card;
