import { Refusal } from "../errors.js";

const REFUSED = "WT001";
const UNIQUE_VIOLATION = "23505";
// The second is a write while the embedded database holds itself read-only for lack of room.
const DISK_FULL = ["53100", "25006"];
// Connection trouble, too many connections, and a server that is stopping or starting.
const OUT_OF_REACH = /^(08...|53300|57P0.)$/;

const TAKEN = {
	users_email_key: ["email_taken", { field: "email" }],
	handle_taken: ["handle_taken", { field: "handle" }],
	purchases_receipt_key: ["receipt_taken"],
};

/** Turns what PostgreSQL raised into the refusal that it stands for. */
export function explainFailure(error) {
	if (error.code === REFUSED) return new Refusal(error.message, JSON.parse(error.detail));
	if (error.code === UNIQUE_VIOLATION)
		return new Refusal(...(TAKEN[error.constraint] ?? ["id_taken"]));
	if (DISK_FULL.includes(error.code)) return new Refusal("disk_full", {}, { cause: error });
	if (OUT_OF_REACH.test(error.code)) return new Refusal("database_down", {}, { cause: error });
	return error;
}
