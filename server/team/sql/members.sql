create function app.claim_member(p_id uuid, needed member_role) returns memberships
language plpgsql as $$
declare
	m memberships;
begin
	perform app.claim_workshop((select workshop_id from memberships where id = p_id), needed);
	select * into m from memberships where id = p_id and active;
	if not found then perform app.refuse('missing'); end if;
	return m;
end $$;

create function app.live_stage_ids(p_workshop uuid) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select s.id from boards b join stages s on s.board_id = b.id
		where b.workshop_id = p_workshop and s.deleted_at is null);
end $$;

create function app.require_stages(p_workshop uuid, stage_ids uuid[]) returns void
language plpgsql as $$
begin
	if not stage_ids <@ app.live_stage_ids(p_workshop) then
		perform app.refuse('unknown_stage', '{"field": "stage_ids"}');
	end if;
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

create function app.change_member(p_id uuid, p_role member_role, p_stage_ids uuid[]) returns jsonb
language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_id, 'admin');
begin
	if m.role = 'owner' and p_role is not null then perform app.refuse('owner_stays'); end if;
	update memberships set role = coalesce(p_role, role) where id = p_id returning * into m;
	if p_stage_ids is not null then
		perform app.require_stages(m.workshop_id, p_stage_ids);
		perform app.set_stage_access(m, p_stage_ids);
	end if;
	perform app.stop_stranded_timers(m.workshop_id);
	perform app.announce_access(m.workshop_id, array[m.user_id]);
	perform app.announce_plan(m.workshop_id);
	return app.announce_member(p_id);
end $$;

create function app.remove_member(p_id uuid, successor uuid) returns void
language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_id, 'member');
begin
	if m.user_id <> request.user_id() then perform app.require_role(m.workshop_id, 'admin'); end if;
	if m.role = 'owner' then perform app.refuse('owner_stays'); end if;
	perform app.end_membership(p_id, successor);
end $$;

create function app.end_membership(p_id uuid, successor uuid) returns void language plpgsql as $$
declare
	m memberships;
begin
	update memberships set active = false, role = 'member' where id = p_id returning * into m;
	perform app.require_members(m.workshop_id, array[successor]);
	perform app.set_stage_access(m, '{}');
	perform app.stop_stranded_timers(m.workshop_id);

	update cards set holder_id = successor, version = version + 1, updated_at = request.now()
	where holder_id = m.user_id and workshop_id = m.workshop_id and status = 'open';
	if found then perform app.announce_board(id) from boards where workshop_id = m.workshop_id; end if;

	perform app.announce_access(m.workshop_id, array[m.user_id], removed => true);
	perform app.announce_member(p_id);
	perform app.announce_plan(m.workshop_id);
end $$;

create function app.hand_over(p_workshop uuid, p_user uuid) returns json
language plpgsql security definer as $$
begin
	perform app.claim_workshop(p_workshop, 'owner');
	perform app.require_members(p_workshop, array[p_user]);
	update memberships set role = 'admin' where workshop_id = p_workshop and role = 'owner';
	update memberships set role = 'owner' where workshop_id = p_workshop and user_id = p_user;
	perform app.announce_member(id) from memberships
	where workshop_id = p_workshop and user_id in (p_user, request.user_id());
	perform app.announce_access(p_workshop, array[p_user]);
	perform app.announce_plan(p_workshop);
	return app.workshop_json(p_workshop);
end $$;
