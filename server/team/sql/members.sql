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

-- Stages are replaced as a whole, or added and removed, which leaves another admin's change alone.
create function app.change_member(
	p_id uuid, p_role member_role, p_stage_ids uuid[], added uuid[], removed uuid[])
returns jsonb language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_id, 'admin');
	wanted uuid[] := array(
		select unnest(coalesce(p_stage_ids, app.stage_ids_of(p_id)) || added)
		except select unnest(removed));
begin
	if m.role = 'owner' and p_role is not null then perform app.refuse('owner_stays'); end if;
	perform app.require_stages(m.workshop_id, wanted);

	if p_role = 'member' then perform app.withdraw_invites_of(m); end if;
	update memberships set role = coalesce(p_role, role) where id = p_id returning * into m;
	perform app.set_stage_access(m, wanted);
	perform app.stop_stranded_timers(m.workshop_id);

	perform app.announce_access(m.workshop_id, array[m.user_id]);
	perform app.announce_plan(m.workshop_id);
	return app.announce_member(p_id);
end $$;

create function app.remove_member(p_id uuid, successor uuid) returns void
language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_id, 'member');
	is_leaving boolean := m.user_id = request.user_id();
begin
	perform app.require_own_device();
	if not is_leaving then perform app.require_role(m.workshop_id, 'admin'); end if;
	if m.role = 'owner' then perform app.refuse('owner_stays'); end if;

	-- Told first, as the end of their membership closes their live connection.
	if not is_leaving then
		perform app.notify(m.workshop_id, m.user_id, 'removed',
			jsonb_build_object('workshop', (select name from workshops where id = m.workshop_id)));
	end if;

	perform app.end_membership(p_id, successor);
end $$;

create function app.end_membership(p_id uuid, successor uuid) returns void language plpgsql as $$
declare
	m memberships;
begin
	select * into m from memberships where id = p_id;
	perform app.withdraw_invites_of(m);

	update memberships set active = false, role = 'member' where id = p_id returning * into m;
	perform app.require_members(m.workshop_id, array[successor]);
	perform app.set_stage_access(m, '{}');
	perform app.shut_out_of_stations(m);
	delete from sessions where user_id = m.user_id and purpose = 'claim';

	perform app.stop_stranded_timers(m.workshop_id);
	perform app.pass_work_on(m, successor);

	perform app.announce_access(m.workshop_id, array[m.user_id], removed => true);
	perform app.announce_member(p_id);
	perform app.announce_plan(m.workshop_id);
end $$;

-- The successor, or nobody, gets the open orders that `m` holds and the stages planned for them.
create function app.pass_work_on(m memberships, successor uuid) returns void language plpgsql as $$
declare
	c cards;
	wanted cards;
	steps jsonb;
	batch uuid := gen_random_uuid();
begin
	perform app.join_batch(batch);

	for c in
		select o.* from boards b join cards o on o.board_id = b.id
		where b.workshop_id = m.workshop_id and o.status = 'open' order by o.number
	loop
		select jsonb_agg(jsonb_build_object('stage_id', d.stage_id, 'holder_id', successor)) into steps
		from stage_deadlines d join stages s on s.id = d.stage_id
		where d.card_id = c.id and d.holder_id = m.user_id and s.deleted_at is null
			and s.position > (select position from stages where id = c.stage_id);
		continue when steps is null and c.holder_id is distinct from m.user_id;

		wanted := c;
		if c.holder_id = m.user_id then wanted.holder_id := successor; end if;
		perform app.save_schedule(c, steps);
		perform app.store_change(c, wanted);
	end loop;

	perform app.send_batch_notices(m.workshop_id, batch, 'many_arrived');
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
