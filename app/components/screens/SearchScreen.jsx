import { useTranslation } from "react-i18next";
import { useSearch } from "../../hooks/board/useSearch";
import { useAddressParam } from "../../hooks/common/useAddressParam";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { t as translate } from "../../locales/i18n";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { layout, Reading } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import SearchBox from "../ui/SearchBox";

/** At a desk, its box is the one in the top bar. */
export default function SearchScreen({ navigation }) {
	const { t } = useTranslation();
	const isDesk = useIsDesk();
	const [query, setQuery] = useAddressParam("q");
	const entry = useSearch(query);

	const empty = (
		<EmptyState
			icon="search"
			title={t("Nothing matches")}
			text={t(
				"Try a number, a customer, a phone, or a word from a field, a comment or a file's name.",
			)}
		/>
	);

	const toTable = (
		<Button
			kind="quiet"
			icon="grid-outline"
			label={t("Table")}
			onPress={() => navigation.navigate("Orders", { q: query || undefined, state: "all" })}
		/>
	);

	return (
		<Screen isBroad title={t("Search")} actions={toTable}>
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
						key={entry.shownKey}
						placeKey={entry.shownKey}
						items={items}
						remarkOf={describeMatches}
						empty={empty}
						onMore={entry.loadMore}
					/>
				)}
			</Loaded>
		</Screen>
	);
}

/** Where an order matched, if that is not among what a list shows of it anyway. */
function describeMatches(card, board) {
	const names = {
		phone: translate("Phone"),
		description: translate("Description"),
		comment: translate("Comment"),
		file: translate("File"),
	};
	const nameOf = (match) =>
		names[match.in] ?? board.fields.find(({ id }) => id === match.field_id)?.label;

	return card.matches.map((match) => `${nameOf(match)}: ${match.text}`).join(" · ") || undefined;
}
