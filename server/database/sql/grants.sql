grant execute on function
	app.deleted_field_lifetime,
	app.emit,
	app.flagged_entry_minutes,
	app.iso,
	app.refuse,
	app.refuse_unseen,
	app.session_user_id,
	app.share_workshop
to pg_database_owner;
