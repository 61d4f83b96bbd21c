grant execute on function
	app.begin_import,
	app.begin_undo,
	app.board_for_import,
	app.created_by_import,
	app.finish_import,
	app.import_cards,
	app.known_references,
	app.silent_imports,
	app.undo_slice
to pg_database_owner;
