import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsWide } from "../../hooks/theme/useTheme";
import { STATE_ICONS } from "../deadlines/DeadlinePill";
import Chip from "../ui/Chip";
import { layout, Row, Stack } from "../ui/Layout";
import SearchBox from "../ui/SearchBox";

export default function Filters({ filters, onChange }) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	const [isSearching, setIsSearching] = useState(false);
	const toggle = (name) => ({
		isOn: filters[name],
		onPress: () => onChange({ [name]: !filters[name] }),
	});
	const search = {
		label: t("Search this board"),
		value: filters.query,
		onChange: (query) => onChange({ query }),
	};

	function toggleSearch() {
		onChange({ query: "" });
		setIsSearching(!isSearching);
	}

	return (
		<Stack gap="sm" style={layout.inset}>
			<Row wrap gap={isWide ? "sm" : "xs"}>
				<Chip icon={isWide && "person-outline"} label={t("Mine")} {...toggle("mine")} />
				<Chip icon={STATE_ICONS.soon} iconTone="soon" label={t("Due soon")} {...toggle("soon")} />
				<Chip icon={STATE_ICONS.late} iconTone="late" label={t("Late")} {...toggle("late")} />
				{isWide ? (
					<SearchBox style={styles.search} {...search} />
				) : (
					<Chip icon="search" name={t("Search")} isOn={isSearching} onPress={toggleSearch} />
				)}
			</Row>
			{!isWide && (isSearching || filters.query !== "") && <SearchBox autoFocus {...search} />}
		</Stack>
	);
}

const styles = StyleSheet.create({ search: { flex: 1, minWidth: 200, maxWidth: 360 } });
