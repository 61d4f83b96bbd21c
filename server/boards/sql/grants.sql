grant execute on function
	app.board_json,
	app.board_layout,
	app.change_board,
	app.create_board,
	app.field_json,
	app.open_card_summaries,
	app.read_board,
	app.retyped_fields,
	app.stage_order,
	app.visible_board,
	app.with_members
to pg_database_owner;
