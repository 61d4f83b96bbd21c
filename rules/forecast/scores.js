// A score says how slow a stay is for its stage, on a bell curve: 0 is the median, and 1 is slower
// than about five in six. Stays of any stage can be compared and added up as scores.

// With this the logistic curve is within 0.01 of the normal one.
const STEEPNESS = 1.702;
const RUNS = 400;

/** The share of stays that are slower than `score`. */
export const toShare = (score) => 1 / (1 + Math.exp(STEEPNESS * score));

export const fromShare = (share) => Math.log(1 / share - 1) / STEEPNESS;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const mean = (numbers) => sum(numbers) / (numbers.length || 1);

const series = [];

/** Evenly spread scores, one for each run. Each `index` has an order of its own, always the same. */
export function draws(index) {
	series[index] ??= Array.from({ length: RUNS }, (_, run) => run)
		.sort((a, b) => scatter(a, index) - scatter(b, index))
		.map((rank) => fromShare((rank + 0.5) / RUNS));

	return series[index];
}

function scatter(run, index) {
	const mixed = Math.imul(run * 7_919 + index * 104_729 + 1, 0x9e3779b1);
	return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
}
