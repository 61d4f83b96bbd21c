-- With `take_in`, the user also takes the card, which they saw unheld in that stage.
create function app.start_timer(p_card uuid, take_in uuid default null) returns json
language plpgsql security definer as $$
declare
	running time_logs := app.lock_timer(p_card);
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	t time_logs;
begin
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;
	if take_in is not null then perform app.take_unheld(c, take_in); end if;
	if running.card_id = p_card then return app.time_log_json(running); end if;

	if running.id is not null then perform app.stop_timer_alone(running); end if;
	insert into time_logs (
		id, workshop_id, card_id, card_number, stage_id, user_id, started_at, by_timer)
	values (
		gen_random_uuid(), c.workshop_id, c.id, c.number, c.stage_id, request.user_id(), request.now(),
		true)
	returning * into t;

	perform app.refresh_card(c);
	return app.announce_time(t, readers);
end $$;

-- Gives the user's running timer, with its card and `p_card` locked. Two people may swap orders at
-- the same moment, so the cards are locked in the order of their ids.
create function app.lock_timer(p_card uuid) returns time_logs language plpgsql as $$
declare
	running time_logs;
	card uuid;
begin
	perform pg_advisory_xact_lock(uuid_hash_extended(request.user_id(), 0));

	for card in
		select p_card union
		select card_id from time_logs where user_id = request.user_id() and ended_at is null
		order by 1
	loop
		perform app.lock_card(card);
	end loop;

	select * into running from time_logs where user_id = request.user_id() and ended_at is null;
	return running;
end $$;

create function app.take_unheld(c cards, p_stage uuid) returns void language plpgsql as $$
begin
	if c.stage_id <> p_stage then perform app.refuse('moved_meanwhile'); end if;
	if c.holder_id <> request.user_id() then
		perform app.refuse('taken_meanwhile',
			jsonb_build_object('name', (select display_name from users where id = c.holder_id)));
	end if;

	if c.holder_id is null then perform app.hand_card(c, request.user_id()); end if;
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

	return coalesce(app.stop_timer_alone(t, stopped_at), app.time_log_json(t));
end $$;

-- Timers whose user can no longer reach the card to stop them.
create function app.stop_stranded_timers(p_workshop uuid) returns void language plpgsql as $$
begin
	perform app.stop_timer_alone(t)
	from time_logs t join cards c on c.id = t.card_id
	where t.ended_at is null and t.workshop_id = p_workshop and (
		t.user_id <> all (app.card_readers(c)) or (select archived from boards where id = c.board_id));
end $$;

-- Where nothing else happens to the card, so that its summary has to follow here.
create function app.stop_timer_alone(t time_logs, stopped_at timestamptz default null)
returns json language plpgsql as $$
declare
	c cards := app.lock_card(t.card_id);
	stopped json := app.stop_timer(t, app.card_readers(c), stopped_at);
begin
	perform app.refresh_card(c);
	return stopped;
end $$;

create function app.stop_timer(t time_logs, readers uuid[], stopped_at timestamptz default null)
returns json language plpgsql as $$
declare
	ended timestamptz := greatest(t.started_at, least(stopped_at, request.now()));
begin
	update time_logs set
		ended_at = ended, minutes = greatest(1, ceil(extract(epoch from ended - started_at) / 60))
	where id = t.id and (ended_at is null or stopped_at < ended_at) returning * into t;
	if not found then return null; end if;

	if t.user_id is distinct from request.user_id()
		and t.user_id = any (app.member_ids(t.workshop_id))
	then
		perform app.notify_about_card(c, readers, array[t.user_id], 'timer_stopped',
			jsonb_build_object('minutes', t.minutes))
		from cards c where id = t.card_id;
	end if;

	return app.announce_time(t, readers);
end $$;
