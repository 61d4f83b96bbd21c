create table imports (
	id uuid primary key,
	workshop_id uuid not null,
	board_id uuid not null references boards on delete cascade,
	by_user_id uuid not null,
	at timestamptz not null default request.now(),
	state text not null default 'running' check (state in ('running', 'done', 'undoing', 'undone')),
	-- The version that the rows were read against.
	board_version int not null,
	-- What an undo has still to look at.
	card_ids uuid[] not null,
	field_ids uuid[] not null,
	total int not null,
	created int not null default 0,
	removed int not null default 0,
	-- By the database's own clock, as it only tells whether the import is still alive.
	active_at timestamptz not null default now(),
	arrival bigint not null default nextval('arrival_order'),
	-- Its notices arrived between the two.
	last_arrival bigint
);
create index on imports (board_id, arrival);

alter table imports enable row level security;
grant select on imports to pg_database_owner;

create policy readers on imports for select
using (coalesce(workshop_id = any ((select request.admin_workshop_ids())::uuid[]), false));
