grant execute on function
	app.mark_thread_read,
	app.message_json,
	app.open_thread,
	app.own_thread,
	app.send_message,
	app.thread_json
to pg_database_owner;
