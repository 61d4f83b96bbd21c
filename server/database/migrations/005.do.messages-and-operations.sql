create table direct_threads (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null references workshops on delete cascade,
	member_a uuid not null references users,
	member_b uuid not null references users,
	check (member_a < member_b),
	unique (workshop_id, member_a, member_b)
);

create table direct_messages (
	id uuid primary key,
	workshop_id uuid not null,
	thread_id uuid not null references direct_threads on delete cascade,
	sender_id uuid not null references users,
	body text not null,
	created_at timestamptz not null,
	read_at timestamptz,
	arrival bigint not null default nextval('arrival_order')
);
create index on direct_messages (thread_id, arrival);
create index unread_messages on direct_messages (thread_id) where read_at is null;

create table notices (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null,
	user_id uuid not null,
	kind notice_kind not null,
	card_id uuid,
	thread_id uuid,
	text text not null,
	-- What the text was made from, so that the app can say it in the reader's language.
	details jsonb not null,
	created_at timestamptz not null default request.now(),
	read boolean not null default false,
	arrival bigint not null default nextval('arrival_order')
);
create index on notices (user_id, arrival);
create index unread_notices on notices (user_id) where not read;

create type backup_status as enum ('ok', 'failed');

create table backups (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null references workshops on delete cascade,
	taken_at timestamptz not null default request.now(),
	object_key text,
	status backup_status not null
);
create index on backups (workshop_id, taken_at);

-- Lets one of several servers take a job, and another take over if it dies.
create table job_leases (name text primary key, held_until timestamptz not null);

create table server_settings (name text primary key, value text not null);

-- Live events too large for NOTIFY, on their way between servers.
create table socket_io_attachments (
	id bigserial unique,
	created_at timestamptz default now(),
	payload bytea
);
