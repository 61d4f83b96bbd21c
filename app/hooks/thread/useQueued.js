import { useShallow } from "zustand/react/shallow";
import { useOutbox } from "../../stores/useOutbox";

/** What waits in the outbox of some `kinds`, for one card or conversation, or with none for all. */
export const useQueued = (kinds, target) =>
	useOutbox(
		useShallow(({ items }) =>
			items.filter((item) => kinds.includes(item.kind) && item.target === (target ?? item.target)),
		),
	);
