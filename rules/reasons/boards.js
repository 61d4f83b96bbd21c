export default {
	invalid: {
		duplicate_name: "This name is already in the list",
		no_options: "Add at least one option",
		not_a_number: "Enter a number of up to 15 digits, such as 12 or 2.5",
		ambiguous_number: "This reads two ways. Leave out the thousands separator",
		not_a_date: "Enter a date such as 2026-03-25",
		ambiguous_date: "Day and month could be either way round. Write it as 2026-03-25",
		not_an_option: "Pick one of the options",
		file_by_upload: "A file field is filled by uploading a file",
		not_a_time: "Enter a time such as 08:00",
		no_working_days: "Pick at least one working day",
		closes_too_early: "Closing time must be after opening time",
		not_usual_hours: "Enter hours between 0.1 and 2,000, such as 8 or 1.5",
		unknown_stage: "That stage is not on this board",
		unknown_field: "That field is not on this board",
	},
	no_access: {
		board_hidden: "No access to this board",
	},
	conflict: {
		stage_has_cards: "{{stage}} cannot be deleted while it holds open orders ({{count}})",
		last_stage: "A board needs at least one stage. Open orders on it: {{count}}",
		values_cleared:
			"The new type of {{labels}} would change values. Cleared: {{count}}, rewritten: {{rewritten}}",
		board_archived: "This board is archived, so it is read-only",
	},
};
