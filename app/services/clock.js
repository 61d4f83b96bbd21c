import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "clock-offset";
// The longest that a change goes unseen after the device slept or its clock was set.
const LONGEST_WAIT = 10_000;
const SMALLEST_JUMP = 2_000;
// A clock that is set by hand ends up about this close to the right time.
const NEARLY_RIGHT = 90_000;

let offset = 0;
let lastStart = startOfRun();
let tellJump = () => {};
let timer;
let wakeAt = Infinity;
const watchers = new Set();

/** The server's time, so that every device shows the same colours. */
export function serverNow() {
	allowForJump();
	return Date.now() + offset;
}

/** After a jump of the device's clock, `listener` should make a request, which settles the time. */
export const onClockJump = (listener) => void (tellJump = listener);

/**
 * The device's clock jumps against its steady one when it is set, and also over a sleep. A jump
 * backwards is no sleep, and neither is one that makes a slow clock right.
 */
function allowForJump() {
	const start = startOfRun();
	const jump = start - lastStart;
	lastStart = start;
	if (Math.abs(jump) < SMALLEST_JUMP) return;

	const makesRight = offset > NEARLY_RIGHT && Math.abs(offset - jump) < NEARLY_RIGHT;
	if (jump < 0 || makesRight) keepOffset(offset - jump);
	// Not at once, as the time is read while screens are drawn.
	Promise.resolve().then(checkClock).then(tellJump);
}

/** When the app started, by the device's clock as it is set now. */
function startOfRun() {
	return Date.now() - performance.now();
}

function keepOffset(value) {
	offset = Math.round(value);
	AsyncStorage.setItem(KEY, String(offset)).catch(() => {});
}

export async function restoreClock() {
	offset = Number(await AsyncStorage.getItem(KEY));
}

/** The server stamped its reply somewhere between the two readings of the device's clock. */
export function noteServerTime(serverTime, sentAt, receivedAt) {
	allowForJump();
	const fits = offset >= serverTime - receivedAt - 1 && offset <= serverTime - sentAt + 1;
	if (!serverTime || fits) return;

	keepOffset(serverTime - (sentAt + receivedAt) / 2);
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
