-- An admin reads all of a board, so these check that once and not again for each row.

create function app.orders_created(
	p_board uuid, after_number int, up_to int, since timestamptz, before timestamptz)
returns json language plpgsql security definer as $$
declare
	workshop uuid := app.require_role((select workshop_id from boards where id = p_board), 'admin');
begin
	return to_json(array(
		select number from cards
		where workshop_id = workshop and number > after_number and number <= up_to
			and board_id = p_board and created_at >= since and created_at < before
		order by number));
end $$;

-- One array for each property, which PostgreSQL writes twice as fast as an object for each order.
create function app.export_orders(p_workshop uuid, numbers int[], with_files boolean)
returns json language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'admin');
	return (
		select json_build_object(
			'number', json_agg(number), 'title', json_agg(title), 'customer', json_agg(customer),
			'customer_phone', json_agg(customer_phone), 'customer_note', json_agg(customer_note),
			'status', json_agg(status), 'stage_id', json_agg(stage_id), 'holder_id', json_agg(holder_id),
			'values', json_agg("values"), 'created_at', json_agg(created_at), 'closed_at', json_agg(closed_at),
			'deadlines', json_agg(
				(select json_object_agg(stage_id, due_at) from stage_deadlines where card_id = c.id)),
			'files', json_agg(case when with_files then
				(select json_object_agg(id, filename) from attachments where card_id = c.id) end))
		from (select * from cards where workshop_id = p_workshop and number = any (numbers) order by number) c);
end $$;
