-- A field that is left out is deleted. Listing a deleted one again restores it with its values.
create function app.save_fields(b boards, wanted jsonb) returns void language plpgsql as $$
declare
	kept uuid[] := '{}';
	field jsonb;
	given field_defs;
	saved_id uuid;
begin
	for field in select * from jsonb_array_elements(wanted) loop
		given := jsonb_populate_record(null::field_defs, field);

		if given.id is not null then
			update field_defs set
				label = given.label, type = given.type, position = cardinality(kept),
				options = coalesce(given.options, options),
				required = coalesce(given.required, required),
				on_card = coalesce(given.on_card, on_card),
				admins_only = coalesce(given.admins_only, admins_only),
				deleted_at = null, replaced_by = null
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

	update field_defs copy set admins_only = successor.admins_only from field_defs successor
	where copy.board_id = b.id and successor.id = copy.replaced_by;
end $$;

-- A card's summary goes to everyone who sees the card, so it never holds a field for admins only.
create function app.fields_on_card(p_board uuid) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select id from field_defs
		where board_id = p_board and deleted_at is null and on_card and not admins_only
		order by position);
end $$;

-- The deleted copy of a field that is about to change type, under whose id its old values stay.
create function app.keep_field_copy(p_field uuid, p_copy uuid) returns void language plpgsql as $$
begin
	insert into field_defs (
		id, workshop_id, board_id, label, type, options, admins_only, position, deleted_at, replaced_by)
	select
		p_copy, workshop_id, board_id, label, type, options, admins_only, position, request.now(), id
	from field_defs where id = p_field;
end $$;

create function app.values_to_convert(p_board uuid, conversions jsonb, p_after int, p_up_to int)
returns json language plpgsql security definer as $$
declare
	workshop uuid := app.require_role((select workshop_id from boards where id = p_board), 'admin');
begin
	return to_json(array(
		select json_build_object('number', number, 'values', app.values_for(conversions, "values"))
		from cards
		where workshop_id = workshop and number > p_after and number <= p_up_to
			and (board_id = p_board) is true
		order by number));
end $$;

-- Those of an order's values that the conversions read.
create function app.values_for(conversions jsonb, "values" jsonb) returns jsonb
language sql immutable as $$
	select coalesce(jsonb_strip_nulls(jsonb_object_agg(field, "values" -> field)), '{}')
	from jsonb_array_elements(conversions) conversion,
		unnest(array[conversion ->> 'id', conversion ->> 'restoredFrom']) field
	where field is not null
$$;

-- Starts the sweeps that remove long-deleted fields and their values.
create function app.purge_deleted_fields() returns void language plpgsql as $$
declare
	expired record;
begin
	for expired in
		select workshop_id, board_id, jsonb_agg(id) as ids from field_defs
		where deleted_at <= request.now() - app.deleted_field_lifetime()
		group by workshop_id, board_id order by workshop_id
	loop
		perform app.lock_workshop(expired.workshop_id);
		perform app.start_sweep(b, jsonb_build_object('purged', expired.ids))
		from boards b where id = expired.board_id and sweep is null;
	end loop;
end $$;
