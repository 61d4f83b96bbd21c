-- Gives the workshop's id back if the user has at least the role `needed` there. It always runs
-- as its owner, since a statement is planned anew each time that its role changes.
create function app.require_role(p_workshop uuid, needed member_role) returns uuid
language plpgsql security definer as $$
declare
	held member_role;
begin
	select role into held from memberships
	where user_id = request.user_id() and workshop_id = p_workshop and active
		and coalesce(workshop_id = request.station_workshop_id(), true);
	if not found then perform app.refuse_unseen('workshop', p_workshop); end if;

	if needed <> 'member' and held <= needed then perform app.require_own_device(); end if;
	if held > needed then
		perform app.refuse(case needed when 'owner' then 'owner_only' else 'admins_only' end);
	end if;
	return p_workshop;
end $$;

-- The role is checked under the lock, as a parallel request may be taking it away.
create function app.claim_workshop(p_workshop uuid, needed member_role) returns void
language plpgsql as $$
begin
	perform app.lock_workshop(p_workshop);
	perform app.require_role(p_workshop, needed);
end $$;

create function app.workshop_json(p_workshop uuid) returns json language plpgsql as $$
begin
	perform app.require_role(p_workshop, 'member');

	return (
		select json_build_object(
			'id', w.id, 'name', w.name, 'time_zone', w.time_zone, 'calendar', w.calendar,
			'phone', w.phone, 'created_at', app.iso(w.created_at),
			'trial_ends_at', app.iso(w.trial_ends_at), 'pro_expires_at', app.iso(w.pro_expires_at),
			'plan', plan -> 'plan', 'plan_status', plan,
			'max_boards', plan -> 'boards' -> 'max', 'max_seats', plan -> 'seats' -> 'max',
			'people', (select json_agg(member order by m.joined_at, m.handle)
				from memberships m, app.member_json(m) member where m.workshop_id = w.id))
		from workshops w, app.read_plan(w.id) plan where w.id = p_workshop);
end $$;

create function app.create_workshop(p_id uuid, p_name text, p_time_zone text, p_handle text)
returns json language plpgsql security definer as $$
begin
	perform app.require_own_device();

	-- Its last backup is still kept under that id.
	perform from deleted_workshops where workshop_id = p_id;
	if found then perform app.refuse('id_taken'); end if;

	insert into workshops (id, name, time_zone, trial_ends_at)
	values (p_id, p_name, p_time_zone, request.now() + app.trial_length())
	on conflict (id) do nothing;
	if found then
		insert into memberships (workshop_id, user_id, role, handle)
		values (p_id, request.user_id(), 'owner', p_handle);
		perform app.announce_access(p_id, array[request.user_id()]);
	end if;
	return app.workshop_json(p_id);
end $$;

create function app.change_workshop(p_id uuid, change jsonb) returns json
language plpgsql security definer as $$
declare
	changed json;
begin
	perform app.claim_workshop(p_id, 'admin');

	update workshops set
		name = coalesce(change ->> 'name', name),
		phone = coalesce(change ->> 'phone', phone),
		time_zone = coalesce(change ->> 'time_zone', time_zone),
		calendar = coalesce(change -> 'calendar', calendar)
	where id = p_id;

	changed := app.workshop_json(p_id);
	perform app.emit('workshop.changed', array[p_id], app.member_ids(p_id), changed);
	return changed;
end $$;

create function app.confirm_deletion(p_id uuid, typed_name text) returns void
language plpgsql security definer as $$
begin
	perform app.claim_workshop(p_id, 'owner');
	if not exists (select from workshops where id = p_id and lower(name) = lower(typed_name)) then
		perform app.refuse('name_mismatch', '{"field": "name"}');
	end if;
end $$;
