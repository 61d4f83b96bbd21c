import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { conversations, markThreadRead } from "../../stores/messages";
import { useEntry } from "../common/useEntry";
import { useInOwnWorkshop, useWorkshop } from "../workshop/useWorkshop";

function watchAppState(notify) {
	const subscription = AppState.addEventListener("change", notify);
	return () => subscription.remove();
}

/** A conversation, whose messages are marked read while someone can be looking at them. */
export function useConversation(id) {
	const { me } = useWorkshop();
	const entry = useEntry(conversations, id);
	const isAwake = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
	const isSeen = useIsFocused() && isAwake;
	const lastUnread = entry.data?.items.find(
		(message) => !message.read_at && message.sender_id !== me.user_id,
	)?.id;

	useEffect(() => {
		if (isSeen && lastUnread) markThreadRead(id);
	}, [id, isSeen, lastUnread]);

	return useInOwnWorkshop(entry, entry.data?.thread.workshop_id);
}
