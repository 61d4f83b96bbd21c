alter type notice_kind add value 'timer_stopped';
alter type notice_kind add value 'removed';
alter type notice_kind add value 'promise';
alter type notice_kind add value 'customer';

create index unread_card_notices on notices (card_id) where not read;

-- The reminder job works a board at a time.
drop index open_deadlines;
create index open_deadlines on cards (board_id, due_at)
where status = 'open' and due_at is not null;
create index reminded_deadlines on stage_deadlines (stage_id, due_at)
where reminded_6h or reminded_morning;

-- Whoever was removed can still read that they were, and nothing else of that workshop.
drop policy readers on notices;
create policy readers on notices for select using (coalesce(
	user_id = (select request.user_id())
		and (workshop_id = any ((select request.workshop_ids())::uuid[]) or kind::text = 'removed'),
	false));
