create type backup_kind as enum ('weekly', 'nightly', 'before_restore');

-- A backup outlives its workshop. Its place among the others does not depend on the clock.
alter table backups
	drop constraint backups_workshop_id_fkey,
	add kind backup_kind not null default 'weekly',
	add missing_files int not null default 0,
	add arrival bigint not null default nextval('arrival_order');

update backups set arrival = ranked.place - ranked.count
from (
	select id, row_number() over (order by taken_at) as place, count(*) over () from backups) ranked
where ranked.id = backups.id;

-- A workshop that is being restored or erased, and what finishes that if it is cut short: opening
-- it as it is, loading the archive at `object_key`, or erasing it.
create table closed_workshops (
	workshop_id uuid primary key,
	way_out text not null check (way_out in ('open', 'load', 'erase')),
	object_key text
);

-- While its last backup is kept. `present` says who had access at the end, for a restore.
create table deleted_workshops (
	workshop_id uuid primary key,
	name text not null,
	deleted_at timestamptz not null default request.now(),
	present json not null
);

-- An account or a workshop's access that a restore brought. While its fingerprint is unchanged,
-- a newer backup may replace it.
create table restored_copies (
	id uuid primary key,
	as_of timestamptz not null,
	fingerprint text not null
);

create table storage_use (
	workshop_id uuid primary key references workshops on delete cascade,
	file_bytes bigint not null default 0,
	backup_bytes bigint not null default 0
);

insert into storage_use (workshop_id, file_bytes)
select workshop_id, sum(size_bytes)
from (select distinct workshop_id, object_key, size_bytes from attachments) files
group by workshop_id;

-- With no policy, no request reads them.
alter table closed_workshops enable row level security;
alter table deleted_workshops enable row level security;
alter table restored_copies enable row level security;
alter table storage_use enable row level security;

create index read_notices on notices (created_at) where read;

-- The last time that the jobs have reason to believe.
insert into server_settings values ('clock_believed', coalesce(
	(select max(updated_at) from cards), (select max(created_at) from users), now()));
