create function app.record_event(c cards, p_kind text, p_details jsonb default '{}') returns void
language plpgsql as $$
begin
	insert into card_events (workshop_id, card_id, kind, details, by_user_id)
	values (c.workshop_id, c.id, p_kind, p_details, request.user_id());
end $$;

-- Records nothing where the value is as it was.
create function app.record_change(
	c cards, kind text, was jsonb, is_now jsonb, stage uuid default null)
returns void language plpgsql as $$
begin
	if was is not distinct from is_now then return; end if;

	perform app.record_event(c, kind, jsonb_build_object('from', was, 'to', is_now)
		|| jsonb_strip_nulls(jsonb_build_object('stage_id', stage)));
end $$;

create function app.record_changes(before cards, c cards) returns void language plpgsql as $$
begin
	perform app.record_change(c, kind, was, is_now)
	from (values
		('holder', to_jsonb(before.holder_id), to_jsonb(c.holder_id)),
		('promise', to_jsonb(app.iso(before.promised_at)), to_jsonb(app.iso(c.promised_at))),
		('route', to_jsonb(before.skipped_stage_ids), to_jsonb(c.skipped_stage_ids)),
		('hold', to_jsonb(before.hold_reason), to_jsonb(c.hold_reason)),
		('rush', to_jsonb(before.rush), to_jsonb(c.rush))
	) changes (kind, was, is_now);
end $$;

-- `due` is the deadline of the stage that was left. It and the direction are kept as they stood,
-- so that no later change to the schedule or the board can alter what happened.
create function app.move_details(m stage_moves, due timestamptz, backwards boolean) returns jsonb
language sql stable
return jsonb_build_object(
	'move_id', m.id, 'from_stage_id', m.from_stage_id, 'to_stage_id', m.to_stage_id,
	'holder_id', m.to_holder_id, 'due_at', app.iso(due), 'backwards', backwards,
	'reason', case when backwards then nullif(m.rework_reason, '') end);

create function app.record_move(m stage_moves, due timestamptz, backwards boolean) returns void
language plpgsql as $$
begin
	insert into card_events (workshop_id, card_id, kind, by_user_id, at, arrival, details)
	values (m.workshop_id, m.card_id, m.kind, m.by_user_id, m.at, m.arrival,
		app.move_details(m, due, backwards));
end $$;

-- New orders' first `moves`, and then the promise or hold that they came with.
create function app.open_histories(created cards[], moves stage_moves[]) returns void
language plpgsql as $$
begin
	insert into card_events (workshop_id, card_id, kind, by_user_id, at, arrival, details)
	select workshop_id, card_id, kind, by_user_id, at, arrival, app.move_details(m, null, false)
	from unnest(moves) m;

	insert into card_events (workshop_id, card_id, kind, by_user_id, details)
	select workshop_id, id, kind, request.user_id(), jsonb_build_object('from', null, 'to', value)
	from unnest(created),
		lateral (values ('promise', app.iso(promised_at)), ('hold', hold_reason)) given (kind, value)
	where value is not null;
end $$;

-- 1.0.0 stored moves alone. The deadlines and the order of stages of today stand in for theirs.
create function app.record_earlier_moves(p_card uuid) returns void language plpgsql as $$
begin
	perform app.record_move(m,
		(select due_at from stage_deadlines where card_id = p_card and stage_id = m.from_stage_id),
		m.kind = 'move' and app.is_backwards(m.from_stage_id, m.to_stage_id))
	from stage_moves m
	where card_id = p_card
		and (select true from card_events where card_id = p_card and arrival = m.arrival) is null;
end $$;

create function app.read_history(p_card uuid) returns json language plpgsql as $$
begin
	perform app.visible_card(p_card);

	return to_json(array(
		select json_build_object(
			'kind', kind, 'by_user_id', by_user_id, 'at', app.iso(at), 'details', details)
		from card_events where card_id = p_card order by arrival desc));
end $$;
