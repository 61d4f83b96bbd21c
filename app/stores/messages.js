import { messageService } from "../services/messages";
import { onLive } from "../services/socket";
import { createPagedSubject, withItem } from "./pages";
import { createSubject } from "./subject";

/** By workshop. */
export const threads = createSubject({ cacheAs: "threads", fetch: messageService.threads });

/** By thread. */
export const conversations = createPagedSubject({
	cacheAs: "conversations",
	fetchPage: messageService.list,
});

function applyMessage(message) {
	conversations.update(message.thread_id, (conversation) => withItem(conversation, message));
	threads.invalidate(message.workshop_id);
}

export const openThread = messageService.openThread;

export const sendMessage = (threadId, input) =>
	messageService.send(threadId, input).then(applyMessage);

/** Where this fails the messages stay unread, and it is tried again when they are next shown. */
export const markThreadRead = (threadId) => messageService.markRead(threadId).catch(() => {});

onLive("dm.new", applyMessage);
onLive(
	"dm.read",
	({ workshop_id: workshopId, thread_id: threadId, reader_id: readerId, read_at: readAt }) => {
		conversations.update(threadId, (conversation) => ({
			...conversation,
			items: conversation.items.map((message) =>
				message.read_at || message.sender_id === readerId
					? message
					: { ...message, read_at: readAt },
			),
		}));
		threads.invalidate(workshopId);
	},
);
