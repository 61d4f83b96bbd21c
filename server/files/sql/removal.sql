-- Gives the keys of the objects that may now leave storage.
create function app.remove_attachment(p_id uuid) returns json
language plpgsql security definer as $$
declare
	a attachments := (select attachments from attachments where id = p_id);
	c cards := app.lock_card_for_removal(p_id, a.card_id, a.uploaded_by);
begin
	select * into a from attachments where id = p_id;
	if not found then return '[]'; end if;
	perform app.require_shown_file(a);

	perform app.delete_attachment(c, a);
	-- A comment without words was only there to carry its file.
	perform app.delete_comment(c, id) from comments where id = a.comment_id and body = '';

	perform app.refresh_card(c);
	return json_build_array(a.object_key);
end $$;

create function app.delete_attachment(c cards, a attachments) returns text language plpgsql as $$
begin
	delete from attachments where id = a.id;
	-- Links outlast a restore, which may bring the file back.
	update customer_links set file_ids = array_remove(file_ids, a.id) where card_id = c.id;
	if c."values" ->> a.field_id::text = a.id::text then
		perform app.set_field_file(c, a.field_id, null);
	end if;

	perform app.record_removal(c, 'file', a.id, a.uploaded_by, a.object_key, a.field_id);
	perform app.emit('attachment.removed', array[c.workshop_id, c.id], app.file_readers(a),
		json_build_object('id', a.id, 'card_id', c.id));
	return a.object_key;
end $$;

create function app.undeleted_objects() returns json language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	return to_json(array(select distinct object_key from removals where object_key is not null));
end $$;

-- Asked once the removal has committed, so that two copies removed together both count as gone.
create function app.is_object_used(p_key text) returns json language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	return to_json(exists (select from attachments where object_key = p_key));
end $$;

create function app.forget_object(p_key text) returns void language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	update removals set object_key = null where object_key = p_key;
end $$;
