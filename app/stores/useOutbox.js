import { create } from "zustand";
import { newId } from "../services/device/ids";
import { onStoredElsewhere } from "../services/device/other-tabs";
import { http, httpAs } from "../services/http";
import { outboxShelf, outboxShelfOf } from "../services/storage";
import { applyUpload } from "./attachments";
import { applyComment } from "./comments";
import { applyMessage } from "./messages";
import { deliver, isDue, readItems, takeOffShelf } from "./outbox-delivery";
import { applyEntry } from "./time";
import { ownId } from "./useSession";

const FIRST_RETRY = 2_000;
const LONGEST_RETRY = 30_000;

const REPLY_HANDLERS = {
	comment: applyComment,
	message: applyMessage,
	time: applyEntry,
	stop: applyEntry,
	upload: applyUpload,
};

/**
 * What has yet to reach the server, oldest first. An item is `{ id, kind, target, label, input,
 * place }`, and stays on the device until the server has it. Its id makes a second try harmless.
 * `refusal` is why the server turned it down, and one that `isDraft` waits for its author's Send.
 * `tries` has, by id, an upload's `progress` and the `failure` of the last try.
 */
export const useOutbox = create(() => ({ items: [], tries: {} }));

const items = () => useOutbox.getState().items;
const others = (id) => items().filter((item) => item.id !== id);

export async function restoreOutbox() {
	await readShelf();
	flushOutbox();
}

async function readShelf() {
	const shelf = outboxShelf.prefix();
	const stored = await readItems(outboxShelf);
	if (shelf === outboxShelf.prefix()) useOutbox.setState({ items: stored });
}

// The tab that wrote an item sends it. The others show it, and take over when they next wake.
onStoredElsewhere((key) => ownId() && key.startsWith(outboxShelf.prefix()) && readShelf());

/** Resolves once the item is safe on the device. `label` names its target for the list of unsent. */
export function enqueue(kind, target, label, input, { isDraft } = {}) {
	const place = Math.max(Date.now(), ...items().map((item) => item.place + 1));
	return store({ id: input.id ?? newId(), kind, target, label, input, place, isDraft });
}

// Photos are made smaller one at a time, as each takes much of a phone's memory.
let preparing = Promise.resolve();

/** Runs `work`, which ends in `enqueue`, after the work that was given before it. */
export function prepareInTurn(work) {
	const turn = preparing.then(work);
	preparing = Promise.allSettled([turn]);
	return turn;
}

export const allPrepared = () => preparing;

export const retry = ({ refusal: _refusal, ...item }) => store(item);

async function store(item) {
	await outboxShelf.write(item.id, item);
	useOutbox.setState({ items: [...others(item.id), item].sort((a, b) => a.place - b.place) });
	noteTry(item.id, null);

	flushOutbox();
}

export async function discard(item) {
	useOutbox.setState({ items: others(item.id) });
	await takeOffShelf(item, outboxShelf);
}

export const discardOutbox = () => Promise.all(items().map(discard));

// Files go in a lane of their own, so that a large one holds up no comment.
const waitsForComment = ({ input }) =>
	items().some(({ id, kind }) => kind === "comment" && id === input.comment_id);
const LANES = [
	{ carries: (item) => item.kind !== "upload", delay: FIRST_RETRY },
	{ carries: (item) => item.kind === "upload" && !waitsForComment(item), delay: FIRST_RETRY },
];

export const flushOutbox = () => LANES.forEach(sendNext);

async function sendNext(lane) {
	const item = items().find((candidate) => isDue(candidate) && lane.carries(candidate));
	if (lane.isBusy || !item) return;

	clearTimeout(lane.timer);
	lane.isBusy = true;
	const isSettled = await send(item).finally(() => (lane.isBusy = false));

	if (isSettled) {
		lane.delay = FIRST_RETRY;
		flushOutbox();
	} else {
		lane.timer = setTimeout(flushOutbox, lane.delay);
		lane.delay = Math.min(lane.delay * 2, LONGEST_RETRY);
	}
}

async function send(item) {
	// Someone else may be at the device by the time that the reply comes.
	const author = ownId();
	const { reply, refusal, failure } = await deliver(item, {
		shelf: outboxShelfOf(author),
		sender: httpAs(http.token),
		onProgress: (progress) => noteTry(item.id, { progress }),
	});

	noteTry(item.id, failure && { failure });
	if (ownId() !== author) return true;
	if (failure) return false;

	if (reply) REPLY_HANDLERS[item.kind](reply);
	useOutbox.setState({
		items: refusal
			? items().map((other) => (other.id === item.id ? { ...other, refusal } : other))
			: others(item.id),
	});
	return true;
}

const noteTry = (id, state) =>
	useOutbox.setState(({ tries: { [id]: _earlier, ...tries } }) => ({
		tries: state ? { ...tries, [id]: state } : tries,
	}));

/**
 * Sends what someone has left on a shared device, as theirs. Gives how many items are worth
 * another try with this token. The rest wait for that person's next sign-in.
 */
export async function sendOutboxOf({ userId, token }) {
	const shelf = outboxShelfOf(userId);
	const due = (await readItems(shelf)).filter(isDue);

	for (const [index, item] of due.entries()) {
		const { failure } = await deliver(item, { shelf, sender: httpAs(token) });
		if (failure) return failure.reason === "signed_out" ? 0 : due.length - index;
	}
	return 0;
}
