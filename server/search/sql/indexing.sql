-- A change to an order's texts empties and marks its row in card_texts, and indexing.js fills it
-- again. The marks wait for the commit, so that the row is the last one that a write locks.

create function app.add_card_texts() returns trigger language plpgsql security definer as $$
begin
	insert into card_texts (card_id, workshop_id, number) select id, workshop_id, number from added;
	return null;
end $$;

create trigger index_new after insert on cards referencing new table as added
for each statement execute function app.add_card_texts();

create function app.mark_card_texts() returns trigger language plpgsql security definer as $$
begin
	update card_texts set is_stale = true, text = '', parts = '{}' where card_id = new.id;
	return null;
end $$;

create constraint trigger index_changed
after update of title, customer, customer_phone, reference, description, "values" on cards
initially deferred for each row when (
	(old.title, old.customer, old.customer_phone, old.reference, old.description, old."values") <>
	(new.title, new.customer, new.customer_phone, new.reference, new.description, new."values"))
execute function app.mark_card_texts();

create function app.mark_texts_of_parent() returns trigger language plpgsql security definer as $$
begin
	update card_texts set is_stale = true, text = '', parts = '{}'
	where card_id = coalesce(new.card_id, old.card_id);
	return null;
end $$;

create constraint trigger index_comment after insert or delete or update of body on comments
initially deferred for each row execute function app.mark_texts_of_parent();

create constraint trigger index_file after insert or delete or update of field_id on attachments
initially deferred for each row execute function app.mark_texts_of_parent();

-- All that an order can be found by, as it was written. A field's files stand for its value.
create function app.card_parts(p_card uuid) returns jsonb language plpgsql stable as $$
begin
	return (
		select jsonb_build_object(
				'number', number::text, 'reference', reference, 'title', title, 'customer', customer,
				'phone', customer_phone, 'description', description)
			|| "values"
			|| coalesce((
				select jsonb_object_agg(part, names) from (
					select coalesce(field_id::text, 'file ' || id) as part,
						string_agg(filename, ', ') as names
					from attachments a
					-- A file outlasts its field for admins only, and then nothing could mask its name.
					where card_id = p_card
						and (field_id is null or exists (select from field_defs f where f.id = a.field_id))
					group by 1) files), '{}')
			|| coalesce((
				select jsonb_object_agg('comment ' || id, body) from comments where card_id = p_card), '{}')
		from cards where id = p_card);
end $$;

create function app.workshops_to_index() returns json language plpgsql security definer as $$
begin
	perform app.require_indexer();
	return to_json(array(select distinct workshop_id from card_texts where is_stale));
end $$;

create function app.has_stale_texts(p_workshop uuid) returns boolean
language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'member');
	return (
		select number from card_texts where workshop_id = p_workshop and is_stale
		order by number desc limit 1) is not null;
end $$;

-- The rows stay locked until they are stored, so a change meanwhile marks them afterwards.
create function app.take_stale_texts(p_workshop uuid, most int) returns json
language plpgsql security definer as $$
declare
	ids uuid[];
begin
	perform app.require_indexer();
	ids := array(
		select card_id from card_texts where workshop_id = p_workshop and is_stale
		order by number desc limit most for no key update skip locked);

	return to_json(array(
		select json_build_object('id', id, 'parts', app.card_parts(id)) from unnest(ids) id));
end $$;

create function app.store_texts(texts jsonb) returns json language plpgsql security definer as $$
declare
	one record;
begin
	perform app.require_indexer();

	for one in select * from jsonb_to_recordset(texts) as given (id uuid, text text, parts jsonb) loop
		update card_texts set is_stale = false, text = one.text, parts = one.parts
		where card_id = one.id;
	end loop;
	return null;
end $$;

create function app.require_indexer() returns void language plpgsql as $$
begin
	if request.actor() <> 'operator' then perform app.require_actor('job'); end if;
end $$;
