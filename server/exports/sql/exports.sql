-- An admin reads all of a board, so that is checked once here and not again for each row.
create function app.export_orders(
	p_board uuid, after_number int, up_to int, since timestamptz, before timestamptz, with_files boolean)
returns json language plpgsql security definer as $$
declare
	workshop uuid := app.require_role((select workshop_id from boards where id = p_board), 'admin');
begin
	return (select coalesce(json_agg(orders), '[]') from (
		select number, title, customer, customer_phone, customer_note, status, stage_id, holder_id,
			"values", created_at, closed_at,
			(select json_object_agg(stage_id, due_at) from stage_deadlines where card_id = c.id) as deadlines,
			case when with_files then
				(select json_object_agg(id, filename) from attachments where card_id = c.id) end as files
		from cards c
		where workshop_id = workshop and number > after_number and number <= up_to
			and board_id = p_board and created_at >= since and created_at < before
		order by number) orders);
end $$;
