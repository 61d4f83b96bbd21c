import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { useEntry } from "../../hooks/common/useEntry";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { openThread, threads } from "../../stores/messages";
import Screen from "../shell/Screen";
import { FloatingAdd } from "../ui/Button";
import { CountBadge } from "../ui/Chip";
import EmptyState from "../ui/EmptyState";
import List from "../ui/List";
import ListRow from "../ui/ListRow";
import Loaded from "../ui/Loaded";
import { OptionSheet } from "../ui/Select";

export default function MessagesScreen({ navigation }) {
	const { t } = useTranslation();
	const { id: workshopId, me, nameOf } = useWorkshop();
	const entry = useEntry(threads, workshopId);
	const colleagues = usePeopleOptions(null, ({ id }) => id !== me.id);
	const [isPicking, setIsPicking] = useState(false);
	const open = ({ id }) => navigation.navigate("Conversation", { id });
	const [startWith] = useAction(async (userId) => open(await openThread(workshopId, userId)));

	const renderThread = (thread) => (
		<ListRow
			isCard
			person={nameOf(thread.user_id)}
			title={nameOf(thread.user_id)}
			detail={thread.last_message.body}
			trailing={<CountBadge count={thread.unread_count} />}
			onPress={() => open(thread)}
		/>
	);
	const hint = colleagues.length
		? t("Press + to write to a colleague. Only the two of you can read it.")
		: t("Once colleagues have joined, you can write to them here.");

	return (
		<Screen isHome entry={entry} title={t("Messages")}>
			<Loaded entry={entry}>
				{({ items }) => (
					<List
						items={items
							.filter((thread) => thread.last_message)
							.sort((a, b) => b.last_message.arrival - a.last_message.arrival)}
						renderItem={renderThread}
						empty={
							<EmptyState icon="chatbubbles-outline" title={t("No messages yet")} text={hint} />
						}
					/>
				)}
			</Loaded>
			{colleagues.length > 0 && (
				<FloatingAdd label={t("New message")} onPress={() => setIsPicking(true)} />
			)}
			{isPicking && (
				<OptionSheet
					title={t("New message")}
					options={colleagues}
					onPick={startWith}
					onClose={() => setIsPicking(false)}
				/>
			)}
		</Screen>
	);
}
