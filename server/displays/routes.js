import { randomUUID } from "node:crypto";
import { displayInput } from "../../rules/inputs/displays.js";
import { sql } from "../database/sql.js";
import { VERSION } from "../http/openapi.js";
import { list, text } from "../http/shapes.js";
import { hashToken, randomToken } from "../tokens.js";
import { withZoneData } from "../workshops/zones.js";
import { displayShape, wallShape } from "./shapes.js";

export function displayRoutes(route, { database }) {
	route(
		"POST /workshops/:id/displays",
		{
			summary: "Make a read-only link to some boards, for a television (admins)",
			body: displayInput,
			gives: displayShape.extend({ token: text, url: text }),
		},
		async ({ db, params, body, publicUrl }) => {
			const display = { ...body, id: body.id ?? randomUUID() };
			const token = randomToken(16);

			await db.json(sql`
				select app.add_display(${params.id}, ${JSON.stringify(display)}, ${hashToken(token)})`);
			return { ...display, token, url: `${publicUrl}/app/wall/${token}` };
		},
	);

	route(
		"GET /workshops/:id/displays",
		{ summary: "The displays (admins)", gives: list(displayShape) },
		async ({ db, params }) => ({
			items: await db.value(sql`
				select to_json(array(
					select to_json(d) from (
						select id, name, board_ids, view, language from displays
						where workshop_id = w order by created_at) d))
				from app.require_role(${params.id}, 'admin') w`),
			next: null,
		}),
	);

	route("DELETE /displays/:id", { summary: "Revoke a display (admins)" }, ({ db, params }) =>
		db.json(sql`select app.revoke_display(${params.id})`),
	);

	route(
		"GET /display",
		{ summary: "With a display's token: its boards' open orders", gives: wallShape },
		async ({ tokenHash }) => {
			const wall = await database.asBearer("display", tokenHash).value(sql`select app.wall_json()`);
			return { ...withZoneData(wall), release: VERSION };
		},
	);
}
