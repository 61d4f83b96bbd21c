import { commentService } from "../services/comments";
import { createPagedCache, withItem } from "./paged-cache";

/** By card. */
export const comments = createPagedCache({ keptAs: "comments", fetchPage: commentService.list });

export const applyComment = (comment) =>
	comments.update(comment.card_id, (thread) => withItem(thread, comment));

export const postComment = (cardId, input) => commentService.post(cardId, input).then(applyComment);

export const editComment = (comment, input) =>
	commentService.edit(comment.card_id, comment.id, input).then(applyComment);
