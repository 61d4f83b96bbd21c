create function app.attachment_json(a attachments) returns json language sql stable
return json_build_object(
	'id', a.id, 'card_id', a.card_id, 'comment_id', a.comment_id, 'field_id', a.field_id,
	'filename', a.filename, 'mime', a.mime, 'size_bytes', a.size_bytes,
	'uploaded_by', a.uploaded_by, 'created_at', app.iso(a.created_at));

-- Asked before a file is received, so that a refusal does not wait for 25 MB.
create function app.upload_workshop_id(p_card uuid) returns uuid
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
begin
	perform app.require_contributor(c);
	return c.workshop_id;
end $$;

-- Gives `stored`, false where a retry found the file there already.
create function app.attach(p_card uuid, input jsonb) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_contributor(c);
	given attachments := jsonb_populate_record(null::attachments, input);
	a attachments;
begin
	select * into a from attachments
	where id = given.id and card_id = p_card and uploaded_by = request.user_id();
	if found then
		return json_build_object('stored', false, 'attachment', app.attachment_json(a));
	end if;

	perform app.refuse_if_removed('file', given.id);
	if given.field_id is not null then perform app.require_file_field(c, given.field_id); end if;

	if (input ->> 'as_comment')::boolean then
		given.comment_id := app.add_comment(c, readers, given.id, '', '{}', null) ->> 'id';
	elsif given.comment_id is not null then
		perform from comments
		where id = given.comment_id and card_id = p_card and author_id = request.user_id();
		if not found then perform app.refuse('unknown_comment'); end if;
	end if;

	a := app.add_attachment(c, readers, given);
	return json_build_object('stored', true, 'attachment', app.attachment_json(a));
end $$;

-- The copies share their originals' bytes. Their ids follow from the card's, so a retry adds none.
create function app.copy_attachments(p_card uuid, p_originals uuid[]) returns void
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	original uuid;
	copy attachments;
begin
	foreach original in array p_originals loop
		select * into copy from attachments
		where id = original and workshop_id = c.workshop_id for key share;
		if not found then perform app.refuse('missing'); end if;
		perform app.require_shown_file(copy);
		if request.user_id() <> all (app.file_readers(copy)) then perform app.refuse('missing'); end if;

		copy.id := md5(p_card::text || original);
		copy.comment_id := null;
		continue when exists (select from attachments where id = copy.id)
			or exists (select from removals where id = copy.id and what = 'file');

		if copy.field_id is not null then perform app.require_file_field(c, copy.field_id); end if;
		perform app.add_attachment(c, readers, copy);
	end loop;
end $$;

create function app.add_attachment(c cards, readers uuid[], given attachments) returns attachments
language plpgsql as $$
declare
	a attachments;
begin
	insert into attachments (
		id, workshop_id, card_id, comment_id, field_id, object_key, filename, mime, size_bytes,
		uploaded_by)
	values (
		given.id, c.workshop_id, c.id, given.comment_id, given.field_id, given.object_key,
		given.filename, given.mime, given.size_bytes, request.user_id())
	returning * into a;

	-- A file that comes late does not replace one that its sender can no longer see.
	if a.field_id is not null
		and (request.user_id() = any (readers) or not c."values" ? a.field_id::text)
	then
		perform app.set_field_file(c, a.field_id, a.id);
	else
		perform app.refresh_card(c);
	end if;

	perform app.emit('attachment.new', array[c.workshop_id, c.id], app.file_readers(a),
		app.attachment_json(a));
	return a;
end $$;
