import { LIMITS } from "../limits.js";
import { planDeadlines, remainingRoute } from "../planning.js";
import { fold } from "../text.js";
import { textOf } from "./cells.js";
import { matchColumns } from "./columns.js";
import { deadlineTarget, NEW_FIELD } from "./targets.js";
import { readColumn } from "./values.js";

const FINISHED = ["done", "cancelled"];
const SHOWN_LENGTH = 60;

/**
 * Reads a table as orders for `setting.board`. Gives its `columns`, the `problems` that the whole
 * table has, and `rows` of `{ row, order, problems }`. A new field's values stand under its header.
 */
export function readOrders(table, setting) {
	const { board, choices } = setting;
	const columns = matchColumns(table.columns, board, choices.mapping).map((column) => ({
		...column,
		field:
			column.to === NEW_FIELD
				? { id: column.header, type: column.type }
				: board.fields.find(({ id }) => id === column.to),
	}));

	const used = columns
		.filter(({ to }) => to !== null)
		.map((column) => ({ ...column, readings: readColumn(column, setting) }));
	const plan = planner(setting);

	const rows = table.rows.map(({ row, overflows }, index) => {
		const parts = {};
		const values = [];
		const problems = overflows
			? [{ row, column: columns.at(-1).header, reason: "extra_cells" }]
			: [];

		for (const { header, to, field, cells, readings } of used) {
			const { value, ...problem } = readings[index];

			if (problem.reason)
				problems.push({ row, column: header, value: shown(cells[index]), ...problem });
			else if (field && value !== null) values.push([field.id, value]);
			else if (!field) parts[to] = value;
		}

		return {
			row,
			problems,
			isFinished: FINISHED.includes(fold(parts.status ?? "")),
			order: { ...detailsOf(parts), values: Object.fromEntries(values), ...plan(parts) },
		};
	});

	return {
		columns: columns.map(({ header, to, label, type, cells }) => ({
			header,
			to,
			example: shown(cells.find(textOf)),
			...(to === NEW_FIELD && { label, type }),
		})),
		problems: tableProblems(used, board).map((problem) => ({ row: table.headingRow, ...problem })),
		rows,
	};
}

const shown = (cell) => [...textOf(cell)].slice(0, SHOWN_LENGTH).join("");

const detailsOf = (parts) => ({
	title: parts.title ?? "",
	customer: parts.customer ?? "",
	customer_phone: parts.customer_phone ?? "",
	customer_note: parts.customer_note ?? "",
	reference: parts.reference ?? "",
	description: parts.description ?? "",
	promised_at: parts.promised_at ?? null,
	hold_reason: parts.hold ?? null,
	rush: parts.rush ?? false,
	holder_id: parts.holder ?? null,
});

/** Gives an order its stage and schedule. Orders that share a route and a promise share a plan. */
function planner({ board, calendar, now }) {
	const plans = new Map();

	return (parts) => {
		const stageId = parts.stage ?? board.stages[0].id;
		const skipped = parts.skipped_stages ?? [];
		const promisedAt = parts.promised_at;
		const given = board.stages
			.map(({ id }) => ({ stage_id: id, due_at: parts[deadlineTarget(id)], filled: false }))
			.filter((step) => step.due_at);

		const key = JSON.stringify([stageId, skipped, promisedAt, given]);
		if (!plans.has(key)) {
			const route = remainingRoute(board.stages, stageId, skipped);
			const byHand = Object.fromEntries(given.map((step) => [step.stage_id, step.due_at]));
			const filled = promisedAt ? planDeadlines({ route, byHand, promisedAt, now, calendar }) : [];

			plans.set(key, [
				...given,
				...filled.filter((step) => step.due_at).map((step) => ({ ...step, filled: true })),
			]);
		}

		return { stage_id: stageId, skipped_stage_ids: skipped, schedule: plans.get(key) };
	};
}

function tableProblems(columns, board) {
	const firstFor = (target) => columns.find(({ to }) => to === target);
	const added = columns.filter(({ to }) => to === NEW_FIELD);

	return [
		...(firstFor("title") ? [] : [{ column: columns[0]?.header ?? "", reason: "no_title_column" }]),
		...columns
			.filter((column) => column.to !== NEW_FIELD && firstFor(column.to) !== column)
			.map(({ header, to }) => ({
				column: header,
				reason: "target_taken",
				name: firstFor(to).header,
			})),
		...board.fields
			.filter(({ id, required, type }) => required && type !== "file" && !firstFor(id))
			.map(({ label }) => ({ column: label, reason: "no_required_column" })),
		...added
			.slice(LIMITS.fields - board.fields.length)
			.map(({ header }) => ({ column: header, reason: "too_many_fields", maximum: LIMITS.fields })),
	];
}
