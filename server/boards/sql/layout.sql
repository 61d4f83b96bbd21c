create function app.field_json(f field_defs) returns json language sql stable
return json_build_object(
	'id', f.id, 'label', f.label, 'type', f.type, 'options', f.options, 'required', f.required,
	'on_card', f.on_card, 'admins_only', f.admins_only);

-- A board without its cards, as one row. As a set it is inlined, so that a list of boards costs one
-- reading of each policy's lists. It is the user's own view, unless `for_admins` says whose.
create function app.board_layout(b boards, for_admins boolean default null) returns setof json
language sql stable as $$
	select json_build_object(
		'id', b.id, 'workshop_id', b.workshop_id, 'name', b.name, 'version', b.version,
		'archived', b.archived, 'position', b.position,
		'stages', stages.live, 'deleted_stages', coalesce(stages.deleted, '[]'),
		'fields', coalesce(fields.live, '[]'), 'deleted_fields', coalesce(fields.deleted, '[]'))
	from (
		select
			json_agg(json_build_object('id', id, 'name', name, 'usual_hours', usual_hours,
				'assignee_ids', array(select user_id from stage_assignees where stage_id = s.id))
				order by position) filter (where deleted_at is null) as live,
			json_agg(json_build_object('id', id, 'name', name))
				filter (where deleted_at is not null) as deleted
		from stages s where board_id = b.id
	) stages, (
		select
			json_agg(app.field_json(f) order by position) filter (where deleted_at is null) as live,
			json_agg(app.field_json(f)::jsonb || jsonb_build_object('replaced_by', replaced_by)
				order by deleted_at)
				filter (where deleted_at > request.now() - app.deleted_field_lifetime()) as deleted
		from field_defs f
		where board_id = b.id and (not admins_only
			or coalesce(for_admins, b.workshop_id = any (request.admin_workshop_ids())))
	) fields
$$;

-- A statement under the row policies is planned again whenever its role has changed, which takes
-- longer than running it. So a definer that is called often reads app.board_layout itself.
create function app.board_json(b boards) returns json language plpgsql stable as $$
begin
	return (select layout from app.board_layout(b) layout);
end $$;

-- Adds members to a JSON object as text, which spares the parsing of a large board.
create function app.with_members(object json, members text) returns text language sql immutable
return left(object::text, -1) || ',' || members || '}';

-- The open cards that the user can see on a board, as JSON items joined by commas.
create function app.open_card_summaries(p_board uuid) returns text language plpgsql stable as $$
begin
	return (select string_agg(summary, ',') from cards where board_id = p_board and status = 'open');
end $$;

create function app.visible_board(p_id uuid) returns boards language plpgsql as $$
declare
	b boards;
begin
	select * into b from boards where id = p_id;
	if not found then perform app.refuse_unseen('board', p_id); end if;
	return b;
end $$;

create function app.read_board(p_id uuid) returns text language plpgsql as $$
begin
	return app.with_members(app.board_json(app.visible_board(p_id)),
		concat('"cards":[', app.open_card_summaries(p_id), ']'));
end $$;

create function app.announce_board(p_id uuid) returns void language plpgsql as $$
declare
	b boards;
begin
	select * into b from boards where id = p_id;

	perform app.emit('board.changed', array[b.workshop_id], user_ids,
		(select layout from app.board_layout(b, are_admins) layout))
	from (
		select m.role <> 'member' as are_admins, array_agg(m.user_id) as user_ids from memberships m
		where m.workshop_id = b.workshop_id and m.active and (
			m.role <> 'member'
			or (select true from stages s join stage_access a on a.stage_id = s.id
				where s.board_id = b.id and a.membership_id = m.id limit 1)
			or (select true from cards c where c.holder_id = m.user_id and c.board_id = b.id limit 1))
		group by 1
	) readers;
end $$;
