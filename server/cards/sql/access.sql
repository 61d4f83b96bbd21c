create function app.card_readers(c cards) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select m.user_id from memberships m
		left join stage_access a on a.membership_id = m.id and a.stage_id = c.stage_id
		where m.workshop_id = c.workshop_id and m.active and request.sees_card(
			m.role <> 'member', array[a.stage_id], m.user_id, c.stage_id, c.holder_id));
end $$;

create function app.works_in_stage(p_workshop uuid, p_stage uuid) returns boolean
language plpgsql stable as $$
begin
	return p_workshop = any (request.admin_workshop_ids()) or p_stage = any (request.stage_ids());
end $$;

create function app.require_reader(c cards) returns uuid[] language plpgsql as $$
declare
	readers uuid[] := app.card_readers(c);
begin
	-- A session on a station is confined to one of its user's workshops.
	if (request.user_id() = any (readers)) is not true
		or c.workshop_id <> request.station_workshop_id()
	then
		perform app.refuse('card_hidden');
	end if;
	return readers;
end $$;

-- A request cannot select a card's values, and so no whole row either. It gets them from here.
create function app.visible_card(p_id uuid) returns cards language plpgsql security definer as $$
declare
	c cards;
begin
	select * into c from cards where id = p_id;
	if not found then perform app.refuse('missing'); end if;
	perform app.require_reader(c);

	c."values" := app.readable_values(c);
	return c;
end $$;

create function app.visible_values(p_id uuid) returns jsonb language sql
return (app.visible_card(p_id))."values";

create function app.readable_values(c cards) returns jsonb language plpgsql stable as $$
begin
	if c."values" = '{}' then return c."values"; end if;

	return (
		select coalesce(jsonb_object_agg(id, c."values" -> id::text), '{}') from field_defs
		where board_id = c.board_id and deleted_at is null and c."values" ? id::text
			and (not admins_only or c.workshop_id = any (request.admin_workshop_ids())));
end $$;

create function app.lock_card(p_id uuid) returns cards language plpgsql as $$
declare
	c cards;
begin
	perform app.share_workshop(workshop_id) from cards where id = p_id;
	select * into c from cards where id = p_id for no key update;
	if not found then perform app.refuse('missing'); end if;
	return c;
end $$;

create function app.require_live_board(p_board uuid) returns void language plpgsql as $$
begin
	perform from boards where id = p_board and archived;
	if found then perform app.refuse('board_archived'); end if;
end $$;

-- Gives the card's readers, if the user is one of them and the card can be written to.
create function app.require_writable(c cards) returns uuid[] language plpgsql as $$
declare
	readers uuid[] := app.require_reader(c);
begin
	perform app.require_live_board(c.board_id);
	return readers;
end $$;

create function app.require_stage(p_board uuid, p_stage uuid) returns stages language plpgsql as $$
declare
	s stages;
begin
	select * into s from stages where id = p_stage and board_id = p_board and deleted_at is null;
	if not found then perform app.refuse('unknown_stage'); end if;
	return s;
end $$;
