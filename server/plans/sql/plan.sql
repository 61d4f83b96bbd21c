-- A workshop's plan, its use, and for each kind of new thing the refusal that it would meet.
-- Someone who accepts an invite is taking a reserved place, so then other invites do not count.
create function app.plan(p_workshop uuid, count_invites boolean default true) returns jsonb
language plpgsql stable as $$
declare
	w workshops;
	plan text;
	ends_at timestamptz;
	limits jsonb;
	max_boards int;
	max_seats int;
	max_admins int;
	boards int;
	seats int;
	admins int;
	invited int;
	invited_admins int;
	board_limit jsonb;
	seat_limit jsonb;
	admin_limit jsonb;
	ended jsonb;
	over jsonb;
begin
	select * into w from workshops where id = p_workshop;
	plan := case
		when w.pro_expires_at > request.now() then 'pro'
		when w.trial_ends_at > request.now() then 'trial'
		else 'expired' end;
	ends_at := case plan
		when 'trial' then w.trial_ends_at else coalesce(w.pro_expires_at, w.trial_ends_at) end;

	limits := app.plan_limits() -> plan;
	max_boards := coalesce(
		case when plan <> 'expired' then w.max_boards end, (limits ->> 'boards')::int);
	max_seats := coalesce(
		case when plan <> 'expired' then w.max_seats end, (limits ->> 'seats')::int);
	max_admins := limits ->> 'admins';

	select count(*) into boards from public.boards where workshop_id = w.id and not archived;
	select count(*), count(*) filter (where role <> 'member') - 1 into seats, admins
	from memberships where workshop_id = w.id and active;
	select count(*), count(*) filter (where role = 'admin') into invited, invited_admins
	from invites where count_invites and workshop_id = w.id
		and accepted_at is null and expires_at > request.now();

	ended := case plan when 'expired' then '{"reason": "plan_expired"}'::jsonb else '{}' end;
	board_limit := jsonb_build_object('reason', 'limit_boards', 'limit', 'boards',
		'plan', plan, 'used', boards, 'max', max_boards) || ended;
	seat_limit := jsonb_build_object('reason', 'limit_seats', 'limit', 'seats',
		'plan', plan, 'used', seats + invited, 'max', max_seats) || ended;
	admin_limit := jsonb_build_object('reason', 'limit_admins', 'limit', 'admins',
		'plan', plan, 'used', admins + invited_admins, 'max', max_admins) || ended;
	-- An expired plan has no seats, so it is always over.
	over := case when seats > max_seats then seat_limit when boards > max_boards then board_limit end;

	return jsonb_build_object(
		'workshop_id', w.id,
		'plan', plan,
		'ends_at', app.iso(ends_at),
		'days_left', greatest(0, ceil(extract(epoch from ends_at - request.now()) / 86400))::int,
		'boards', jsonb_build_object('used', boards, 'max', max_boards),
		'seats', jsonb_build_object('used', seats, 'invited', invited, 'max', max_seats),
		'admins', jsonb_build_object('used', admins, 'invited', invited_admins, 'max', max_admins),
		'refusals', jsonb_build_object(
			'card', over,
			'board', case when boards >= max_boards then board_limit else over end,
			'seat', case when seats + invited >= max_seats then seat_limit else over end,
			'admin', case when admins + invited_admins >= max_admins then admin_limit else over end,
			-- A member who is handed the workshop takes an admin's place, as the former owner stays one.
			-- Only the trial counts those, and a workshop whose plan has ended can still change hands.
			'owner', case when plan = 'trial' and admins + invited_admins >= max_admins
				then admin_limit end));
end $$;

create function app.read_plan(p_workshop uuid) returns jsonb
language plpgsql security definer as $$
begin
	perform app.require_role(p_workshop, 'member');
	return app.plan(p_workshop);
end $$;

create function app.announce_plan(p_workshop uuid) returns void language plpgsql as $$
begin
	perform app.emit('plan.changed', array[p_workshop], app.member_ids(p_workshop),
		app.plan(p_workshop)::json);
end $$;
