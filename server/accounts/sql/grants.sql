grant execute on function
	app.renew_session,
	app.user_id_for,
	app.user_json,
	app.wrong_passwords
to pg_database_owner;
