const ORDER_PARTS = [
	"title",
	"customer",
	"customer_phone",
	"reference",
	"description",
	"promised_at",
	"stage",
	"holder",
	"customer_note",
	"hold",
	"rush",
	"skipped_stages",
	"status",
];

export const NEW_FIELD = "new_field";

export const deadlineTarget = (stageId) => `due:${stageId}`;

/** Where a column can go. Null is nowhere. */
export const targetsOf = (board) => [
	...ORDER_PARTS,
	...board.fields.filter(({ type }) => type !== "file").map(({ id }) => id),
	...board.stages.map(({ id }) => deadlineTarget(id)),
	NEW_FIELD,
	null,
];
