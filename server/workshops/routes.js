import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import * as inputs from "../../rules/inputs/workshops.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import * as shapes from "../http/shapes.js";
import { listPlaces } from "./places.js";
import { changeWorkshop, createWorkshop, deleteWorkshop, readOwnWorkshops } from "./workshops.js";
import { withZoneData, zoneNames } from "./zones.js";
import { placeShape, workshopShape } from "./shapes.js";

export function workshopRoutes(route, services) {
	route(
		"GET /time-zones",
		{
			summary: "The time zones that a workshop can have",
			open: true,
			gives: shapes.list(shapes.text),
		},
		() => ({ items: zoneNames, next: null }),
	);

	route(
		"GET /time-zones/places",
		{
			summary: "Today's time zones, with their country and large cities",
			open: true,
			query: z.object({ language: inputs.language }),
			gives: shapes.list(placeShape),
		},
		({ query }) => ({ items: listPlaces(query.language, services.now()), next: null }),
	);

	route(
		"GET /workshops",
		{ summary: "The user's workshops", gives: shapes.list(workshopShape) },
		async ({ db }) => ({ items: await readOwnWorkshops(db), next: null }),
	);

	route(
		"POST /workshops",
		{
			summary: "Create a workshop and start its trial",
			body: inputs.workshopInput,
			gives: workshopShape,
		},
		({ db, body }) => {
			if (!services.settings.NEW_WORKSHOPS) throw new Refusal("no_new_workshops");
			return createWorkshop(db, body);
		},
	);

	route("GET /workshops/:id", { summary: "A workshop", gives: workshopShape }, ({ db, params }) =>
		db.value(sql`select app.workshop_json(${params.id})`).then(withZoneData),
	);

	route(
		"PATCH /workshops/:id",
		{
			summary: "Change the name, phone, time zone or calendar (admins)",
			body: inputs.workshopChangeInput,
			gives: workshopShape,
		},
		({ db, params, body }) => changeWorkshop(db, params.id, body),
	);

	route(
		"DELETE /workshops/:id",
		{
			summary: "Delete a workshop with its files. Its last backup stays for 30 days (owner)",
			body: inputs.workshopDeletionInput,
		},
		({ db, params, body }) => deleteWorkshop(db, services, params.id, body.name),
	);

	route(
		"POST /workshops/:id/owner",
		{
			summary: "Hand the workshop over (owner)",
			body: z.object({ user_id: id }),
			gives: workshopShape,
		},
		({ db, params, body }) =>
			db.value(sql`select app.hand_over(${params.id}, ${body.user_id})`).then(withZoneData),
	);
}
