-- Triggers hold the limits, so that every path to a new board, card, seat or admin meets them.

create function app.require_room(p_workshop uuid, thing text, count_invites boolean default true)
returns void language plpgsql as $$
declare
	refusal jsonb;
begin
	-- The operator restores a workshop as it was.
	if request.actor() = 'operator' then return; end if;
	if thing <> 'card' then perform app.lock_workshop(p_workshop); end if;
	refusal := app.plan(p_workshop, count_invites) -> 'refusals' -> thing;
	if refusal <> 'null' then perform app.refuse(refusal ->> 'reason', refusal); end if;
end $$;

create function app.hold_limit() returns trigger language plpgsql as $$
begin
	perform app.require_room(new.workshop_id, tg_argv[0], tg_argv[1] is distinct from 'reserved');
	return new;
end $$;

-- Cards count towards no limit, so one check serves all that a statement adds.
create function app.hold_card_limit() returns trigger language plpgsql as $$
begin
	perform app.require_room(workshop_id, 'card') from (select distinct workshop_id from added) shops;
	return null;
end $$;

create trigger limit_new after insert on cards referencing new table as added
for each statement execute function app.hold_card_limit();

create trigger limit_new before insert on boards
for each row execute function app.hold_limit('board');

create trigger limit_unarchived before update on boards
for each row when (old.archived and not new.archived) execute function app.hold_limit('board');

-- Triggers fire in the order of their names, so a missing seat is reported before a missing admin.
create trigger limit_1_seat before insert on invites
for each row execute function app.hold_limit('seat');

create trigger limit_2_admin before insert on invites
for each row when (new.role = 'admin') execute function app.hold_limit('admin');

create trigger limit_1_joined before insert on memberships
for each row when (new.active and new.role <> 'owner')
execute function app.hold_limit('seat', 'reserved');

create trigger limit_1_activated before update on memberships
for each row when (new.active and not old.active)
execute function app.hold_limit('seat', 'reserved');

create trigger limit_2_joined_admin before insert on memberships
for each row when (new.active and new.role = 'admin')
execute function app.hold_limit('admin', 'reserved');

create trigger limit_2_activated_admin before update on memberships
for each row when (new.active and not old.active and new.role = 'admin')
execute function app.hold_limit('admin', 'reserved');

create trigger limit_promoted before update on memberships
for each row when (old.active and old.role = 'member' and new.role = 'admin')
execute function app.hold_limit('admin');

create trigger limit_handed_over before update on memberships
for each row when (old.role = 'member' and new.role = 'owner')
execute function app.hold_limit('owner');
