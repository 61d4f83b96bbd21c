grant execute on function app.stage_loads to pg_database_owner;
