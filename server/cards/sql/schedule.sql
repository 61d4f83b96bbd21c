-- What an order skips and what is planned for it, among its board's present `stage_ids`.
create function app.route_json(c cards, stage_ids uuid[]) returns jsonb
language plpgsql stable as $$
begin
	return jsonb_build_object(
		'skipped_stage_ids', array(
			select id from unnest(stage_ids) id where id = any (c.skipped_stage_ids)),
		'schedule', app.schedule_json(c.id, stage_ids));
end $$;

create function app.schedule_json(p_card uuid, stage_ids uuid[]) returns jsonb
language plpgsql stable as $$
begin
	return to_jsonb(array(
		select jsonb_build_object(
			'stage_id', stage_id, 'due_at', app.iso(due_at), 'holder_id', holder_id,
			'by_hand', due_at is not null and not filled)
		from stage_deadlines where card_id = p_card and stage_id = any (stage_ids)
		order by array_position(stage_ids, stage_id)));
end $$;

-- Only the stages and keys that are given change. The caller then writes the card.
create function app.save_schedule(c cards, steps jsonb) returns void language plpgsql as $$
declare
	step jsonb;
	saved stage_deadlines;
	wanted stage_deadlines;
begin
	for step in select * from jsonb_array_elements(steps) loop
		select * into saved from stage_deadlines
		where card_id = c.id and stage_id = (step ->> 'stage_id')::uuid;
		wanted := app.save_step(c, saved, step);

		perform app.record_change(c, 'deadline',
			to_jsonb(app.iso(saved.due_at)), to_jsonb(app.iso(wanted.due_at)), wanted.stage_id);
		perform app.record_change(c, 'planned_holder',
			to_jsonb(saved.holder_id), to_jsonb(wanted.holder_id), wanted.stage_id);
	end loop;
end $$;

-- A changed deadline reminds again, and counts as set by hand unless the step says `filled`.
create function app.save_step(c cards, saved stage_deadlines, step jsonb) returns stage_deadlines
language plpgsql as $$
declare
	wanted stage_deadlines := jsonb_populate_record(saved, step);
begin
	perform app.require_stage(c.board_id, wanted.stage_id);
	wanted.workshop_id := c.workshop_id;
	wanted.card_id := c.id;

	if saved.card_id is null or wanted.due_at is distinct from saved.due_at then
		wanted.filled := step @> '{"filled": true}';
		wanted.reminded_morning := false;
		wanted.reminded_6h := false;
		wanted.reminded_user_ids := '{}';
	end if;

	if saved.card_id is null or wanted.holder_id is distinct from saved.holder_id then
		perform app.require_members(c.workshop_id, array[wanted.holder_id]);
		wanted.holder_named :=
			case when wanted.holder_id is null then 0 else nextval('arrival_order') end;
	end if;

	if saved.card_id is not null then
		delete from stage_deadlines where card_id = c.id and stage_id = saved.stage_id;
	end if;
	insert into stage_deadlines select wanted.*;
	return wanted;
end $$;

-- Each step names the deadline that its user saw, so a repeat finds nothing left to do.
create function app.postpone_card(p_card uuid, steps jsonb) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	is_done boolean;
	is_as_seen boolean;
begin
	perform app.require_writable(c);

	select
		bool_and(due_at is not distinct from "to"), bool_and(due_at is not distinct from "from")
	into is_done, is_as_seen
	from jsonb_to_recordset(steps) as step (stage_id uuid, "from" timestamptz, "to" timestamptz)
	left join stage_deadlines d on d.card_id = p_card and d.stage_id = step.stage_id;

	if is_done then return app.card_json(c); end if;
	if not is_as_seen then perform app.refuse('deadlines_changed'); end if;
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;

	perform app.save_schedule(c, jsonb_agg(step || jsonb_build_object('due_at', step -> 'to')))
	from jsonb_array_elements(steps) step;
	return app.card_json(app.store_change(c, c));
end $$;
