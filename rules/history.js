// What an order's history says about its stages. `history` is newest first, as the server lists it.
import { deadlineState } from "./deadlines.js";
import { toMillis } from "./time.js";

const MOVE_KINDS = ["create", "move", "cancel", "reopen", "undo"];

/**
 * By stage id, `{ isDone, outcome }`. A stage is done where the order left it forwards, and has not
 * been sent back to it or before it since. The outcome is "met", "missed" or null.
 */
export function stageRecords(history, stages) {
	const stageIds = stages.map(({ id }) => id);
	const records = Object.fromEntries(stageIds.map((id) => [id, { isDone: false, outcome: null }]));

	for (const event of withoutUndone([...history].reverse())) {
		if (event.kind === "deadline") notePostponement(records[event.details.stage_id], event);
		if (event.kind === "move") noteDeparture(records[event.details.from_stage_id], event);

		const entered = stageIds.indexOf(event.details.to_stage_id);
		if (entered < 0) continue;
		for (const id of stageIds.slice(entered)) reopen(records[id]);
	}
	return records;
}

/**
 * Where a closed order's time went, in elapsed milliseconds: `inStages` by stage id, summed over its
 * visits, and `onHold`, which is part of that. `sentBackTo` has the stages where work was redone.
 */
export function timeSpent(history) {
	const spent = { inStages: {}, onHold: 0, sentBackTo: [] };
	const state = { stageId: null, isHeld: false, since: 0 };

	for (const { kind, at, details } of withoutUndone([...history].reverse())) {
		const elapsed = toMillis(at) - state.since;
		if (state.stageId) {
			spent.inStages[state.stageId] = (spent.inStages[state.stageId] ?? 0) + elapsed;
			if (state.isHeld) spent.onHold += elapsed;
		}

		state.since = toMillis(at);
		if (kind === "hold") state.isHeld = details.to !== null;
		if (MOVE_KINDS.includes(kind)) state.stageId = details.to_stage_id;
		if (details.backwards) spent.sentBackTo.push(details.to_stage_id);
	}
	return spent;
}

/** An undo takes back the move before it, whatever else happened between the two. */
export function withoutUndone(events) {
	const standing = [];
	for (const event of events) {
		if (event.kind !== "undo") standing.push(event);
		else
			standing.splice(
				standing.findLastIndex(({ kind }) => MOVE_KINDS.includes(kind)),
				1,
			);
	}
	return standing;
}

// A deadline that has passed stays missed, whatever it is changed to.
function notePostponement(record, { at, details }) {
	if (record && !record.isDone && hadPassed(details.from, at)) record.outcome = "missed";
}

function noteDeparture(record, { at, details }) {
	if (!record) return;

	if (hadPassed(details.due_at, at)) record.outcome = "missed";
	if (details.backwards) return;

	record.isDone = true;
	if (details.due_at) record.outcome ??= "met";
}

function reopen(record) {
	record.isDone = false;
	if (record.outcome === "met") record.outcome = null;
}

const hadPassed = (dueAt, at) => deadlineState(dueAt, toMillis(at)) === "late";
