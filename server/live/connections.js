import * as z from "zod";
import { check, id } from "../../rules/inputs/basics.js";
import { MINUTE } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { Refusal, refusalOf } from "../errors.js";
import { asRefusal } from "../http/failures.js";
import { stationRoom } from "../stations/events.js";
import { hashToken } from "../tokens.js";
import { scopeRoom, sessionRoom, userRoom } from "./live.js";

const JOINS_A_MINUTE = 600;

const joinInput = z.union([z.object({ card_id: id }), z.object({ workshop_id: id })], "required");

export function acceptConnections(httpServer, { live, database, log, now }) {
	live.io.attach(httpServer);

	live.io.use(async (socket, next) => {
		const { token } = socket.handshake.auth;
		socket.data.tokenHash = typeof token === "string" && hashToken(token);
		try {
			[socket.data.userId, socket.data.stationWorkshopId] = await database
				.asSession(socket.data.tokenHash)
				.value(sql`select json_build_array(request.user_id(), request.station_workshop_id())`);
			next();
		} catch (error) {
			const { body } = asRefusal(error, log);
			next(Object.assign(new Error(body.code), { data: body }));
		}
	});

	live.io.on("connection", (socket) => {
		const { userId, stationWorkshopId, tokenHash } = socket.data;
		const db = database.asSession(tokenHash);
		const allowance = { minute: 0, used: 0 };

		socket.join(sessionRoom(tokenHash));
		socket.join(
			stationWorkshopId
				? [stationRoom(userId), stationRoom(userId, stationWorkshopId)]
				: userRoom(userId),
		);

		socket.on("join", async (input, acknowledge) => {
			const answer = typeof acknowledge === "function" ? acknowledge : () => {};
			try {
				spend(allowance, now());
				const scopeId = await findScope(db, input);
				if (socket.connected) socket.join(scopeRoom(scopeId, userId));
				answer({ ok: true });
			} catch (error) {
				answer({ ok: false, ...asRefusal(error, log).body });
			}
		});
	});
}

function spend(allowance, now) {
	const minute = Math.floor(now / MINUTE);
	if (allowance.minute !== minute) Object.assign(allowance, { minute, used: 0 });
	if (++allowance.used > JOINS_A_MINUTE) throw new Refusal("slow_down");
}

function findScope(db, input) {
	const { value, problems } = check(joinInput, input);
	if (problems) throw refusalOf({ ...problems[0], field: "workshop_id or card_id" });
	return value.card_id
		? db.value(sql`select to_json((app.visible_card(${value.card_id})).id)`)
		: db.value(sql`select to_json(app.require_role(${value.workshop_id}, 'member'))`);
}
