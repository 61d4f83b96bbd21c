create function app.message_json(m direct_messages) returns json language sql stable
return json_build_object(
	'id', m.id, 'workshop_id', m.workshop_id, 'thread_id', m.thread_id, 'sender_id', m.sender_id,
	'body', m.body, 'created_at', app.iso(m.created_at), 'read_at', app.iso(m.read_at),
	'arrival', m.arrival);

create function app.thread_json(t direct_threads) returns json language plpgsql stable as $$
begin
	return json_build_object(
		'id', t.id, 'workshop_id', t.workshop_id,
		'user_id', case t.member_a when request.user_id() then t.member_b else t.member_a end,
		'unread_count', (select count(*) from direct_messages
			where thread_id = t.id and read_at is null and sender_id <> request.user_id()),
		'last_message', (select app.message_json(m) from direct_messages m
			where thread_id = t.id order by arrival desc limit 1));
end $$;

create function app.own_thread(p_id uuid) returns direct_threads language plpgsql as $$
declare
	t direct_threads;
begin
	perform app.require_own_device();
	select * into t from direct_threads where id = p_id
		and request.user_id() in (member_a, member_b) and workshop_id = any (request.workshop_ids());
	if not found then perform app.refuse_unseen('thread', p_id); end if;
	return t;
end $$;

create function app.open_thread(p_workshop uuid, p_user uuid) returns json
language plpgsql security definer as $$
declare
	t direct_threads;
begin
	perform app.require_role(p_workshop, 'member');
	perform app.require_own_device();
	perform app.require_members(p_workshop, array[p_user]);
	if p_user = request.user_id() then perform app.refuse('message_to_self'); end if;
	insert into direct_threads (workshop_id, member_a, member_b)
	values (p_workshop, least(p_user, request.user_id()), greatest(p_user, request.user_id()))
	on conflict (workshop_id, member_a, member_b) do update set member_a = excluded.member_a
	returning * into t;
	return app.thread_json(t);
end $$;

create function app.send_message(p_thread uuid, p_id uuid, p_body text, written_at timestamptz)
returns json language plpgsql security definer as $$
declare
	t direct_threads := app.own_thread(p_thread);
	people uuid[] := array[t.member_a, t.member_b];
	m direct_messages;
begin
	perform app.share_workshop(t.workshop_id);
	perform from direct_threads where id = p_thread for no key update;
	select * into m from direct_messages
	where id = p_id and (thread_id, sender_id) is not distinct from (p_thread, request.user_id());
	if found then return app.message_json(m); end if;

	perform app.require_members(t.workshop_id, people);
	insert into direct_messages (id, workshop_id, thread_id, sender_id, body, created_at)
	values (p_id, t.workshop_id, p_thread, request.user_id(), p_body,
		least(written_at, request.now()))
	returning * into m;
	perform app.emit('dm.new', '{}', people, app.message_json(m));
	perform app.notify(t.workshop_id, (array_remove(people, request.user_id()))[1], 'dm',
		jsonb_build_object('name', (select display_name from users where id = request.user_id())),
		p_thread => p_thread);
	return app.message_json(m);
end $$;

create function app.mark_thread_read(p_thread uuid) returns void
language plpgsql security definer as $$
declare
	t direct_threads := app.own_thread(p_thread);
begin
	update direct_messages set read_at = request.now()
	where thread_id = p_thread and read_at is null and sender_id <> request.user_id();
	if found then
		perform app.emit('dm.read', '{}',
			array(select unnest(array[t.member_a, t.member_b])
				intersect select unnest(app.member_ids(t.workshop_id))),
			json_build_object('workshop_id', t.workshop_id, 'thread_id', p_thread,
				'reader_id', request.user_id(), 'read_at', app.iso(request.now())));
	end if;
end $$;
