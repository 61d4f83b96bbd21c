import { create } from "zustand";
import { discardFile } from "../services/device/uploads";
import { newId } from "../services/device/ids";
import { outboxShelf } from "../services/storage";
import { uploadFile } from "./attachments";
import { postComment } from "./comments";
import { sendMessage } from "./messages";
import { endTimer, logTime } from "./time";
import { ownId } from "./useSession";

const FIRST_RETRY = 2_000;
const LONGEST_RETRY = 30_000;

const SENDERS = {
	comment: postComment,
	message: sendMessage,
	time: logTime,
	stop: endTimer,
	upload: uploadFile,
};

/**
 * What has yet to reach the server, oldest first. An item is `{ id, kind, target, label, input,
 * place }`, and stays on the device until the server has it. Its id makes a second try harmless.
 * `refusal` is why the server turned it down, and `failure` why the last try did not get through.
 */
export const useOutbox = create(() => ({ items: [] }));

const items = () => useOutbox.getState().items;
const setItems = (list) => useOutbox.setState({ items: list });
const amend = (id, change) =>
	setItems(items().map((item) => (item.id === id ? { ...item, ...change } : item)));

export async function restoreOutbox() {
	setItems((await outboxShelf.readAll()).sort((a, b) => a.place - b.place));
	flushOutbox();
}

/** Resolves once the item is safe on the device. `label` names its target for the list of unsent. */
export async function enqueue(kind, target, label, input) {
	const id = input.id ?? newId();
	const item = {
		id,
		kind,
		target,
		label,
		input,
		place: Math.max(Date.now(), ...items().map(({ place }) => place + 1)),
	};
	await outboxShelf.write(id, item);
	setItems([...items(), item]);
	flushOutbox();
}

export async function discard({ id, kind }) {
	setItems(items().filter((item) => item.id !== id));
	await outboxShelf.remove(id);
	if (kind === "upload") await discardFile(id);
}

export const discardOutbox = () => Promise.all(items().map(discard));

export async function retry({ refusal: _refusal, failure: _failure, ...item }) {
	await outboxShelf.write(item.id, item);
	amend(item.id, { refusal: null, failure: null });
	flushOutbox();
}

// Files go in a lane of their own, so that a large one holds up no comment.
const waitsForComment = ({ input }) => items().some(({ id }) => id === input.comment_id);
const LANES = [
	{ carries: (item) => item.kind !== "upload", delay: FIRST_RETRY },
	{ carries: (item) => item.kind === "upload" && !waitsForComment(item), delay: FIRST_RETRY },
];

export const flushOutbox = () => LANES.forEach(sendNext);

async function sendNext(lane) {
	const item = items().find((candidate) => !candidate.refusal && lane.carries(candidate));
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
	const userId = ownId();
	try {
		await SENDERS[item.kind](item.target, item.input, (progress) =>
			amend(item.id, { progress, failure: null }),
		);
		if (ownId() === userId) await discard(item);
		return true;
	} catch (error) {
		if (ownId() !== userId || !items().some(({ id }) => id === item.id)) return true;
		const problem = { ...error, message: error.message };
		if (error.isTemporary) {
			amend(item.id, { failure: problem, progress: null });
			return false;
		}
		amend(item.id, { refusal: problem, progress: null });
		await outboxShelf.write(item.id, { ...item, refusal: problem });
		return true;
	}
}
