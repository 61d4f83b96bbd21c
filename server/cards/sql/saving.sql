create function app.holder_on_entry(p_workshop uuid, p_card uuid, p_stage uuid) returns uuid
language plpgsql stable as $$
begin
	return coalesce(
		(select user_id from memberships where workshop_id = p_workshop and active
			and user_id = (select holder_id from stage_deadlines where card_id = p_card and stage_id = p_stage)),
		(select (array_agg(user_id))[1] from stage_assignees where stage_id = p_stage having count(*) = 1));
end $$;

-- Only the stages and keys that are given change, and only a changed deadline reminds again.
create function app.save_schedule(c cards, steps jsonb) returns void language plpgsql as $$
declare
	step jsonb;
	saved stage_deadlines;
	wanted stage_deadlines;
begin
	for step in select * from jsonb_array_elements(steps) loop
		select * into saved from stage_deadlines where card_id = c.id and stage_id = (step ->> 'stage_id')::uuid;
		wanted := jsonb_populate_record(saved, step);
		perform app.require_stage(c.board_id, wanted.stage_id);
		if wanted.holder_id is distinct from saved.holder_id then
			perform app.require_members(c.workshop_id, array[wanted.holder_id]);
		end if;

		insert into stage_deadlines as d (workshop_id, card_id, stage_id, due_at, holder_id)
		values (c.workshop_id, c.id, wanted.stage_id, wanted.due_at, wanted.holder_id)
		on conflict (card_id, stage_id) do update set
			due_at = excluded.due_at, holder_id = excluded.holder_id,
			reminded_morning = d.reminded_morning and d.due_at is not distinct from excluded.due_at,
			reminded_6h = d.reminded_6h and d.due_at is not distinct from excluded.due_at;
	end loop;
end $$;

-- The fields that a card's values are read against, held still until the save commits.
create function app.fields_for_saving(b boards) returns json language plpgsql as $$
begin
	perform app.share_workshop(b.workshop_id);
	return (select coalesce(json_agg(app.field_json(f)), '[]') from field_defs f
		where board_id = b.id and deleted_at is null);
end $$;

create function app.create_card(p_board uuid, input jsonb, search_text text) returns jsonb
language plpgsql security definer as $$
declare
	c cards := jsonb_populate_record(null::cards, input);
	earlier cards;
begin
	c.board_id := p_board;
	select workshop_id into c.workshop_id from boards where id = p_board and id = any (request.board_ids());
	if not found then perform app.refuse_unseen('board', p_board); end if;
	perform app.share_workshop(c.workshop_id);
	-- Taking this row first makes parallel requests, and retries of one, wait their turn.
	perform from workshops where id = c.workshop_id for no key update;

	select * into earlier from cards where id = c.id;
	if found then
		if earlier.board_id <> p_board then perform app.refuse('id_taken'); end if;
		perform app.require_writable(earlier);
		return app.card_json(earlier);
	end if;

	perform app.require_live_board(p_board);
	if c.stage_id is null then
		select id into c.stage_id from stages where board_id = p_board and deleted_at is null
		order by app.works_in_stage(c.workshop_id, id) desc, position limit 1;
	end if;
	perform app.require_stage(p_board, c.stage_id);
	if not app.works_in_stage(c.workshop_id, c.stage_id) then perform app.refuse('stage_hidden'); end if;

	perform app.save_schedule(c, input -> 'schedule');
	update workshops set last_card_number = last_card_number + 1 where id = c.workshop_id
	returning last_card_number into c.number;
	insert into cards (id, workshop_id, board_id, number, title, customer, customer_phone,
		customer_note, stage_id, holder_id, "values", qr_token)
	values (c.id, c.workshop_id, p_board, c.number, c.title, coalesce(c.customer, ''),
		coalesce(c.customer_phone, ''), coalesce(c.customer_note, ''), c.stage_id,
		app.holder_on_entry(c.workshop_id, c.id, c.stage_id), jsonb_strip_nulls(c."values"), c.qr_token)
	returning * into c;
	insert into card_texts values (c.id, c.workshop_id, c.number, c.number || ' ' || search_text);
	insert into stage_moves (id, workshop_id, card_id, kind, to_stage_id, to_holder_id, by_user_id)
	values (gen_random_uuid(), c.workshop_id, c.id, 'create', c.stage_id, c.holder_id, request.user_id());

	perform app.announce_card('card.created', c, '{}');
	perform app.remind_if_close(c);
	return app.card_json(c);
end $$;

create function app.change_card(p_id uuid, input jsonb, search_text text) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_id);
	were_readers uuid[] := app.require_writable(c);
	wanted cards := jsonb_populate_record(c, input);
	planned uuid := (select holder_id from stage_deadlines where card_id = p_id and stage_id = c.stage_id);
	replanned uuid;
	readers uuid[];
begin
	if c.version <> wanted.version then perform app.refuse('changed_meanwhile'); end if;
	perform app.save_schedule(c, input -> 'schedule');
	if not input ? 'holder_id' and c.status = 'open' then
		-- A new planned holder for the current stage takes the card now.
		select holder_id into replanned from stage_deadlines where card_id = p_id and stage_id = c.stage_id;
		if replanned is distinct from planned then wanted.holder_id := replanned; end if;
	end if;
	if wanted.holder_id is distinct from c.holder_id then
		perform app.require_members(c.workshop_id, array[wanted.holder_id]);
	end if;

	update cards set
		title = wanted.title, customer = coalesce(wanted.customer, ''),
		customer_phone = coalesce(wanted.customer_phone, ''), customer_note = coalesce(wanted.customer_note, ''),
		holder_id = wanted.holder_id, "values" = jsonb_strip_nulls("values" || wanted."values"),
		version = version + 1, updated_at = request.now()
	where id = p_id returning * into c;
	update card_texts set text = number || ' ' || search_text
	where card_id = p_id and text <> number || ' ' || search_text;

	readers := app.announce_card('card.changed', c, were_readers);
	perform app.stop_timer(t, readers) from time_logs t
	where card_id = p_id and ended_at is null and user_id <> all (readers);
	perform app.remind_if_close(c);
	-- Handing a card to someone else can take it out of the user's own sight.
	return case when request.user_id() = any (readers) then app.card_json(c)
		else jsonb_build_object('id', c.id, 'hidden', true) end;
end $$;
