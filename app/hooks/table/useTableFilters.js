import { useNavigation, useRoute } from "@react-navigation/native";
import { useAddressParam } from "../common/useAddressParam";

const NAMES = [
	"board_id",
	"q",
	"customer",
	"state",
	"stage_id",
	"holder_id",
	"date",
	"from",
	"to",
	"sort",
	"sort_field_ids",
	"direction",
];

/** The table's filters and order, which live in the address under the names that the API takes. */
export function useTableFilters() {
	const navigation = useNavigation();
	const { params = {} } = useRoute();
	const typed = { q: useAddressParam("q"), customer: useAddressParam("customer") };

	const filters = Object.fromEntries(
		NAMES.filter((name) => params[name]).map((name) => [name, params[name]]),
	);
	const change = (changes) =>
		navigation.setParams(
			Object.fromEntries(
				Object.entries(changes).map(([name, value]) => [name, value || undefined]),
			),
		);

	// A field's column has the ids of its fields as its key.
	const sort = {
		key: filters.sort_field_ids ?? filters.sort ?? "number",
		isDescending: filters.direction !== "asc",
	};

	function sortBy({ key, fields }) {
		const direction = key === sort.key && !sort.isDescending ? "desc" : "asc";
		change({ sort: fields ? "field" : key, sort_field_ids: fields && key, direction });
	}

	return {
		filters,
		change,
		sort,
		sortBy,
		/** The props of the input for `name`. */
		field: (name) =>
			typed[name]
				? { value: typed[name][0], onChange: typed[name][1] }
				: { value: filters[name] ?? null, onChange: (value) => change({ [name]: value }) },
	};
}
