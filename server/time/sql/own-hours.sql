-- The user's entries before `p_cursor`, newest first.
create function app.own_time_logs(p_workshop uuid, p_cursor bigint, p_count int) returns json
language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'member');

	return to_json(array(
		select app.time_log_json(t)::jsonb || app.card_for_hours(t.card_id)
		from (
			select * from time_logs
			where user_id = request.user_id() and workshop_id = p_workshop and arrival < p_cursor
			order by arrival desc limit p_count) t
		order by arrival desc));
end $$;

-- The orders that left the user's hands in the last two weeks, the latest first.
create function app.handed_on(p_workshop uuid) returns json language plpgsql security definer as $$
declare
	my_stages uuid[] := request.stage_ids();
begin
	perform app.require_role(p_workshop, 'member');

	return to_json(array(
		select app.card_for_hours(card_id) || jsonb_build_object('stage_id', stage_id)
		from (
			select card_id, max(arrival) as latest,
				(array_agg(from_stage_id order by arrival desc))[1] as stage_id
			from stage_moves
			where workshop_id = p_workshop and at > request.now() - interval '14 days'
				and from_stage_id is not null and kind = 'move'
				and (from_holder_id = request.user_id() or from_stage_id = any (my_stages) or (
					by_user_id = request.user_id() and app.works_in_stage(p_workshop, from_stage_id)))
			group by card_id order by latest desc limit 100) handed
		order by latest desc));
end $$;

-- All that is told of a card beside one's own hours: its number, the stages that take them, and
-- its title only while it is in sight.
create function app.card_for_hours(p_card uuid) returns jsonb language plpgsql stable as $$
declare
	c cards := (select cards from cards where id = p_card);
	is_in_sight boolean := request.user_id() = any (app.card_readers(c));
begin
	return jsonb_build_object(
		'card_id', c.id, 'card_number', c.number, 'title', case when is_in_sight then c.title end,
		'stages', array(
			select jsonb_build_object('id', id, 'name', name) from stages
			where id in (select to_stage_id from stage_moves where card_id = c.id)
				and (is_in_sight or app.left_my_hands(c, id))
			order by position));
end $$;
