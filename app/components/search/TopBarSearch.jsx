import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSearchKey } from "../../hooks/board/useSearch";
import { useTrailing } from "../../hooks/common/useTrailing";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { IconButton } from "../ui/Button";
import SearchBox from "../ui/SearchBox";

/** Search of all orders. At a desk this is the Search screen's box; a tablet has room for a button. */
export default function TopBarSearch({ navigation, searched }) {
	const { t } = useTranslation();
	const isDesk = useIsDesk();
	const input = useRef(null);

	const showResults = (q) => navigation.navigate("Search", { q: q || undefined }, { pop: true });
	const [query, setQuery] = useTrailing(searched, showResults, { isEager: true });

	useSearchKey(() => (isDesk ? input.current.focus() : showResults(query)));

	if (!isDesk) {
		return (
			<IconButton icon="search" label={t("Find an order")} onPress={() => showResults(query)} />
		);
	}

	return (
		<SearchBox
			ref={input}
			label={t("Find an order")}
			placeholder={t("Find an order (press /)")}
			value={query}
			style={styles.box}
			onChange={setQuery}
			onSubmitEditing={() => showResults(query)}
		/>
	);
}

const styles = StyleSheet.create({ box: { flexShrink: 1, width: 280, minWidth: 150 } });
