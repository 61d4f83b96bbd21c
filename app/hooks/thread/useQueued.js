import { useShallow } from "zustand/react/shallow";
import { useOutbox } from "../../stores/useOutbox";

/** What waits in the outbox of one `kind` for one card or conversation. */
export const useQueued = (kind, target) =>
	useOutbox(
		useShallow(({ items }) => items.filter((item) => item.kind === kind && item.target === target)),
	);
