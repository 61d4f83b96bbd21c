import { calendarOf } from "../../rules/calendar.js";
import { fillText, REASONS } from "../../rules/reasons.js";
import { sql } from "../database/sql.js";
import { withZoneData } from "../workshops/zones.js";
import { readFile } from "./read-file.js";

const MOST_PROBLEMS_A_ROW = 5;

/** What importing `bytes` would do: the `orders`, the rows that are `skipped`, and the `problems`. */
export async function previewImport(db, { board, workshop, now }, bytes, choices) {
	const { rows, ...reading } = await readFile(bytes, {
		board,
		people: workshop.people.filter(({ active }) => active),
		calendar: calendarOf(workshop),
		zoneData: withZoneData(workshop).zone_data,
		now,
		choices,
	});

	const references = rows.map(({ order }) => order.reference).filter(Boolean);
	const known = new Set(
		await db.value(sql`select app.known_references(${board.id}, ${references})`),
	);

	const preview = { ...reading, orders: [] };
	for (const { row, order, problems, isFinished } of rows) {
		const reason =
			(known.has(order.reference) && "on_board") ||
			(isFinished && "finished") ||
			(problems.length > 0 && choices.skip_problems && "problem");

		if (reason) preview.skipped.push({ row, reason });
		else if (problems.length === 0) preview.orders.push({ row, ...order });
		else preview.problems.push(...problems.slice(0, MOST_PROBLEMS_A_ROW));
	}

	preview.skipped.sort((a, b) => a.row - b.row);
	preview.problems = preview.problems.map((problem) => ({
		...problem,
		message: fillText(REASONS[problem.reason].text, problem),
	}));
	return preview;
}
