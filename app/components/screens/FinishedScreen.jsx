import { useTranslation } from "react-i18next";
import { useBoard } from "../../hooks/board/useBoardData";
import { useEntry } from "../../hooks/common/useEntry";
import { finishedCards } from "../../stores/orders";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import Loaded from "../ui/Loaded";

export default function FinishedScreen({ route }) {
	const { t } = useTranslation();
	const board = useBoard(route.params.id).data;
	const entry = useEntry(finishedCards, route.params.id);
	const empty = (
		<EmptyState
			icon="archive-outline"
			title={t("No finished orders yet")}
			text={t("Done and cancelled orders are kept here with their history.")}
		/>
	);
	return (
		<Screen isBroad entry={entry} title={t("Finished orders")} subtitle={board?.name}>
			<Loaded entry={entry}>
				{({ items }) => <OrderList items={items} empty={empty} onMore={entry.loadMore} />}
			</Loaded>
		</Screen>
	);
}
