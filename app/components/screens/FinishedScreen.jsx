import { useTranslation } from "react-i18next";
import { useBoard } from "../../hooks/board/useBoardData";
import { useEntry } from "../../hooks/common/useEntry";
import { finishedCards } from "../../stores/orders";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import { IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Loaded from "../ui/Loaded";

export default function FinishedScreen({ navigation, route }) {
	const { t } = useTranslation();
	const board = useBoard(route.params.id).data;
	const entry = useEntry(finishedCards, route.params.id);
	const empty = (
		<EmptyState
			icon="checkmark-done"
			title={t("No finished orders yet")}
			text={t("Done and cancelled orders are kept here with their history.")}
		/>
	);
	return (
		<Screen
			entry={entry}
			title={t("Finished orders")}
			subtitle={board?.name}
			actions={
				<IconButton
					icon="search"
					label={t("Find an order")}
					onPress={() => navigation.navigate("Search")}
				/>
			}
		>
			<Loaded entry={entry}>
				{({ items }) => <OrderList items={items} empty={empty} onMore={entry.loadMore} />}
			</Loaded>
		</Screen>
	);
}
