// A press does what its user saw. A colleague's change can arrive between the look and the press.
import { useEffect, useState } from "react";

const TIME_TO_NOTICE = 1_000;

/** True for a moment after `meaning` has changed, while a press may still be meant for the old one. */
export function useJustChanged(meaning) {
	const [noticed, setNoticed] = useState(meaning);

	useEffect(() => {
		const timer = setTimeout(setNoticed, TIME_TO_NOTICE, meaning);
		return () => clearTimeout(timer);
	}, [meaning]);

	return meaning !== noticed;
}

/**
 * Which sheet is open on an order, as `name`, and in `seen` the order as it was on opening. The
 * sheet shows and sends that, and the server refuses what no longer fits.
 */
export function useOrderSheet(card) {
	const [opened, setOpened] = useState(null);

	return {
		...opened,
		open: (name, more) => setOpened({ name, seen: card, ...more }),
		close: () => setOpened(null),
	};
}
