-- The three things that the holder of a link can do.

-- A revoked, an ended and an unknown link get the same refusal.
create function app.held_link(p_hash text) returns customer_links language plpgsql as $$
declare
	link customer_links;
begin
	select l.* into link from customer_links l join cards c on c.id = l.card_id
	where l.token_hash = p_hash and not app.has_link_ended(c);
	if not found then perform app.refuse('missing'); end if;

	perform from closed_workshops where workshop_id = link.workshop_id;
	if found then perform app.refuse('being_restored'); end if;
	return link;
end $$;

create function app.read_customer_page() returns json language plpgsql security definer as $$
declare
	link customer_links := app.held_link(app.require_actor('link'));
begin
	return (select app.customer_view(c, link) from cards c where id = link.card_id);
end $$;

create function app.read_customer_file(p_id uuid) returns json
language plpgsql security definer as $$
declare
	link customer_links := app.held_link(app.require_actor('link'));
	c cards := (select cards from cards where id = link.card_id);
	asked approvals := app.latest_question(c.id);
	file attachments;
begin
	select * into file from attachments
	where id = p_id and card_id = c.id and (id = any (link.file_ids)
		or app.is_shown_question(c, asked) and id = any (app.file_ids_of(asked)));
	if not found then perform app.refuse('missing'); end if;

	return json_build_object('object_key', file.object_key, 'filename', file.filename,
		'mime', file.mime, 'size_bytes', file.size_bytes);
end $$;

create function app.answer_question(
	p_id uuid, p_outcome approval_outcome, p_name text, p_message text)
returns void language plpgsql security definer as $$
declare
	hash text := app.require_actor('link');
	c cards := app.lock_card((app.held_link(hash)).card_id);
	a approvals := app.latest_question(c.id);
	comment comments;
	readers uuid[] := app.card_readers(c);
begin
	-- Again under the lock, as a revocation may have come first.
	perform app.held_link(hash);

	if (a.id, a.outcome, a.answered_by, a.message) = (p_id, p_outcome, p_name, p_message) then
		return;
	end if;
	if a.id is distinct from p_id or a.outcome is not null or not app.is_shown_question(c, a) then
		perform app.refuse('question_closed');
	end if;

	update approvals set
		outcome = p_outcome, answered_by = p_name, message = p_message, answered_at = request.now()
	where id = a.id;

	insert into comments (id, workshop_id, card_id, body, created_at, customer)
	values (gen_random_uuid(), c.workshop_id, c.id, p_message, request.now(),
		jsonb_build_object('name', p_name, 'outcome', p_outcome))
	returning * into comment;
	perform app.announce_comment('comment.new', c, readers, comment, '{}');

	if p_outcome = 'approved' then perform app.lift_hold_of(a); end if;
	perform app.announce_customer(c.id);

	perform app.notify_about_card(c, readers,
		array(select unnest(array[a.asked_by, c.holder_id]) intersect select unnest(readers)),
		'customer', jsonb_build_object('wording', 'customer_' || p_outcome));
end $$;
