import { useEffect } from "react";
import { conversations, markThreadRead, threads } from "../../stores/messages";
import { useEntry } from "../common/useEntry";
import { useInOwnWorkshop, useWorkshop } from "../workshop/useWorkshop";
import { useIsBeingRead } from "./useIsBeingRead";

export const useThreads = () => useEntry(threads, useWorkshop().id);

/** A conversation, whose messages are marked read while someone can be looking at them. */
export function useConversation(id) {
	const { me, person } = useWorkshop();
	const entry = useEntry(conversations, id);
	const isBeingRead = useIsBeingRead(id);
	const lastUnread = entry.data?.items.find(
		(message) => !message.read_at && message.sender_id !== me.user_id,
	)?.id;

	useEffect(() => {
		if (isBeingRead && lastUnread) markThreadRead(id);
	}, [id, isBeingRead, lastUnread]);

	return {
		entry: useInOwnWorkshop(entry, entry.data?.thread.workshop_id),
		other: person(entry.data?.thread.user_id),
	};
}
