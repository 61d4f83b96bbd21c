-- A repeated `p_user` gives the worker who was made the first time.
create function app.add_worker(
	p_workshop uuid, p_user uuid, p_name text, p_handle text, p_pin_hash text, p_stage_ids uuid[])
returns jsonb language plpgsql security definer as $$
declare
	m memberships;
begin
	perform app.claim_workshop(p_workshop, 'admin');

	select * into m from memberships where workshop_id = p_workshop and user_id = p_user;
	if found then return app.announce_member(m.id); end if;

	-- Unlike someone who accepts an invite, a worker has no seat reserved, so the invites count.
	perform app.require_room(p_workshop, 'seat');
	perform app.require_stages(p_workshop, p_stage_ids);

	insert into users (id, display_name) values (p_user, p_name);
	insert into memberships (workshop_id, user_id, role, handle)
	values (p_workshop, p_user, 'member', app.free_handle(p_workshop, p_handle)) returning * into m;
	insert into pins (membership_id, workshop_id, pin_hash) values (m.id, p_workshop, p_pin_hash);
	perform app.set_stage_access(m, p_stage_ids);

	perform app.announce_plan(p_workshop);
	return app.announce_member(m.id);
end $$;

-- Sets a PIN, or with null takes it away. Gives the hashes of the sessions that end with that.
-- A PIN lets one act in its person's name, so only the owner sets another admin's.
create function app.set_pin(p_membership uuid, p_pin_hash text) returns json
language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_membership, 'member');
	ended text[];
begin
	perform app.require_own_device();
	if m.user_id <> request.user_id() then
		perform app.require_role(m.workshop_id,
			case m.role when 'member' then 'admin' else 'owner' end::member_role);
	end if;

	ended := app.shut_out_of_stations(m);
	insert into pins (membership_id, workshop_id, pin_hash)
	select m.id, m.workshop_id, p_pin_hash where p_pin_hash is not null;

	perform app.announce_member(m.id);
	return to_json(ended);
end $$;

create function app.shut_out_of_stations(m memberships) returns text[] language plpgsql as $$
declare
	hashes text[];
begin
	delete from pins where membership_id = m.id;

	with ended as (
		delete from sessions where user_id = m.user_id
			and station_id in (select id from stations where workshop_id = m.workshop_id)
		returning token_hash)
	select coalesce(array_agg(token_hash), '{}') into hashes from ended;
	return hashes;
end $$;

create function app.is_station_only(p_user uuid) returns boolean language plpgsql stable as $$
begin
	return exists (select from users where id = p_user and email is null);
end $$;

-- An admin's rights reach no station, so someone who signs in nowhere else could never use them.
create function app.require_own_sign_in() returns trigger language plpgsql as $$
begin
	if app.is_station_only(new.user_id) then perform app.refuse('station_only'); end if;
	return new;
end $$;

create trigger admin_has_email before update on memberships
for each row when (old.role = 'member' and new.role <> 'member')
execute function app.require_own_sign_in();

-- A worker with no email has no Settings in which to put a mistyped name right.
create function app.rename_worker(p_membership uuid, p_name text) returns jsonb
language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_membership, 'admin');
begin
	if not app.is_station_only(m.user_id) then perform app.refuse('has_own_account'); end if;

	update users set display_name = p_name where id = m.user_id;
	return app.announce_member(m.id);
end $$;

create function app.offer_account(p_membership uuid, p_token_hash text) returns void
language plpgsql security definer as $$
declare
	m memberships := app.claim_member(p_membership, 'admin');
begin
	if not app.is_station_only(m.user_id) then perform app.refuse('has_own_account'); end if;

	delete from sessions where user_id = m.user_id and purpose = 'claim';
	insert into sessions (token_hash, user_id, purpose, offered_by, expires_at)
	values (p_token_hash, m.user_id, 'claim', request.user_id(), request.now() + app.invite_lifetime());
end $$;
