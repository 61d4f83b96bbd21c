const OF_WORKSHOP = "workshop_id = $1";
const OF_BOARDS = "board_id in (select id from boards where workshop_id = $1)";
const OF_STAGES = `stage_id in (select id from stages where ${OF_BOARDS})`;
const PEOPLE = "(select user_id from memberships where workshop_id = $1)";
const THREADS = "select id from direct_threads where workshop_id = $1";

// Card numbers from after $2 up to $3.
const IN_SLICE = "workshop_id = $1 and number > $2 and number <= $3";
const ofCards = (name) => ({
	name,
	sliced: true,
	where: `card_id in (select id from cards where ${IN_SLICE})`,
});

// For a long table that does not hang on cards. It needs an index that ends in `arrival`.
const inPages = (name, where) => ({
	name,
	paged: true,
	where: `${where} and arrival > $2 and arrival <= $3`,
});

/**
 * What a backup holds of workshop $1, in the order in which it is restored. In `where`, the table is `t`.
 *
 * - `shared`: the rows may be on the server already, for another workshop.
 * - `derived`: columns that are worked out again.
 * - `keepsPresent`: a restore does not take these back in time. `true` for every table that gives
 *   access: its present rows stay, where they still meet `where`, and the backup's do not return.
 *   A list names the only columns that keep their present values.
 * - `returnsAs`: with `keepsPresent`, rows that only the backup has do return, with these values.
 */
export const TABLES = [
	{ name: "users", where: `id in ${PEOPLE}`, shared: true },
	{ name: "credentials", where: `user_id in ${PEOPLE}`, shared: true },
	{ name: "workshops", where: "id = $1", keepsPresent: ["max_boards", "max_seats"] },
	{ name: "purchases", where: OF_WORKSHOP, keepsPresent: true, returnsAs: {} },
	{
		name: "memberships",
		where: OF_WORKSHOP,
		keepsPresent: true,
		returnsAs: { active: false, role: "member" },
	},
	{ name: "invites", where: OF_WORKSHOP, keepsPresent: true },
	{ name: "pins", where: OF_WORKSHOP, keepsPresent: true },
	{ name: "stations", where: OF_WORKSHOP, keepsPresent: true },
	{ name: "displays", where: OF_WORKSHOP, keepsPresent: true },
	{ name: "boards", where: OF_WORKSHOP },
	{ name: "stages", where: OF_BOARDS },
	{ name: "stage_access", where: OF_STAGES, keepsPresent: true },
	{ name: "stage_assignees", where: OF_STAGES, keepsPresent: true },
	{ name: "field_defs", where: OF_BOARDS, keepsPresent: ["admins_only"] },
	ofCards("stage_deadlines"),
	{ name: "cards", sliced: true, where: IN_SLICE, derived: ["summary", "due_at"] },
	ofCards("stage_moves"),
	ofCards("card_events"),
	ofCards("time_logs"),
	ofCards("comments"),
	ofCards("attachments"),
	ofCards("removals"),
	{ name: "imports", where: OF_BOARDS },
	ofCards("approvals"),
	{
		name: "customer_links",
		where: `${OF_WORKSHOP} and (select true from cards where id = t.card_id)`,
		keepsPresent: true,
	},
	{ name: "direct_threads", where: OF_WORKSHOP },
	inPages("direct_messages", `thread_id = any (array(${THREADS}))`),
	inPages("notices", `${OF_WORKSHOP} and user_id = any (array${PEOPLE})`),
];

/** Tables that belong to one server and not to a workshop, or that are worked out again. */
export const LEFT_OUT = [
	"backups",
	"board_stamps",
	"card_texts",
	"closed_workshops",
	"deleted_workshops",
	"job_leases",
	"password_attempts",
	"push_tokens",
	"restored_copies",
	"schema_version",
	"server_settings",
	"sessions",
	"socket_io_attachments",
	"storage_use",
];
