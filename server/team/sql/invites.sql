create function app.invite_json(i invites) returns json language plpgsql stable as $$
begin
	return json_build_object('id', i.id, 'email', i.email, 'role', i.role, 'stage_ids', i.stage_ids,
		'expires_at', app.iso(i.expires_at));
end $$;

create function app.invite(
	p_workshop uuid, p_email text, p_role member_role, p_stage_ids uuid[], p_token_hash text)
returns json language plpgsql security definer as $$
declare
	i invites;
begin
	perform app.claim_workshop(p_workshop, 'admin');
	perform app.require_stages(p_workshop, p_stage_ids);
	if (select id from users where email = p_email) = any (app.member_ids(p_workshop)) then
		perform app.refuse('already_member', '{"field": "email"}');
	end if;

	delete from invites where workshop_id = p_workshop and email = p_email and accepted_at is null;
	insert into invites (workshop_id, email, role, stage_ids, token_hash, invited_by, expires_at)
	values (p_workshop, p_email, p_role, p_stage_ids, p_token_hash, request.user_id(),
		request.now() + app.invite_lifetime())
	returning * into i;

	perform app.announce_plan(p_workshop);
	return app.invite_json(i);
end $$;

create function app.revoke_invite(p_workshop uuid, p_id uuid) returns void
language plpgsql security definer as $$
begin
	perform app.claim_workshop(p_workshop, 'admin');
	delete from invites where id = p_id and workshop_id = p_workshop and accepted_at is null;
	perform app.announce_plan(p_workshop);
end $$;

-- For an admin who is about to stop being one. An invite with no known sender may be theirs too.
create function app.withdraw_invites_of(m memberships) returns void language plpgsql as $$
begin
	delete from invites
	where m.role = 'admin' and workshop_id = m.workshop_id and accepted_at is null
		and coalesce(invited_by = m.user_id, true);

	-- So are their links by which a worker takes an account.
	delete from sessions s using memberships worker
	where worker.workshop_id = m.workshop_id and s.user_id = worker.user_id and offered_by = m.user_id;
end $$;

create function app.usable_invite(p_token_hash text) returns invites language plpgsql as $$
declare
	i invites;
begin
	select * into i from invites where token_hash = p_token_hash;
	if not found then perform app.refuse('invite_unknown'); end if;
	if i.accepted_at is not null then perform app.refuse('invite_used'); end if;
	if i.expires_at <= request.now() then perform app.refuse('invite_expired'); end if;
	return i;
end $$;

create function app.preview_invite(p_token_hash text) returns json
language plpgsql security definer as $$
declare
	i invites := app.usable_invite(p_token_hash);
begin
	return json_build_object('email', i.email, 'role', i.role,
		'workshop_name', (select name from workshops where id = i.workshop_id));
end $$;

create function app.accept_invite(p_token_hash text, p_handle text) returns jsonb
language plpgsql security definer as $$
declare
	i invites;
	m memberships;
begin
	perform app.require_own_device();
	perform app.lock_workshop((app.usable_invite(p_token_hash)).workshop_id);
	i := app.usable_invite(p_token_hash);
	if i.email is distinct from (select email from users where id = request.user_id()) then
		perform app.refuse('invite_wrong_address', jsonb_build_object('email', i.email));
	end if;
	if request.user_id() = any (app.member_ids(i.workshop_id)) then
		perform app.refuse('already_member');
	end if;

	update invites set accepted_at = request.now() where id = i.id;

	update memberships set active = true, role = i.role
	where workshop_id = i.workshop_id and user_id = request.user_id() and not active
	returning * into m;
	if found then
		perform app.release_finished_cards(m.workshop_id, m.user_id);
	else
		insert into memberships (workshop_id, user_id, role, handle)
		values (i.workshop_id, request.user_id(), i.role, app.free_handle(i.workshop_id, p_handle))
		returning * into m;
	end if;
	perform app.set_stage_access(m, i.stage_ids);

	perform app.announce_access(m.workshop_id, array[m.user_id]);
	perform app.announce_plan(m.workshop_id);
	return app.announce_member(m.id);
end $$;
