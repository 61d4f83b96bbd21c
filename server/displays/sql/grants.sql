grant execute on function
	app.add_display,
	app.revoke_display,
	app.wall_json
to pg_database_owner;
