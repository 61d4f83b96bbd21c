grant execute on function
	app.export_orders,
	app.orders_created
to pg_database_owner;
