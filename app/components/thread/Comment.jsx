import { useTranslation } from "react-i18next";
import { messageBody } from "../../../rules/inputs/contributions.js";
import { useAnswerWords } from "../../hooks/customer/useAnswerWords";
import { useForm } from "../../hooks/forms/useForm";
import { useRemoval } from "../../hooks/thread/useRemoval";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { editComment, removeComment } from "../../stores/comments";
import Drawings from "../files/Drawings";
import { UploadRow } from "../files/FileRows";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import Menu from "../ui/Menu";
import Bubble from "./Bubble";
import CommentText from "./CommentText";

/** A comment with its `files`, and those `uploads` of it that are still on their way. */
export default function Comment({ comment, files, uploads, isReadOnly, onEdit }) {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const describeAnswer = useAnswerWords();
	const { queued, customer } = comment;
	const authorId = queued ? me.user_id : comment.author_id;

	const removal = useRemoval({
		authorId,
		question: files.length ? t("Remove this comment and its files?") : t("Remove this comment?"),
		remove: () => removeComment(comment),
	});
	const edit = { label: t("Edit comment"), icon: "create-outline", onPress: onEdit };
	const menu = removal && !queued && !customer && !isReadOnly && (
		<Menu
			tone="muted"
			label={t("Change this comment")}
			items={[authorId === me.user_id && edit, removal]}
		/>
	);

	return (
		<Bubble
			authorId={authorId}
			heading={customer && describeAnswer(customer)}
			at={comment.created_at}
			note={comment.edited_at && t("edited")}
			queued={queued?.kind === "comment" && queued}
			action={menu}
		>
			<CommentText comment={comment} />
			<Drawings isSmall files={files} />
			{uploads.map((item) => (
				<UploadRow key={item.id} item={item} />
			))}
		</Bubble>
	);
}

export function EditSheet({ comment, onClose }) {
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
