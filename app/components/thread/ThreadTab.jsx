import { useState } from "react";
import { useTranslation } from "react-i18next";
import { messageBody } from "../../../rules/inputs/cards.js";
import { splitMentions } from "../../../rules/mentions.js";
import { useUploads } from "../../hooks/files/useFileActions";
import { useForm } from "../../hooks/forms/useForm";
import { useQueued } from "../../hooks/thread/useQueued";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { editComment } from "../../stores/comments";
import { FileRow, UploadRow } from "../files/FileRows";
import { IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Text from "../ui/Text";
import Bubble from "./Bubble";
import CommentComposer from "./CommentComposer";
import Transcript from "./Transcript";

export default function ThreadTab({ card, entry, files = [] }) {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const uploads = useUploads(card);
	const [edited, setEdited] = useState(null);

	function renderComment(comment) {
		const canEdit = comment.author_id === me.user_id && !card.board.archived;
		return (
			<Bubble
				authorId={comment.author_id ?? me.user_id}
				at={comment.created_at}
				note={comment.edited_at && t("edited")}
				queued={comment.queued}
				action={
					canEdit && (
						<IconButton
							icon="create-outline"
							tone="muted"
							label={t("Edit comment")}
							onPress={() => setEdited(comment)}
						/>
					)
				}
			>
				<Body comment={comment} />
				{files.map(
					(file) => file.comment_id === comment.id && <FileRow key={file.id} file={file} />,
				)}
				{uploads.map(
					(item) => item.input.comment_id === comment.id && <UploadRow key={item.id} item={item} />,
				)}
			</Bubble>
		);
	}

	return (
		<>
			<Transcript
				entry={entry}
				queued={useQueued("comment", card.id)}
				renderItem={renderComment}
				empty={
					<EmptyState
						icon="chatbubbles-outline"
						title={t("No comments yet")}
						text={t("Type @ and a name to call someone in.")}
					/>
				}
			/>
			{!card.board.archived && <CommentComposer card={card} />}
			{edited ? <EditSheet comment={edited} onClose={() => setEdited(null)} /> : null}
		</>
	);
}

function Body({ comment }) {
	const { person } = useWorkshop();
	const handles = (comment.mentions ?? []).map((id) => person(id)?.handle);
	return (
		<Text selectable>
			{splitMentions(comment.body).map(({ text, handle }, index) =>
				handles.includes(handle) ? (
					<Text key={index} bold tone="brand">
						{text}
					</Text>
				) : (
					text
				),
			)}
		</Text>
	);
}

function EditSheet({ comment, onClose }) {
	const { t } = useTranslation();
	const form = useForm({
		initialValues: { body: comment.body },
		schema: messageBody,
		onSubmit: (input) => editComment(comment, input).then(onClose),
	});
	return (
		<FormSheet form={form} title={t("Edit comment")} onClose={onClose}>
			<Field autoFocus multiline numberOfLines={4} label={t("Comment")} {...form.field("body")} />
		</FormSheet>
	);
}
