export default {
	invalid: {
		not_utf8:
			"This text is not in UTF-8, so letters would be lost. Save it as .xlsx or as CSV UTF-8",
		old_workbook: "This is an .xls file or has a password. Save it as .xlsx without one",
		unreadable_workbook: "This file cannot be read as a workbook. Save it as .xlsx or as CSV UTF-8",
		open_quote: "Row {{row}} has a quotation mark that is not closed where its cell ends",
		no_rows: "This has no rows of orders under a row of headings",
		unknown_sheet: "The workbook has no sheet “{{name}}”",
		unknown_heading: "No column has the heading “{{name}}”",
		unknown_target: "The column “{{name}}” cannot go to “{{to}}”",
		import_problems: "Nothing was imported. Row {{row}}, {{column}}: {{detail}}",

		several_sheets: "Several sheets hold orders: {{names}}. Choose one",
		no_title_column: "Choose the column that holds each order's title",
		target_taken: "The column “{{name}}” goes to the same place",
		no_required_column: "Choose a column for this field, or make it optional on the board",
		too_many_fields: "A board has at most {{maximum}} fields. Leave this column out",

		extra_cells: "This row has more cells than there are headings. A separator may lack its quotes",
		cell_error: "This is an error, or a formula that has not been worked out",
		lost_digits: "The spreadsheet has shortened this number. Format the column as text",
		unsettled_date: "This could have the day or the month first. Choose the date order",
		unsettled_number: "This could have a decimal point or a decimal comma. Choose the decimal mark",
		not_yes_or_no: "Write yes or no",
		no_such_stage: "The board has no stage of this name",
		no_such_person: "Nobody in the team has this name",
		shared_name: "Several people have this name. Use the handle",
	},
	too_large: {
		import_too_large: "An import takes a file of up to 10 MB",
		too_many_rows: "An import takes up to 10,000 rows",
		workbook_too_large: "This holds too much to read. Copy the orders into a new workbook",
	},
	conflict: {
		import_undone: "This import was undone or cut short. Start it again",
		import_running: "This import is still running",
	},
};
