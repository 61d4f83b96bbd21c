grant execute on function
	app.purchase,
	app.read_plan
to pg_database_owner;
