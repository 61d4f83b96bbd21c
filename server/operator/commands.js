import { constants, copyFile, mkdir } from "node:fs/promises";
import path from "node:path";
import { issueToken } from "../accounts/sessions.js";
import { disableTwoFactor } from "../accounts/two-factor.js";
import { backUp } from "../backups/back-up.js";
import { restore } from "../backups/restore.js";
import { storeBackup } from "../backups/schedule.js";
import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import { randomToken } from "../tokens.js";

/** What the command line can do. Each takes the services and its options, and gives its output. */
export const COMMANDS = {
	async workshops({ database }) {
		const workshops = await listWorkshops(database);
		const lines = workshops.map(({ id, name, plan }) => `${id}  ${name}  (${describePlan(plan)})`);
		return lines.join("\n") || "There is no workshop yet.";
	},

	async backup(services, { workshop, out }) {
		const { database } = services;
		const workshops = workshop
			? [await findWorkshop(database, workshop)]
			: await listWorkshops(database);
		const lines = [];
		for (const { id, name } of workshops) {
			lines.push(
				`${name}: ${await (out ? writeBackup(services, id, out) : storedBackup(services, id))}`,
			);
		}
		return lines.join("\n") || "There is no workshop to back up.";
	},

	async restore(services, { archive, replace }) {
		const { workshop, taken_at: takenAt } = await restore(services, archive, { replace });
		return `Restored ${workshop.name} as it was at ${takenAt}.`;
	},

	async resetPassword({ database, settings }, { email, disableTwoFactor: lostPhone }) {
		const address = email.trim().normalize("NFC").toLowerCase();
		const userId = await database.operator.value(sql`select to_json(app.user_id_for(${address}))`);
		if (!userId) throw new OperatorError(`No account has the address ${address}.`);
		if (lostPhone) await disableTwoFactor(database.asUser(userId));
		const token = await issueToken(database.asUser(userId), "reset");
		const origin = settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`;
		return `This link works once, for 24 hours:\n${origin}/app/reset/${token}`;
	},

	async grantPlan({ database }, { workshop, months, maxBoards, maxSeats }) {
		if ([months, maxBoards, maxSeats].every((option) => option === undefined)) {
			throw new OperatorError("Give --months, --max-boards or --max-seats.");
		}
		const { id, name } = await findWorkshop(database, workshop);
		const plan = await database.operator.transaction(async (tx) => {
			await tx.json(sql`select app.lock_workshop(${id})`);
			await tx.json(sql`
				update workshops set
					max_boards = nullif(coalesce(${maxBoards}, max_boards::text), 'plan')::int,
					max_seats = nullif(coalesce(${maxSeats}, max_seats::text), 'plan')::int
				where id = ${id}`);
			if (months)
				return tx.value(sql`select app.add_months(${id}, 'granted', ${months}, ${randomToken()})`);
			await tx.json(sql`select app.announce_plan(${id})`);
			return tx.value(sql`select app.plan(${id})`);
		});
		return `${name}: ${describePlan(plan)}`;
	},
};

const describePlan = ({ plan, ends_at: endsAt, boards, seats }) =>
	`${plan}, ends ${endsAt.slice(0, 10)}, boards ${boards.used}/${boards.max}, seats ${seats.used}/${seats.max}`;

const listWorkshops = (database) =>
	database.operator.value(sql`
		select to_json(array(
			select json_build_object('id', id, 'name', name, 'plan', app.plan(id)) from workshops order by name))`);

async function findWorkshop(database, idOrName) {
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

const storedBackup = async (services, workshopId) =>
	services.archives.locate(await storeBackup(services, workshopId));

const writeBackup = (services, workshopId, folder) =>
	backUp(services, workshopId, async (archive, takenAt) => {
		const file = path.join(folder, `${workshopId}-${takenAt.replace(/[:.]/g, "-")}.tar.gz`);
		await mkdir(folder, { recursive: true });
		await copyFile(archive, file, constants.COPYFILE_EXCL);
		return file;
	});
