-- A read-only link to some boards, for a television.
create table displays (
	id uuid primary key,
	workshop_id uuid not null references workshops on delete cascade,
	name text not null,
	board_ids uuid[] not null,
	view text not null check (view in ('overview', 'boards')),
	language text not null,
	token_hash text not null unique,
	created_at timestamptz not null default request.now()
);
create index on displays (workshop_id);

alter table displays enable row level security;
grant select (id, workshop_id, name, board_ids, view, language, created_at)
on displays to pg_database_owner;

create policy readers on displays for select
using (workshop_id = any ((select request.admin_workshop_ids())::uuid[]));
