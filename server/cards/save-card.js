import { randomUUID } from "node:crypto";
import { readCardValues } from "../../rules/fields.js";
import { sql } from "../database/sql.js";
import { Refusal, refusalOf } from "../errors.js";
import { randomToken } from "../tokens.js";
import { readPlan } from "./plan-card.js";

export const createCard = (db, boardId, { id = randomUUID(), ...card }) =>
	db.transaction(async (tx) => {
		const setting = await tx.value(sql`select app.board_for_saving(${boardId})`);
		const blank = {
			status: "open",
			stage_id: card.stage_id ?? firstStageId(setting, card.skipped_stage_ids),
			promised_at: null,
			skipped_stage_ids: [],
			schedule: [],
		};

		const input = {
			...card,
			...readPlan(setting, blank, card),
			id,
			stage_id: blank.stage_id,
			values: checkValues(setting.board.fields, card.values ?? {}, { isNew: true }),
			qr_token: randomToken(16),
		};
		return tx.json(sql`select app.create_card(${boardId}, ${input})`);
	});

export const changeCard = (db, cardId, change) =>
	db.transaction(async (tx) => {
		const saved = await tx.value(sql`select app.card_for_saving(${cardId})`);
		if (saved.version !== change.version) throw new Refusal("changed_meanwhile");
		const setting = await tx.value(sql`select app.board_for_saving(${saved.board_id})`);

		// A value that is sent back as it was stands, even if its option has since been dropped.
		const changed = Object.entries(change.values ?? {}).filter(
			([id, value]) => value !== (saved.values[id] ?? null),
		);
		const input = {
			...change,
			...readPlan(setting, saved, change),
			values: checkValues(setting.board.fields, Object.fromEntries(changed), { isNew: false }),
		};
		return tx.json(sql`select app.change_card(${cardId}, ${input})`);
	});

/** The first stage of the route in which the user works. */
function firstStageId({ board, own_stage_ids: own }, skipped = []) {
	const route = board.stages.filter(({ id }) => !skipped.includes(id));
	return (route.find(({ id }) => own.includes(id)) ?? route[0] ?? board.stages[0]).id;
}

function checkValues(fields, inputs, options) {
	const unknown = Object.keys(inputs).find((id) => !fields.some((field) => field.id === id));
	if (unknown) throw new Refusal("unknown_field", { field: `values.${unknown}` });

	const { values, problems } = readCardValues(fields, inputs, options);
	const field = fields.find(({ id }) => id in problems);
	if (field)
		throw refusalOf({ ...problems[field.id], field: `values.${field.id}`, label: field.label });
	return values;
}
