import { useTranslation } from "react-i18next";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useConversation } from "../../hooks/thread/useConversation";
import Conversation from "../messages/Conversation";
import MessageDesk from "../messages/MessageDesk";
import Screen from "../shell/Screen";

export default function ConversationScreen({ route }) {
	const { id } = route.params;
	return useIsDesk() ? <MessageDesk id={id} /> : <ConversationAlone id={id} />;
}

function ConversationAlone({ id }) {
	const { t } = useTranslation();
	const { entry, other } = useConversation(id);

	return (
		<Screen entry={entry} title={other?.display_name ?? t("Messages")}>
			<Conversation id={id} entry={entry} other={other} />
		</Screen>
	);
}
