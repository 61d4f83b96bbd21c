create function app.reminder_recipients(c cards) returns uuid[] language plpgsql stable as $$
begin
	if c.holder_id is not null then return array[c.holder_id]; end if;

	return coalesce(
		(select array_agg(user_id) from stage_assignees where stage_id = c.stage_id),
		app.member_ids(c.workshop_id, 'admin'));
end $$;

-- Gives the people whom it told.
create function app.remind_if_close(c cards, details jsonb default '{}') returns uuid[]
language plpgsql as $$
begin
	if c.status = 'open' and request.now() >= c.due_at - app.final_reminder_lead() then
		return app.send_final_reminder(c, details);
	end if;
	return '{}';
end $$;

-- Each person gets it once for a deadline. The caller holds the card's lock.
create function app.send_final_reminder(c cards, details jsonb default '{}') returns uuid[]
language plpgsql as $$
declare
	recipients uuid[] := array(
		select unnest(app.reminder_recipients(c))
		except
		select unnest(reminded_user_ids) from stage_deadlines
		where card_id = c.id and stage_id = c.stage_id);
begin
	if recipients = '{}' then return recipients; end if;

	update stage_deadlines set reminded_6h = true, reminded_user_ids = reminded_user_ids || recipients
	where card_id = c.id and stage_id = c.stage_id;
	perform app.notify_of_deadline(c, recipients, 'due_6h', details);
	return recipients;
end $$;

create function app.notify_of_deadline(c cards, recipients uuid[], kind notice_kind, details jsonb)
returns void language plpgsql as $$
begin
	perform app.notify_about_card(c, app.card_readers(c), recipients, kind,
		details || jsonb_build_object(
			'due_at', app.iso(c.due_at),
			'wording', case when request.now() > c.due_at then 'late' else kind::text end));
end $$;

-- Whoever has not read a due_6h that is about to be withdrawn counts as not reminded.
create function app.withdraw_reminder(c cards, matching jsonb) returns void language plpgsql as $$
begin
	update stage_deadlines set (reminded_user_ids, reminded_6h) = (
		select coalesce(array_agg(id), '{}'), count(*) > 0 from unnest(reminded_user_ids) id
		where id <> all (array(
			select user_id from notices
			where card_id = c.id and not read and kind = 'due_6h' and details @> matching)))
	where card_id = c.id and stage_id = c.stage_id and reminded_user_ids <> '{}';
end $$;

-- Current deadlines, in the shape that rules/reminders.js reads.
create view app.current_deadlines as
select c as card, c.workshop_id, c.board_id, c.holder_id, c.due_at, c.created_at,
	d.card_id, d.stage_id, d.reminded_morning, d.reminded_6h,
	json_build_object(
		'card_id', c.id, 'workshop_id', c.workshop_id, 'number', c.number, 'stage_id', c.stage_id,
		'due_at', app.iso(c.due_at), 'due_since', app.iso(c.due_since),
		'reminded_morning', d.reminded_morning, 'reminded_6h', d.reminded_6h,
		'time_zone', (select time_zone from workshops where id = c.workshop_id)) as deadline
from cards c join stage_deadlines d on d.card_id = c.id and d.stage_id = c.stage_id
where c.status = 'open' and c.due_at is not null
	and not (select archived from boards where id = c.board_id);

create function app.own_coming_deadlines(most int) returns json
language plpgsql security definer as $$
begin
	return to_json(array(
		select d.deadline from boards b join app.current_deadlines d on d.board_id = b.id
		where b.workshop_id = any ((select request.workshop_ids())::uuid[])
			and d.due_at > request.now() and not (d.reminded_morning and d.reminded_6h)
			and (d.holder_id = request.user_id()
				or d.holder_id is null and request.user_id() = any (app.reminder_recipients(d.card)))
		order by d.due_at limit most));
end $$;
