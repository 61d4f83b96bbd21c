import { toIso } from "../../../rules/time.js";
import { serverNow } from "../../services/clock";
import { startTimer } from "../../stores/time";
import { enqueue } from "../../stores/useOutbox";
import { useAction } from "../common/useAction";
import { useQueued } from "../thread/useQueued";
import { useAccount } from "../workshop/useWorkshop";

/** Queues time for the moment at which it is entered. */
export const queueTime = (card, input) =>
	enqueue("time", card.id, `#${card.number}`, { ...input, ended_at: toIso(serverNow()) });

/** Starting needs a connection. Stopping is queued with its own time, so no Wi-Fi adds no minutes. */
export function useTimer(card) {
	const timer = useAccount((me) => me.running_timer);
	const stops = useQueued("stop", card.id);
	const running =
		timer?.card_id === card.id && !stops.some(({ input }) => input.entry_id === timer.id)
			? timer
			: null;
	const [toggle, isBusy] = useAction(() =>
		running
			? enqueue("stop", card.id, `#${card.number}`, {
					entry_id: running.id,
					ended_at: toIso(serverNow()),
				})
			: startTimer(card.id),
	);
	return { running, elsewhere: timer?.card_id === card.id ? null : timer, stops, toggle, isBusy };
}
