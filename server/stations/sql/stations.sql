-- Opens whatever a shared device must not do: change an account, or reach private messages.
create function app.require_own_device() returns void language plpgsql as $$
begin
	if request.station_workshop_id() is not null then perform app.refuse('not_on_station'); end if;
end $$;

-- Enrolling under the same id again, as after a lost reply, gives the station a new token.
create function app.enrol_station(p_workshop uuid, p_id uuid, p_name text, p_token_hash text)
returns json language plpgsql security definer as $$
begin
	perform app.claim_workshop(p_workshop, 'admin');

	delete from stations where id = p_id and workshop_id = p_workshop;
	insert into stations (id, workshop_id, name, token_hash)
	values (p_id, p_workshop, p_name, p_token_hash);

	perform app.announce_devices(p_workshop);
	return json_build_object('id', p_id, 'name', p_name, 'created_at', app.iso(request.now()));
end $$;

-- Gives the hashes of the sessions that end with it.
create function app.revoke_station(p_id uuid) returns json language plpgsql security definer as $$
declare
	workshop uuid := (select workshop_id from stations where id = p_id);
	ended json;
begin
	perform app.claim_workshop(workshop, 'admin');

	ended := to_json(array(select token_hash from sessions where station_id = p_id));
	delete from stations where id = p_id;

	perform app.announce_devices(workshop);
	return ended;
end $$;

create function app.announce_devices(p_workshop uuid) returns void language plpgsql as $$
begin
	perform app.emit('devices.changed', array[p_workshop], app.member_ids(p_workshop, 'admin'),
		json_build_object('workshop_id', p_workshop));
end $$;

-- The rest is for the holder of a station's token.

create function app.calling_station() returns stations language plpgsql as $$
declare
	hash text := app.require_actor('station');
	s stations;
begin
	select * into s from stations where token_hash = hash;
	if not found then perform app.refuse('station_revoked'); end if;
	return s;
end $$;

create function app.station_json() returns json language plpgsql security definer as $$
declare
	s stations := app.calling_station();
begin
	return json_build_object(
		'id', s.id, 'name', s.name,
		'workshop_name', (select name from workshops where id = s.workshop_id),
		'people', array(
			select json_build_object('user_id', u.id, 'display_name', u.display_name, 'handle', m.handle)
			from memberships m join pins p on p.membership_id = m.id join users u on u.id = m.user_id
			where m.workshop_id = s.workshop_id and m.active order by m.handle));
end $$;

create function app.pin_of(s stations, p_user uuid) returns pins language plpgsql as $$
declare
	p pins;
begin
	select pins.* into p from memberships m join pins on pins.membership_id = m.id
	where m.workshop_id = s.workshop_id and m.user_id = p_user and m.active
	for no key update of pins;
	if not found then perform app.refuse('no_pin'); end if;
	return p;
end $$;

-- A try is counted before it is checked, so that guesses sent all at once get no more than five.
create function app.count_pin_try(p_user uuid, allowed int, lock_time interval) returns json
language plpgsql security definer as $$
declare
	p pins := app.pin_of(app.calling_station(), p_user);
begin
	if p.locked_until > request.now() then
		perform app.refuse('pin_locked', jsonb_build_object('retry_at', app.iso(p.locked_until)));
	end if;

	update pins set
		tries = (tries + 1) % allowed,
		locked_until = case when tries + 1 = allowed then request.now() + lock_time end
	where membership_id = p.membership_id returning * into p;

	return json_build_object('pin_hash', p.pin_hash, 'locked_until', app.iso(p.locked_until));
end $$;

create function app.open_station_session(
	p_user uuid, checked_hash text, p_token_hash text, lifetime interval)
returns void language plpgsql security definer as $$
declare
	s stations := app.calling_station();
	p pins;
begin
	-- The station may have been revoked, or the PIN reset, while the PIN was being checked.
	perform app.share_workshop(s.workshop_id);
	p := app.pin_of(app.calling_station(), p_user);
	if p.pin_hash <> checked_hash then perform app.refuse('wrong_pin'); end if;

	update pins set tries = 0, locked_until = null where membership_id = p.membership_id;
	insert into sessions (token_hash, user_id, purpose, expires_at, station_id)
	values (p_token_hash, p_user, 'session', request.now() + lifetime, s.id);
end $$;
