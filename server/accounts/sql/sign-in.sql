-- Sign-in has no user yet, so these reach past the row policies.

create function app.user_id_for(p_email text) returns uuid
language plpgsql security definer as $$
begin
	return (select id from users where email = p_email);
end $$;

-- The wrong passwords given under `p_key` in its current quarter of an hour, `one_more` included.
create function app.wrong_passwords(p_key text, one_more boolean) returns int
language plpgsql security definer as $$
begin
	if one_more then
		delete from password_attempts where key = p_key and resets_at <= request.now();
		insert into password_attempts as a values (p_key, 1, request.now() + interval '15 minutes')
		on conflict (key) do update set count = a.count + 1;
	end if;

	return coalesce(
		(select count from password_attempts where key = p_key and resets_at > request.now()), 0);
end $$;

create function app.user_json() returns json language plpgsql stable as $$
begin
	return (
		select json_build_object(
			'id', u.id, 'email', u.email, 'display_name', u.display_name, 'muted_kinds', u.muted_kinds,
			'totp_enabled', exists (select from credentials where user_id = u.id and totp_enabled),
			'push_tokens', array(select distinct token from push_tokens where user_id = u.id))
		from users u where u.id = request.user_id());
end $$;

-- Writes once a day at most, and not at all to a full disk, so that the app still opens then.
create function app.renew_session(p_token_hash text, lifetime interval) returns void
language plpgsql as $$
begin
	if current_setting('transaction_read_only')::boolean then return; end if;

	update sessions set expires_at = request.now() + lifetime
	where token_hash = p_token_hash and station_id is null
		and expires_at < request.now() + lifetime - interval '24 hours';
end $$;
