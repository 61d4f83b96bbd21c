// A board as the editor's values, and back.
import { likelyRenames } from "../../../rules/conversions.js";
import { check } from "../../../rules/inputs/basics.js";
import { boardInput } from "../../../rules/inputs/boards.js";
import { readHours } from "../../../rules/numbers.js";
import { formatNumber } from "../../locales/format";

// A row that has no id yet needs a key to keep its place while it is typed in and dragged.
let lastKey = 0;
const newKey = () => `new-${++lastKey}`;

export const newStage = (stage) => ({
	key: newKey(),
	name: "",
	usual_hours: "",
	assignee_ids: [],
	...stage,
});

export const newField = (field) => ({
	key: newKey(),
	label: "",
	type: "text",
	options: "",
	required: false,
	on_card: false,
	admins_only: false,
	...field,
});

export const fieldRow = (field) => ({ ...field, key: field.id, options: field.options.join("\n") });

const stageRow = (stage) => ({
	...stage,
	key: stage.id,
	usual_hours: stage.usual_hours ? formatNumber(stage.usual_hours) : "",
});

export function formValuesOf(board) {
	if (!board) return { name: "", stages: [newStage()], fields: [] };

	return {
		name: board.name,
		stages: board.stages.map(stageRow),
		fields: board.fields.map(fieldRow),
	};
}

/** `values` as the API takes them, in `{ value }`, or else `{ problems }`. */
export const readBoardForm = (values, board) =>
	check(boardInput, {
		name: values.name,
		stages: values.stages.map((stage) => ({ ...stage, usual_hours: hoursIn(stage.usual_hours) })),
		fields: values.fields.map((field) => ({
			...field,
			options: linesIn(field.options),
			renamed_options: renamesIn(field, board).filter(
				({ from }) => !field.notRenamed?.includes(from),
			),
		})),
	});

/** The options of a row that look renamed. Those in its `notRenamed` were replaced instead. */
export function renamesIn(field, board) {
	const saved =
		board && [...board.fields, ...board.deleted_fields].find(({ id }) => id === field.id);
	if (saved?.type !== "choice" || field.type !== "choice") return [];

	return likelyRenames(saved.options, linesIn(field.options));
}

// What cannot be read stays text, for the check to refuse.
function hoursIn(text) {
	if (text.trim() === "") return null;

	const minutes = readHours(text).value;
	return minutes ? Number((minutes / 60).toFixed(2)) : text;
}

const linesIn = (text) => [...new Set(text.split("\n").map((line) => line.trim()))].filter(Boolean);
