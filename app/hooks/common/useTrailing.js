import { useEffect, useEffectEvent, useState } from "react";

// Safari refuses more than a hundred changes of address in ten seconds.
const DELAY = 150;

/**
 * State that answers at once, and is passed to `keep` after a pause. It is for what is typed or
 * scrolled and also belongs in the address. A `kept` value that came from elsewhere replaces it.
 */
export function useTrailing(kept, keep) {
	const [state, setState] = useState({ value: kept, kept, sent: kept });
	if (kept !== state.kept) {
		setState({ value: kept === state.sent ? state.value : kept, kept, sent: kept });
	}

	const send = useEffectEvent(() => {
		setState((current) => ({ ...current, sent: state.value }));
		keep(state.value);
	});
	useEffect(() => {
		if (state.value === state.sent) return undefined;
		const timer = setTimeout(send, DELAY);
		return () => clearTimeout(timer);
	}, [state.value, state.sent]);

	return [state.value, (value) => setState((current) => ({ ...current, value }))];
}
