import { calendarOf } from "../../rules/calendar.js";
import { planDeadlines, remainingRoute } from "../../rules/planning.js";
import { promisedInstant } from "../../rules/promises.js";
import { Refusal } from "../errors.js";

/**
 * What `change` does to a card's promise, route and schedule, as the routines take it. A new promise
 * or route plans the deadlines again, unless `change.replan` says otherwise.
 */
export function readPlan({ board, now, ...workshop }, saved, change) {
	const calendar = calendarOf(workshop);
	const changes = {};

	if (change.promised_at !== undefined) {
		const promise = change.promised_at && promisedInstant(change.promised_at, calendar);
		if (promise !== saved.promised_at) changes.promised_at = promise;
	}
	if (change.skipped_stage_ids) {
		const skipped = readSkipped(board, saved, change.skipped_stage_ids);
		if (skipped.join() !== saved.skipped_stage_ids.join()) changes.skipped_stage_ids = skipped;
	}

	const card = { ...saved, ...changes };
	const steps = change.schedule ?? [];
	const plans = change.replan ?? Object.keys(changes).length > 0;
	const filled = plans ? fillDeadlines(card, steps, { board, calendar, now }) : [];

	return {
		promised_at: card.promised_at,
		skipped_stage_ids: changes.skipped_stage_ids,
		schedule: merge(steps, filled),
	};
}

/** In the board's order. */
function readSkipped({ stages }, saved, stageIds) {
	const field = "skipped_stage_ids";
	const known = stages.map(({ id }) => id);
	if (stageIds.some((id) => !known.includes(id))) throw new Refusal("unknown_stage", { field });

	// An order may have been sent to a stage that it skips, and its form then sends that back.
	const skipsCurrent = (ids) => saved.status === "open" && ids.includes(saved.stage_id);
	if (skipsCurrent(stageIds) && !skipsCurrent(saved.skipped_stage_ids)) {
		throw new Refusal("current_stage_skipped", { field });
	}
	return known.filter((id) => stageIds.includes(id));
}

function fillDeadlines(card, steps, { board, calendar, now }) {
	const isOnBoard = board.stages.some(({ id }) => id === card.stage_id);
	if (!card.promised_at || card.status !== "open" || !isOnBoard) return [];

	const route = remainingRoute(board.stages, card.stage_id, card.skipped_stage_ids);
	const byHand = deadlinesByHand(card.schedule, steps);
	const planned = planDeadlines({ route, byHand, promisedAt: card.promised_at, now, calendar });

	// A stage that is now skipped loses what an earlier plan gave it.
	const cleared = card.schedule
		.filter(({ stage_id: id }) => id !== card.stage_id && card.skipped_stage_ids.includes(id))
		.filter(({ stage_id: id }) => !byHand[id])
		.map(({ stage_id }) => ({ stage_id, due_at: null }));

	return [...planned, ...cleared].map((step) => ({ ...step, filled: true }));
}

/** A filled deadline that is sent back unchanged stays filled. */
function deadlinesByHand(schedule, steps) {
	const byHand = {};
	for (const step of schedule) if (step.by_hand) byHand[step.stage_id] = step.due_at;

	for (const { stage_id: id, due_at: dueAt } of steps) {
		const saved = schedule.find((step) => step.stage_id === id);
		if (dueAt !== undefined && dueAt !== saved?.due_at) byHand[id] = dueAt;
	}
	return byHand;
}

function merge(steps, filled) {
	const byStage = {};
	for (const step of [...steps, ...filled]) {
		byStage[step.stage_id] = { ...byStage[step.stage_id], ...step };
	}
	return Object.values(byStage);
}
