import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../constants/Theme";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { useIsWide } from "../../hooks/theme/useTheme";
import Chip from "../ui/Chip";
import { layout, Row, Stack } from "../ui/Layout";
import SearchBox from "../ui/SearchBox";
import Text from "../ui/Text";

const ALWAYS_OFFERED = ["late", "soon"];
const OFFERED_IF_ANY = ["behind", "risk", "hold", "rush", "rework"];

/** On a phone the search and the chips take no room until they are `unfolded`. */
export default function Filters({ filters, counts, unfolded }) {
	const { t } = useTranslation();
	const search = {
		label: t("Search this board"),
		value: filters.query,
		onChange: filters.setQuery,
	};

	const chips = <Chips filters={filters} counts={counts} />;

	// Here the chips do not wrap, or the board would jump as an order opens beside it.
	if (useIsWide()) {
		return (
			<Row style={layout.inset}>
				<SearchBox style={styles.search} {...search} />
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					contentContainerStyle={styles.chips}
				>
					{chips}
				</ScrollView>
			</Row>
		);
	}

	return (
		<>
			{unfolded.search && (
				<Stack style={layout.inset}>
					<SearchBox autoFocus={!filters.query} {...search} />
				</Stack>
			)}
			{unfolded.chips && (
				<Row wrap gap="xs" style={layout.inset}>
					{chips}
				</Row>
			)}
		</>
	);
}

function Chips({ filters: { chosen, toggle }, counts }) {
	const { t } = useTranslation();
	const words = { ...useConcernWords(), mine: { label: t("Mine"), icon: "person-outline" } };
	const offered = new Set([
		"mine",
		...ALWAYS_OFFERED,
		...OFFERED_IF_ANY.filter((name) => counts[name] > 0 || chosen.includes(name)),
		...chosen,
	]);

	return [...offered].map((name) => (
		<Chip
			key={name}
			label={words[name].label}
			icon={words[name].icon}
			iconTone={words[name].tone}
			isOn={chosen.includes(name)}
			onPress={() => toggle(name)}
		>
			{counts[name] > 0 && (
				<Text bold tone="muted" style={styles.count}>
					{counts[name]}
				</Text>
			)}
		</Chip>
	));
}

const styles = StyleSheet.create({
	search: { width: "25%", minWidth: 190, maxWidth: 280 },
	chips: { gap: SPACE.sm },
	count: { flexShrink: 0 },
});
