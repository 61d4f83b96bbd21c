import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSearch } from "../../hooks/board/useSearch";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import { layout, Reading } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import SearchBox from "../ui/SearchBox";

export default function SearchScreen() {
	const { t } = useTranslation();
	const [query, setQuery] = useState("");
	const entry = useSearch(query);
	const empty = (
		<EmptyState
			icon="search"
			title={t("Nothing matches")}
			text={t("Try a part of the title, the customer, or the order's number.")}
		/>
	);
	return (
		<Screen title={t("Find an order")}>
			<Reading style={layout.inset}>
				<SearchBox
					autoFocus
					label={t("Number, title or customer")}
					value={query}
					onChange={setQuery}
				/>
			</Reading>
			<Loaded entry={entry}>
				{({ items }) => <OrderList items={items} empty={empty} onMore={entry.loadMore} />}
			</Loaded>
		</Screen>
	);
}
