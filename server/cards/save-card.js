import { randomUUID } from "node:crypto";
import { readCardValues } from "../../rules/fields.js";
import { fold } from "../../rules/text.js";
import { sql } from "../database/sql.js";
import { Refusal, refusalOf } from "../errors.js";
import { randomToken } from "../tokens.js";

export const createCard = (db, boardId, { id = randomUUID(), ...card }) =>
	db.transaction(async (tx) => {
		const fields = await tx.value(sql`select app.fields_for_saving(app.visible_board(${boardId}))`);
		const values = checkValues(fields, card.values ?? {}, { isNew: true });
		const input = { ...card, id, values, qr_token: randomToken(16) };
		return tx.json(sql`select app.create_card(${boardId}, ${input}, ${searchText(card)})`);
	});

export const changeCard = (db, cardId, change) =>
	db.transaction(async (tx) => {
		const { fields, saved } = await tx.value(sql`
			select json_build_object('fields', app.fields_for_saving(app.visible_board(board_id)), 'saved', c)
			from app.visible_card(${cardId}) c`);
		if (saved.version !== change.version) throw new Refusal("changed_meanwhile");
		// A value that is sent back as it was stands, even if its option has since been dropped.
		const changed = Object.entries(change.values ?? {}).filter(
			([id, value]) => value !== (saved.values[id] ?? null),
		);
		const input = {
			...change,
			values: checkValues(fields, Object.fromEntries(changed), { isNew: false }),
		};
		return tx.json(
			sql`select app.change_card(${cardId}, ${input}, ${searchText({ ...saved, ...change })})`,
		);
	});

function checkValues(fields, inputs, options) {
	const unknown = Object.keys(inputs).find((id) => !fields.some((field) => field.id === id));
	if (unknown) throw new Refusal("unknown_field", { field: `values.${unknown}` });

	const { values, problems } = readCardValues(fields, inputs, options);
	const field = fields.find(({ id }) => id in problems);
	if (field)
		throw refusalOf({ ...problems[field.id], field: `values.${field.id}`, label: field.label });
	return values;
}

const searchText = ({ title, customer }) => fold(`${title} ${customer ?? ""}`);
