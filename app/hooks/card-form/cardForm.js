// A card as a flat form, and back. A key is `title`, or a kind and an id such as `due:STAGE_ID`.
import { readCardValues } from "../../../rules/fields.js";
import { check } from "../../../rules/inputs/basics.js";
import { cardDetails } from "../../../rules/inputs/cards.js";
import { changedKeys } from "../../../rules/rebase.js";
import { decimalSeparator, formatNumber } from "../../locales/format";

// Read as the code loads, since a browser takes 25 ms over its first number.
const SEPARATOR = decimalSeparator();

const TEXTS = ["title", "customer", "customer_phone", "reference", "description"];

const typedFields = (board) => board.fields.filter(({ type }) => type !== "file");

export function formValuesOf(board, card = {}) {
	const values = {
		...Object.fromEntries(TEXTS.map((key) => [key, card[key] ?? ""])),
		promised_at: card.promised_at ?? null,
		rush: card.rush ?? false,
	};

	for (const { id } of typedFields(board)) {
		const value = card.values?.[id] ?? "";
		values[`value:${id}`] = typeof value === "number" ? formatNumber(value) : value;
	}

	for (const { id } of board.stages) {
		const step = stepOf(card, id);
		const isHeldHere = card.status === "open" && card.stage_id === id;

		values[`skip:${id}`] = id !== card.stage_id && Boolean(card.skipped_stage_ids?.includes(id));
		values[`due:${id}`] = step?.due_at ?? null;
		values[`holder:${id}`] = (isHeldHere ? card.holder_id : step?.holder_id) ?? null;
	}

	return values;
}

export const stepOf = (card, stageId) => card?.schedule?.find((step) => step.stage_id === stageId);

export const skippedIn = (board, values) =>
	board.stages.map(({ id }) => id).filter((id) => values[`skip:${id}`]);

/**
 * What `values` change from `base`, as the API takes it, in `{ value }`, or else `{ problems }`.
 * There is no `card` yet in the form for a new one.
 */
export function readCardForm(board, base, values, card) {
	const changed = changedKeys(base, values);
	const ifChanged = (key, name = key) => (changed.includes(key) ? { [name]: values[key] } : {});

	const details = check(cardDetails, values);
	const custom = readCardValues(
		typedFields(board),
		Object.assign({}, ...typedFields(board).map(({ id }) => ifChanged(`value:${id}`, id))),
		{ isNew: !card, decimalSeparator: SEPARATOR },
	);

	const problems = [
		...(details.problems ?? []),
		...Object.entries(custom.problems).map(([id, problem]) => ({
			...problem,
			field: `value:${id}`,
		})),
	];
	if (problems.length) return { problems };

	const schedule = board.stages
		.filter(({ id }) => !values[`skip:${id}`])
		.map(({ id }) => ({
			stage_id: id,
			...ifChanged(`due:${id}`, "due_at"),
			...ifChanged(`holder:${id}`, "holder_id"),
		}))
		.filter((step) => Object.keys(step).length > 1);

	return {
		value: {
			...details.value,
			...ifChanged("promised_at"),
			...ifChanged("rush"),
			...(card?.status === "open" && ifChanged(`holder:${card.stage_id}`, "holder_id")),
			...(isRerouted(board, base, values) && { skipped_stage_ids: skippedIn(board, values) }),
			values: custom.values,
			schedule,
		},
	};
}

export const isRerouted = (board, base, values) =>
	skippedIn(board, base).join() !== skippedIn(board, values).join();
