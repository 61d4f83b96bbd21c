/** The problems that a choice answers. */
export const QUESTIONS = { unsettled_date: "date_order", unsettled_number: "decimal_mark" };

/** The problems that leaving rows out does not solve. */
export const WHOLE_TABLE = [
	"several_sheets",
	"no_title_column",
	"target_taken",
	"no_required_column",
	"too_many_fields",
];
