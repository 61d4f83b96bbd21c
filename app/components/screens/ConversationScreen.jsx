import { useTranslation } from "react-i18next";
import { useComposer } from "../../hooks/thread/useComposer";
import { useConversation } from "../../hooks/thread/useConversation";
import { useQueued } from "../../hooks/thread/useQueued";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Screen, { Footer } from "../shell/Screen";
import Bubble from "../thread/Bubble";
import Composer from "../thread/Composer";
import Transcript from "../thread/Transcript";
import Banner from "../ui/Banner";
import EmptyState from "../ui/EmptyState";
import Text from "../ui/Text";

export default function ConversationScreen({ route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const { me, person } = useWorkshop();
	const entry = useConversation(id);
	const other = person(entry.data?.thread.user_id);
	const composer = useComposer({ kind: "message", target: id, label: other?.display_name });

	const renderMessage = ({
		sender_id: senderId = me.user_id,
		body,
		created_at: at,
		read_at: readAt,
		queued,
	}) => (
		<Bubble
			authorId={senderId}
			at={at}
			note={senderId === me.user_id && readAt && t("Read")}
			queued={queued}
		>
			<Text selectable>{body}</Text>
		</Bubble>
	);

	return (
		<Screen entry={entry} title={other?.display_name ?? t("Messages")}>
			<Transcript
				entry={entry}
				queued={useQueued("message", id)}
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
		</Screen>
	);
}
