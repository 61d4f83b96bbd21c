create type notice_kind as enum ('due_morning', 'due_6h', 'mention', 'stage_change', 'dm');

create table users (
	id uuid primary key,
	email text not null unique,
	display_name text not null,
	muted_kinds notice_kind[] not null default '{}',
	created_at timestamptz not null default request.now()
);

-- Apart from users, whose rows colleagues can read.
create table credentials (
	user_id uuid primary key references users on delete cascade,
	password_hash text not null,
	totp_secret text,
	totp_enabled boolean not null default false,
	totp_last_step bigint not null default 0,
	totp_failures int not null default 0,
	locked_until timestamptz,
	recovery_hashes text[] not null default '{}'
);

create table sessions (
	token_hash text primary key,
	user_id uuid not null references users on delete cascade,
	purpose text not null check (purpose in ('session', 'challenge', 'reset')),
	expires_at timestamptz not null
);
create index on sessions (user_id);

create table push_tokens (
	session_hash text primary key references sessions on delete cascade,
	user_id uuid not null references users on delete cascade,
	token text not null
);
create index on push_tokens (user_id);

create table password_attempts (
	key text primary key,
	count int not null,
	resets_at timestamptz not null
);
