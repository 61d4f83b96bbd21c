import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "clock-offset";
// The longest that a change goes unseen after the device slept or its clock was set.
const LONGEST_WAIT = 10_000;

let offset = 0;
let timer;
let wakeAt = Infinity;
const watchers = new Set();

/** The server's time, so that every device shows the same colours. */
export const serverNow = () => Date.now() + offset;

export async function restoreClock() {
	offset = Number(await AsyncStorage.getItem(KEY));
}

/** The server stamped its reply somewhere between the two readings of the device's clock. */
export function noteServerTime(serverTime, sentAt, receivedAt) {
	const fits = offset >= serverTime - receivedAt - 1 && offset <= serverTime - sentAt + 1;
	if (!serverTime || fits) return;
	offset = Math.round(serverTime - (sentAt + receivedAt) / 2);
	AsyncStorage.setItem(KEY, String(offset)).catch(() => {});
	checkClock();
}

/**
 * Calls `onTick` at the instant that `nextChange(now)` gives, and now and then in between.
 * One timer, aimed at the nearest such instant, serves all watchers.
 */
export function watchClock(nextChange, onTick) {
	const watcher = { nextChange, onTick };
	watchers.add(watcher);
	aimAt(nextChange(serverNow()));
	return () => {
		watchers.delete(watcher);
		if (watchers.size === 0) disarm();
	};
}

export function checkClock() {
	disarm();
	// Read before the watchers look, so that a crossing while they do is aimed at and not skipped.
	const now = serverNow();
	let next = Infinity;
	for (const { nextChange, onTick } of [...watchers]) {
		next = Math.min(next, nextChange(now));
		onTick();
	}
	if (watchers.size > 0) aimAt(next);
}

function aimAt(instant) {
	const target = Math.min(instant, serverNow() + LONGEST_WAIT);
	if (target >= wakeAt) return;
	disarm();
	wakeAt = target;
	timer = setTimeout(checkClock, target - serverNow());
}

function disarm() {
	clearTimeout(timer);
	wakeAt = Infinity;
}
