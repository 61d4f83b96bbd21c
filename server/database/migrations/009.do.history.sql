-- What happened to an order. No routine changes or removes a row.
create table card_events (
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	kind text not null,
	details jsonb not null default '{}',
	-- Null where it was none of the workshop's people, as in a restore.
	by_user_id uuid,
	at timestamptz not null default request.now(),
	-- Set where the change was made to many orders at once, so that a repeat can be told.
	batch_id uuid default nullif(current_setting('request.batch_id', true), '')::uuid,
	-- A move's event has the arrival of its row in stage_moves.
	arrival bigint not null default nextval('arrival_order'),
	primary key (card_id, arrival)
);

alter table card_events enable row level security;
grant select on card_events to pg_database_owner;

create policy readers on card_events for select using (coalesce(
	(select true from cards c where c.id = card_id)
		and (not details ? 'field_id'
			or workshop_id = any ((select request.admin_workshop_ids())::uuid[])
			or (select true from field_defs f where f.id = (details ->> 'field_id')::uuid)),
	false));

alter table cards add column revision int not null default 1;

alter table stage_moves
	-- The mover did not work in the stage, and could move the order only because they held it.
	add column only_as_holder boolean not null default false,
	-- The order's rework_reason after this move.
	add column rework_reason text;

alter table stage_deadlines
	-- The arrival at which the plan last named a holder.
	add column holder_named bigint not null default 0,
	-- Who has had the due_6h notice for this deadline.
	add column reminded_user_ids uuid[] not null default '{}';
