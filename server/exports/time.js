import { slicesOf } from "../../rules/lists.js";
import { dayOf } from "../../rules/zones.js";
import { sql } from "../database/sql.js";
import { namesById } from "./names.js";

const PAGE_SIZE = 1_000;

/** Every entry that ended in `range`, then their sums by person and day, and by order. */
export function timeSheets(db, { workshop, boards }, range) {
	const names = namesById(workshop, boards);
	const [byPersonAndDay, byOrder] = [new Map(), new Map()];

	const day = { title: "Day", kind: "date", of: (entry) => entry.day };
	const person = { title: "Person", width: 24, of: (entry) => names.get(entry.user_id) };
	const hours = { title: "Hours", kind: "hours", of: (entry) => entry.minutes / 60 };
	const order = [
		{ title: "Number", kind: "number", of: (entry) => entry.number },
		{ title: "Job number", of: (entry) => entry.reference },
		{ title: "Title", width: 40, of: (entry) => entry.title },
		{ title: "Customer", width: 28, of: (entry) => entry.customer },
		{ title: "Board", of: (entry) => names.get(entry.board_id) },
	];
	const details = [
		{ title: "Stage", of: (entry) => names.get(entry.stage_id) },
		{ title: "Started", kind: "instant", of: (entry) => entry.started_at },
		{ title: "Ended", kind: "instant", of: (entry) => entry.ended_at },
		{ title: "Minutes", kind: "number", of: (entry) => entry.minutes },
	];

	async function* entries() {
		for await (const page of entriesEnded(db, workshop, range)) {
			for (const entry of page) {
				entry.day = dayOf(entry.ended_at, workshop.time_zone);
				addTo(byPersonAndDay, entry.user_id + entry.day, entry);
				addTo(byOrder, entry.number, entry);
			}
			yield page;
		}
	}

	const byName = (a, b) =>
		person.of(a).localeCompare(person.of(b)) || a.user_id.localeCompare(b.user_id);

	return [
		{ name: "Entries", columns: [day, person, ...order, ...details, hours], pages: entries() },
		{
			name: "By person and day",
			columns: [person, day, hours],
			pages: sorted(byPersonAndDay, byName),
		},
		{
			name: "By order",
			columns: [...order, hours],
			pages: sorted(byOrder, (a, b) => a.number - b.number),
		},
	];
}

async function* entriesEnded(db, workshop, range) {
	let last = { ended_at: range.start, arrival: 0 };

	while (last) {
		const page = await db.rows(sql`
			select * from app.export_time(
				${workshop.id}, ${last.ended_at}, ${last.arrival}, ${range.end}, ${PAGE_SIZE})`);
		yield page;
		last = page[PAGE_SIZE - 1];
	}
}

function addTo(sums, key, entry) {
	if (sums.has(key)) sums.get(key).minutes += entry.minutes;
	else sums.set(key, { ...entry });
}

// A generator, as the sums are whole only once the entries have been written.
function* sorted(sums, compare) {
	yield* slicesOf([...sums.values()].sort(compare), PAGE_SIZE);
}
