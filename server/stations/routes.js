import { randomUUID } from "node:crypto";
import { stationInput, stationSignInInput } from "../../rules/inputs/stations.js";
import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import { array, id, instant, list, object, text } from "../http/shapes.js";
import { hashToken, randomToken } from "../tokens.js";
import { signInOnStation } from "./sign-in.js";
import { workerRoutes } from "./worker-routes.js";

const stationShape = object({ id, name: text, created_at: instant });

export function stationRoutes(route, services) {
	enrolmentRoutes(route, services);
	workerRoutes(route, services);
	stationsOwnRoutes(route, services);
}

function enrolmentRoutes(route, { live }) {
	route(
		"POST /workshops/:id/stations",
		{
			summary: "Enrol a shared device, which becomes a station by opening the link (admins)",
			body: stationInput,
			gives: stationShape.extend({ token: text, url: text }),
		},
		async ({ db, params, body, publicUrl }) => {
			const token = randomToken();
			const station = await db.value(sql`
				select app.enrol_station(
					${params.id}, ${body.id ?? randomUUID()}, ${body.name}, ${hashToken(token)})`);

			return { ...station, token, url: `${publicUrl}/app/station/${token}` };
		},
	);

	route(
		"GET /workshops/:id/stations",
		{ summary: "The stations (admins)", gives: list(stationShape) },
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select to_json(array(
						select json_build_object('id', id, 'name', name, 'created_at', app.iso(created_at))
						from stations where workshop_id = w order by created_at))
					from app.require_role(${params.id}, 'admin') w`),
			),
	);

	route(
		"DELETE /stations/:id",
		{ summary: "Revoke a station, which ends the sessions on it (admins)" },
		async ({ db, params }) =>
			live.endSessions(await db.value(sql`select app.revoke_station(${params.id})`)),
	);
}

function stationsOwnRoutes(route, { database }) {
	const asStation = ({ tokenHash }) => database.asBearer("station", tokenHash);

	route(
		"GET /station",
		{
			summary: "With a station's token: the people who can sign in on it",
			gives: object({
				id,
				name: text,
				workshop_name: text,
				people: array(object({ user_id: id, display_name: text, handle: text })),
			}),
		},
		(request) => asStation(request).json(sql`select app.station_json()`),
	);

	route(
		"POST /station/sign-in",
		{
			summary: "With a station's token: open a session with a member's rights in its workshop",
			body: stationSignInInput,
			gives: object({ token: text }),
		},
		(request) => signInOnStation(asStation(request), request.body),
	);
}
