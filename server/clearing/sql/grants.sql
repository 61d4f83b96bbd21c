grant execute on function
	app.believe_clock,
	app.clear_expired,
	app.prune_read_notices
to pg_database_owner;
