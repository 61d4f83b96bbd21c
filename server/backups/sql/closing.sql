-- The lock lets the writes that are under way finish first.
create function app.close_workshop(p_workshop uuid, p_way_out text, p_key text) returns void
language plpgsql as $$
begin
	perform app.lock_workshop(p_workshop);
	insert into closed_workshops values (p_workshop, p_way_out, p_key)
	on conflict (workshop_id) do update set way_out = p_way_out, object_key = p_key;
end $$;

create function app.open_workshop(p_workshop uuid) returns void language plpgsql as $$
begin
	delete from closed_workshops where workshop_id = p_workshop;
	delete from deleted_workshops
	where workshop_id = p_workshop and exists (select from workshops where id = p_workshop);
	perform app.announce_access(p_workshop, app.member_ids(p_workshop));
end $$;

-- The apps take this as a server that is away: they show what they have, and keep what is unsent.
create function app.require_open_workshops(p_user uuid) returns void language plpgsql stable as $$
begin
	perform from closed_workshops c join memberships m using (workshop_id)
	where m.user_id = p_user and m.active;
	if found then perform app.refuse('being_restored'); end if;
end $$;

-- Ends everyone's access at once. The rows are then erased a slice at a time.
create function app.retire_workshop(p_workshop uuid, p_present json) returns void
language plpgsql as $$
begin
	insert into deleted_workshops (workshop_id, name, present)
	select id, name, p_present from workshops where id = p_workshop;
	if not found then perform app.refuse('missing'); end if;

	perform app.announce_access(p_workshop, app.member_ids(p_workshop), removed => true);
	update memberships set active = false where workshop_id = p_workshop;
	delete from invites where workshop_id = p_workshop;
	perform app.close_workshop(p_workshop, 'erase', null);
end $$;

-- Workers with no address belonged to this workshop alone.
create function app.forget_workshop(p_workshop uuid) returns void language plpgsql as $$
declare
	team json := (
		select present -> 'memberships' from deleted_workshops where workshop_id = p_workshop);
begin
	delete from users
	where email is null
		and id in (select user_id from json_populate_recordset(null::memberships, team))
		and not exists (select from memberships where user_id = users.id);
	delete from backups where workshop_id = p_workshop;
	delete from restored_copies where id = p_workshop;
	delete from deleted_workshops where workshop_id = p_workshop;
end $$;
