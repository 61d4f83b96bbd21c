create function app.move_card(
	p_card uuid, p_move uuid, p_from uuid, p_to uuid, p_reason text default null)
returns jsonb language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	m stage_moves;
	readers uuid[];
begin
	-- Only the id can use an index here, or the planner might walk the card's whole history.
	select * into m from stage_moves
	where id = p_move and (card_id, by_user_id) is not distinct from (p_card, request.user_id());
	if found then
		perform app.require_role(c.workshop_id, 'member');
		return app.move_result(m, c, app.card_readers(c));
	end if;

	if c.status <> 'open' or c.stage_id <> p_from then
		-- Whoever lost a race for the card hears so, even though it has just left their sight.
		if request.user_id() = any (app.card_readers(c)) or app.left_my_hands(c, p_from) then
			perform app.refuse('moved_meanwhile');
		end if;
	end if;
	readers := app.require_writable(c);
	if p_to = p_from then perform app.refuse('same_stage'); end if;

	m.id := p_move;
	m.kind := 'move';
	m.to_stage_id := p_to;
	m.to_holder_id := app.holder_on_entry(c.workshop_id, c.id, p_to);
	if app.is_backwards(p_from, p_to) then m.rework_reason := coalesce(p_reason, ''); end if;
	if c.holder_id = request.user_id() then
		m.only_as_holder := not app.works_in_stage(c.workshop_id, p_from);
	end if;
	return app.relocate(c, readers, m);
end $$;

create function app.is_backwards(p_from uuid, p_to uuid) returns boolean
language plpgsql stable as $$
begin
	return coalesce(
		(select position from stages where id = p_to) < (select position from stages where id = p_from),
		false);
end $$;

-- Whether the card has passed through `p_stage`, and the user works there or held it there.
create function app.left_my_hands(c cards, p_stage uuid) returns boolean
language plpgsql stable as $$
begin
	return c.workshop_id = any (request.workshop_ids()) and exists (
		select from stage_moves where card_id = c.id and from_stage_id = p_stage
			and (from_holder_id = request.user_id() or app.works_in_stage(c.workshop_id, p_stage)));
end $$;

create function app.undo_move(p_card uuid, p_move uuid) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	undone stage_moves;
	latest stage_moves;
	m stage_moves;
begin
	perform app.require_role(c.workshop_id, 'member');
	select * into undone from stage_moves where id = p_move and card_id = p_card and kind = 'move';
	if not found then perform app.refuse('missing'); end if;
	if undone.by_user_id <> request.user_id() then perform app.refuse('not_yours'); end if;

	m.id := md5(p_move || 'undo')::uuid;
	select * into latest from stage_moves where card_id = p_card order by arrival desc limit 1;
	if latest.id = m.id then return app.move_result(latest, c, app.card_readers(c)); end if;

	if latest.id <> undone.id or request.now() > undone.at + app.undo_window() then
		perform app.refuse('undo_expired');
	end if;
	if not (undone.only_as_holder or app.works_in_stage(c.workshop_id, undone.from_stage_id)) then
		perform app.refuse('stage_hidden');
	end if;
	perform app.require_live_board(c.board_id);

	perform app.withdraw_reminder(c, jsonb_build_object('move_id', p_move));
	perform app.withdraw_notices(c.id, jsonb_build_object('move_id', p_move));

	m.kind := 'undo';
	m.to_stage_id := undone.from_stage_id;
	m.to_holder_id := case when undone.from_holder_id = any (app.member_ids(c.workshop_id))
		then undone.from_holder_id end;
	m.rework_reason := (
		select rework_reason from stage_moves
		where card_id = p_card and arrival < undone.arrival order by arrival desc limit 1);
	return app.relocate(c, app.card_readers(c), m);
end $$;

create function app.cancel_card(p_card uuid) returns jsonb language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	m stage_moves;
begin
	perform app.require_role(c.workshop_id, 'admin');
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;

	m.kind := 'cancel';
	return app.relocate(c, readers, m);
end $$;

create function app.reopen_card(p_card uuid, p_stage uuid) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	m stage_moves;
begin
	perform app.require_role(c.workshop_id, 'admin');
	if c.status = 'open' then perform app.refuse('card_open'); end if;

	m.kind := 'reopen';
	m.to_stage_id := p_stage;
	m.to_holder_id := app.holder_on_entry(c.workshop_id, c.id, p_stage);
	return app.relocate(c, readers, m);
end $$;

-- Every change of stage or status. `m` says where to and to whom. With no stage, the order closes.
create function app.relocate(c cards, were_readers uuid[], m stage_moves) returns jsonb
language plpgsql as $$
declare
	closes boolean := m.to_stage_id is null;
	readers uuid[];
begin
	if not closes then perform app.require_stage(c.board_id, m.to_stage_id); end if;
	perform app.stop_timer(t, were_readers) from time_logs t
	where card_id = c.id and ended_at is null;

	insert into stage_moves (
		id, workshop_id, card_id, kind, from_stage_id, to_stage_id, from_holder_id, to_holder_id,
		by_user_id, only_as_holder, rework_reason)
	values (
		coalesce(m.id, gen_random_uuid()), c.workshop_id, c.id, m.kind,
		case when c.status = 'open' then c.stage_id end, m.to_stage_id, c.holder_id, m.to_holder_id,
		request.user_id(), coalesce(m.only_as_holder, false), m.rework_reason)
	returning * into m;
	perform app.record_move(m, c.due_at, m.kind = 'move' and m.rework_reason is not null);

	update cards set
		stage_id = coalesce(m.to_stage_id, stage_id),
		holder_id = case when closes then holder_id else m.to_holder_id end,
		status = case when not closes then 'open' when m.kind = 'cancel' then 'cancelled'
			else 'done' end::card_status,
		closed_at = case when closes then request.now() end,
		closed_order = case when closes then m.arrival end,
		rework_reason = m.rework_reason, promise_corrector_id = null,
		version = version + 1, updated_at = request.now()
	where id = c.id returning * into c;

	readers := app.announce_card('card.moved', c, were_readers, app.move_json(m));
	if not closes then perform app.tell_of_move(c, readers, m); end if;
	return app.move_result(m, c, readers);
end $$;

create function app.tell_of_move(c cards, readers uuid[], m stage_moves) returns void
language plpgsql as $$
declare
	details jsonb := jsonb_build_object('move_id', m.id);
begin
	if m.kind = 'move' and m.rework_reason <> '' then
		details := details || jsonb_build_object('wording', 'sent_back', 'reason', m.rework_reason);
	end if;

	-- To a stage's other assignees, an order whose move is undone has never been away.
	perform app.tell_of_arrival(c, readers,
		case when m.kind = 'undo' then array[c.holder_id] else app.people_at_stage(c) end, details);
end $$;

create function app.move_json(m stage_moves) returns jsonb language sql stable
return jsonb_build_object(
	'id', m.id, 'card_id', m.card_id, 'kind', m.kind, 'from_stage_id', m.from_stage_id,
	'to_stage_id', m.to_stage_id, 'holder_id', m.to_holder_id, 'by_user_id', m.by_user_id,
	'at', app.iso(m.at));

-- What the mover is told, also where the card has left their sight.
create function app.move_result(m stage_moves, c cards, readers uuid[]) returns jsonb
language sql stable
return app.move_json(m) || jsonb_build_object(
	'card', case when request.user_id() = any (readers) then c.summary::jsonb end);
