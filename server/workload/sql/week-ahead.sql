create function app.stage_loads(p_workshop uuid, p_since timestamptz) returns json
language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'admin');

	return (
		with live_stages as (
			select s.id, s.board_id, s.position from boards b join stages s on s.board_id = b.id
			where b.workshop_id = p_workshop and not b.archived and s.deleted_at is null),

		moves as (
			select from_stage_id, at, kind = 'move' and rework_reason is null
				and lead(kind) over (partition by card_id order by arrival) is distinct from 'undo'
				as finishes_stage
			from stage_moves where workshop_id = p_workshop and at >= p_since),

		pace as (
			select from_stage_id as stage_id, count(*) as finished, min(at) as first_at
			from moves where finishes_stage group by 1),

		due as (
			select d.stage_id,
				json_agg(json_build_object('card_id', c.id, 'due_at', app.iso(d.due_at))) as deadlines
			from live_stages here
			join cards c on c.board_id = here.board_id and c.stage_id = here.id and c.status = 'open'
			join stage_deadlines d on d.card_id = c.id and d.due_at is not null
			join live_stages s on s.id = d.stage_id
			where s.id = here.id or (s.position > here.position and s.id <> all (c.skipped_stage_ids))
			group by d.stage_id)

		select json_build_object(
			'workshop', (
				select json_build_object('calendar', calendar, 'time_zone', time_zone) from workshops
				where id = p_workshop),
			'stages', array(
				select json_build_object(
					'stage_id', s.id, 'deadlines', coalesce(deadlines, '[]'),
					'finished', coalesce(finished, 0),
					-- A new board has been at work only since its first move.
					'since', app.iso(min(first_at) over (partition by s.board_id)))
				from live_stages s
				left join pace on pace.stage_id = s.id left join due on due.stage_id = s.id)));
end $$;
