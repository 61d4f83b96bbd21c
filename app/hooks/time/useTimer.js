import { toIso, toMillis } from "../../../rules/time.js";
import { formatMinutes } from "../../locales/format";
import { serverNow } from "../../services/clock";
import { endTimer, startTimer } from "../../stores/time";
import { discard, enqueue, useOutbox } from "../../stores/useOutbox";
import { useAction } from "../common/useAction";
import { useClock } from "../common/useClock";
import { useAccount } from "../workshop/useWorkshop";

/** The user's timer on `card`. Starting needs a connection, and stopping does not. */
export function useTimer(card) {
	const timer = useRunningTimer();
	const running = timer?.card_id === card.id ? timer : null;
	const [run, isBusy] = useAction((action) => action());

	return {
		running,
		elsewhere: running ? null : timer,
		isBusy,
		start: () => run(() => start(card)),
		takeAndStart: () =>
			run(() => start(card, card.holder_id ? {} : { take_in_stage_id: card.stage_id })),
		stop: () => run(() => stopTimer(running)),
	};
}

/** The user's timer, unless they have stopped it and only the server has yet to hear. */
export function useRunningTimer() {
	const timer = useAccount((me) => me.running_timer);
	const isStopped = useOutbox(({ items }) =>
		items.some(({ kind, input }) => kind === "stop" && input.entry_id === timer?.id),
	);

	return isStopped ? null : timer;
}

// A stop that is still queued goes first, or the server would take its timer for the new one.
async function start(card, input) {
	const isItsStop = ({ kind, target, refusal }) =>
		kind === "stop" && target === card.id && !refusal;

	for (const stop of useOutbox.getState().items.filter(isItsStop)) {
		await endTimer(stop.target, stop.input);
		await discard(stop);
	}

	await startTimer(card.id, input);
}

/** The stop is queued with its own time, so that no Wi-Fi adds no minutes. */
export const stopTimer = (timer) =>
	enqueue("stop", timer.card_id, `#${timer.card_number}`, {
		entry_id: timer.id,
		ended_at: toIso(serverNow()),
	});

const nextSecond = (now) => now + 1_000 - (now % 1_000);

/** How long `timer` has run, as 1:05:09. */
export function useElapsed(timer) {
	const seconds = useClock(
		(now) => timer && Math.max(0, Math.floor((now - toMillis(timer.started_at)) / 1_000)),
		timer ? nextSecond : undefined,
	);

	return `${formatMinutes(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, "0")}`;
}
