import { useTranslation } from "react-i18next";
import { useComposer } from "../../hooks/thread/useComposer";
import { useQueued } from "../../hooks/thread/useQueued";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { Footer } from "../shell/Screen";
import Bubble from "../thread/Bubble";
import CommentText from "../thread/CommentText";
import Composer from "../thread/Composer";
import Transcript from "../thread/Transcript";
import Banner from "../ui/Banner";
import EmptyState from "../ui/EmptyState";

/** The messages of thread `id`, whose `entry` is loaded, with the colleague `other`. */
export default function Conversation({ id, entry, other }) {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const composer = useComposer({ kind: "message", target: id, label: other?.display_name });

	function renderMessage(message) {
		const senderId = message.sender_id ?? me.user_id;
		const note = senderId === me.user_id && message.read_at && t("Read");

		return (
			<Bubble authorId={senderId} at={message.created_at} note={note} queued={message.queued}>
				<CommentText comment={message} />
			</Bubble>
		);
	}

	return (
		<>
			<Transcript
				entry={entry}
				queued={useQueued(["message"], id)}
				renderItem={renderMessage}
				empty={
					<EmptyState
						icon="lock-closed-outline"
						title={t("No messages yet")}
						text={t("Only the two of you can read this conversation.")}
					/>
				}
			/>
			{other ? (
				<Footer>
					{other.active ? (
						<Composer composer={composer} label={t("Write a message")} />
					) : (
						<Banner text={t("{{name}} has left the workshop", { name: other.display_name })} />
					)}
				</Footer>
			) : null}
		</>
	);
}
