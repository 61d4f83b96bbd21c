import { useState } from "react";
import { mentionAt, mentionedHandles, suggestPeople } from "../../../rules/mentions.js";
import { useWorkshop } from "../workshop/useWorkshop";

const MOST_SUGGESTED = 4;

/** Completes the @name at the composer's caret, and finds those mentioned who cannot see `card`. */
export function useMentions(card, { text, change }) {
	const { members, me } = useWorkshop();
	const colleagues = members.filter(({ id }) => id !== me.id);

	// Counted from the end, where it stays true while letters are typed before it.
	const [afterCaret, setAfterCaret] = useState(0);
	const caret = Math.max(0, text.length - afterCaret);
	const typed = mentionAt(text, caret);
	const suggested = typed ? suggestPeople(colleagues, typed.query).slice(0, MOST_SUGGESTED) : [];

	// An order that is known only from its board does not say who reads it.
	const handles = mentionedHandles(text);
	const outsiders = colleagues.filter(
		({ handle, user_id: id }) =>
			handles.includes(handle) && card.reader_ids?.includes(id) === false,
	);

	return {
		suggested,
		outsiders,
		isUnfinished: suggested.length > 0 && !members.some(({ handle }) => handle === typed.query),
		complete: ({ handle }) =>
			change(`${text.slice(0, typed.start)}@${handle} ${text.slice(caret)}`),
		onSelectionChange: ({ nativeEvent }) =>
			setAfterCaret(Math.max(0, (nativeEvent.text ?? text).length - nativeEvent.selection.end)),
	};
}
