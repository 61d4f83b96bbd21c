-- A running total, so that an upload does not add up all of its workshop's files.
create function app.count_stored_bytes() returns trigger language plpgsql as $$
declare
	a attachments := coalesce(new, old);
begin
	-- A repeated order's files share their bytes with the original's.
	perform from attachments where object_key = a.object_key and id <> a.id;
	if found then return a; end if;

	if tg_op = 'INSERT' then
		insert into storage_use as u (workshop_id, file_bytes) values (a.workshop_id, a.size_bytes)
		on conflict (workshop_id) do update set file_bytes = u.file_bytes + excluded.file_bytes;
	else
		update storage_use set file_bytes = file_bytes - a.size_bytes where workshop_id = a.workshop_id;
	end if;
	return a;
end $$;

create trigger count_bytes before insert or delete on attachments
for each row execute function app.count_stored_bytes();

-- In bytes. `awaiting_backup` is of all workshops: what the next backups will have to copy.
create function app.storage_use(p_workshop uuid) returns json language plpgsql stable as $$
begin
	return (
		select json_build_object(
			'files', coalesce(sum(file_bytes) filter (where workshop_id = p_workshop), 0),
			'in_backups', coalesce(sum(backup_bytes) filter (where workshop_id = p_workshop), 0),
			'awaiting_backup', coalesce(sum(greatest(file_bytes - backup_bytes, 0)), 0))
		from storage_use);
end $$;
