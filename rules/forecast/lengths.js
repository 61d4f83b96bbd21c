// How long stays in one stage last: a life table, in which an order that is still waiting counts
// for as long as it has waited, and recent stays count for more.
import { DAY, MINUTE } from "../time.js";
import { fromShare, mean, toShare } from "./scores.js";

// Each row of the table is 8% longer than the one before, from minutes up to years.
const ROWS = 190;
const GROWTH = Math.log(1.08);
const SHORTEST = 5 * MINUTE;

const HALF_LIFE = 14 * DAY;
// In a quiet shop the half-life stretches back over this many stays.
const RECENT_STAYS = 15;

// The first guess counts as this many stays. It also stands in for those longer than any so far.
const GUESS_WEIGHT = 2;
const LEAST_GUESS_SHARE = 0.1;

// Deviations of the logarithm of a length.
const USUAL_SPREAD = 0.5;
const LEAST_SPREAD = 0.3;

const rowOf = (length) => Math.min(ROWS - 1, Math.log1p(length / SHORTEST) / GROWTH);
const lengthOf = (row) => Math.expm1(row * GROWTH) * SHORTEST;

/** Turns lengths into scores and back. Null with neither a finished stay nor a `usual` length. */
export function learnLengths(stays, usual, now) {
	if (!usual && !stays.some(({ isOver }) => isOver)) return null;

	const lasting = lifeTable(stays, firstGuess(stays, usual), now);

	function scoreOf(length) {
		const row = rowOf(length);
		const [before, after] = [lasting[Math.floor(row)], lasting[Math.floor(row) + 1]];

		return fromShare(before + (after - before) * (row % 1));
	}

	function lengthAt(score) {
		const share = toShare(score);

		let [low, high] = [0, ROWS];
		while (high - low > 1) {
			const middle = (low + high) >> 1;
			if (lasting[middle] >= share) low = middle;
			else high = middle;
		}

		return lengthOf(
			low + Math.min(1, (lasting[low] - share) / (lasting[low] - lasting[high]) || 0),
		);
	}

	return { scoreOf, lengthAt };
}

/** The share of stays that outlast a row's length, going by the usual hours or the stays' rough size. */
function firstGuess(stays, usual) {
	const logs = stays.map(({ length }) => Math.log(length + MINUTE));
	const centre = usual ? Math.log(usual) : mean(logs);

	// One made-up wide deviation keeps a stay or two from looking certain.
	const variance = mean([...logs.map((log) => (log - centre) ** 2), 2]);
	const spread = usual ? USUAL_SPREAD : Math.max(LEAST_SPREAD, Math.sqrt(variance));

	return (row) => toShare((Math.log(lengthOf(row)) - centre) / spread);
}

/** For each row, the share of stays that last until it. */
function lifeTable(stays, guess, now) {
	const halfLife = Math.max(
		HALF_LIFE,
		now - ((stays.at(-RECENT_STAYS) ?? stays[0])?.entered ?? now),
	);
	const ended = new Float64Array(ROWS);
	const stillThere = new Float64Array(ROWS);
	let present = 0;

	for (const { entered, length, isOver } of stays) {
		const weight = 2 ** ((entered - now) / halfLife);
		(isOver ? ended : stillThere)[Math.floor(rowOf(length))] += weight;
		present += weight;
	}

	const lasting = [1];

	for (let row = 0; row < ROWS; row++) {
		present -= stillThere[row];

		const guessed = GUESS_WEIGHT * Math.max(guess(row), LEAST_GUESS_SHARE);
		const guessedEnded = guessed * (1 - guess(row + 1) / guess(row));
		lasting.push(lasting[row] * (1 - (ended[row] + guessedEnded) / (present + guessed)));

		present -= ended[row];
	}

	return lasting;
}
