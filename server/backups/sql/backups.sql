-- The next rows of a cursor over one text column, a line each, or '' at its end.
create function app.fetch_lines(source refcursor, most int) returns text language plpgsql as $$
declare
	lines text[] := '{}';
	line text;
begin
	for n in 1..most loop
		fetch source into line;
		exit when not found;
		lines[n] := line || E'\n';
	end loop;
	return array_to_string(lines, '');
end $$;

-- A week after the last good backup, or in the night before that, and a day after the last try.
create function app.backup_is_due(p_workshop uuid, is_night boolean) returns boolean
language plpgsql stable as $$
begin
	return not exists (
		select from backups where workshop_id = p_workshop and taken_at > request.now()
			- interval '1 hour' * case when status = 'failed' then 24 when is_night then 146 else 168 end);
end $$;

-- Of several servers one gets the backup, and if it dies another takes over after an hour.
create function app.claim_backup(p_workshop uuid, is_night boolean) returns boolean language plpgsql as $$
begin
	insert into job_leases as lease values ('backup ' || p_workshop, request.now() + interval '1 hour')
	on conflict (name) do update set held_until = excluded.held_until where lease.held_until <= request.now();
	if not found then return false; end if;
	if app.backup_is_due(p_workshop, is_night) then return true; end if;
	delete from job_leases where name = 'backup ' || p_workshop;
	return false;
end $$;
