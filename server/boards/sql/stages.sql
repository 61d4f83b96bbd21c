create function app.stage_order(p_board uuid) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select id from stages where board_id = p_board and deleted_at is null order by position);
end $$;

-- How many open orders would lose a planned step, pass a stage by or meet one again, if the board's
-- present stages became `wanted`.
create function app.stage_effects(p_board uuid, wanted uuid[]) returns json
language plpgsql stable as $$
declare
	before uuid[] := app.stage_order(p_board);
begin
	return (
		with changes as (
			select here,
				array_agg(other) filter (where was_ahead and is_ahead is null) as deleted,
				array_agg(other) filter (where was_ahead and not is_ahead) as passed,
				array_agg(other) filter (where not was_ahead and is_ahead) as repeated
			from unnest(wanted) here, unnest(before) other, lateral (select
				array_position(before, other) > array_position(before, here) as was_ahead,
				array_position(wanted, other) > array_position(wanted, here) as is_ahead) places
			group by here)
		select json_build_object(
			'losing_a_step', count(*) filter (where deleted is not null and (
				select true from stage_deadlines d
				where d.card_id = c.id and d.stage_id = any (deleted)
					and d.stage_id <> all (c.skipped_stage_ids)
					and (d.due_at is not null or d.holder_id is not null) limit 1)),
			'passing_a_stage', count(*) filter (where not passed <@ c.skipped_stage_ids),
			'repeating_a_stage', count(*) filter (where not repeated <@ c.skipped_stage_ids))
		from cards c join changes on here = c.stage_id
		where c.board_id = p_board and c.status = 'open');
end $$;

create function app.save_stages(b boards, wanted jsonb) returns void language plpgsql as $$
declare
	before uuid[] := app.stage_order(b.id);
	kept uuid[] := '{}';
	stage jsonb;
	saved_id uuid;
begin
	if wanted = '[]' then
		perform app.refuse('last_stage', jsonb_build_object(
			'count', (select count(*) from cards where board_id = b.id and status = 'open')));
	end if;

	for stage in select * from jsonb_array_elements(wanted) loop
		if stage ? 'id' then
			update stages s set
				name = stage ->> 'name', position = cardinality(kept),
				usual_hours = (jsonb_populate_record(s, stage)).usual_hours
			where id = (stage ->> 'id')::uuid and id = any (before) returning id into saved_id;
			if not found then perform app.refuse('unknown_stage'); end if;
		else
			insert into stages (workshop_id, board_id, name, position, usual_hours)
			values (b.workshop_id, b.id, stage ->> 'name', cardinality(kept),
				(stage ->> 'usual_hours')::float8)
			returning id into saved_id;
			perform app.extend_access(saved_id, before);
		end if;

		kept := kept || saved_id;
		if stage ? 'assignee_ids' then
			perform app.set_assignees(b, saved_id,
				array(select jsonb_array_elements_text(stage -> 'assignee_ids')::uuid));
		end if;
	end loop;

	perform app.delete_stage(s) from stages s where id = any (before) and id <> all (kept);
end $$;

create function app.set_assignees(b boards, p_stage uuid, user_ids uuid[]) returns void
language plpgsql as $$
declare
	m memberships;
begin
	perform app.require_members(b.workshop_id, user_ids);
	delete from stage_assignees where stage_id = p_stage;

	for m in
		select * from memberships where workshop_id = b.workshop_id and user_id = any (user_ids)
	loop
		insert into stage_assignees values (b.workshop_id, p_stage, m.user_id);
		insert into stage_access values (b.workshop_id, m.id, p_stage) on conflict do nothing;
		if found then perform app.announce_member(m.id); end if;
	end loop;
end $$;

create function app.delete_stage(s stages) returns void language plpgsql as $$
declare
	held int := (
		select count(*) from cards where board_id = s.board_id and status = 'open' and stage_id = s.id);
	lost memberships;
begin
	if held > 0 then
		perform app.refuse('stage_has_cards',
			jsonb_build_object('stage', s.name, 'stage_id', s.id, 'count', held));
	end if;

	update stages set deleted_at = request.now() where id = s.id;
	delete from stage_assignees where stage_id = s.id;
	for lost in
		with gone as (delete from stage_access where stage_id = s.id returning membership_id)
		select m.* from gone join memberships m on m.id = gone.membership_id
	loop
		perform app.announce_member(lost.id);
		perform app.announce_access(s.workshop_id, array[lost.user_id]);
	end loop;
end $$;

-- Takes the deleted stages that lay ahead of an order out of its plan, and says so in its history.
create function app.drop_deleted_steps(c cards, stages_before uuid[]) returns void
language plpgsql as $$
declare
	step stage_deadlines;
begin
	for step in
		delete from stage_deadlines d
		where card_id = c.id
			and stage_id = any (stages_before[array_position(stages_before, c.stage_id) + 1:])
			and (select deleted_at is not null from stages where id = d.stage_id)
		returning *
	loop
		perform app.record_change(c, 'deadline', to_jsonb(app.iso(step.due_at)), null, step.stage_id);
		perform app.record_change(c, 'planned_holder', to_jsonb(step.holder_id), null, step.stage_id);
	end loop;
end $$;
