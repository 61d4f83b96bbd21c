grant execute on function
	app.add_worker,
	app.count_pin_try,
	app.enrol_station,
	app.offer_account,
	app.open_station_session,
	app.rename_worker,
	app.require_own_device,
	app.revoke_station,
	app.set_pin,
	app.station_json
to pg_database_owner;
