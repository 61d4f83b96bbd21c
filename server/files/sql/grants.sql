grant execute on function
	app.attach,
	app.attachment_json,
	app.copy_attachments,
	app.forget_object,
	app.is_object_used,
	app.remove_attachment,
	app.undeleted_objects,
	app.upload_workshop_id
to pg_database_owner;
