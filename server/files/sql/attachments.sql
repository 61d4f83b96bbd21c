create function app.attachment_json(a attachments) returns json language sql stable
return json_build_object(
	'id', a.id, 'card_id', a.card_id, 'comment_id', a.comment_id, 'filename', a.filename, 'mime', a.mime,
	'size_bytes', a.size_bytes, 'uploaded_by', a.uploaded_by, 'created_at', app.iso(a.created_at));

-- Gives `stored`, false where a retry found the file there already.
create function app.attach(p_card uuid, input jsonb) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	given attachments := jsonb_populate_record(null::attachments, input);
	field uuid := input ->> 'field_id';
	a attachments;
begin
	select * into a from attachments where id = given.id and card_id = p_card and uploaded_by = request.user_id();
	if found then return json_build_object('stored', false, 'attachment', app.attachment_json(a)); end if;

	if given.comment_id is not null and not exists (
		select from comments where id = given.comment_id and card_id = p_card and author_id = request.user_id()
	) then perform app.refuse('unknown_comment'); end if;

	insert into attachments (id, workshop_id, card_id, comment_id, object_key, filename, mime, size_bytes, uploaded_by)
	values (given.id, c.workshop_id, p_card, given.comment_id, given.object_key, given.filename,
		given.mime, given.size_bytes, request.user_id())
	returning * into a;

	if field is not null then
		perform from field_defs where id = field and board_id = c.board_id and type = 'file' and deleted_at is null;
		if not found then perform app.refuse('unknown_field'); end if;
		update cards set "values" = "values" || jsonb_build_object(field, a.id),
			version = version + 1, updated_at = request.now()
		where id = p_card returning * into c;
		perform app.announce_card('card.changed', c, readers);
	end if;
	perform app.emit('attachment.new', array[c.workshop_id, c.id], readers, app.attachment_json(a));
	return json_build_object('stored', true, 'attachment', app.attachment_json(a));
end $$;
