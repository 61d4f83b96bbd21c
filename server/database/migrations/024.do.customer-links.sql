alter table workshops add column phone text not null default '';

alter table cards
	-- Null for a note from 1.0.0.
	add column customer_note_at timestamptz,
	-- The order has been finished, cancelled or reopened since the note was written.
	add column customer_note_outdated boolean not null default false,
	-- How its latest question to the customer stands.
	add column approval text check (approval in ('asked', 'approved', 'changes', 'outdated'));

create table customer_links (
	card_id uuid primary key references cards on delete cascade,
	workshop_id uuid not null,
	-- Kept, as the office sends the same link again. It is looked up by its hash.
	token text not null,
	token_hash text not null unique,
	title text not null default '',
	file_ids uuid[] not null default '{}',
	-- How the order stood when the customer was last written to.
	told_status card_status not null,
	told_promise timestamptz
);
create index on customer_links (workshop_id);

create type approval_outcome as enum ('approved', 'changes');

-- A question to the customer. Its text and files never change, so its answer is to exactly these.
create table approvals (
	id uuid primary key,
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	text text not null,
	files jsonb not null,
	-- The hold that asking began, and that approval ends.
	hold_reason text,
	asked_by uuid not null,
	asked_at timestamptz not null default request.now(),
	withdrawn boolean not null default false,
	outcome approval_outcome,
	answered_by text,
	message text,
	answered_at timestamptz,
	arrival bigint not null default nextval('arrival_order')
);
create index on approvals (card_id, arrival);

-- A customer's answer has no author, and has their name and its outcome in `customer`.
alter table comments alter column author_id drop not null, add column customer jsonb;

-- A question may hold a price, and the link leads to it, so both are for admins.
alter table customer_links enable row level security;
alter table approvals enable row level security;
grant select on customer_links, approvals to pg_database_owner;

create policy readers on customer_links for select
using (coalesce(workshop_id = any ((select request.admin_workshop_ids())::uuid[]), false));

create policy readers on approvals for select
using (coalesce(workshop_id = any ((select request.admin_workshop_ids())::uuid[]), false));
