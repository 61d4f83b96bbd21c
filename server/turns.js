import { Mutex } from "async-mutex";

/** Gives `inTurn(key, work)`, which runs one piece of work at a time for each key. */
export function createTurns() {
	const turns = new Map();

	return async (key, work) => {
		if (!turns.has(key)) turns.set(key, new Mutex());
		const turn = turns.get(key);

		try {
			return await turn.runExclusive(work);
		} finally {
			if (!turn.isLocked()) turns.delete(key);
		}
	};
}
