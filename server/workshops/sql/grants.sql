grant execute on function
	app.change_workshop,
	app.confirm_deletion,
	app.create_workshop,
	app.require_role,
	app.workshop_json
to pg_database_owner;
