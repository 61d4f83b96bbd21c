grant execute on function
	app.accept_invite,
	app.announce_member,
	app.announce_own_memberships,
	app.change_handle,
	app.change_member,
	app.hand_over,
	app.invite,
	app.invite_json,
	app.member_ids,
	app.member_json,
	app.preview_invite,
	app.remove_member,
	app.revoke_invite
to pg_database_owner;
