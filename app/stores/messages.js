import { messageService } from "../services/messages";
import { createPagedCache, withItem } from "./paged-cache";
import { createServerCache } from "./server-cache";

/** By workshop. */
export const threads = createServerCache({ keptAs: "threads", fetch: messageService.threads });

/** By thread. */
export const conversations = createPagedCache({
	keptAs: "conversations",
	fetchPage: messageService.list,
});

export function applyMessage(message) {
	conversations.update(message.thread_id, (conversation) => withItem(conversation, message));
	threads.invalidate(message.workshop_id);
}

export const openThread = messageService.openThread;

/** Where this fails the messages stay unread, and it is tried again when they are next shown. */
export const markThreadRead = (threadId) => messageService.markRead(threadId).catch(() => {});

export function applyThreadRead(event) {
	const { workshop_id: workshopId, thread_id: threadId, reader_id: readerId } = event;
	conversations.update(threadId, (conversation) => ({
		...conversation,
		items: conversation.items.map((message) =>
			message.read_at || message.sender_id === readerId
				? message
				: { ...message, read_at: event.read_at },
		),
	}));
	threads.invalidate(workshopId);
}
