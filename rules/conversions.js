// What becomes of orders' values when a field changes type or one of its options is renamed.
import { convertValue } from "./fields.js";

/**
 * The conversions that saving `wantedFields` on `board` calls for. `restoredFrom` is the deleted
 * copy that holds the values from when the field last had the wanted type.
 */
export function conversionsFor(board, wantedFields = []) {
	const savedFields = [...board.fields, ...board.deleted_fields];

	return wantedFields.flatMap(({ id, label, type, options, renamed_options: renamed }) => {
		const saved = savedFields.find((field) => field.id === id);
		if (!saved) return [];

		const from = { type: saved.type, options: saved.options };
		const to = { type, options: options ?? saved.options };

		if (type !== saved.type) {
			const copy = board.deleted_fields.findLast(
				(field) => field.replaced_by === id && field.type === type,
			);
			return { id, label, from, to, restoredFrom: copy?.id };
		}

		const renames = (renamed ?? likelyRenames(from.options, to.options)).filter(
			(rename) => !to.options.includes(rename.from) && to.options.includes(rename.to),
		);
		return type === "choice" && renames.length > 0 ? { id, label, renames } : [];
	});
}

/** An option that has gone, with a new one in its place, was probably renamed: `[{ from, to }]`. */
export function likelyRenames(before, after) {
	const added = withPlaces(after, before);

	return [...withPlaces(before, after)]
		.filter(([place]) => added.has(place))
		.map(([place, from]) => ({ from, to: added.get(place) }));
}

/** The options that `others` lacks, each by how far it stands after the last one that both have. */
function withPlaces(options, others) {
	const places = new Map();
	let [shared, distance] = ["", 0];

	for (const option of options) {
		if (others.includes(option)) [shared, distance] = [option, 0];
		else places.set(`${++distance} ${shared}`, option);
	}

	return places;
}

/** An order's value after `conversion`, and its `loss`: "cleared", "rewritten" or null. */
export function convert(values, { id, from, to, restoredFrom, renames }) {
	const value = values[id] ?? null;
	if (renames) return { value: renames.find((rename) => rename.from === value)?.to ?? value };

	// An old value comes back unless someone has entered another since.
	const old = values[restoredFrom];
	if (old !== undefined && convertValue(old, to.type, from) === value) return { value: old };

	const converted = convertValue(value, from.type, to);
	return { value: converted, loss: value === null ? null : lossOf(value, converted) };
}

function lossOf(value, converted) {
	if (converted === null) return "cleared";

	const readsTheSame = [String(value), String(value).replace(",", ".")].includes(String(converted));
	return readsTheSame ? null : "rewritten";
}
