-- A day after the last try, or in the night before that. One dated ahead had a wrong clock.
create function app.backup_is_due(p_workshop uuid, is_night boolean) returns boolean
language plpgsql stable as $$
begin
	return exists (select from workshops where id = p_workshop) and not exists (
		select from backups
		where workshop_id = p_workshop and kind <> 'before_restore'
			and taken_at <= request.now() + interval '1 hour'
			and taken_at > request.now() - interval '1 hour' * case when is_night then 12 else 24 end);
end $$;

create function app.next_backup_kind(p_workshop uuid) returns backup_kind
language plpgsql stable as $$
begin
	perform from backups
	where workshop_id = p_workshop and kind = 'weekly' and status = 'ok'
		and taken_at between request.now() - interval '156 hours' and request.now() + interval '1 hour';
	return case when found then 'nightly' else 'weekly' end;
end $$;

-- `kept` says how many stay of each kind. Those that failed or lack files are counted apart, so
-- that they never push a good one out.
create function app.surplus_backups(p_workshop uuid, kept jsonb) returns json
language plpgsql stable as $$
declare
	previous timestamptz := (
		select taken_at from backups where workshop_id = p_workshop
		order by arrival desc offset 1 limit 1);
begin
	-- After so long a gap the clock may be wrong, so the next backup does the dropping.
	if previous < request.now() - interval '30 days' then return '[]'; end if;

	return to_json(array(
		select b from (
			select b, sort, row_number() over (
				partition by sort
				order by taken_at > request.now() + interval '1 hour', arrival desc) as place
			from backups b, lateral (select case
				when object_key is null then 'failed'
				when missing_files > 0 then 'lacking_files'
				else kind::text end) as sorted (sort)
			where workshop_id = p_workshop) ranked
		where place > (kept ->> sort)::int));
end $$;

-- `layout` changes with whatever would make orders that were read earlier wrong.
create function app.describe_for_backup(p_workshop uuid) returns json
language plpgsql stable as $$
declare
	w workshops;
	board_ids uuid[] := array(select id from boards where workshop_id = p_workshop);
begin
	select * into w from workshops where id = p_workshop;
	if not found then perform app.refuse('missing'); end if;
	perform from closed_workshops where workshop_id = p_workshop and way_out <> 'open';
	if found then perform app.refuse('being_restored'); end if;

	return json_build_object(
		'last_card_number', w.last_card_number,
		'layout', md5(concat(
			array(select id from stages
				where board_id = any (board_ids) and deleted_at is not null order by id),
			array(select (id, sweep) from boards
				where id = any (board_ids) and sweep is not null order by id),
			array(select (id, type, options) from field_defs
				where board_id = any (board_ids) order by id),
			array(select id from memberships where workshop_id = w.id and not active order by id))),
		'description', json_build_object(
			'workshop', json_build_object('id', w.id, 'name', w.name),
			'schema_version', (select max(version) from schema_version),
			'last_arrival', (select last_value from arrival_order)));
end $$;

create function app.backup_json(b backups) returns json language sql stable
return json_build_object('id', b.id, 'taken_at', app.iso(b.taken_at), 'status', b.status,
	'kind', b.kind, 'missing_files', b.missing_files);
