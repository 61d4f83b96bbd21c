import { sql } from "./sql.js";

export const BEGIN = sql`begin`;
export const COMMIT = sql`commit`;
const ROLLBACK = sql`rollback`;

export const rolledBackOnFailure = (send, work) =>
	work().catch(async (error) => {
		// A dead connection has rolled back already, and the first error says more.
		await send([ROLLBACK]).catch(() => {});
		throw error;
	});
