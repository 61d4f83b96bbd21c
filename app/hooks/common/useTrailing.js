import { useEffect, useEffectEvent, useRef, useState } from "react";

// Safari refuses more than a hundred changes of address in ten seconds.
const DELAY = 150;

/**
 * State that answers at once, and is passed to `keep` after a pause. It is for what is typed or
 * scrolled and also belongs in the address. A `kept` value that came from elsewhere replaces it.
 * Where the screen waits for `keep`, it `isEager`, and is called as often as is allowed.
 */
export function useTrailing(kept, keep, { isEager = false } = {}) {
	const [state, setState] = useState({ value: kept, kept, sent: kept });
	if (kept !== state.kept) {
		setState({ value: kept === state.sent ? state.value : kept, kept, sent: kept });
	}

	const sentAt = useRef(-Infinity);
	const send = useEffectEvent(() => {
		sentAt.current = performance.now();
		setState((current) => ({ ...current, sent: state.value }));
		keep(state.value);
	});
	useEffect(() => {
		if (state.value === state.sent) return undefined;

		const waited = isEager ? performance.now() - sentAt.current : 0;
		const timer = setTimeout(send, Math.max(0, DELAY - waited));
		return () => clearTimeout(timer);
	}, [state.value, state.sent, isEager]);

	return [state.value, (value) => setState((current) => ({ ...current, value }))];
}
