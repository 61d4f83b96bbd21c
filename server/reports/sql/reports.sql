-- An admin reads all of a workshop, so these check that once and not again for each row.
-- Each gives the page that follows a place in its index.

create function app.finished_orders(
	p_workshop uuid, after_time timestamptz, after_number int, before timestamptz, most int)
returns json language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'admin');

	return to_json(array(
		select json_build_object(
			'id', id, 'place', json_build_array(closed_at, number),
			'closed_at', app.iso(closed_at), 'first_promised_at', app.iso(first_promised_at),
			'kept_safe_date', closed_at <= first_safe_at,
			'history', array(
				select json_build_object('kind', kind, 'at', at, 'details', details) from card_events
				where card_id = c.id and (kind = 'hold' or details ? 'move_id') order by arrival desc))
		from cards c
		where workshop_id = p_workshop and status = 'done'
			and (closed_at, number) > (after_time, after_number) and closed_at < before
		order by closed_at, number limit most));
end $$;

create function app.worked_minutes(
	p_workshop uuid, after_time timestamptz, after_arrival bigint, before timestamptz, most int)
returns json language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'admin');

	return to_json(array(
		select json_build_object(
			'place', json_build_array(ended_at, arrival),
			'user_id', user_id, 'card_id', card_id, 'minutes', minutes)
		from time_logs
		where workshop_id = p_workshop and ended_at is not null
			and (ended_at, arrival) > (after_time, after_arrival) and ended_at < before
		order by ended_at, arrival limit most));
end $$;
