grant execute on function
	app.export_orders,
	app.export_time,
	app.orders_created
to pg_database_owner;
