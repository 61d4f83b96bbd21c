create function app.comment_json(m comments) returns json language sql stable
return json_build_object(
	'id', m.id, 'card_id', m.card_id, 'author_id', m.author_id, 'body', m.body,
	'mentions', m.mentions, 'created_at', app.iso(m.created_at), 'edited_at', app.iso(m.edited_at),
	'customer', m.customer, 'arrival', m.arrival);

create function app.post_comment(
	p_card uuid, p_id uuid, p_body text, handles text[], written_at timestamptz)
returns json language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	m comments;
begin
	-- A retry gets its first answer, also where the card has since left the author's sight.
	-- Only the id can use an index here, or the planner might walk the card's whole thread.
	select * into m from comments
	where id = p_id and (card_id, author_id) is not distinct from (p_card, request.user_id());
	if found then
		perform app.require_role(c.workshop_id, 'member');
		return app.comment_json(m);
	end if;

	return app.add_comment(c, app.require_contributor(c), p_id, p_body, handles, written_at);
end $$;

create function app.add_comment(
	c cards, readers uuid[], p_id uuid, p_body text, handles text[], written_at timestamptz)
returns json language plpgsql as $$
declare
	m comments;
begin
	perform app.refuse_if_removed('comment', p_id);

	insert into comments (id, workshop_id, card_id, author_id, body, mentions, created_at)
	values (p_id, c.workshop_id, c.id, request.user_id(), p_body,
		app.mentioned_ids(c.workshop_id, handles), least(written_at, request.now()))
	returning * into m;

	if c.summary::json ->> 'has_comments' = 'false' then perform app.refresh_card(c); end if;
	return app.announce_comment('comment.new', c, readers, m, '{}');
end $$;

create function app.edit_comment(p_card uuid, p_id uuid, p_body text, handles text[])
returns json language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
	readers uuid[] := app.require_writable(c);
	before comments;
	m comments;
begin
	select * into before from comments where id = p_id and card_id = p_card;
	if not found then perform app.refuse('missing'); end if;
	if before.author_id is distinct from request.user_id() then
		perform app.refuse('not_yours');
	end if;

	update comments set
		body = p_body, mentions = app.mentioned_ids(c.workshop_id, handles), edited_at = request.now()
	where id = p_id returning * into m;

	return app.announce_comment('comment.changed', c, readers, m, before.mentions);
end $$;

-- A comment takes its files with it. Gives their object keys.
create function app.remove_comment(p_card uuid, p_id uuid) returns json
language plpgsql security definer as $$
declare
	m comments := (select comments from comments where id = p_id and card_id = p_card);
	c cards := app.lock_card_for_removal(p_id, m.card_id, m.author_id);
	object_keys text[];
begin
	if c.id <> p_card then perform app.refuse('missing'); end if;
	if m.customer is not null then perform app.refuse('not_yours'); end if;

	object_keys := array(
		select app.delete_attachment(c, a) from attachments a
		where card_id = c.id and comment_id = p_id);
	perform app.delete_comment(c, p_id);

	perform app.refresh_card(c);
	return to_json(object_keys);
end $$;

create function app.delete_comment(c cards, p_id uuid) returns void language plpgsql as $$
declare
	m comments;
begin
	delete from comments where id = p_id returning * into m;
	if not found then return; end if;

	if m.body <> '' then perform app.record_removal(c, 'comment', m.id, m.author_id); end if;
	perform app.withdraw_notices(c.id, jsonb_build_object('comment_id', m.id));
	perform app.emit('comment.removed', array[c.workshop_id, c.id], app.card_readers(c),
		json_build_object('id', m.id, 'card_id', c.id));
end $$;

create function app.mentioned_ids(p_workshop uuid, handles text[]) returns uuid[]
language plpgsql stable as $$
begin
	if handles = '{}' then return '{}'; end if;

	return array(
		select user_id from memberships
		where workshop_id = p_workshop and active and handle = any (handles));
end $$;

create function app.announce_comment(
	name text, c cards, readers uuid[], m comments, already_mentioned uuid[])
returns json language plpgsql as $$
declare
	result json := app.comment_json(m);
begin
	perform app.emit(name, array[c.workshop_id, c.id], readers, result);

	if m.mentions <> '{}' then
		perform app.notify_about_card(c, readers,
			array(select unnest(m.mentions) except select unnest(already_mentioned || m.author_id)),
			'mention', jsonb_build_object('wording', 'mention_by', 'comment_id', m.id,
				'name', (select display_name from users where id = m.author_id)));
	end if;

	return result;
end $$;
