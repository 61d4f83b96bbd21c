import { attachmentService } from "../services/attachments";
import { withItem, withoutItem } from "./paged-cache";
import { createServerCache } from "./server-cache";

/** By card. */
export const attachments = createServerCache({
	keptAs: "attachments",
	fetch: attachmentService.list,
});

export const { addressOf, thumbnailOf } = attachmentService;

/** The file's bytes, by a new link, as the one on screen may have expired. */
export async function downloadFile(file) {
	const list = await attachments.reload(file.card_id);
	return attachmentService.download(list?.items.find(({ id }) => id === file.id) ?? file);
}

export async function copyFiles(cardId, files) {
	const ids = files.map(({ id }) => id);
	if (ids.length > 0) attachments.set(cardId, await attachmentService.copy(cardId, ids));
}

export const removeFile = (file) => attachmentService.remove(file.id).then(() => dropFile(file));

/** A file that arrived after its order had left the sender's sight comes back without a link. */
export function applyUpload(file) {
	if (file.url) attachments.update(file.card_id, (list) => withItem(list, file));
}

// The event has no link, as each reader's is signed for them.
export const refetchAttachments = ({ card_id: cardId }) => attachments.invalidate(cardId);

export const dropFile = ({ id, card_id: cardId }) =>
	attachments.update(cardId, (list) => withoutItem(list, id));
