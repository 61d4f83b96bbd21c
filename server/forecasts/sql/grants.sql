grant execute on function
	app.boards_to_forecast,
	app.forecast_basis,
	app.order_logs,
	app.orders_to_assess,
	app.orders_to_learn_from,
	app.save_assessments
to pg_database_owner;
