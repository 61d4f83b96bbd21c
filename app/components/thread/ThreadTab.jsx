import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useQueued } from "../../hooks/thread/useQueued";
import { useThread } from "../../hooks/thread/useThread";
import { attachments } from "../../stores/attachments";
import EmptyState from "../ui/EmptyState";
import Comment, { EditSheet } from "./Comment";
import CommentComposer from "./CommentComposer";
import Transcript from "./Transcript";

export default function ThreadTab({ card }) {
	const { t } = useTranslation();
	const entry = useThread(card.id);
	const files = useEntry(attachments, card.id).data?.items;
	const queued = useQueued(["comment", "upload"], card.id);
	const [edited, setEdited] = useState(null);

	const renderComment = useCallback(
		(comment) => (
			<Comment
				comment={comment}
				files={files?.filter((file) => file.comment_id === comment.id) ?? []}
				uploads={queued.filter(
					({ id, kind, input }) => kind === "upload" && (input.comment_id ?? id) === comment.id,
				)}
				isReadOnly={card.board.archived}
				onEdit={() => setEdited(comment)}
			/>
		),
		[files, queued, card.board.archived],
	);

	return (
		<>
			<Transcript
				entry={entry}
				queued={queued.filter(({ kind, input }) => kind === "comment" || input.as_comment)}
				renderItem={renderComment}
				empty={
					<EmptyState
						icon="chatbubbles-outline"
						title={t("No comments yet")}
						text={t("Type @ and a name to call someone in.")}
					/>
				}
			/>
			{!card.board.archived && <CommentComposer key={card.id} card={card} />}
			{edited ? <EditSheet comment={edited} onClose={() => setEdited(null)} /> : null}
		</>
	);
}
