-- An address in `p_users` that another account has, where the backup's own is not on this server.
create function app.address_of_namesake(p_users json) returns text language plpgsql stable as $$
begin
	return (
		select email from json_populate_recordset(null::users, p_users) archived
		where exists (select from users where email = archived.email)
			and not exists (select from users where id = archived.id)
		limit 1);
end $$;

create function app.sign_in_fingerprint(p_user uuid) returns text language plpgsql stable as $$
begin
	return (
		select md5(
			concat_ws(' ', u.email, c.password_hash, c.totp_secret, c.totp_enabled, c.recovery_hashes))
		from users u left join credentials c on c.user_id = u.id where u.id = p_user);
end $$;

-- Someone in two workshops is in two backups, and the newer decides how they sign in. What they
-- have set on this server is newer than either. Gives those who get the backup's sign-in.
create function app.drop_older_sign_ins(p_users json, p_taken_at timestamptz) returns uuid[]
language plpgsql as $$
declare
	archived users;
	copied uuid[] := '{}';
begin
	for archived in select * from json_populate_recordset(null::users, p_users) loop
		perform from restored_copies
		where id = archived.id and as_of < p_taken_at and fingerprint = app.sign_in_fingerprint(id);

		if found then
			delete from credentials where user_id = archived.id;
			update users set email = archived.email
			where id = archived.id and not exists (select from users where email = archived.email);
			copied := copied || archived.id;
		elsif not exists (select from users where id = archived.id) then
			copied := copied || archived.id;
		end if;
	end loop;
	return copied;
end $$;

create function app.note_copied_sign_ins(user_ids uuid[], p_taken_at timestamptz) returns void
language plpgsql as $$
begin
	-- Sessions that were opened with the older password end with it.
	delete from sessions where user_id in (
		select id from restored_copies
		where id = any (user_ids) and fingerprint <> app.sign_in_fingerprint(id));
	perform app.note_copy(id, p_taken_at, app.sign_in_fingerprint(id)) from unnest(user_ids) id;
end $$;

create function app.note_copy(p_id uuid, p_as_of timestamptz, p_fingerprint text) returns void
language plpgsql as $$
begin
	insert into restored_copies values (p_id, p_as_of, p_fingerprint)
	on conflict (id) do update set as_of = p_as_of, fingerprint = p_fingerprint;
end $$;

-- What only ever rises stays as high as it has been. `present` is the workshop's row, if known.
create function app.keep_counters(p_workshop uuid, present jsonb, last_arrival bigint) returns void
language plpgsql as $$
begin
	update workshops set
		last_card_number = greatest(last_card_number, (present ->> 'last_card_number')::int),
		pro_expires_at = greatest(pro_expires_at, (present ->> 'pro_expires_at')::timestamptz)
	where id = p_workshop;

	if last_arrival > (select last_value from arrival_order) then
		perform setval('arrival_order', greatest(nextval('arrival_order'), last_arrival));
	end if;
end $$;

-- The backup may show as waiting a question that has been answered or withdrawn since.
create function app.withdraw_settled_questions(settled uuid[]) returns void language plpgsql as $$
declare
	card uuid;
begin
	for card in
		update approvals set withdrawn = true
		where id = any (settled) and outcome is null and not withdrawn returning card_id
	loop
		perform app.announce_customer(card);
	end loop;
end $$;
