grant execute on function
	app.board_json,
	app.board_layout,
	app.board_to_change,
	app.boards_to_sweep,
	app.change_board,
	app.create_board,
	app.field_json,
	app.next_slice,
	app.open_card_summaries,
	app.read_board,
	app.stage_effects,
	app.stage_order,
	app.sweep_slice,
	app.values_to_convert,
	app.visible_board,
	app.with_members
to pg_database_owner;
