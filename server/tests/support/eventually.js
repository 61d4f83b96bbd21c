import { setTimeout } from "node:timers/promises";

/** Tries `assertion` until it holds, for what another process does in its own time. */
export async function eventually(assertion, { tries = 300 } = {}) {
	for (let left = tries; ; left--) {
		try {
			return await assertion();
		} catch (error) {
			if (left === 0) throw error;
			await setTimeout(100);
		}
	}
}
