alter type notice_kind add value 'timer_stopped';
alter type notice_kind add value 'removed';
alter type notice_kind add value 'promise';
alter type notice_kind add value 'customer';

create index unread_card_notices on notices (card_id) where not read;

-- Whoever was removed can still read that they were, and nothing else of that workshop.
drop policy readers on notices;
create policy readers on notices for select using (coalesce(
	user_id = (select request.user_id())
		and (workshop_id = any ((select request.workshop_ids())::uuid[]) or kind::text = 'removed'),
	false));
