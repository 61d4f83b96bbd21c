import { workingTimeBetween } from "../calendar.js";
import { withoutUndone } from "../history.js";

/**
 * An order's visits to stages, as the forecast learns from them. `events` are its moves, each with
 * the `stage` that it went to, and its holds, each with `isHeld`. They come oldest first.
 */
export function visitsOf(order, events, now, calendar) {
	const visits = [];
	let visit = null;
	let heldSince = null;

	function countHold(until) {
		if (heldSince === null) return;

		if (visit) visit.held += workingTimeBetween(heldSince, until, calendar);
		heldSince = until;
	}

	for (const { kind, at, stage, isHeld } of withoutUndone(events)) {
		countHold(at);

		if (kind === "hold") {
			heldSince = isHeld ? at : null;
			continue;
		}

		if (visit) visit.left = at;
		visit = stage && { order, stage, entered: at, left: null, held: 0 };
		if (visit) visits.push(visit);
	}

	countHold(now);
	return visits;
}
