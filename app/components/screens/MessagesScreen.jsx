import { useTranslation } from "react-i18next";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useThreads } from "../../hooks/thread/useConversation";
import MessageDesk from "../messages/MessageDesk";
import ThreadList from "../messages/ThreadList";
import Screen from "../shell/Screen";

export default function MessagesScreen({ navigation, route }) {
	const { t } = useTranslation();
	const threads = useThreads();
	if (useIsDesk()) return <MessageDesk isHome id={route.params?.id} />;

	return (
		<Screen isHome entry={threads} title={t("Messages")}>
			<ThreadList entry={threads} onOpen={(id) => navigation.navigate("Conversation", { id })} />
		</Screen>
	);
}
