import { toMillis } from "../time.js";

/** Likely to finish after its promise. A promise that has passed is no longer at risk, but missed. */
export const isAtRisk = (likely, promisedAt, now) =>
	Boolean(likely && promisedAt) &&
	now <= toMillis(promisedAt) &&
	toMillis(likely) > toMillis(promisedAt);
