// What makes a stay slower than its stage's others: the queue that it joined, the stage that it goes
// to next, and its order's own pace. Each is damped until enough stays bear it out.
import { fromShare, mean, sum, toShare } from "./scores.js";

const QUEUE_DAMPING = 10;
const NEXT_STAGE_DAMPING = 4;
const VARIANCE_DAMPING = 10;
const PACE = { guess: 0.15, damping: 30, most: 0.8 };
const MOST_SCORE = 2.7;

/**
 * `slowness(queue, next)` is a stay's expected score, and `variance` what that leaves open. `queue`
 * is today's, `waiting` are the stays under way by when they began, and `unexplained` the finished
 * ones' scores that are left over.
 */
export function learnStage(stays, lengths) {
	const queues = queuesJoinedBy(stays);
	const scored = stays.map((stay, index) => ({
		stay,
		queue: queues[index],
		score: scoreOf(stay, lengths),
	}));
	const byQueue = queueEffect(scored);

	const finished = scored
		.filter(({ stay }) => stay.isOver)
		.map(({ stay: { order, next }, queue, score }) => ({
			order,
			next,
			score: score - byQueue(queue),
		}));
	const byNext = nextStageEffect(finished);

	const slowness = (queue, next) => byQueue(queue) + byNext(next);
	const explained = sum(
		scored.map(({ stay, queue }) => slowness(queue, stay.isOver && stay.next) ** 2),
	);
	const waiting = scored.filter(({ stay }) => !stay.isOver);

	return {
		slowness,
		variance: Math.max(0.1, 1 - explained / (stays.length + VARIANCE_DAMPING)),
		queue: Math.log1p(waiting.length),
		waiting: new Map(
			waiting.map(({ stay, queue }) => [stay.entered, { order: stay.order, queue }]),
		),
		unexplained: finished.map(({ order, next, score }) => ({ order, score: score - byNext(next) })),
	};
}

/** For each stay, the logarithm of how many orders were there before it. */
function queuesJoinedBy(stays) {
	const departures = Float64Array.from(
		stays.filter(({ isOver }) => isOver),
		({ left }) => left,
	).sort();
	let gone = 0;

	return stays.map(({ entered }, index) => {
		while (departures[gone] <= entered) gone += 1;
		return Math.log1p(Math.max(0, index - gone));
	});
}

/** A stay that is under way stands for the middle one of those that last longer. */
function scoreOf({ length, isOver }, lengths) {
	const score = isOver ? lengths.scoreOf(length) : fromShare(toShare(lengths.scoreOf(length)) / 2);

	return Math.max(-MOST_SCORE, Math.min(MOST_SCORE, score));
}

function queueEffect(stays) {
	const usual = mean(stays.map(({ queue }) => queue));
	const together = sum(stays.map(({ queue, score }) => (queue - usual) * score));
	const slope = Math.max(
		0,
		together / (sum(stays.map(({ queue }) => (queue - usual) ** 2)) + QUEUE_DAMPING),
	);

	return (queue) => slope * (queue - usual);
}

function nextStageEffect(stays) {
	const usual = mean(stays.map(({ score }) => score));
	const groups = scoresBy(
		"next",
		stays.map(({ next, score }) => ({ next, score: score - usual })),
	);
	const effects = new Map(
		[...groups].map(([next, scores]) => [next, sum(scores) / (scores.length + NEXT_STAGE_DAMPING)]),
	);

	return (next) => effects.get(next) ?? 0;
}

/**
 * `share` is how much of a stay's slowness goes with its order from stage to stage. `of(order)` is
 * what the order's stays so far say of its own.
 */
export function learnPaces(leftovers) {
	const usual = mean(leftovers.map(({ score }) => score));
	const variance = mean([...leftovers.map(({ score }) => (score - usual) ** 2), 1]);
	const orders = scoresBy(
		"order",
		leftovers.map(({ order, score }) => ({ order, score: score - usual })),
	);

	let [pairs, agreement] = [PACE.damping, PACE.guess * PACE.damping];
	for (const scores of orders.values()) {
		pairs += (scores.length * (scores.length - 1)) / 2;
		agreement += (sum(scores) ** 2 - sum(scores.map((score) => score ** 2))) / 2 / variance;
	}

	const share = Math.max(0, Math.min(PACE.most, agreement / pairs));

	function of(order) {
		const scores = orders.get(order) ?? [];
		const trust = share / (1 - share + scores.length * share);

		return { mean: trust * sum(scores), variance: variance * trust * (1 - share) };
	}

	return { share, of };
}

function scoresBy(key, stays) {
	const groups = new Map();

	for (const stay of stays) {
		if (!groups.has(stay[key])) groups.set(stay[key], []);
		groups.get(stay[key]).push(stay.score);
	}

	return groups;
}
