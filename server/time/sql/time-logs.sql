create function app.time_log_json(t time_logs) returns json language sql stable
return json_build_object(
	'id', t.id, 'workshop_id', t.workshop_id, 'card_id', t.card_id, 'card_number', t.card_number,
	'stage_id', t.stage_id, 'user_id', t.user_id, 'started_at', app.iso(t.started_at),
	'ended_at', app.iso(t.ended_at), 'minutes', t.minutes,
	'flagged', t.minutes > app.flagged_entry_minutes(), 'arrival', t.arrival);

create function app.log_time(
	p_card uuid, p_id uuid, p_stage uuid, p_minutes int, p_ended_at timestamptz)
returns json language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	ended timestamptz := least(p_ended_at, request.now());
	t time_logs;
begin
	select * into t from time_logs
	where id = p_id and (card_id, user_id) is not distinct from (p_card, request.user_id());
	if found then
		perform app.require_role(c.workshop_id, 'member');
		return app.time_log_json(t);
	end if;

	perform app.require_time_stage(c, p_stage);
	perform app.require_live_board(c.board_id);
	perform app.refuse_if_removed('time', p_id);

	insert into time_logs (
		id, workshop_id, card_id, card_number, stage_id, user_id, started_at, ended_at, minutes)
	values (p_id, c.workshop_id, c.id, c.number, p_stage, request.user_id(),
		ended - make_interval(mins => p_minutes), ended, p_minutes)
	returning * into t;

	return app.announce_time(t, app.card_readers(c));
end $$;

-- What is given as null stays as it is.
create function app.correct_time(p_id uuid, p_minutes int, p_stage uuid, p_ended_at timestamptz)
returns json language plpgsql security definer as $$
declare
	t time_logs := (select time_logs from time_logs where id = p_id);
	c cards := app.lock_card_for_author(t.card_id, t.user_id);
	length interval;
begin
	select * into t from time_logs where id = p_id;
	if not found then perform app.refuse('missing'); end if;
	if t.ended_at is null then perform app.refuse('timer_running'); end if;
	if p_stage <> t.stage_id then perform app.require_time_stage(c, p_stage); end if;

	t.minutes := coalesce(p_minutes, t.minutes);
	length := make_interval(mins => t.minutes);
	-- A timer that was left running overnight belongs to the day on which it started.
	if t.by_timer and p_minutes is not null then t.ended_at := t.started_at + length; end if;
	t.ended_at := least(coalesce(p_ended_at, t.ended_at), request.now());

	update time_logs set
		stage_id = coalesce(p_stage, stage_id), minutes = t.minutes,
		started_at = t.ended_at - length, ended_at = t.ended_at
	where id = p_id returning * into t;

	return app.announce_time(t, app.card_readers(c));
end $$;

create function app.remove_time(p_id uuid) returns void language plpgsql security definer as $$
declare
	t time_logs := (select time_logs from time_logs where id = p_id);
	c cards := app.lock_card_for_removal(p_id, t.card_id, t.user_id);
begin
	select * into t from time_logs where id = p_id;
	if not found then return; end if;
	if t.ended_at is null then perform app.refuse('timer_running'); end if;

	delete from time_logs where id = p_id;
	perform app.record_removal(c, 'time', t.id, t.user_id);
	perform app.emit('time.removed', array[c.workshop_id, c.id],
		app.time_readers(t, app.card_readers(c)),
		json_build_object('id', t.id, 'card_id', c.id, 'workshop_id', c.workshop_id));
end $$;

-- Out of sight, a card takes time only for a stage in which it passed through the user's hands.
create function app.require_time_stage(c cards, p_stage uuid) returns void language plpgsql as $$
begin
	if not app.left_my_hands(c, p_stage) then perform app.require_reader(c); end if;

	-- A stage that was deleted while the entry waited in a queue still takes it.
	perform from stages where id = p_stage and board_id = c.board_id;
	if not found then perform app.refuse('unknown_stage'); end if;
end $$;

create function app.announce_time(t time_logs, readers uuid[]) returns json language plpgsql as $$
begin
	perform app.emit('time.changed', array[t.workshop_id, t.card_id], app.time_readers(t, readers),
		app.time_log_json(t));
	return app.time_log_json(t);
end $$;

-- An entry's author reads it without seeing its card.
create function app.time_readers(t time_logs, card_readers uuid[]) returns uuid[]
language plpgsql stable as $$
begin
	if t.user_id <> all (app.member_ids(t.workshop_id)) then return card_readers; end if;
	return card_readers || t.user_id;
end $$;
