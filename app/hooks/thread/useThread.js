import { useEffect } from "react";
import { comments } from "../../stores/comments";
import { markMentionsRead } from "../../stores/notices";
import { useEntry } from "../common/useEntry";
import { useAccount, useWorkshop } from "../workshop/useWorkshop";
import { useIsBeingRead } from "./useIsBeingRead";

/** A card's comments, whose mentions of the user are marked read while they can be looking. */
export function useThread(cardId) {
	const { me } = useWorkshop();
	const entry = useEntry(comments, cardId);
	const isBeingRead = useIsBeingRead(cardId);
	const isMentioned = entry.data?.items.some(({ mentions }) => mentions.includes(me.user_id));
	const unread = useAccount((account) => account.unread_notices);

	useEffect(() => {
		if (isBeingRead && isMentioned && unread) markMentionsRead(cardId);
	}, [cardId, isBeingRead, isMentioned, unread]);

	return entry;
}
