-- An invite ends with its sender's place as an admin. Those from 1.0.0 have no known sender.
alter table invites add column invited_by uuid references users;

-- Where in `arrival_order` someone was hired again. What they held before that is no longer theirs.
alter table memberships add column rehired_order bigint not null default 0;

grant update (email) on users to pg_database_owner;
