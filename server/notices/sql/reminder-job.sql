create function app.boards_with_open_orders() returns json language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	return to_json(array(
		select id from boards b
		where (select true from cards where board_id = b.id and status = 'open' limit 1)));
end $$;

-- What the job has to look at: deadlines that may remind by `horizon`, those ahead that have
-- reminded already, and promises whose notice is due or went out early. A clock that reads earlier
-- than an order's creation is itself the wild one, and arms nothing again.
create function app.reminder_work(p_board uuid, horizon timestamptz) returns json
language plpgsql security definer as $$
begin
	perform app.require_actor('job');

	return json_build_object(
		'waiting', array(
			select deadline from app.current_deadlines
			where board_id = p_board and due_at <= horizon
				and (not reminded_6h or not reminded_morning and due_at >= request.now())),
		'sent', array(
			select deadline from stages s, lateral (
				select card_id from stage_deadlines
				where stage_id = s.id and due_at > request.now() and (reminded_6h or reminded_morning)
				offset 0) reminded
			join app.current_deadlines d using (card_id)
			where s.board_id = p_board and d.stage_id = s.id and d.created_at <= request.now()),
		'promises', array(
			select json_build_object('card_id', id) from cards c
			where board_id = p_board and status = 'open'
				and promised_at is not null and app.promise_needs_telling(c)));
end $$;

create function app.promise_needs_telling(c cards) returns boolean language sql stable
return not c.missed_promise_told and c.promised_at < request.now()
	or c.missed_promise_told and c.promised_at > request.now() + app.clock_tolerance()
		and c.created_at <= request.now();

-- The job decided on an earlier reading, so the card is checked again under its lock.
create function app.claim_for_reminding(p_card uuid) returns cards language plpgsql as $$
declare
	c cards;
begin
	perform app.require_actor('job');
	perform app.share_workshop(workshop_id) from cards where id = p_card;

	select * into c from cards
	where id = p_card and status = 'open' and not (select archived from boards where id = board_id)
	for no key update;
	return c;
end $$;

-- Setting the flag is the claim: of two servers, only the one that sets it writes the notice.
create function app.send_due_reminder(
	p_card uuid, p_stage uuid, p_due timestamptz, kind notice_kind)
returns void language plpgsql security definer as $$
declare
	c cards := app.claim_for_reminding(p_card);
begin
	if (c.stage_id, c.due_at) is distinct from (p_stage, p_due) then return; end if;

	if kind = 'due_6h' then
		perform app.send_final_reminder(c) from stage_deadlines
		where card_id = p_card and stage_id = p_stage and not reminded_6h;
		return;
	end if;

	update stage_deadlines set reminded_morning = true
	where card_id = p_card and stage_id = p_stage and not reminded_morning;
	if found then perform app.notify_of_deadline(c, app.reminder_recipients(c), kind, '{}'); end if;
end $$;

-- For a reminder that a wrong clock sent before its time.
create function app.arm_reminder(p_card uuid, p_stage uuid, p_due timestamptz, kind notice_kind)
returns void language plpgsql security definer as $$
declare
	c cards := app.claim_for_reminding(p_card);
begin
	if (c.stage_id, c.due_at) is distinct from (p_stage, p_due) then return; end if;

	update stage_deadlines set
		reminded_morning = reminded_morning and kind <> 'due_morning',
		reminded_6h = reminded_6h and kind <> 'due_6h',
		reminded_user_ids = case when kind = 'due_6h' then '{}' else reminded_user_ids end
	where card_id = p_card and stage_id = p_stage;
	update cards set due_since = request.now() where id = p_card and due_since > request.now();

	perform app.withdraw_notices(p_card,
		jsonb_build_object('wording', 'late', 'due_at', app.iso(p_due)));
end $$;

-- Tells of a missed promise, or takes that back where the promise turns out to lie ahead.
create function app.tell_of_promise(p_card uuid) returns void
language plpgsql security definer as $$
declare
	c cards := app.claim_for_reminding(p_card);
	missed constant jsonb := '{"wording": "promise_missed"}';
begin
	if app.promise_needs_telling(c) is not true then return; end if;

	update cards set missed_promise_told = not missed_promise_told where id = p_card;
	if c.missed_promise_told then
		perform app.withdraw_notices(p_card, missed);
	else
		perform app.notify_about_card(c, app.card_readers(c),
			app.member_ids(c.workshop_id, 'admin') || c.holder_id, 'promise', missed);
	end if;
end $$;
