create type member_role as enum ('owner', 'admin', 'member');
create type field_type as enum ('text', 'number', 'date', 'choice', 'file');

-- The plan is not stored: it follows from the two dates at each request.
create table workshops (
	id uuid primary key,
	name text not null,
	time_zone text not null,
	created_at timestamptz not null default request.now(),
	trial_ends_at timestamptz not null,
	pro_expires_at timestamptz,
	-- Set by the operator in place of the plan's own limits.
	max_boards int check (max_boards >= 0),
	max_seats int check (max_seats >= 1),
	last_card_number int not null default 0
);

create table purchases (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null references workshops on delete cascade,
	plan_id text not null,
	months int not null check (months > 0),
	receipt text not null unique,
	by_user_id uuid references users,
	at timestamptz not null default request.now(),
	ends_at timestamptz not null
);
create index on purchases (workshop_id);

create table memberships (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null references workshops on delete cascade,
	user_id uuid not null references users,
	role member_role not null,
	handle text not null,
	active boolean not null default true,
	joined_at timestamptz not null default request.now(),
	unique (user_id, workshop_id),
	constraint handle_taken unique (workshop_id, handle)
);
create unique index one_owner on memberships (workshop_id) where role = 'owner';

create table invites (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null references workshops on delete cascade,
	email text not null,
	role member_role not null check (role <> 'owner'),
	stage_ids uuid[] not null,
	token_hash text not null unique,
	expires_at timestamptz not null,
	accepted_at timestamptz
);
create index on invites (workshop_id, email);

create table boards (
	id uuid primary key,
	workshop_id uuid not null references workshops on delete cascade,
	name text not null,
	archived boolean not null default false,
	position int not null,
	version int not null default 1
);
create index on boards (workshop_id);

-- A deleted stage stays, so that history and exported hours keep its name.
create table stages (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null,
	board_id uuid not null references boards on delete cascade,
	name text not null,
	position int not null,
	deleted_at timestamptz
);
create index on stages (board_id);

create table stage_access (
	workshop_id uuid not null,
	membership_id uuid not null references memberships on delete cascade,
	stage_id uuid not null references stages on delete cascade,
	primary key (membership_id, stage_id)
);
create index on stage_access (stage_id);

create table stage_assignees (
	workshop_id uuid not null,
	stage_id uuid not null references stages on delete cascade,
	user_id uuid not null references users,
	primary key (stage_id, user_id)
);

create table field_defs (
	id uuid primary key default gen_random_uuid(),
	workshop_id uuid not null,
	board_id uuid not null references boards on delete cascade,
	label text not null,
	type field_type not null,
	options text[] not null default '{}',
	required boolean not null default false,
	position int not null,
	deleted_at timestamptz
);
create index on field_defs (board_id);
