const OF_WORKSHOP = "workshop_id = $1";
const OF_BOARDS = "board_id in (select id from boards where workshop_id = $1)";
const OF_STAGES = `stage_id in (select id from stages where ${OF_BOARDS})`;
const PEOPLE = "(select user_id from memberships where workshop_id = $1)";

// These are read a slice of card numbers at a time, from after $2 up to $3.
const IN_SLICE = "workshop_id = $1 and number > $2 and number <= $3";
const ofCards = (name) => ({
	name,
	sliced: true,
	where: `card_id in (select id from cards where ${IN_SLICE})`,
});

/**
 * What a backup holds of workshop $1, in the order in which it is restored. `shared` rows may be
 * on the server already, for another workshop. `derived` columns are worked out again.
 */
export const TABLES = [
	{ name: "users", where: `id in ${PEOPLE}`, shared: true },
	{ name: "credentials", where: `user_id in ${PEOPLE}`, shared: true },
	{ name: "workshops", where: "id = $1" },
	{ name: "purchases", where: OF_WORKSHOP },
	{ name: "memberships", where: OF_WORKSHOP },
	{ name: "invites", where: OF_WORKSHOP },
	{ name: "boards", where: OF_WORKSHOP },
	{ name: "stages", where: OF_BOARDS },
	{ name: "stage_access", where: OF_STAGES },
	{ name: "stage_assignees", where: OF_STAGES },
	{ name: "field_defs", where: OF_BOARDS },
	ofCards("stage_deadlines"),
	{ name: "cards", sliced: true, where: IN_SLICE, derived: ["summary", "due_at"] },
	{ name: "card_texts", sliced: true, where: IN_SLICE },
	ofCards("stage_moves"),
	ofCards("card_events"),
	ofCards("time_logs"),
	ofCards("comments"),
	ofCards("attachments"),
	{ name: "direct_threads", where: OF_WORKSHOP },
	{
		name: "direct_messages",
		where: "thread_id in (select id from direct_threads where workshop_id = $1)",
	},
	{ name: "notices", where: `${OF_WORKSHOP} and user_id in ${PEOPLE}` },
];

/** Tables that belong to one server and not to a workshop. */
export const LEFT_OUT = [
	"backups",
	"job_leases",
	"password_attempts",
	"push_tokens",
	"schema_version",
	"server_settings",
	"sessions",
	"socket_io_attachments",
];
