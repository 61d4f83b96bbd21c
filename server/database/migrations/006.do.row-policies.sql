-- Each list is read once a statement, as `= any ((select list())::uuid[])`.

create function request.workshop_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(select workshop_id from memberships where user_id = request.user_id() and active);
end $$;

create function request.admin_workshop_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select workshop_id from memberships
		where user_id = request.user_id() and active and role <> 'member');
end $$;

create function request.stage_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select a.stage_id from memberships m join stage_access a on a.membership_id = m.id
		where m.user_id = request.user_id() and m.active);
end $$;

-- A board is a member's where they have one of its stages or hold one of its cards.
create function request.board_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select b.id from memberships m join boards b using (workshop_id)
		where m.user_id = request.user_id() and m.active and (
			m.role <> 'member'
			or (select true from stages s join stage_access a on a.stage_id = s.id
				where s.board_id = b.id and a.membership_id = m.id limit 1)
			or (select true from cards c where c.holder_id = m.user_id and c.board_id = b.id limit 1)));
end $$;

do $$
declare
	name text;
	mine constant text := 'workshop_id = any ((select request.workshop_ids())::uuid[])';
	managed constant text := 'workshop_id = any ((select request.admin_workshop_ids())::uuid[])';
	on_my_board constant text := '= any ((select request.board_ids())::uuid[])';
	on_visible_card constant text := '(select true from cards c where c.id = card_id)';
	me constant text := '(select request.user_id())';
	readable record;
begin
	for name in select tablename from pg_tables where schemaname = 'public' loop
		execute format('alter table %I enable row level security', name);
	end loop;

	for readable in values
		('workshops', 'id = any ((select request.workshop_ids())::uuid[])'),
		('users', format('id = %s or (select true from memberships m where m.user_id = users.id limit 1)', me)),
		('memberships', mine),
		('stage_access', mine),
		('stage_assignees', mine),
		('purchases', managed),
		('invites', managed),
		('backups', managed),
		('boards', 'id ' || on_my_board),
		('stages', 'board_id ' || on_my_board),
		('field_defs', 'board_id ' || on_my_board),
		('cards', format(
			'%s and (%s or stage_id = any ((select request.stage_ids())::uuid[]) or holder_id = %s)',
			mine, managed, me)),
		('card_texts', on_visible_card),
		('stage_deadlines', on_visible_card),
		('stage_moves', on_visible_card),
		('comments', on_visible_card),
		('attachments', on_visible_card),
		('time_logs', format('%s and (user_id = %s or %s)', mine, me, on_visible_card)),
		('direct_threads', format('%s and %s in (member_a, member_b)', mine, me)),
		('direct_messages', '(select true from direct_threads t where t.id = thread_id)'),
		('notices', format('%s and user_id = %s', mine, me))
	loop
		-- coalesce keeps a policy a filter. As an index condition, "my workshop" looks narrow to the
		-- planner, which would then read a workshop's every order to find one board's open ones.
		execute format('create policy readers on %I for select using (coalesce(%s, false))',
			readable.column1, readable.column2);
		execute format('grant select on %I to pg_database_owner', readable.column1);
	end loop;
end $$;

-- A request writes directly only to what is its user's own. All else changes through the
-- security-definer routines, each of which checks access itself.
create policy own on credentials using (user_id = (select request.user_id()));
create policy own on sessions using (user_id = (select request.user_id()));
create policy own on push_tokens using (user_id = (select request.user_id()));
grant select, insert, update on credentials to pg_database_owner;
grant select, insert, update, delete on sessions, push_tokens to pg_database_owner;

create policy sign_up on users for insert with check (id = (select request.user_id()));
create policy own on users for update using (id = (select request.user_id()));
grant insert, update (display_name, muted_kinds) on users to pg_database_owner;

create policy own on notices for update using (user_id = (select request.user_id()));
grant update (read) on notices to pg_database_owner;
