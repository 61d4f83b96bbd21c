create function app.move_json(m stage_moves) returns jsonb language sql stable
return jsonb_build_object(
	'id', m.id, 'card_id', m.card_id, 'kind', m.kind, 'from_stage_id', m.from_stage_id,
	'to_stage_id', m.to_stage_id, 'holder_id', m.to_holder_id, 'by_user_id', m.by_user_id,
	'at', app.iso(m.at));

-- What the mover is told, also where the card has left their sight.
create function app.move_result(m stage_moves, c cards, readers uuid[]) returns jsonb
language sql stable
return app.move_json(m)
	|| jsonb_build_object('card', case when request.user_id() = any (readers) then c.summary::jsonb end);

-- Every change of stage or status. With no `p_stage` the card is closed as `p_status`.
create function app.relocate(
	c cards, were_readers uuid[], p_move uuid, p_kind move_kind,
	p_stage uuid, p_holder uuid, p_status card_status)
returns jsonb language plpgsql as $$
declare
	target stages;
	m stage_moves;
	readers uuid[];
begin
	if p_stage is not null then target := app.require_stage(c.board_id, p_stage); end if;
	insert into stage_moves (id, workshop_id, card_id, kind, from_stage_id, to_stage_id,
		from_holder_id, to_holder_id, by_user_id)
	values (p_move, c.workshop_id, c.id, p_kind, case when c.status = 'open' then c.stage_id end,
		p_stage, c.holder_id, p_holder, request.user_id())
	returning * into m;

	update cards set
		stage_id = coalesce(p_stage, stage_id),
		holder_id = case when p_stage is null then holder_id else p_holder end,
		status = p_status, version = version + 1, updated_at = request.now(),
		closed_at = case when p_stage is null then request.now() end,
		closed_order = case when p_stage is null then m.arrival end
	where id = c.id returning * into c;

	readers := app.announce_card('card.moved', c, were_readers, app.move_json(m));
	perform app.stop_timer(t, readers) from time_logs t where card_id = c.id and ended_at is null;
	if p_stage is not null then
		perform app.notify_about_card(c, readers,
			array_remove(array(select user_id from stage_assignees where stage_id = p_stage) || p_holder, request.user_id()),
			'stage_change', jsonb_build_object('stage', target.name));
		perform app.remind_if_close(c);
	end if;
	return app.move_result(m, c, readers);
end $$;

create function app.move_card(p_card uuid, p_move uuid, p_from uuid, p_to uuid) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	earlier stage_moves;
	readers uuid[];
begin
	-- Only the id can use an index here, or the planner might walk the card's whole history.
	select * into earlier from stage_moves
	where id = p_move and (card_id, by_user_id) is not distinct from (p_card, request.user_id());
	if found then
		perform app.require_role(c.workshop_id, 'member');
		return app.move_result(earlier, c, app.card_readers(c));
	end if;

	if c.status <> 'open' or c.stage_id <> p_from then
		-- Whoever lost a race for the card hears so, even though it has just left their sight.
		if request.user_id() = any (app.card_readers(c)) or app.left_my_hands(c, p_from) then
			perform app.refuse('moved_meanwhile');
		end if;
	end if;
	readers := app.require_writable(c);
	if p_to = p_from then perform app.refuse('same_stage'); end if;
	return app.relocate(c, readers, p_move, 'move', p_to, app.holder_on_entry(c.workshop_id, c.id, p_to),
		case when p_to is null then 'done' else 'open' end::card_status);
end $$;

-- Whether the card has passed through `p_stage`, and the user works there or held it there.
create function app.left_my_hands(c cards, p_stage uuid) returns boolean language plpgsql stable as $$
begin
	return c.workshop_id = any (request.workshop_ids()) and exists (
		select from stage_moves where card_id = c.id and from_stage_id = p_stage
			and (from_holder_id = request.user_id() or app.works_in_stage(c.workshop_id, p_stage)));
end $$;

create function app.undo_move(p_card uuid, p_move uuid) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	undo_id uuid := md5(p_move || 'undo')::uuid;
	m stage_moves;
	latest stage_moves;
begin
	perform app.require_role(c.workshop_id, 'member');
	select * into m from stage_moves where id = p_move and card_id = p_card and kind = 'move';
	if not found then perform app.refuse('missing'); end if;
	if m.by_user_id <> request.user_id() then perform app.refuse('not_yours'); end if;

	select * into latest from stage_moves where card_id = p_card order by arrival desc limit 1;
	if latest.id = undo_id then return app.move_result(latest, c, app.card_readers(c)); end if;
	if latest.id <> m.id or request.now() > m.at + app.undo_window() then
		perform app.refuse('undo_expired');
	end if;
	perform app.require_live_board(c.board_id);
	return app.relocate(c, app.card_readers(c), undo_id, 'undo', m.from_stage_id,
		case when m.from_holder_id = any (app.member_ids(c.workshop_id)) then m.from_holder_id end, 'open');
end $$;

create function app.cancel_card(p_card uuid) returns jsonb language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
begin
	perform app.require_role(c.workshop_id, 'admin');
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;
	return app.relocate(c, readers, gen_random_uuid(), 'cancel', null, null, 'cancelled');
end $$;

create function app.reopen_card(p_card uuid, p_stage uuid) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
begin
	perform app.require_role(c.workshop_id, 'admin');
	if c.status = 'open' then perform app.refuse('card_open'); end if;
	return app.relocate(c, readers, gen_random_uuid(), 'reopen', p_stage,
		app.holder_on_entry(c.workshop_id, c.id, p_stage), 'open');
end $$;
