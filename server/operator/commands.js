import { issueToken } from "../accounts/sessions.js";
import { disableTwoFactor } from "../accounts/two-factor.js";
import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import { originOf, outsideOrigin } from "../http/addresses.js";
import { randomToken } from "../tokens.js";
import { backup, deleteWorkshop, restore } from "./backup-commands.js";
import { findWorkshop, listWorkshops } from "./workshops.js";

/** What the command line can do. Each takes the services and its options, and gives its output. */
export const COMMANDS = {
	async workshops({ database }) {
		const workshops = await listWorkshops(database);
		const lines = workshops.map(({ id, name, plan }) => `${id}  ${name}  (${describePlan(plan)})`);
		return lines.join("\n") || "There is no workshop yet.";
	},

	backup,
	restore,
	deleteWorkshop,

	async resetPassword({ database, settings }, { email, disableTwoFactor: lostPhone }) {
		const address = email.trim().normalize("NFC").toLowerCase();
		const userId = await database.operator.value(sql`select to_json(app.user_id_for(${address}))`);
		if (!userId) throw new OperatorError(`No account has the address ${address}.`);
		if (lostPhone) await disableTwoFactor(database.asUser(userId));
		const token = await issueToken(database.asUser(userId), "reset");
		const origin = outsideOrigin(settings, settings.PORT) ?? originOf("127.0.0.1", settings.PORT);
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
