create function app.live_stage_ids(p_workshop uuid) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select s.id from boards b join stages s on s.board_id = b.id
		where b.workshop_id = p_workshop and s.deleted_at is null);
end $$;

-- A deleted stage passes, as a form may have been opened before it went. It gives no access.
create function app.require_stages(p_workshop uuid, stage_ids uuid[]) returns void
language plpgsql as $$
begin
	if not stage_ids <@ array(
		select s.id from boards b join stages s on s.board_id = b.id where b.workshop_id = p_workshop)
	then
		perform app.refuse('unknown_stage', '{"field": "stage_ids"}');
	end if;
end $$;

create function app.stage_ids_of(p_membership uuid) returns uuid[] language plpgsql stable as $$
begin
	return array(select stage_id from stage_access where membership_id = p_membership);
end $$;

-- Whoever loses a stage also stops being its default assignee, or its cards would still reach them.
create function app.set_stage_access(m memberships, stage_ids uuid[]) returns void
language plpgsql as $$
declare
	touched uuid[];
begin
	delete from stage_access where membership_id = m.id and stage_id <> all (stage_ids);
	insert into stage_access (workshop_id, membership_id, stage_id)
	select m.workshop_id, m.id, id from unnest(app.live_stage_ids(m.workshop_id)) id
	where id = any (stage_ids) on conflict do nothing;

	with unassigned as (
		delete from stage_assignees
		where user_id = m.user_id and m.role = 'member'
			and stage_id = any (app.live_stage_ids(m.workshop_id)) and stage_id <> all (stage_ids)
		returning stage_id)
	select array_agg(s.board_id) into touched from unassigned u join stages s on s.id = u.stage_id;

	-- A board editor that is still open must not hand the stage back.
	update boards set version = version + 1 where id = any (touched);
	perform app.announce_board(id) from boards where id = any (touched);
end $$;

-- "All stages" covers a new one: it goes to each member and invite that had all of the `earlier`.
create function app.extend_access(p_stage uuid, earlier uuid[]) returns void language plpgsql as $$
declare
	workshop uuid := (select workshop_id from stages where id = p_stage);
	m memberships;
begin
	if earlier = '{}' then return; end if;

	update invites set stage_ids = stage_ids || p_stage
	where workshop_id = workshop and accepted_at is null and role = 'member' and earlier <@ stage_ids;

	for m in
		select * from memberships
		where workshop_id = workshop and role = 'member' and earlier <@ app.stage_ids_of(id)
	loop
		insert into stage_access values (workshop, m.id, p_stage) on conflict do nothing;
		perform app.announce_member(m.id);
	end loop;
end $$;
