grant execute on function
	app.correct_time,
	app.end_timer,
	app.handed_on,
	app.log_time,
	app.own_time_logs,
	app.remove_time,
	app.start_timer,
	app.time_log_json
to pg_database_owner;
