create function app.time_log_json(t time_logs) returns json language sql stable
return json_build_object(
	'id', t.id, 'workshop_id', t.workshop_id, 'card_id', t.card_id, 'card_number', t.card_number,
	'stage_id', t.stage_id, 'user_id', t.user_id, 'started_at', app.iso(t.started_at),
	'ended_at', app.iso(t.ended_at), 'minutes', t.minutes,
	'flagged', t.minutes > app.flagged_entry_minutes(), 'arrival', t.arrival);

create function app.announce_time(t time_logs, readers uuid[]) returns json language plpgsql as $$
begin
	if t.user_id = any (app.member_ids(t.workshop_id)) then readers := readers || t.user_id; end if;
	perform app.emit('time.changed', array[t.workshop_id, t.card_id], readers, app.time_log_json(t));
	return app.time_log_json(t);
end $$;

create function app.stop_timer(t time_logs, readers uuid[], stopped_at timestamptz default null)
returns json language plpgsql as $$
declare
	ended timestamptz := greatest(t.started_at, least(stopped_at, request.now()));
begin
	update time_logs set
		ended_at = ended, minutes = greatest(1, ceil(extract(epoch from ended - started_at) / 60))
	where id = t.id and (ended_at is null or stopped_at < ended_at) returning * into t;
	return case when found then app.announce_time(t, readers) end;
end $$;

-- Timers whose user can no longer reach the card to stop them.
create function app.stop_stranded_timers(p_workshop uuid) returns void language plpgsql as $$
begin
	perform app.stop_timer(t, app.card_readers(c))
	from time_logs t join cards c on c.id = t.card_id
	where t.ended_at is null and t.workshop_id = p_workshop
		and (t.user_id <> all (app.card_readers(c)) or (select archived from boards where id = c.board_id));
end $$;

create function app.start_timer(p_card uuid) returns json language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	t time_logs;
begin
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;
	perform from credentials where user_id = request.user_id() for no key update;
	select * into t from time_logs where user_id = request.user_id() and ended_at is null;
	if t.card_id = p_card then return app.time_log_json(t); end if;
	perform app.stop_timer(t, app.card_readers(other)) from cards other where id = t.card_id;

	insert into time_logs (id, workshop_id, card_id, card_number, stage_id, user_id, started_at, by_timer)
	values (gen_random_uuid(), c.workshop_id, c.id, c.number, c.stage_id, request.user_id(), request.now(), true)
	returning * into t;
	return app.announce_time(t, readers);
end $$;

-- A stop that waited in a device's queue names its timer and its own time. By then a move may have
-- closed the timer later than the work ended, and the earlier time stands.
create function app.end_timer(p_card uuid, p_id uuid, stopped_at timestamptz) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	t time_logs;
begin
	perform app.require_role(c.workshop_id, 'member');
	select * into t from time_logs
	where card_id = p_card and user_id = request.user_id() and (p_id is null or id = p_id)
	order by ended_at is null desc, arrival desc limit 1;
	if not found then
		perform app.require_writable(c);
		return 'null';
	end if;
	return coalesce(app.stop_timer(t, app.card_readers(c), stopped_at), app.time_log_json(t));
end $$;

create function app.log_time(p_card uuid, p_id uuid, p_stage uuid, p_minutes int, p_ended_at timestamptz)
returns json language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.card_readers(c);
	ended timestamptz := least(p_ended_at, request.now());
	t time_logs;
begin
	if (request.user_id() = any (readers) or app.left_my_hands(c, p_stage)) is not true then
		perform app.refuse('card_hidden');
	end if;
	select * into t from time_logs
	where id = p_id and (card_id, user_id) is not distinct from (p_card, request.user_id());
	if found then return app.time_log_json(t); end if;

	perform app.require_live_board(c.board_id);
	-- A stage that was deleted while the entry waited in a queue still takes it.
	perform from stages where id = p_stage and board_id = c.board_id;
	if not found then perform app.refuse('unknown_stage'); end if;
	insert into time_logs (id, workshop_id, card_id, card_number, stage_id, user_id, started_at, ended_at, minutes)
	values (p_id, c.workshop_id, c.id, c.number, p_stage, request.user_id(),
		ended - make_interval(mins => p_minutes), ended, p_minutes)
	returning * into t;
	return app.announce_time(t, readers);
end $$;

create function app.correct_time(p_id uuid, p_minutes int) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card((select card_id from time_logs where id = p_id));
	t time_logs;
begin
	perform app.require_role(c.workshop_id, 'member');
	select * into t from time_logs where id = p_id;
	if not found then perform app.refuse('missing'); end if;
	if t.user_id <> request.user_id() and c.workshop_id <> all (request.admin_workshop_ids()) then
		perform app.refuse('not_yours');
	end if;
	if t.ended_at is null then perform app.refuse('timer_running'); end if;
	perform app.require_live_board(c.board_id);
	-- A timer that was left running overnight belongs to the day on which it started.
	if t.by_timer then
		t.ended_at := least(t.started_at + make_interval(mins => p_minutes), request.now());
	end if;
	update time_logs set
		minutes = p_minutes, ended_at = t.ended_at, started_at = t.ended_at - make_interval(mins => p_minutes)
	where id = p_id returning * into t;
	return app.announce_time(t, app.card_readers(c));
end $$;
