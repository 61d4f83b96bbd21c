-- A forecast is learnt from all of a board's orders, whoever asks for it, so the job reads them.

create function app.boards_to_forecast() returns json language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	return to_json(array(select id from boards where not archived));
end $$;

create function app.forecast_basis(p_board uuid) returns json
language plpgsql security definer as $$
begin
	perform app.require_actor('job');

	return (
		select json_build_object(
			'calendar', w.calendar, 'time_zone', w.time_zone,
			'usual_hours', (
				select coalesce(json_object_agg(id, usual_hours order by id), '{}') from stages
				where board_id = b.id and deleted_at is null and usual_hours is not null))
		from boards b join workshops w on w.id = b.workshop_id where b.id = p_board);
end $$;

-- The newest open orders, and as many finished ones, however many the board has had.
create function app.orders_to_learn_from(p_board uuid, most_visits int) returns json
language plpgsql security definer as $$
declare
	most int := most_visits / greatest(5, cardinality(app.stage_order(p_board)));
begin
	perform app.require_actor('job');

	return to_json(array(
		select id from (
			select id, number from cards where board_id = p_board and status = 'open' offset 0) open_cards
		order by number desc limit most
	) || array(
		select latest.id from stages s, lateral (
			select id, status, closed_order from cards
			where board_id = p_board and stage_id = s.id and status <> 'open'
			order by closed_order desc limit most) latest
		where s.board_id = p_board and status = 'done' order by closed_order desc limit most));
end $$;

-- The open orders whose forecast has something to decide or to record.
create function app.orders_to_assess(p_board uuid) returns json
language plpgsql security definer as $$
begin
	perform app.require_actor('job');

	return to_json(array(
		select id from cards
		where board_id = p_board and status = 'open'
			and (promised_at > request.now() or at_risk or first_safe_at is null)));
end $$;

create function app.order_logs(ids uuid[]) returns json language plpgsql security definer as $$
begin
	perform app.require_actor('job');

	return to_json(array(
		select json_build_object(
			'id', id, 'version', version, 'promised_at', app.iso(promised_at), 'at_risk', at_risk,
			'has_safe_date', first_safe_at is not null,
			'route', case when status = 'open' then stage_id || app.stages_ahead(c) end,
			'events', array(
				select json_build_object(
					'kind', kind, 'at', (date_part('epoch', at) * 1000)::bigint,
					'stage', details -> 'to_stage_id', 'isHeld', details ->> 'to' is not null)
				from card_events
				where card_id = c.id and (kind = 'hold' or details ? 'move_id') order by arrival))
		from unnest(ids) wanted join cards c on id = wanted));
end $$;

-- `findings` are [{id, version, at_risk, safe_at}], for orders of one board. One that has changed
-- since it was read is passed over, as that change brings another assessment.
create function app.save_assessments(p_board uuid, findings jsonb) returns void
language plpgsql security definer as $$
declare
	finding record;
	before cards;
	c cards;
	newly_at_risk cards[] := '{}';
begin
	perform app.require_actor('job');
	perform app.share_workshop(workshop_id) from boards where id = p_board;

	for finding in
		select * from jsonb_to_recordset(findings)
			as each (id uuid, version int, at_risk boolean, safe_at timestamptz)
		order by id
	loop
		select * into before from cards
		where id = finding.id and version = finding.version and status = 'open' for no key update;
		continue when not found;

		update cards set
			at_risk = finding.at_risk, risk_told = risk_told or finding.at_risk,
			first_safe_at = coalesce(first_safe_at, finding.safe_at)
		where id = finding.id returning * into c;

		if c.at_risk <> before.at_risk then perform app.announce_card('card.changed', c, '{}'); end if;
		if c.risk_told <> before.risk_told then newly_at_risk := newly_at_risk || c; end if;
	end loop;

	perform app.tell_of_risk(newly_at_risk);
end $$;

-- Many at once, as after an import, make one notice.
create function app.tell_of_risk(orders cards[]) returns void language plpgsql as $$
declare
	most_named constant int := 5;
	admins uuid[] := app.member_ids(orders[1].workshop_id, 'admin');
	numbers int[] := array(select number from unnest(orders) order by 1 limit most_named);
	c cards;
begin
	if cardinality(orders) > most_named then
		perform app.notify(orders[1].workshop_id, admin, 'promise', jsonb_build_object(
			'wording', 'many_at_risk', 'total', cardinality(orders),
			'numbers', '#' || array_to_string(numbers, ', #') || ', …'))
		from unnest(admins) admin;
		return;
	end if;

	foreach c in array orders loop
		perform app.notify_about_card(c, admins, admins, 'promise', '{"wording": "at_risk"}');
	end loop;
end $$;
