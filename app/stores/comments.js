import { commentService } from "../services/comments";
import { attachments } from "./attachments";
import { createPagedCache, withItem, withoutItem } from "./paged-cache";

/** By card. */
export const comments = createPagedCache({ keptAs: "comments", fetchPage: commentService.list });

export const editComment = (comment, input) =>
	commentService.edit(comment.card_id, comment.id, input).then(applyComment);

export async function removeComment(comment) {
	await commentService.remove(comment.card_id, comment.id);
	dropComment(comment);
	attachments.invalidate(comment.card_id);
}

export const applyComment = (comment) =>
	comments.update(comment.card_id, (thread) => withItem(thread, comment));

export const dropComment = ({ id, card_id: cardId }) =>
	comments.update(cardId, (thread) => withoutItem(thread, id));

const threadsInView = new Set();

/** Notes that a card's or conversation's thread is in view, until the function that it gives is called. */
export function watchThread(id) {
	threadsInView.add(id);
	return () => void threadsInView.delete(id);
}

export const isThreadInView = (id) => threadsInView.has(id);
