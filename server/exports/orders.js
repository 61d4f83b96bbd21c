import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";
import { withZoneData } from "../workshops/zones.js";

const STATUS = { open: "Open", done: "Done", cancelled: "Cancelled" };

export async function ordersSheet(db, { board, workshop, range }) {
	const stageNames = new Map(
		[...board.stages, ...board.deleted_stages].map(({ id, name }) => [id, name]),
	);
	const names = new Map(workshop.people.map((person) => [person.user_id, person.display_name]));

	const columns = [
		{ title: "Number", kind: "number", of: (card) => card.number },
		{ title: "Title", width: 40, of: (card) => card.title },
		{ title: "Customer", width: 28, of: (card) => card.customer },
		{ title: "Phone", of: (card) => card.customer_phone },
		{ title: "Status", of: (card) => STATUS[card.status] },
		{ title: "Stage", of: (card) => stageNames.get(card.stage_id) },
		{ title: "Holder", of: (card) => names.get(card.holder_id) },
		{ title: "Created", kind: "instant", of: (card) => card.created_at },
		{ title: "Finished", kind: "instant", of: (card) => card.closed_at },
		{ title: "Customer note", of: (card) => card.customer_note },
		...board.fields.map(({ id, label, type }) => ({
			title: label,
			kind: type,
			of: (card) => (type === "file" ? card.files?.[card.values[id]] : card.values[id]),
		})),
		...board.stages.map(({ id, name }) => ({
			title: `${name} due`,
			kind: "instant",
			of: (card) => card.deadlines?.[id],
		})),
	];

	const slices = [];
	for await (const { after, upTo } of numberRanges(db, workshop.id)) {
		const numbers = await db.value(sql`
			select app.orders_created(${board.id}, ${after}, ${upTo}, ${range.start}, ${range.end})`);
		if (numbers.length > 0) slices.push(numbers);
	}

	async function* pages() {
		const withFiles = board.fields.some(({ type }) => type === "file");
		for (const numbers of slices) {
			const properties = await db.value(
				sql`select app.export_orders(${workshop.id}, ${numbers}, ${withFiles})`,
			);
			yield cardsFrom(properties).map((card) => columns.map((column) => column.of(card)));
		}
	}

	return {
		name: "Orders",
		zoneData: withZoneData(workshop).zone_data,
		zone: workshop.time_zone,
		columns: columns.map(({ title, kind, width }) => ({ title, kind, width })),
		rowCount: slices.flat().length,
		pages: pages(),
	};
}

function cardsFrom(properties) {
	const cards = properties.number.map(() => ({}));
	for (const [name, values] of Object.entries(properties)) {
		cards.forEach((card, n) => (card[name] = values[n]));
	}
	return cards;
}
