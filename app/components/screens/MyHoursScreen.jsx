import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { ownTimeLogs } from "../../stores/time";
import Screen from "../shell/Screen";
import EntryRow from "../time/EntryRow";
import EmptyState from "../ui/EmptyState";
import List from "../ui/List";
import Loaded from "../ui/Loaded";

const renderEntry = (entry) => (
	<EntryRow
		key={entry.id}
		entry={entry}
		about={`#${entry.card_number} ${entry.title ?? ""}`.trim()}
	/>
);

export default function MyHoursScreen() {
	const { t } = useTranslation();
	const entry = useEntry(ownTimeLogs, useWorkshop().id);
	const empty = (
		<EmptyState
			icon="stopwatch-outline"
			title={t("No time logged yet")}
			text={t("Time that you log on an order is listed here, also after the order has moved on.")}
		/>
	);
	return (
		<Screen entry={entry} title={t("My hours")}>
			<Loaded entry={entry}>
				{({ items }) => (
					<List items={items} renderItem={renderEntry} empty={empty} onMore={entry.loadMore} />
				)}
			</Loaded>
		</Screen>
	);
}
