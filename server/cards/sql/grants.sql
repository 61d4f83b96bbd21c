grant execute on function
	app.cancel_card,
	app.card_for_code,
	app.card_for_number,
	app.card_json,
	app.card_readers,
	app.change_card,
	app.create_card,
	app.fields_for_saving,
	app.holder_on_entry,
	app.listed_card,
	app.move_card,
	app.move_json,
	app.reopen_card,
	app.search_cards,
	app.undo_move,
	app.visible_card,
	app.works_in_stage
to pg_database_owner;
