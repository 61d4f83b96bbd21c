create function app.member_ids(p_workshop uuid, at_least member_role default 'member')
returns uuid[] language plpgsql stable as $$
begin
	return array(
		select user_id from memberships
		where workshop_id = p_workshop and active and role <= at_least);
end $$;

create function app.require_members(p_workshop uuid, user_ids uuid[]) returns void
language plpgsql as $$
begin
	if not array_remove(user_ids, null) <@ app.member_ids(p_workshop) then
		perform app.refuse('unknown_member');
	end if;
end $$;

-- One row. As a set it is inlined, so that a whole team costs one reading of each policy's lists.
create function app.member_json(m memberships) returns setof jsonb language sql stable as $$
	select jsonb_build_object(
		'id', m.id, 'workshop_id', m.workshop_id, 'user_id', m.user_id, 'role', m.role,
		'handle', m.handle, 'active', m.active, 'joined_at', app.iso(m.joined_at),
		'display_name', u.display_name, 'station_only', u.email is null,
		'has_pin', exists (select from pins where membership_id = m.id),
		'stage_ids', array(select stage_id from stage_access where membership_id = m.id))
	from users u where u.id = m.user_id
$$;

create function app.announce_member(p_membership uuid) returns jsonb language plpgsql as $$
declare
	m memberships;
	member jsonb;
begin
	select * into m from memberships where id = p_membership;
	select * into member from app.member_json(m);

	perform app.emit('member.changed', array[m.workshop_id], app.member_ids(m.workshop_id),
		member::json);
	return member;
end $$;

-- Tells people that what they may read has changed, so that their apps drop what they had kept.
create function app.announce_access(p_workshop uuid, user_ids uuid[], removed boolean default false)
returns void language plpgsql as $$
begin
	perform app.emit('access.changed', '{}', user_ids,
		json_build_object('workshop_id', p_workshop, 'removed', removed));
end $$;

create function app.announce_own_memberships() returns void language plpgsql as $$
begin
	perform app.announce_member(id) from memberships where user_id = request.user_id() and active;
end $$;

create function app.free_handle(p_workshop uuid, wanted text) returns text language plpgsql as $$
declare
	candidate text := wanted;
	suffix int := 1;
begin
	while exists (select from memberships where workshop_id = p_workshop and handle = candidate) loop
		suffix := suffix + 1;
		candidate := wanted || suffix;
	end loop;
	return candidate;
end $$;

create function app.change_handle(p_workshop uuid, p_handle text) returns jsonb
language plpgsql security definer as $$
declare
	changed uuid;
begin
	perform app.require_own_device();
	perform app.claim_workshop(p_workshop, 'member');

	update memberships set handle = p_handle
	where workshop_id = p_workshop and user_id = request.user_id() returning id into changed;
	return app.announce_member(changed);
end $$;
