-- A shared device, on which people sign in by name and PIN.
create table stations (
	id uuid primary key,
	workshop_id uuid not null references workshops on delete cascade,
	name text not null,
	token_hash text not null unique,
	created_at timestamptz not null default request.now()
);
create index on stations (workshop_id);

create table pins (
	membership_id uuid primary key references memberships on delete cascade,
	workshop_id uuid not null,
	pin_hash text not null,
	tries int not null default 0,
	locked_until timestamptz
);

-- A worker who signs in on stations only has no address and no credentials.
alter table users alter column email drop not null;

-- A "claim" is the link by which such a worker takes an address and a password.
alter table sessions
	add column station_id uuid references stations on delete cascade,
	add column offered_by uuid references users on delete cascade,
	drop constraint sessions_purpose_check,
	add check (purpose in ('session', 'challenge', 'reset', 'claim'));
create index on sessions (station_id) where station_id is not null;

-- The one workshop that a session on a station reaches. Null on the user's own device.
create function request.station_workshop_id() returns uuid language sql stable
return nullif(current_setting('request.station_workshop_id', true), '')::uuid;

-- On a station everyone has a member's rights, and an admin has them in every stage.

create or replace function request.workshop_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select workshop_id from memberships
		where user_id = request.user_id() and active
			and coalesce(workshop_id = request.station_workshop_id(), true));
end $$;

create or replace function request.admin_workshop_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select workshop_id from memberships
		where user_id = request.user_id() and active and role <> 'member'
			and request.station_workshop_id() is null);
end $$;

create or replace function request.stage_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	if request.station_workshop_id() is null then
		return array(
			select a.stage_id from memberships m join stage_access a on a.membership_id = m.id
			where m.user_id = request.user_id() and m.active);
	end if;

	return array(
		select s.id from memberships m join boards b using (workshop_id)
			join stages s on s.board_id = b.id
		where m.user_id = request.user_id() and m.active
			and m.workshop_id = request.station_workshop_id()
			and (m.role <> 'member'
				or (select true from stage_access where membership_id = m.id and stage_id = s.id)));
end $$;

create or replace function request.board_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select b.id from memberships m join boards b using (workshop_id)
		where m.user_id = request.user_id() and m.active
			and coalesce(m.workshop_id = request.station_workshop_id(), true) and (
			m.role <> 'member'
			or (select true from stages s join stage_access a on a.stage_id = s.id
				where s.board_id = b.id and a.membership_id = m.id limit 1)
			or (select true from cards c where c.holder_id = m.user_id and c.board_id = b.id limit 1)));
end $$;

create policy own_device on credentials as restrictive
using ((select request.station_workshop_id()) is null);

create policy own_device on users as restrictive for update
using ((select request.station_workshop_id()) is null);

create policy own_device on direct_threads as restrictive
using ((select request.station_workshop_id()) is null);

-- A session on a station can end itself, and make or prolong none.
create policy own_device on sessions as restrictive
using ((select request.station_workshop_id()) is null or station_id is not null)
with check ((select request.station_workshop_id()) is null);

create policy own_device on notices as restrictive
using (coalesce(workshop_id = (select request.station_workshop_id()) and kind <> 'dm'
	or (select request.station_workshop_id()) is null, false));

-- Neither table gives a request its hashes.
alter table stations enable row level security;
grant select (id, workshop_id, name, created_at) on stations to pg_database_owner;
create policy readers on stations for select
using (workshop_id = any ((select request.admin_workshop_ids())::uuid[]));

alter table pins enable row level security;
grant select (membership_id, workshop_id) on pins to pg_database_owner;
create policy readers on pins for select
using (coalesce(workshop_id = any ((select request.workshop_ids())::uuid[]), false));
