import { planDeadlines, remainingRoute, shortfall } from "../../../rules/planning.js";
import { scheduleWarnings } from "../../../rules/schedule.js";
import { MINUTE } from "../../../rules/time.js";
import { useClock } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";
import { skippedIn, stepOf } from "./cardForm";

/**
 * The deadlines that saving the form's `values` would give an order that is in `stageId`. The
 * promise fills them in only where the save `plans`. `card` is the order as it is saved, if it is.
 */
export function usePlan({ board, card, stageId, values, plans }) {
	const { calendar } = useWorkshop();
	const now = useClock((instant) => instant - (instant % MINUTE));

	const route = remainingRoute(board.stages, stageId, skippedIn(board, values));
	const order = { route, promisedAt: values.promised_at, now, calendar };

	const byHand = Object.fromEntries(
		route
			.filter(({ id }) => isSetByHand(card, id, values))
			.map(({ id }) => [id, values[`due:${id}`]]),
	);
	const filled = plans && order.promisedAt ? planDeadlines({ ...order, byHand }) : [];

	const filledFor = (id) => filled.find((step) => step.stage_id === id);
	const dueAtOf = (id) => (filledFor(id) ? filledFor(id).due_at : values[`due:${id}`]);
	const warnings = scheduleWarnings(
		route.map(({ id }) => dueAtOf(id)),
		now,
		order.promisedAt,
	);

	const steps = board.stages.map((stage) => ({
		stage,
		dueAt: dueAtOf(stage.id),
		savedDueAt: stepOf(card, stage.id)?.due_at,
		isCurrent: stage.id === stageId,
		isOnRoute: route.includes(stage),
		isFilled: Boolean(filledFor(stage.id)),
		warning: warnings[route.indexOf(stage)],
	}));

	return {
		route,
		// A new order has no past, so the stages before its first are left out.
		steps: card ? steps : steps.slice(steps.findIndex((step) => step.isCurrent)),
		shortfall: order.promisedAt ? shortfall(order) : 0,
	};
}

function isSetByHand(card, stageId, values) {
	const saved = stepOf(card, stageId);
	const dueAt = values[`due:${stageId}`];

	return Boolean(dueAt) && (dueAt !== saved?.due_at || saved.by_hand);
}
