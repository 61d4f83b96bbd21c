create function app.derive_card() returns trigger language plpgsql as $$
declare
	due timestamptz;
	later json;
begin
	select due_at into due from stage_deadlines where card_id = new.id and stage_id = new.stage_id;
	-- The earliest deadline of a later stage is the first that can get into trouble.
	select json_build_object('stage_id', d.stage_id, 'due_at', app.iso(d.due_at)) into later
	from stage_deadlines d
	where d.card_id = new.id and d.due_at is not null and new.status = 'open'
		and (select position from stages where id = d.stage_id and deleted_at is null)
			> (select position from stages where id = new.stage_id)
	order by d.due_at limit 1;

	if tg_op = 'INSERT' then
		new.due_since := coalesce(new.due_since, request.now());
	elsif (due, new.stage_id, new.status) is distinct from (old.due_at, old.stage_id, old.status) then
		new.due_since := request.now();
	end if;
	new.due_at := due;
	select to_json(summary) into new.summary from (select
		new.id, new.board_id, new.number, new.title, new.customer, new.stage_id, new.holder_id,
		app.iso(due) as due_at, later, new.status, new.version) summary;
	return new;
end $$;

create trigger derive before insert or update on cards for each row execute function app.derive_card();

create function app.card_json(c cards) returns jsonb language plpgsql stable as $$
declare
	stage_ids uuid[] := app.stage_order(c.board_id);
begin
	return c.summary::jsonb || jsonb_build_object(
		'workshop_id', c.workshop_id, 'customer_phone', c.customer_phone,
		'customer_note', c.customer_note, 'qr_token', c.qr_token,
		'created_at', app.iso(c.created_at), 'updated_at', app.iso(c.updated_at),
		'closed_at', app.iso(c.closed_at),
		'values', c."values" - array(
			select id::text from field_defs where board_id = c.board_id and deleted_at is not null),
		'schedule', array(
			select jsonb_build_object('stage_id', stage_id, 'due_at', app.iso(due_at), 'holder_id', holder_id)
			from stage_deadlines where card_id = c.id and stage_id = any (stage_ids)
			order by array_position(stage_ids, stage_id)),
		'holders_on_entry', (
			select jsonb_object_agg(id, app.holder_on_entry(c.workshop_id, c.id, id)) from unnest(stage_ids) id),
		'moves', array(select app.move_json(m) from stage_moves m where card_id = c.id order by arrival),
		'reader_ids', app.card_readers(c),
		'board', (select app.board_json(b) from boards b where id = c.board_id));
end $$;

create function app.found_card(c cards, reason_if_none text) returns json language plpgsql as $$
begin
	if c.id is null then perform app.refuse(reason_if_none); end if;
	if (request.user_id() = any (app.card_readers(c))) is not true then
		perform app.refuse('card_hidden');
	end if;
	return json_build_object('card_id', c.id);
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

-- A card in a list that spans boards or reaches past the open ones.
create function app.listed_card(c cards) returns jsonb language plpgsql stable as $$
begin
	return c.summary::jsonb || jsonb_build_object('closed_at', app.iso(c.closed_at));
end $$;
