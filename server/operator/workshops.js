import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";

/** Those that are half restored or half erased are left out. */
export const listWorkshops = (database) =>
	database.operator.rows(sql`
		select id, name, app.plan(id) as plan from workshops
		where id not in (select workshop_id from closed_workshops where way_out = 'erase')
		order by name`);

export async function findWorkshop(database, idOrName) {
	const wanted = idOrName.trim().normalize("NFC").toLowerCase();
	const found = (await listWorkshops(database)).filter(({ id, name }) =>
		[id, name.toLowerCase()].includes(wanted),
	);
	if (found.length === 1) return found[0];

	throw new OperatorError(
		found.length
			? `Several workshops are called ${idOrName}. Give one's id: ${found.map(({ id }) => id).join(", ")}`
			: `No workshop has the name or id ${idOrName}. "workshop-tracker workshops" lists them.`,
	);
}
