-- An invite ends with its sender's place as an admin. Those from 1.0.0 have no known sender.
alter table invites add column invited_by uuid references users;

grant update (email) on users to pg_database_owner;
