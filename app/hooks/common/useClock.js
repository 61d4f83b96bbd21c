import { useCallback, useMemo, useSyncExternalStore } from "react";
import {
	countStates,
	deadlineState,
	distance,
	lastCrossing,
	nextCrossing,
} from "../../../rules/deadlines.js";
import { toMillis } from "../../../rules/time.js";
import { dayOf, daysBetween } from "../../../rules/zones.js";
import { formatDistance } from "../../locales/format";
import { serverNow, watchClock } from "../../services/clock";

const never = () => Infinity;

/**
 * What `read(now)` gives, which must be a plain value. The component redraws only when that changes.
 * `nextChange(now)` names an instant that must not be missed, and has to keep its identity.
 */
export function useClock(read, nextChange = never) {
	const subscribe = useCallback((notify) => watchClock(nextChange, notify), [nextChange]);
	return useSyncExternalStore(subscribe, () => read(serverNow()));
}

export const useToday = (zone) => useClock((now) => dayOf(now, zone));

/** How many of the workshop's midnights lie between now and `instant`. */
export function useDaysUntil(instant, zone) {
	const today = useToday(zone);
	return useMemo(() => daysBetween(today, dayOf(instant, zone)), [today, instant, zone]);
}

/** What `read(now)` gives, checked at the instants when `dueAt` changes colour. */
function useAtCrossings(dueAt, read) {
	return useClock(
		read,
		useCallback((now) => nextCrossing(dueAt, now), [dueAt]),
	);
}

export const useDeadlineState = (dueAt) =>
	useAtCrossings(dueAt, (now) => deadlineState(dueAt, now));

/** A deadline's colour as `state`, and in `span` how far off it is, in words. */
export function useCountdown(dueAt) {
	const { state, ...gap } = JSON.parse(
		useAtCrossings(dueAt, (now) =>
			JSON.stringify({ state: deadlineState(dueAt, now), ...distance(now, dueAt) }),
		),
	);
	return { state, span: formatDistance(gap) };
}

/**
 * An instant at which all of `deadlines` have the colours that they have now. It moves only when
 * one of them turns, so it can stand for the time in a memo. The list has to keep its identity.
 */
export function useLastCrossing(deadlines) {
	const instants = useMemo(() => deadlines.map(toMillis), [deadlines]);
	const nextChange = useCallback(
		(now) => instants.reduce((next, dueAt) => Math.min(next, nextCrossing(dueAt, now)), Infinity),
		[instants],
	);
	return useClock(
		(now) => instants.reduce((last, dueAt) => Math.max(last, lastCrossing(dueAt, now)), -Infinity),
		nextChange,
	);
}

export function useDeadlineCounts(deadlines) {
	const now = useLastCrossing(deadlines);
	return useMemo(() => countStates(deadlines, now), [deadlines, now]);
}
