grant execute on function app.cards_numbered to pg_database_owner;
