-- What a save is checked and planned against, held still until it commits.
create function app.board_for_saving(p_board uuid) returns json language plpgsql as $$
declare
	b boards := app.visible_board(p_board);
begin
	perform app.share_workshop(b.workshop_id);

	return (
		select json_build_object(
			'board', app.board_json(b), 'calendar', w.calendar, 'time_zone', w.time_zone,
			'now', app.iso(request.now()),
			'own_stage_ids', array(
				select id from stages where board_id = b.id and app.works_in_stage(w.id, id)))
		from workshops w where id = b.workshop_id);
end $$;

-- What a change is compared with. It is read under the locks, so that it fits the board.
create function app.card_for_saving(p_id uuid) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.visible_card((app.lock_card(p_id)).id);
begin
	return jsonb_build_object(
		'board_id', c.board_id, 'version', c.version, 'status', c.status, 'stage_id', c.stage_id,
		'values', c."values", 'promised_at', app.iso(c.promised_at))
		|| app.route_json(c, app.stage_order(c.board_id));
end $$;

create function app.create_card(p_board uuid, input jsonb) returns jsonb
language plpgsql security definer as $$
declare
	given cards := jsonb_populate_record(null::cards, input);
	c cards := jsonb_populate_record(null::cards, input - 'promised_at');
	earlier cards;
begin
	c.board_id := p_board;
	select workshop_id into c.workshop_id from boards
	where id = p_board and id = any (request.board_ids());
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
	perform app.require_stage(p_board, c.stage_id);
	if not app.works_in_stage(c.workshop_id, c.stage_id) then
		perform app.refuse('stage_hidden');
	end if;
	perform app.require_writable_values(c, c."values");

	perform app.save_step(c, null, step) from jsonb_array_elements(input -> 'schedule') step;
	c.holder_id := app.holder_on_entry(c.workshop_id, c.id, c.stage_id);
	c := (app.insert_cards(array[app.with_promise(c, given.promised_at)]))[1];

	perform app.tell_of_arrival(c, app.announce_card('card.created', c, '{}'),
		app.people_at_stage(c), '{"wording": "new_order"}');
	return app.card_json(c);
end $$;

-- Numbers and stores one workshop's new orders, whose schedules are saved already, and opens their
-- history. It takes many at once for the sake of imports.
create function app.insert_cards(given cards[]) returns cards[] language plpgsql as $$
declare
	number_before int;
	stored cards[];
	moves stage_moves[];
begin
	update workshops set last_card_number = last_card_number + cardinality(given)
	where id = given[1].workshop_id
	returning last_card_number - cardinality(given) into number_before;

	with inserted as (
		insert into cards (
			id, workshop_id, board_id, number, qr_token, title, "values", stage_id, holder_id,
			customer, customer_phone, customer_note, reference, description, skipped_stage_ids, rush,
			hold_reason, held_since, promised_at, first_promised_at, promise_corrector_id,
			promise_correctable_until, missed_promise_told)
		select
			id, workshop_id, board_id, number_before + ordinality, qr_token, title,
			jsonb_strip_nulls("values"), stage_id, holder_id,
			coalesce(customer, ''), coalesce(customer_phone, ''), coalesce(customer_note, ''),
			coalesce(reference, ''), coalesce(description, ''),
			coalesce(skipped_stage_ids, '{}'), coalesce(rush, false),
			hold_reason, held_since, promised_at, first_promised_at, promise_corrector_id,
			promise_correctable_until, coalesce(missed_promise_told, false)
		from unnest(given) with ordinality
		returning cards),
	moved as (
		insert into stage_moves (id, workshop_id, card_id, kind, to_stage_id, to_holder_id, by_user_id)
		select md5(id || 'create')::uuid, workshop_id, id, 'create', stage_id, holder_id,
			request.user_id()
		from inserted, lateral (select (inserted.cards).*) c
		returning stage_moves)
	select array(select inserted.cards from inserted), array(select moved.stage_moves from moved)
	into stored, moves;

	perform app.open_histories(stored, moves);
	return stored;
end $$;

create function app.change_card(p_id uuid, input jsonb) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_id);
	given cards := jsonb_populate_record(c, input);
	wanted cards := jsonb_populate_record(c, input - 'promised_at');
	planned uuid := app.planned_holder(c);
begin
	perform app.require_writable(c);
	if c.version <> wanted.version then perform app.refuse('changed_meanwhile'); end if;
	perform app.require_writable_values(c, input -> 'values');

	wanted := app.with_promise(wanted, given.promised_at);
	wanted."values" := jsonb_strip_nulls(c."values" || wanted."values");

	perform app.save_schedule(c, input -> 'schedule');
	-- A new planned holder for the current stage takes the card now.
	if not input ? 'holder_id' and c.status = 'open'
		and app.planned_holder(c) is distinct from planned then
		wanted.holder_id := app.planned_holder(c);
	end if;

	c := app.store_change(c, wanted);

	-- Handing a card to someone else can take it out of the user's own sight.
	return case when request.user_id() = any (app.card_readers(c)) then app.card_json(c)
		else jsonb_build_object('id', c.id, 'hidden', true) end;
end $$;

create function app.planned_holder(c cards) returns uuid language sql stable
return (select holder_id from stage_deadlines where card_id = c.id and stage_id = c.stage_id);

-- To a member, a field for admins only does not exist.
create function app.require_writable_values(c cards, given jsonb) returns void
language plpgsql as $$
begin
	if given = '{}' then return; end if;

	perform from field_defs
	where board_id = c.board_id and admins_only and given ? id::text
		and c.workshop_id <> all (request.admin_workshop_ids());
	if found then perform app.refuse('unknown_field'); end if;
end $$;

-- Every change to an order but a move: stored, put in its history, announced and told.
create function app.store_change(before cards, wanted cards) returns cards language plpgsql as $$
declare
	were_readers uuid[] := app.card_readers(before);
	readers uuid[];
	c cards;
begin
	if wanted.holder_id is distinct from before.holder_id then
		perform app.require_members(before.workshop_id, array[wanted.holder_id]);

		readers := app.card_readers(wanted);
		perform app.stop_timer(t, readers) from time_logs t
		where card_id = before.id and ended_at is null and user_id <> all (readers);
	end if;

	update cards set
		title = wanted.title, "values" = wanted."values", holder_id = wanted.holder_id,
		customer = coalesce(wanted.customer, ''), customer_phone = coalesce(wanted.customer_phone, ''),
		customer_note = coalesce(wanted.customer_note, ''), reference = coalesce(wanted.reference, ''),
		description = coalesce(wanted.description, ''), skipped_stage_ids = wanted.skipped_stage_ids,
		rush = wanted.rush, hold_reason = wanted.hold_reason, held_since = wanted.held_since,
		promised_at = wanted.promised_at, first_promised_at = wanted.first_promised_at,
		promise_corrector_id = wanted.promise_corrector_id,
		promise_correctable_until = wanted.promise_correctable_until,
		missed_promise_told = wanted.missed_promise_told,
		version = version + 1, updated_at = request.now()
	where id = before.id returning * into c;

	perform app.record_changes(before, c);
	readers := app.announce_card('card.changed', c, were_readers);
	if c.status = 'open' then perform app.tell_of_change(before, c, readers); end if;
	return c;
end $$;

create function app.tell_of_change(before cards, c cards, readers uuid[]) returns void
language plpgsql as $$
declare
	wording text := case
		when c.hold_reason is null and before.hold_reason is not null then 'hold_lifted'
		when c.hold_reason is distinct from before.hold_reason then 'on_hold'
		when c.rush and not before.rush then 'rush' end;
begin
	if c.holder_id is distinct from before.holder_id then
		perform app.tell_of_arrival(c, readers, array[c.holder_id], '{"wording": "handed"}');
	elsif c.due_at is distinct from before.due_at then
		perform app.remind_if_close(c);
	end if;

	if wording is null then return; end if;
	-- The admins hear of a hold too, as it is often they who can end it.
	perform app.notify_about_card(c, readers,
		array_remove(app.reminder_recipients(c)
			|| case when wording = 'on_hold' then app.member_ids(c.workshop_id, 'admin') end,
			request.user_id()),
		'stage_change',
		jsonb_strip_nulls(jsonb_build_object('wording', wording, 'reason', c.hold_reason)));
end $$;
