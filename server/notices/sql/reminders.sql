create function app.reminder_recipients(c cards) returns uuid[] language plpgsql stable as $$
begin
	if c.holder_id is not null then return array[c.holder_id]; end if;
	return coalesce(
		(select array_agg(user_id) from stage_assignees where stage_id = c.stage_id),
		app.member_ids(c.workshop_id, 'admin'));
end $$;

-- Setting the flag is the claim: of two servers, only the one that sets it writes the notice.
create function app.send_reminder(c cards, p_kind notice_kind) returns void language plpgsql as $$
begin
	update stage_deadlines set
		reminded_morning = reminded_morning or p_kind = 'due_morning',
		reminded_6h = reminded_6h or p_kind = 'due_6h'
	where card_id = c.id and stage_id = c.stage_id
		and not case p_kind when 'due_6h' then reminded_6h else reminded_morning end;
	if found then
		perform app.notify_about_card(c, app.card_readers(c), app.reminder_recipients(c), p_kind,
			jsonb_build_object('due_at', app.iso(c.due_at),
				'wording', case when request.now() > c.due_at then 'late' else p_kind::text end));
	end if;
end $$;

create function app.remind_if_close(c cards) returns void language plpgsql as $$
begin
	if c.status = 'open' and request.now() >= c.due_at - app.final_reminder_lead() then
		perform app.send_reminder(c, 'due_6h');
	end if;
end $$;

-- The job decided on an earlier reading, so the card is checked again under its lock.
create function app.send_due_reminder(p_card uuid, p_stage uuid, p_due_at timestamptz, p_kind notice_kind)
returns void language plpgsql as $$
declare
	c cards;
begin
	select * into c from cards
	where id = p_card and status = 'open' and stage_id = p_stage and due_at = p_due_at
		and not (select archived from boards where id = board_id)
	for no key update;
	if found then perform app.send_reminder(c, p_kind); end if;
end $$;

-- Current deadlines that may still remind, in the shape that rules/reminders.js reads.
create view app.reminding_deadlines with (security_invoker) as
select c as card, c.board_id, c.holder_id, c.due_at, json_build_object(
	'card_id', c.id, 'number', c.number, 'stage_id', c.stage_id, 'due_at', app.iso(c.due_at),
	'due_since', app.iso(c.due_since), 'reminded_morning', d.reminded_morning, 'reminded_6h', d.reminded_6h,
	'time_zone', (select time_zone from workshops where id = c.workshop_id)) as deadline
from cards c join stage_deadlines d on d.card_id = c.id and d.stage_id = c.stage_id
where c.status = 'open' and c.due_at is not null
	and (not d.reminded_6h or not d.reminded_morning and c.due_at >= request.now())
	and not (select archived from boards where id = c.board_id);

grant select on app.reminding_deadlines to pg_database_owner;
