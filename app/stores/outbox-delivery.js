// How one item of an outbox gets from the device to the server.
import { attachmentService } from "../services/attachments";
import { commentService } from "../services/comments";
import { discardFile } from "../services/device/uploads";
import { messageService } from "../services/messages";
import { timeService } from "../services/time";

const SENDERS = {
	comment: commentService.post,
	message: messageService.send,
	time: timeService.log,
	stop: timeService.stop,
	upload: attachmentService.upload,
};

/** The shelf's items, oldest first. Another tab may take one away while they are read. */
export const readItems = async (shelf) =>
	(await shelf.readAll()).filter(Boolean).sort((a, b) => a.place - b.place);

export const isDue = (item) => !item.refusal && !item.isDraft;

/**
 * Sends `item` with `sender`, its author's requests. Gives `{ reply }` once the server has it, and
 * `{ refusal }`, which is stored with it, or a `{ failure }` that is worth another try. Gives `{}`
 * where another tab has dealt with it.
 */
export async function deliver(item, { shelf, sender, onProgress }) {
	const isStillOnShelf = async () => Boolean(await shelf.read(item.id));
	if (!(await isStillOnShelf())) return {};

	try {
		const reply = await SENDERS[item.kind](item.target, item.input, sender, onProgress);
		await takeOffShelf(item, shelf);
		return { reply };
	} catch (error) {
		const problem = { ...error, message: error.message };
		if (!(await isStillOnShelf())) return {};
		if (error.isTemporary || error.reason === "signed_out") return { failure: problem };

		await shelf.write(item.id, { ...item, refusal: problem });
		return { refusal: problem };
	}
}

// The item goes first, so that no tab finds it without its file.
export async function takeOffShelf({ id, kind }, shelf) {
	await shelf.remove(id);
	if (kind === "upload") await discardFile(id);
}
