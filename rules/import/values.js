import { closingTime } from "../calendar.js";
import { readFieldValue } from "../fields.js";
import { check, text } from "../inputs/basics.js";
import { LIMITS } from "../limits.js";
import { fold } from "../text.js";
import { MINUTE, toIso } from "../time.js";
import { fromWallClock } from "../zones.js";
import { isError, numberReader, textOf } from "./cells.js";
import { dateReader } from "./dates.js";

const TEXT_LIMITS = {
	title: LIMITS.title,
	customer: LIMITS.customer,
	customer_phone: LIMITS.phone,
	reference: LIMITS.reference,
	description: LIMITS.description,
	customer_note: LIMITS.note,
	hold: LIMITS.reason,
	status: LIMITS.name,
};

const YES = ["yes", "y", "x", "true", "1", "rush", "urgent", "co", "gap"];
const NO = ["no", "n", "-", "false", "0", "khong"];

// What Excel makes of a long number in a CSV file.
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/;

/** A column's cells, each as `{ value }` (null where empty) or `{ reason }`. */
export function readColumn(column, setting) {
	const read = readerFor(column, setting);
	const isRequired = column.to === "title" || column.field?.required;

	return column.cells.map((cell) => {
		if (isError(cell)) return { reason: "cell_error" };

		const reading = textOf(cell) === "" ? { value: null } : read(cell);
		return isRequired && reading.value === null ? { reason: "required" } : reading;
	});
}

function readerFor({ to, field, cells }, { board, people, calendar, choices }) {
	if (field) return fieldReader(field, cells, choices);
	if (to in TEXT_LIMITS) return textReader(TEXT_LIMITS[to]);
	if (to === "stage") return stageReader(board.stages);
	if (to === "skipped_stages") return listReader(stageReader(board.stages));
	if (to === "rush") return readYesOrNo;
	if (to === "holder") return personReader(people);

	const readDate = dateReader(cells, choices.date_order);
	return (cell) => instantOf(readDate(cell), calendar);
}

function fieldReader(field, cells, choices) {
	if (field.type === "number") return numberReader(cells, choices.decimal_mark);
	if (field.type === "text") return textReader(LIMITS.fieldText);
	if (field.type === "choice") return (cell) => readFieldValue(field, textOf(cell));

	const readDate = dateReader(cells, choices.date_order);
	return (cell) => {
		const { day, reason } = readDate(cell);
		return reason ? { reason } : { value: day };
	};
}

function textReader(maximum) {
	const schema = text(maximum);

	return (cell) => {
		if (SHORTENED.test(textOf(cell))) return { reason: "lost_digits" };

		const { value, problems } = check(schema, textOf(cell));
		return problems ? { reason: problems[0].reason, maximum } : { value: value || null };
	};
}

function stageReader(stages) {
	const named = byName(stages, ({ name }) => [name]);

	return (cell) => {
		const [stage, other] = named(cell);
		return stage && !other ? { value: stage.id } : { reason: "no_such_stage" };
	};
}

const listReader = (readItem) => (cell) => {
	const readings = textOf(cell).split(/[;\n]/).filter(textOf).map(readItem);
	return readings.find(({ reason }) => reason) ?? { value: readings.map(({ value }) => value) };
};

function readYesOrNo(cell) {
	const word = fold(textOf(cell));
	if (YES.includes(word)) return { value: true };
	return NO.includes(word) ? { value: false } : { reason: "not_yes_or_no" };
}

function personReader(people) {
	const named = byName(people, ({ display_name: name, handle }) => [name, handle, `@${handle}`]);

	return (cell) => {
		const [person, other] = named(cell);
		if (!person) return { reason: "no_such_person" };
		return other ? { reason: "shared_name" } : { value: person.user_id };
	};
}

/** Finds the items that a cell names. Case and accents count only to tell two of them apart. */
function byName(items, namesOf) {
	const plain = (name) => fold(name).replace(/\s+/g, " ");
	const folded = items.map((item) => namesOf(item).map(plain));

	return (cell) => {
		const name = plain(textOf(cell));
		const matches = items.filter((_, index) => folded[index].includes(name));
		const exact = matches.filter((item) => namesOf(item).includes(textOf(cell).normalize("NFC")));

		return exact.length === 1 ? exact : matches;
	};
}

/** A spreadsheet gives a bare date the time 00:00, and a bare date means closing time. */
function instantOf({ day, minutes, offset, reason }, calendar) {
	if (reason) return { reason };
	if (!minutes && !offset) return { value: toIso(closingTime(day, calendar)) };

	const wallClock = Date.parse(day) + minutes * MINUTE;
	const isLocal = offset === undefined;
	return {
		value: toIso(
			isLocal ? fromWallClock(wallClock, calendar.time_zone) : wallClock - offset * MINUTE,
		),
	};
}
