-- `title` is the order's, and is given only while the reader can see the order.
create function app.notice_json(n notices, title text) returns jsonb language sql stable
return jsonb_build_object(
	'id', n.id, 'workshop_id', n.workshop_id, 'kind', n.kind, 'card_id', n.card_id,
	'thread_id', n.thread_id, 'text', n.text, 'details', n.details, 'title', title,
	'created_at', app.iso(n.created_at), 'read', n.read, 'arrival', n.arrival);

-- A muted kind still fills the inbox. It only comes without the push.
create function app.notify(
	p_workshop uuid, p_user uuid, p_kind notice_kind, p_details jsonb,
	p_card uuid default null, p_title text default null, p_thread uuid default null)
returns void language plpgsql as $$
declare
	details jsonb := jsonb_build_object('wording', p_kind) || p_details;
	wording text := app.notice_texts() ->> (details ->> 'wording');
	placeholder text;
	n notices;
begin
	foreach placeholder in array '{number,stage,name}'::text[] loop
		wording := replace(wording, '{{' || placeholder || '}}', coalesce(details ->> placeholder, ''));
	end loop;
	insert into notices (workshop_id, user_id, kind, card_id, thread_id, text, details)
	values (p_workshop, p_user, p_kind, p_card, p_thread, wording, details) returning * into n;
	perform app.emit('notice.new', '{}', array[p_user], (app.notice_json(n, p_title)
		|| jsonb_build_object('push', (select p_kind <> all (muted_kinds) from users where id = p_user)))::json);
end $$;

create function app.notify_about_card(
	c cards, readers uuid[], recipients uuid[], p_kind notice_kind, details jsonb default '{}')
returns void language plpgsql as $$
begin
	perform app.notify(c.workshop_id, user_id, p_kind, details || jsonb_build_object('number', c.number),
		c.id, case when user_id = any (readers) then c.title end)
	from (select distinct unnest(recipients) as user_id) people where user_id is not null;
end $$;

create function app.unread_notices() returns bigint language plpgsql stable as $$
begin
	return (select count(*) from notices where user_id = request.user_id() and not read);
end $$;

-- Runs under the row policies. With no ids and no thread, it marks all.
create function app.mark_notices_read(p_ids uuid[], p_thread uuid default null) returns json
language plpgsql as $$
declare
	marked uuid[];
	result json;
begin
	with changed as (
		update notices set read = true
		where user_id = request.user_id() and not read
			and (p_ids is null or id = any (p_ids)) and (p_thread is null or thread_id = p_thread)
		returning id)
	select coalesce(array_agg(id), '{}') into marked from changed;
	result := json_build_object('ids', case when p_ids is not null or p_thread is not null then marked end,
		'unread', app.unread_notices());
	if marked <> '{}' then perform app.emit('notices.read', '{}', array[request.user_id()], result); end if;
	return result;
end $$;
