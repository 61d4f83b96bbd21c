-- A field that is left out is deleted. Listing a deleted one again restores it with its values.
create function app.save_fields(b boards, wanted jsonb) returns void language plpgsql as $$
declare
	were_on_card uuid[] := app.fields_on_card(b.id);
	kept uuid[] := '{}';
	field jsonb;
	given field_defs;
	saved_id uuid;
begin
	for field in select * from jsonb_array_elements(wanted) loop
		given := jsonb_populate_record(null::field_defs, field);
		if given.id is not null then
			update field_defs set
				label = given.label, type = given.type, position = cardinality(kept), deleted_at = null,
				options = coalesce(given.options, options), required = coalesce(given.required, required),
				on_card = coalesce(given.on_card, on_card),
				admins_only = coalesce(given.admins_only, admins_only)
			where id = given.id and board_id = b.id
				and (deleted_at is null or deleted_at > request.now() - app.deleted_field_lifetime())
			returning id into saved_id;
			if not found then perform app.refuse('unknown_field'); end if;
		else
			insert into field_defs (
				workshop_id, board_id, label, type, options, required, on_card, admins_only, position)
			values (b.workshop_id, b.id, given.label, given.type, coalesce(given.options, '{}'),
				coalesce(given.required, false), coalesce(given.on_card, false),
				coalesce(given.admins_only, false), cardinality(kept))
			returning id into saved_id;
		end if;
		kept := kept || saved_id;
	end loop;
	update field_defs set deleted_at = request.now()
	where board_id = b.id and deleted_at is null and id <> all (kept);

	if app.fields_on_card(b.id) <> were_on_card then
		update cards set version = version where board_id = b.id and status = 'open';
	end if;
end $$;

-- A card's summary goes to everyone who sees the card, so it never holds a field for admins only.
create function app.fields_on_card(p_board uuid) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select id from field_defs
		where board_id = p_board and deleted_at is null and on_card and not admins_only
		order by position);
end $$;

-- The fields whose type a save would change, each with its distinct values and their counts.
create function app.retyped_fields(p_board uuid, input jsonb) returns json
language plpgsql security definer as $$
begin
	perform app.claim_board(p_board, (input ->> 'version')::int);
	return (
		select coalesce(json_agg(json_build_object(
			'id', f.id, 'type', f.type, 'options', f.options,
			'values', array(
				select json_build_object('value', value, 'text', text, 'count', count(*))
				from (select "values" -> f.id::text as value, "values" ->> f.id::text as text
					from cards where workshop_id = f.workshop_id and board_id = p_board) held
				where value is not null group by value, text))), '[]')
		from jsonb_array_elements(input -> 'fields') wanted
		join field_defs f on f.id = (wanted ->> 'id')::uuid
		where f.board_id = p_board and f.type::text <> wanted ->> 'type');
end $$;

-- `conversions` is {field id: {old value as text: new value or null}}.
create function app.convert_values(b boards, conversions jsonb) returns void language plpgsql as $$
declare
	field text;
	replacements jsonb;
begin
	for field, replacements in select * from jsonb_each(conversions) loop
		update cards set
			"values" = jsonb_strip_nulls("values" || jsonb_build_object(field, replacements -> ("values" ->> field))),
			version = version + 1
		where workshop_id = b.workshop_id and board_id = b.id and "values" ? field;
	end loop;
end $$;

create function app.purge_deleted_fields() returns void language plpgsql as $$
declare
	f field_defs;
begin
	for f in
		delete from field_defs where deleted_at <= request.now() - app.deleted_field_lifetime() returning *
	loop
		perform app.lock_workshop(f.workshop_id);
		update cards set "values" = "values" - f.id::text
		where workshop_id = f.workshop_id and board_id = f.board_id and "values" ? f.id::text;
	end loop;
end $$;
