grant execute on function app.finished_orders, app.worked_minutes to pg_database_owner;
