grant execute on function
	app.answer_question,
	app.ask_customer,
	app.change_customer_link,
	app.make_customer_link,
	app.read_customer,
	app.read_customer_file,
	app.read_customer_page,
	app.revoke_customer_link,
	app.withdraw_question
to pg_database_owner;
