import { attachmentService } from "../services/attachments";
import { withItem } from "./paged-cache";
import { createServerCache } from "./server-cache";

/** By card. */
export const attachments = createServerCache({
	keptAs: "attachments",
	fetch: attachmentService.list,
});

export const addressOf = attachmentService.addressOf;

export async function uploadFile(cardId, input, onProgress) {
	const attachment = await attachmentService.upload(cardId, input, onProgress);
	attachments.update(cardId, (list) => withItem(list, attachment));
}

// The event has no link, as each reader's is signed for them.
export const refetchAttachments = ({ card_id: cardId }) => attachments.invalidate(cardId);
