grant execute on function
	app.comment_json,
	app.edit_comment,
	app.post_comment,
	app.remove_comment
to pg_database_owner;
