grant execute on function
	app.announce_notices_read,
	app.arm_reminder,
	app.boards_with_open_orders,
	app.mark_notices_read,
	app.notice_json,
	app.own_coming_deadlines,
	app.reminder_work,
	app.send_due_reminder,
	app.tell_of_promise,
	app.unread_notices
to pg_database_owner;
