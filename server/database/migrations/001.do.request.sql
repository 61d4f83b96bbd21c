-- Who is asking, and when. The server sets both at the start of every transaction.
--
-- Requests run as pg_database_owner. That built-in role owns no table, so it cannot bypass a row
-- policy, and a database's owner can switch to it without the right to create roles.
alter schema public owner to current_user;
revoke create on schema public from public;
grant usage on schema public to pg_database_owner;

create schema request;
grant usage on schema request to pg_database_owner;

create function request.user_id() returns uuid language sql stable
return nullif(current_setting('request.user_id', true), '')::uuid;

create function request.now() returns timestamptz language sql stable
return coalesce(nullif(current_setting('request.now', true), '')::timestamptz, now());

-- The order in which rows arrived, which paged lists use as their cursor.
create sequence arrival_order;

alter table schema_version enable row level security;
