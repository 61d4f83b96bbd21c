grant execute on function
	app.attach,
	app.attachment_json
to pg_database_owner;
