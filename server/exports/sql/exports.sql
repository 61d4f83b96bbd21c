-- An admin reads all of a workshop, so these check that once and not again for each row.

create function app.orders_created(
	p_board uuid, after_number int, up_to int, since timestamptz, before timestamptz,
	p_status card_status)
returns json language plpgsql security definer as $$
declare
	workshop uuid := app.require_role((select workshop_id from boards where id = p_board), 'admin');
begin
	return to_json(array(
		select id from cards
		where workshop_id = workshop and number > after_number and number <= up_to
			and (board_id = p_board and status = coalesce(p_status, status)) is true
			and created_at >= since and created_at < before
		order by number));
end $$;

-- One array for each property, which PostgreSQL writes twice as fast as an object for each order.
create function app.export_orders(p_workshop uuid, ids uuid[], with_files boolean)
returns json language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'admin');

	return (
		select json_build_object(
			'number', json_agg(number), 'board_id', json_agg(board_id), 'title', json_agg(title),
			'customer', json_agg(customer), 'customer_phone', json_agg(customer_phone),
			'customer_note', json_agg(customer_note), 'reference', json_agg(reference),
			'description', json_agg(description), 'values', json_agg("values"),
			'status', json_agg(status), 'stage_id', json_agg(stage_id), 'holder_id', json_agg(holder_id),
			'created_at', json_agg(created_at), 'closed_at', json_agg(closed_at),
			'promised_at', json_agg(promised_at), 'rush', json_agg(rush),
			'skipped_stage_ids', json_agg(skipped_stage_ids),
			'hold_reason', json_agg(case when status = 'open' then hold_reason end),
			'later', json_agg(case when status = 'open' then summary::json -> 'later' end),
			'minutes', json_agg((select sum(minutes) from time_logs where card_id = c.id)),
			'deadlines', json_agg(
				(select json_object_agg(stage_id, due_at) from stage_deadlines where card_id = c.id)),
			'files', json_agg(case when with_files then
				(select json_object_agg(id, filename) from attachments where card_id = c.id) end))
		from (
			select c.* from unnest(ids) with ordinality as wanted (id, place) join cards c using (id)
			where (workshop_id = p_workshop) is true order by place) c);
end $$;

-- The entries that follow one, in the order in which they ended.
create function app.export_time(
	p_workshop uuid, after_end timestamptz, after_arrival bigint, before timestamptz, most int)
returns table (
	arrival bigint, user_id uuid, stage_id uuid, started_at timestamptz, ended_at timestamptz,
	minutes int, board_id uuid, number int, reference text, title text, customer text)
language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'admin');

	return query
		select t.arrival, t.user_id, t.stage_id, t.started_at, t.ended_at, t.minutes,
			c.board_id, c.number, c.reference, c.title, c.customer
		from (
			select * from time_logs l
			where l.workshop_id = p_workshop and l.ended_at < before
				and (l.ended_at, l.arrival) > (after_end, after_arrival)
			order by l.ended_at, l.arrival limit most) t
		join cards c on c.id = t.card_id
		order by t.ended_at, t.arrival;
end $$;
