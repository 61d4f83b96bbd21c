grant execute on function
	app.correct_time,
	app.end_timer,
	app.log_time,
	app.start_timer,
	app.time_log_json
to pg_database_owner;
