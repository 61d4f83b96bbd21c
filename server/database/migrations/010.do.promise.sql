alter table cards
	add column reference text not null default '',
	add column description text not null default '',
	add column skipped_stage_ids uuid[] not null default '{}',
	add column rush boolean not null default false,
	add column hold_reason text,
	add column held_since timestamptz,
	-- Set by a move backwards, to '' where it gave no reason, and cleared by the next move.
	add column rework_reason text,
	add column promised_at timestamptz,
	add column first_promised_at timestamptz,
	-- Who may still correct the first promise, and until when.
	add column promise_corrector_id uuid,
	add column promise_correctable_until timestamptz,
	add column missed_promise_told boolean not null default false;

create index open_promises on cards (board_id, missed_promise_told, promised_at)
where status = 'open' and promised_at is not null;

-- A deadline that the promise filled in, and may fill in again. The others were set by hand.
alter table stage_deadlines add column filled boolean not null default false;
