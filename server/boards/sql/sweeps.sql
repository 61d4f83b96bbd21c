-- `work` may hold `conversions` of values, `purged` fields, and `stages` in their earlier order.
-- The first two reach every order; without them, only the open ones are derived again.
create function app.start_sweep(b boards, work jsonb) returns void language plpgsql as $$
declare
	is_whole boolean := work ?| '{conversions,purged}';
	lowest int := 1;
	highest int := (select last_card_number from workshops where id = b.workshop_id);
begin
	if b.sweep is not null then perform app.refuse('changed_meanwhile'); end if;

	if not is_whole then
		select min(number), max(number) into lowest, highest
		from (select number from cards where board_id = b.id and status = 'open' offset 0) open_cards;
		if highest is null then return; end if;
	end if;

	update boards set sweep = work || jsonb_build_object(
		'is_whole', is_whole, 'lowest', lowest, 'up_to', highest, 'by', request.user_id())
	where id = b.id;
end $$;

-- In one workshop, or with null in all.
create function app.boards_to_sweep(p_workshop uuid) returns json
language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	return to_json(array(
		select id from boards where sweep is not null and coalesce(workshop_id = p_workshop, true)));
end $$;

-- Up to 150 orders out of the next 2,000 numbers, which takes a small part of a second.
create function app.next_slice(p_board uuid) returns json language plpgsql security definer as $$
declare
	b boards;
	up_to int;
	after int;
	slice json;
begin
	perform app.require_actor('job');
	perform app.lock_workshop(workshop_id) from boards where id = p_board and sweep is not null;
	select * into b from boards where id = p_board and sweep is not null;
	if not found then return null; end if;

	up_to := b.sweep ->> 'up_to';
	after := up_to - 2000;

	select
		case when count(*) = 150 then min(number) - 1 else after end,
		coalesce(json_agg(json_build_object(
			'id', id, 'values', app.values_for(b.sweep -> 'conversions', "values"))), '[]')
	into after, slice
	from (
		select id, number, "values" from cards
		where workshop_id = b.workshop_id and number > after and number <= up_to
			and (board_id = b.id and (status = 'open' or (b.sweep -> 'is_whole')::boolean)) is true
		order by number desc limit 150
	) next_cards;

	return json_build_object(
		'cards', slice, 'after', after, 'conversions', coalesce(b.sweep -> 'conversions', '[]'));
end $$;

-- `changes` is {card id: {field id: new value or null}}. The orders up to `p_after` are left.
create function app.sweep_slice(p_board uuid, changes jsonb, p_after int) returns void
language plpgsql security definer as $$
declare
	b boards := (select boards from boards where id = p_board);
	purged text[] := array(select jsonb_array_elements_text(b.sweep -> 'purged'));
	stages_before uuid[] := array(select jsonb_array_elements_text(b.sweep -> 'stages'));
	lost_a_stage boolean := not stages_before <@ app.stage_order(p_board);
	card_id uuid;
	changed jsonb;
begin
	perform app.require_actor('job');
	-- History names the admin who made the change.
	perform set_config('request.user_id', coalesce(b.sweep ->> 'by', ''), true);

	for card_id, changed in select * from jsonb_each(changes) loop
		if lost_a_stage then
			perform app.drop_deleted_steps(c, stages_before)
			from cards c where id = card_id and status = 'open';
		end if;

		update cards set
			"values" = case when changed = '{}' and not "values" ?| purged then "values"
				else jsonb_strip_nulls("values" || changed) - purged end,
			version = version + (changed <> '{}')::int
		where id = card_id and (status = 'open' or changed <> '{}' or "values" ?| purged);
	end loop;

	if p_after >= (b.sweep ->> 'lowest')::int then
		update boards set sweep = sweep || jsonb_build_object('up_to', p_after) where id = b.id;
	else
		update boards set sweep = null where id = b.id;
		delete from field_defs where board_id = b.id and id::text = any (purged);
		perform app.announce_board(b.id);
	end if;
end $$;
