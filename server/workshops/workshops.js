import { randomUUID } from "node:crypto";
import { handleFor } from "../../rules/mentions.js";
import { removeWorkshop } from "../backups/deletion.js";
import { sql } from "../database/sql.js";
import { requireZone, withZoneData } from "./zones.js";

export const wantedHandle = async (db) =>
	handleFor(
		await db.value(sql`select to_json(display_name) from users where id = request.user_id()`),
	);

export async function readOwnWorkshops(db) {
	const workshops = await db.value(sql`
		select to_json(array(
			select app.workshop_json(workshop_id) from memberships
			where user_id = request.user_id() and active order by joined_at))`);
	return workshops.map(withZoneData);
}

export async function createWorkshop(db, { id = randomUUID(), name, time_zone }) {
	const handle = await wantedHandle(db);
	return withZoneData(
		await db.value(
			sql`select app.create_workshop(${id}, ${name}, ${requireZone(time_zone)}, ${handle})`,
		),
	);
}

export async function changeWorkshop(db, id, { time_zone: zone, ...rest }) {
	const change = JSON.stringify({ ...rest, time_zone: zone && requireZone(zone) });
	return withZoneData(await db.value(sql`select app.change_workshop(${id}, ${change})`));
}

export async function deleteWorkshop(db, services, id, typedName) {
	await db.json(sql`select app.confirm_deletion(${id}, ${typedName})`);
	await removeWorkshop(services, id);
}
