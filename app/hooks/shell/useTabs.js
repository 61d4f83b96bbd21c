import { useTranslation } from "react-i18next";
import { threads } from "../../stores/messages";
import { useEntry } from "../common/useEntry";
import { useAccount, useWorkshop } from "../workshop/useWorkshop";

export function useTabs() {
	const { t } = useTranslation();
	const unreadNotices = useAccount((me) => me.unread_notices);
	const { id, isOnStation } = useWorkshop();
	const { data } = useEntry(threads, id);
	const unreadMessages = data?.items.reduce((sum, thread) => sum + thread.unread_count, 0);
	return [
		{ name: "BoardsTab", icon: "albums-outline", label: t("Boards") },
		{ name: "Workload", icon: "stats-chart-outline", label: t("Workload") },
		{ name: "Scan", icon: "scan-outline", label: t("Scan") },
		{ name: "Messages", icon: "chatbubbles-outline", label: t("Messages"), unread: unreadMessages },
		{ name: "Inbox", icon: "notifications-outline", label: t("Inbox"), unread: unreadNotices },
	]
		.filter(({ name }) => !isOnStation || name !== "Messages")
		.map((tab) => ({
			...tab,
			spoken: tab.unread ? t("{{label}}, {{unread}} unread", tab) : tab.label,
		}));
}
