-- Locks the card of something that is to be changed or removed, by its author or an admin.
create function app.lock_card_for_author(p_card uuid, p_author uuid) returns cards
language plpgsql as $$
declare
	c cards := app.lock_card(p_card);
begin
	perform app.require_role(c.workshop_id, 'member');
	if p_author <> request.user_id() and c.workshop_id <> all (request.admin_workshop_ids()) then
		perform app.refuse('not_yours');
	end if;

	perform app.require_live_board(c.board_id);
	return c;
end $$;

-- The same for a removal, where a second try finds only the trace of the first.
create function app.lock_card_for_removal(p_id uuid, p_card uuid, p_author uuid)
returns cards language plpgsql as $$
begin
	if p_card is null then
		select card_id, author_id into p_card, p_author from removals where id = p_id;
	end if;

	return app.lock_card_for_author(p_card, p_author);
end $$;

-- History keeps the removal of a file for admins from members, by its `p_field`.
create function app.record_removal(
	c cards, p_what text, p_id uuid, p_author uuid,
	p_object_key text default null, p_field uuid default null)
returns void language plpgsql as $$
begin
	insert into removals (id, what, workshop_id, card_id, author_id, object_key)
	values (p_id, p_what, c.workshop_id, c.id, p_author, p_object_key);

	perform app.record_event(c, 'removal',
		jsonb_strip_nulls(jsonb_build_object('what', p_what, 'field_id', p_field)));
end $$;

create function app.refuse_if_removed(p_what text, p_id uuid) returns void language plpgsql as $$
begin
	perform from removals where id = p_id and what = p_what;
	if found then perform app.refuse('removed_since'); end if;
end $$;
