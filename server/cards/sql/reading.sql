create function app.read_card(p_id uuid) returns jsonb language plpgsql security definer as $$
begin
	return app.card_json(app.visible_card(p_id));
end $$;

create function app.card_json(c cards) returns jsonb language plpgsql stable as $$
declare
	stage_ids uuid[] := app.stage_order(c.board_id);
begin
	return c.summary::jsonb || app.route_json(c, stage_ids) || jsonb_build_object(
		'workshop_id', c.workshop_id, 'description', c.description,
		'customer_phone', c.customer_phone, 'customer_note', c.customer_note,
		'created_at', app.iso(c.created_at), 'updated_at', app.iso(c.updated_at),
		'values', app.readable_values(c),
		'first_promised_at', app.iso(c.first_promised_at),
		'promise_correction', case when c.promise_corrector_id is not null then jsonb_build_object(
			'user_id', c.promise_corrector_id, 'until', app.iso(c.promise_correctable_until)) end,
		'holders_on_entry', (
			select jsonb_object_agg(id, app.holder_on_entry(c.workshop_id, c.id, id))
			from unnest(stage_ids) id),
		'moves', array(
			select app.move_json(m) from stage_moves m where card_id = c.id order by arrival),
		'reader_ids', app.card_readers(c),
		'board', (select layout from boards b, app.board_layout(b) layout where id = c.board_id));
end $$;

create function app.card_for_number(p_workshop uuid, p_number int) returns json
language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'member');
	return app.found_card(
		(select c from cards c where workshop_id = p_workshop and number = p_number), 'unknown_number');
end $$;

create function app.card_for_code(p_token text) returns json language plpgsql security definer as $$
begin
	return app.found_card((select c from cards c where qr_token = p_token), 'unknown_code');
end $$;

create function app.found_card(c cards, reason_if_none text) returns json language plpgsql as $$
begin
	if c.id is null then perform app.refuse(reason_if_none); end if;
	perform app.require_reader(c);
	return json_build_object('card_id', c.id);
end $$;
