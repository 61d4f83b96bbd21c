import { calendarOf } from "../../rules/calendar.js";
import { slicesOf } from "../../rules/lists.js";
import { remainingRoute } from "../../rules/planning.js";
import { REASONS } from "../../rules/reasons.js";
import { postpone } from "../../rules/schedule.js";
import { sql } from "../database/sql.js";

// The embedded database has one connection, on which other requests get their turn between slices.
const SLICE = 20;

/** Makes one change to many cards, each whole or not at all, and then tells each person once. */
export async function changeCards(db, workshopId, { id, cards, change }) {
	const outcomes = [];

	for (const slice of slicesOf(cards, SLICE)) {
		const seen = change.kind === "postpone" ? await withPostponedSteps(db, slice, change) : slice;

		outcomes.push(
			...(await db.value(
				sql`select app.change_cards(${workshopId}, ${id}, ${change}, ${JSON.stringify(seen)})`,
			)),
		);
	}
	await db.json(sql`select app.finish_bulk_change(${workshopId}, ${id}, ${change.kind})`);

	return {
		changed: outcomes.filter(({ reason }) => !reason),
		refused: outcomes
			.filter(({ reason }) => reason)
			.map((refusal) => ({ ...refusal, message: REASONS[refusal.reason].text })),
	};
}

/** A card that changes after this reading is refused by its version. */
async function withPostponedSteps(db, cards, shift) {
	const found = await db.rows(sql`
		select c.id, c.stage_id, c.skipped_stage_ids, w.calendar, w.time_zone, stage_ids,
			app.schedule_json(c.id, stage_ids) as schedule
		from cards c join workshops w on w.id = c.workshop_id, app.stage_order(c.board_id) stage_ids
		where c.id = any (${cards.map(({ id }) => id)}::uuid[]) and c.status = 'open'`);

	return cards.map((card) => {
		const saved = found.find(({ id }) => id === card.id);
		return { ...card, steps: saved && postponedSteps(saved, shift) };
	});
}

function postponedSteps(card, shift) {
	const stages = card.stage_ids.map((id) => ({ id }));
	const route = remainingRoute(stages, card.stage_id, card.skipped_stage_ids);

	return postpone(card.schedule, route, shift, calendarOf(card)).map(({ stage_id, to }) => ({
		stage_id,
		due_at: to,
	}));
}
