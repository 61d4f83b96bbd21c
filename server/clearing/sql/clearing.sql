-- A reading more than a day past the last one that was believed may be a wrong clock, or a server
-- that was off. It is believed once the clock has gone on from there for a day.
create function app.believe_clock() returns boolean language plpgsql security definer as $$
declare
	believed timestamptz := (select value from server_settings where name = 'clock_believed');
	doubted timestamptz := (select value from server_settings where name = 'clock_doubted');
	reading timestamptz := request.now();
begin
	perform app.require_actor('job');

	if reading - doubted not between interval '0' and interval '8 days' then doubted := null; end if;

	if reading - believed <= interval '24 hours' or reading - doubted >= interval '24 hours' then
		delete from server_settings where name = 'clock_doubted';
		insert into server_settings values ('clock_believed', app.iso(reading))
		on conflict (name) do update set value = excluded.value;
		return true;
	end if;

	insert into server_settings values ('clock_doubted', app.iso(coalesce(doubted, reading)))
	on conflict (name) do update set value = excluded.value;
	return false;
end $$;

create function app.clear_expired() returns void language plpgsql security definer as $$
begin
	perform app.require_actor('job');
	perform app.purge_deleted_fields();
	perform app.drop_ended_links();

	delete from sessions where expires_at <= request.now();
	delete from password_attempts where resets_at <= request.now();
	-- For a month, a dead invite's link still says why it does not work.
	delete from invites where expires_at <= request.now() - interval '30 days';
end $$;

-- Deletes one batch, and gives its size.
create function app.prune_read_notices() returns int language plpgsql security definer as $$
declare
	pruned int;
begin
	perform app.require_actor('job');

	delete from notices where id = any (array(
		select id from notices where read and created_at <= request.now() - interval '90 days'
		order by created_at limit 2000));
	get diagnostics pruned = row_count;
	return pruned;
end $$;
