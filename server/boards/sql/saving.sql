create function app.create_board(p_workshop uuid, p_id uuid, input jsonb) returns void
language plpgsql security definer as $$
declare
	b boards;
begin
	perform app.claim_workshop(p_workshop, 'admin');
	select * into b from boards where id = p_id;
	if b.workshop_id <> p_workshop then perform app.refuse('id_taken'); end if;
	if b.id is not null then return; end if;

	insert into boards (id, workshop_id, name, position)
	select p_id, p_workshop, input ->> 'name', count(*) from boards where workshop_id = p_workshop
	returning * into b;
	perform app.save_stages(b, input -> 'stages');
	perform app.save_fields(b, input -> 'fields');
	perform app.announce_board(b.id);
	perform app.announce_plan(p_workshop);
end $$;

create function app.claim_board(p_id uuid, p_version int) returns boards language plpgsql as $$
declare
	b boards;
begin
	perform app.claim_workshop((select workshop_id from boards where id = p_id), 'admin');
	select * into b from boards where id = p_id;
	if b.version <> p_version then perform app.refuse('changed_meanwhile'); end if;
	return b;
end $$;

create function app.board_to_change(p_id uuid, p_version int) returns json
language plpgsql security definer as $$
begin
	return app.board_json(app.claim_board(p_id, p_version));
end $$;

create function app.change_board(p_id uuid, input jsonb, conversions jsonb) returns void
language plpgsql security definer as $$
declare
	before boards := app.claim_board(p_id, (input ->> 'version')::int);
	stages_before uuid[] := app.stage_order(p_id);
	summary_basis jsonb := app.summary_basis(p_id);
	b boards;
begin
	update boards set
		name = coalesce(input ->> 'name', name),
		archived = coalesce((input ->> 'archived')::boolean, archived),
		version = version + 1
	where id = p_id returning * into b;

	if before.archived and b.archived and input ?| '{name,stages,fields}' then
		perform app.refuse('board_archived');
	end if;

	perform app.keep_field_copy((conversion ->> 'id')::uuid, (conversion ->> 'keptIn')::uuid)
	from jsonb_array_elements(conversions) conversion where conversion ? 'keptIn';

	if input ? 'stages' then perform app.save_stages(b, input -> 'stages'); end if;
	if input ? 'fields' then perform app.save_fields(b, input -> 'fields'); end if;

	if conversions <> '[]' or app.summary_basis(p_id) <> summary_basis then
		perform app.start_sweep(b, jsonb_strip_nulls(
			jsonb_build_object('conversions', nullif(conversions, '[]'), 'stages', stages_before)));
	end if;

	perform app.announce_board(b.id);

	if b.archived <> before.archived then
		perform app.stop_stranded_timers(b.workshop_id);
		perform app.announce_plan(b.workshop_id);
	end if;
end $$;

-- What of a board its orders' summaries are derived from.
create function app.summary_basis(p_board uuid) returns jsonb language plpgsql stable as $$
begin
	return jsonb_build_array(app.stage_order(p_board), app.fields_on_card(p_board),
		array(select id from field_defs where board_id = p_board and admins_only order by id));
end $$;
