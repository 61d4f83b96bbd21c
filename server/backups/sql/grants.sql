grant execute on function app.backup_json to pg_database_owner;
