-- Every transaction that changes a board or its orders renews one of the board's stamps.
create table board_stamps (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null,
	board_id uuid not null references boards on delete cascade,
	stamp xid8 not null default pg_current_xact_id()
) with (fillfactor = 20);
create index on board_stamps (board_id);

alter table board_stamps enable row level security;
grant select on board_stamps to pg_database_owner;

create policy readers on board_stamps for select
using (coalesce(workshop_id = any ((select request.admin_workshop_ids())::uuid[]), false));
