grant execute on function
	app.exactly_numbered,
	app.has_stale_texts,
	app.matched_parts,
	app.search_cards,
	app.store_texts,
	app.table_orders,
	app.take_stale_texts,
	app.workshops_to_index
to pg_database_owner;
