import { convertValue } from "../../rules/fields.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";

export const changeBoard = (db, boardId, change) =>
	db.transaction(async (tx) => {
		const retyped = await tx.value(sql`select app.retyped_fields(${boardId}, ${change})`);
		const { conversions, cleared } = planConversions(retyped, change.fields);
		if (cleared > 0 && !change.clear_values)
			throw new Refusal("values_cleared", { count: cleared });
		await tx.json(sql`select app.change_board(${boardId}, ${change}, ${conversions})`);
		return tx.json(sql`select app.read_board(${boardId})`);
	});

function planConversions(retyped, wantedFields) {
	let cleared = 0;
	const conversions = {};
	for (const { id, type, options, values } of retyped) {
		const wanted = { options, ...wantedFields.find((field) => field.id === id) };
		conversions[id] = Object.fromEntries(
			values.map(({ value, text, count }) => {
				const converted = convertValue(value, type, wanted);
				if (converted === null) cleared += count;
				return [text, converted];
			}),
		);
	}
	return { conversions, cleared };
}
