import { useTranslation } from "react-i18next";
import { useSearch } from "../../hooks/board/useSearch";
import { useAddressParam } from "../../hooks/common/useAddressParam";
import { useIsDesk } from "../../hooks/theme/useTheme";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import { layout, Reading } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import SearchBox from "../ui/SearchBox";

/** At a desk, its box is the one in the top bar. */
export default function SearchScreen() {
	const { t } = useTranslation();
	const isDesk = useIsDesk();
	const [query, setQuery] = useAddressParam("q");
	const entry = useSearch(query);

	const empty = (
		<EmptyState
			icon="search"
			title={t("Nothing matches")}
			text={t("Try a part of the title, the customer, or the order's number.")}
		/>
	);

	return (
		<Screen isBroad title={t("Search")}>
			{!isDesk && (
				<Reading style={layout.inset}>
					<SearchBox
						autoFocus={!query}
						label={t("Find an order")}
						value={query}
						onChange={setQuery}
					/>
				</Reading>
			)}
			<Loaded entry={entry}>
				{({ items }) => (
					<OrderList
						placeKey={`search-${query}`}
						items={items}
						empty={empty}
						onMore={entry.loadMore}
					/>
				)}
			</Loaded>
		</Screen>
	);
}
