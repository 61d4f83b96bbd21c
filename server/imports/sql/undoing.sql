create function app.begin_undo(p_id uuid) returns void language plpgsql security definer as $$
declare
	i imports;
begin
	select * into i from imports where id = p_id;
	if not found then perform app.refuse('missing'); end if;

	perform app.claim_workshop(i.workshop_id, 'admin');
	perform app.require_live_board(i.board_id);
	update imports set state = 'undoing' where id = p_id and state <> 'undone';
end $$;

create function app.silent_imports(silence interval) returns json
language plpgsql security definer as $$
begin
	perform app.require_actor('job');

	return to_json(array(
		select id from imports where state in ('running', 'undoing') and active_at <= now() - silence));
end $$;

-- Gives null while there is more to do, and then how many orders were removed in all.
create function app.undo_slice(p_id uuid, most int) returns int
language plpgsql security definer as $$
declare
	i imports;
	gone uuid[];
begin
	perform app.require_actor('job');
	-- Alone in the workshop, so that no order is touched between the check and its removal.
	perform app.lock_workshop(workshop_id) from imports where id = p_id;

	select * into i from imports where id = p_id;
	if not found or i.state = 'undone' then return coalesce(i.removed, 0); end if;

	with deleted as (
		delete from cards c where id = any (i.card_ids[:most]) and app.is_untouched(c, p_id)
		returning id)
	select coalesce(array_agg(id), '{}') into gone from deleted;
	perform app.withdraw_import_notices(i, gone);

	update imports set
		card_ids = card_ids[most + 1:], removed = removed + cardinality(gone), active_at = now(),
		state = case when cardinality(card_ids) > most then 'undoing' else 'undone' end
	where id = p_id returning * into i;
	if i.state = 'undoing' then return null; end if;

	perform app.drop_unused_fields(i);
	perform app.announce_import(i);
	return i.removed;
end $$;

create function app.is_untouched(c cards, p_import uuid) returns boolean
language plpgsql stable as $$
begin
	return c.version = 1
		and not exists (
			select from card_events where card_id = c.id and batch_id is distinct from p_import)
		and not exists (select from stage_moves where card_id = c.id and kind <> 'create')
		and not exists (select from customer_links where card_id = c.id)
		and not exists (select from approvals where card_id = c.id)
		and not exists (select from comments where card_id = c.id)
		and not exists (select from attachments where card_id = c.id)
		and not exists (select from time_logs where card_id = c.id);
end $$;

-- Those about the orders that are `gone`, and the import's own.
create function app.withdraw_import_notices(i imports, gone uuid[]) returns void
language plpgsql as $$
begin
	delete from notices
	where user_id = any (app.member_ids(i.workshop_id)) and arrival > i.arrival
		and workshop_id = i.workshop_id
		and (card_id = any (gone) or arrival < i.last_arrival and details ->> 'wording' like 'many%');
end $$;

-- They stay restorable, like any deleted field.
create function app.drop_unused_fields(i imports) returns void language plpgsql as $$
begin
	update field_defs f set deleted_at = request.now()
	where id = any (i.field_ids) and deleted_at is null and i.removed = i.created
		and not exists (
			select from cards where board_id = i.board_id and status = 'open' and "values" ? f.id::text);
	if not found then return; end if;

	update boards set version = version + 1 where id = i.board_id;
	perform app.announce_board(i.board_id);
end $$;
