// What the table of orders can be filtered and sorted by. The first of each is the default.

export const STATES_WITH_FINISHED = ["finished", "done", "cancelled", "all"];

export const TABLE_STATES = [
	"open",
	"late",
	"behind",
	"risk",
	"hold",
	"rush",
	"rework",
	...STATES_WITH_FINISHED,
];

export const TABLE_DATES = ["created", "due", "promised", "closed"];

export const TABLE_SORTS = [
	"number",
	"title",
	"customer",
	"reference",
	"stage",
	"holder",
	"field",
	...TABLE_DATES,
];
