import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { LRUCache } from "lru-cache";
import { MINUTE } from "../../rules/time.js";
import { relayed, sql } from "../database/sql.js";

const REVISION_LENGTH = 32;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/;

/**
 * Gives the handler that reads a board. It keeps each session's last answer, and sends that again
 * only after the database has checked the session, its access and the board's revision.
 */
export function createBoardReader() {
	const kept = new LRUCache({
		maxSize: 48 * 2 ** 20,
		sizeCalculation: ({ json }) => json.length,
		ttl: MINUTE,
		ttlAutopurge: true,
	});

	return async ({ db, params, tokenHash, headers }, reply) => {
		const key = tokenHash + params.id;
		let board = kept.get(key);

		const changed = await db.json(
			relayed(sql`select app.read_board_since(${params.id}, ${board?.revision})`),
		);
		if (changed) kept.set(key, (board = split(changed)));

		if (!ACCEPTS_GZIP.test(headers["accept-encoding"])) return board.json;

		board.gzipped ??= promisify(gzip)(board.json, { level: 1 });
		reply.headers({ "content-encoding": "gzip", vary: "accept-encoding" });
		return board.gzipped;
	};
}

function split(answer) {
	const bytes = Buffer.isBuffer(answer) ? answer : Buffer.from(answer);

	return {
		revision: bytes.toString("ascii", 0, REVISION_LENGTH),
		json: bytes.subarray(REVISION_LENGTH),
	};
}
