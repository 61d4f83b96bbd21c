create function app.iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Ends the transaction with one of the reasons in rules/reasons/.
create function app.refuse(reason text, details jsonb default '{}') returns json
language plpgsql as $$
begin
	raise exception using errcode = 'WT001', message = reason, detail = details::text;
end $$;

-- For a row that the policies did not show: tells a hidden one from one that does not exist.
create function app.refuse_unseen(kind text, row_id uuid) returns json
language plpgsql security definer as $$
begin
	return app.refuse(case when case kind
		when 'card' then exists (select from cards where id = row_id)
		when 'board' then exists (select from boards where id = row_id)
		when 'workshop' then exists (select from workshops where id = row_id)
		when 'thread' then exists (select from direct_threads where id = row_id)
	end then kind || '_hidden' else 'missing' end);
end $$;

-- Opens each routine that is for a job, link, station or display. Gives the hash of its token.
create function app.require_actor(wanted text) returns text language plpgsql as $$
begin
	if request.actor() <> wanted then perform app.refuse('missing'); end if;
	return current_setting('request.token_hash', true);
end $$;

-- For a session on a station, it also confines the transaction to that station's workshop.
create function app.session_user_id(p_token_hash text, p_purpose text) returns uuid
language plpgsql security definer as $$
declare
	found_id uuid;
	station uuid;
begin
	select user_id, station_id into found_id, station from sessions
	where token_hash = p_token_hash and purpose = p_purpose and expires_at > request.now();
	if not found then
		perform app.refuse(case p_purpose
			when 'challenge' then 'challenge_expired'
			when 'session' then 'signed_out'
			else 'reset_link_expired' end);
	end if;

	if station is not null then
		perform set_config('request.station_workshop_id',
			(select workshop_id::text from stations where id = station), true);
	end if;
	perform app.require_open_workshops(found_id);
	return found_id;
end $$;

-- Queues a live event, which the server sends once the transaction has committed. It reaches those
-- of `readers` who joined one of `scopes` (a workshop or card id), or all of them with no scopes.
create function app.emit(name text, scopes uuid[], readers uuid[], payload json) returns void
language plpgsql as $$
begin
	if cardinality(readers) > 0 then
		perform set_config('request.events', concat(current_setting('request.events', true), ',',
			json_build_array(name, scopes, readers, payload)), true);
	end if;
end $$;

-- Work on cards shares a workshop's lock. Changes to its boards, team or plan take it alone, so
-- that no limit or access check is overtaken by a parallel request.
create function app.share_workshop(id uuid) returns void language sql
return pg_advisory_xact_lock_shared(uuid_hash_extended(id, 0));

create function app.lock_workshop(id uuid) returns void language sql
return pg_advisory_xact_lock(uuid_hash_extended(id, 0));
