-- What is left of a removed comment, file or time entry. A device that never heard that its item
-- had arrived sends it again, and must not bring it back.
create table removals (
	id uuid not null,
	what text not null check (what in ('comment', 'file', 'time')),
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	author_id uuid not null,
	-- A file's bytes, until storage has let go of them.
	object_key text,
	primary key (id, what)
);
create index on removals (card_id);
create index undeleted_objects on removals (object_key) where object_key is not null;

alter table removals enable row level security;
create policy readers on removals for select
using (workshop_id = any ((select request.admin_workshop_ids())::uuid[]));
grant select on removals to pg_database_owner;

-- A repeated order's drawings share their bytes with the original's.
create index on attachments (object_key);
