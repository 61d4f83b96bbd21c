// A card as a flat form, and back. A key is `title`, or a kind and an id such as `due:STAGE_ID`.
import { readCardValues } from "../../../rules/fields.js";
import { check } from "../../../rules/inputs/basics.js";
import { cardDetails } from "../../../rules/inputs/cards.js";
import { changedKeys } from "../../../rules/rebase.js";
import { decimalSeparator, formatNumber } from "../../locales/format";

const DETAILS = ["title", "customer", "customer_phone"];

const typedFields = (board) => board.fields.filter(({ type }) => type !== "file");

export function formValuesOf(board, card = {}) {
	const values = Object.fromEntries(DETAILS.map((key) => [key, card[key] ?? ""]));
	for (const { id } of typedFields(board)) {
		const value = card.values?.[id] ?? "";
		values[`value:${id}`] = typeof value === "number" ? formatNumber(value) : value;
	}
	for (const { id } of board.stages) {
		const step = card.schedule?.find(({ stage_id: stageId }) => stageId === id);
		const isHeldHere = card.status === "open" && card.stage_id === id;
		values[`due:${id}`] = step?.due_at ?? null;
		values[`holder:${id}`] = (isHeldHere ? card.holder_id : step?.holder_id) ?? null;
	}
	return values;
}

/** What `values` change from `base`, as the API takes it, in `{ value }`, or else `{ problems }`. */
export function readCardForm(board, base, values, card) {
	const changed = changedKeys(base, values);
	const ifChanged = (key, name) => (changed.includes(key) ? { [name]: values[key] } : {});

	const details = check(cardDetails, values);
	const typed = Object.assign(
		{},
		...typedFields(board).map(({ id }) => ifChanged(`value:${id}`, id)),
	);
	const custom = readCardValues(typedFields(board), typed, {
		isNew: !card,
		decimalSeparator: decimalSeparator(),
	});
	const problems = [
		...(details.problems ?? []),
		...Object.entries(custom.problems).map(([id, problem]) => ({
			...problem,
			field: `value:${id}`,
		})),
	];
	if (problems.length) return { problems };

	const schedule = board.stages
		.map(({ id }) => ({
			stage_id: id,
			...ifChanged(`due:${id}`, "due_at"),
			...ifChanged(`holder:${id}`, "holder_id"),
		}))
		.filter((step) => Object.keys(step).length > 1);
	const holder = card?.status === "open" && ifChanged(`holder:${card.stage_id}`, "holder_id");
	return { value: { ...details.value, values: custom.values, schedule, ...holder } };
}
