grant execute on function
	app.announce_notices_read,
	app.mark_notices_read,
	app.notice_json,
	app.reminder_recipients,
	app.unread_notices
to pg_database_owner;
