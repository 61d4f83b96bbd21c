-- `title` is the order's, and is given only while the reader can see the order.
create function app.notice_json(n notices, title text) returns jsonb language sql stable
return jsonb_build_object(
	'id', n.id, 'workshop_id', n.workshop_id, 'kind', n.kind, 'card_id', n.card_id,
	'thread_id', n.thread_id, 'text', n.text, 'details', n.details, 'title', title,
	'created_at', app.iso(n.created_at), 'read', n.read, 'arrival', n.arrival);

-- Filled in one pass, so that braces in a stage's name or a reason stay as they were typed.
create function app.notice_text(details jsonb) returns text language plpgsql immutable as $$
declare
	pieces text[] :=
		string_to_array(replace(app.notice_texts() ->> (details ->> 'wording'), '}}', '{{'), '{{');
begin
	for place in 2..cardinality(pieces) by 2 loop
		pieces[place] := details ->> pieces[place];
	end loop;
	return array_to_string(pieces, '');
end $$;

-- A muted kind still fills the inbox. It only comes without the push.
create function app.notify(
	p_workshop uuid, p_user uuid, p_kind notice_kind, p_details jsonb,
	p_card uuid default null, p_title text default null, p_thread uuid default null)
returns void language plpgsql as $$
declare
	-- Only these can be told as one. A stopped timer or a message to a customer is about its order.
	batch uuid := case when p_kind in ('stage_change', 'due_6h')
		then nullif(current_setting('request.batch_id', true), '') end;
	details jsonb := jsonb_build_object('wording', p_kind) || p_details;
	n notices;
begin
	-- A batch's notices wait for app.send_batch_notices.
	if batch is not null then details := details || jsonb_build_object('batch_id', batch); end if;

	insert into notices (workshop_id, user_id, kind, card_id, thread_id, text, details)
	values (p_workshop, p_user, p_kind, p_card, p_thread, app.notice_text(details), details)
	returning * into n;
	if batch is not null then return; end if;

	perform app.emit('notice.new', '{}', array[p_user], (
		app.notice_json(n, p_title) || jsonb_build_object(
			'push', app.is_pushed(n)))::json);
end $$;

-- Someone who enters an order that nobody holds needs no banner about its deadline.
create function app.is_pushed(n notices) returns boolean language plpgsql stable as $$
begin
	if n.kind = 'due_6h' and n.user_id = request.user_id() then
		perform from cards where id = n.card_id and holder_id is null;
		if found then return false; end if;
	end if;

	perform from users where id = n.user_id and n.kind <> all (muted_kinds);
	return found;
end $$;

create function app.notify_about_card(
	c cards, readers uuid[], recipients uuid[], p_kind notice_kind, details jsonb default '{}')
returns void language plpgsql as $$
declare
	untold uuid[] := array_remove(recipients, null);
begin
	while untold <> '{}' loop
		perform app.notify(c.workshop_id, untold[1], p_kind,
			details || jsonb_build_object('number', c.number),
			c.id, case when untold[1] = any (readers) then c.title end);
		untold := array_remove(untold, untold[1]);
	end loop;
end $$;

create function app.unread_notices() returns bigint language plpgsql stable as $$
begin
	-- As a sub-select, so that one person's many unread notices do not shape the plan for everyone.
	return (select count(*) from notices where user_id = (select request.user_id()) and not read);
end $$;

-- Takes back a card's unread notices whose details hold `matching`, such as those of one move.
create function app.withdraw_notices(p_card uuid, matching jsonb) returns void
language plpgsql as $$
declare
	withdrawn record;
begin
	for withdrawn in
		with gone as (
			delete from notices where card_id = p_card and not read and details @> matching
			returning id, user_id)
		select user_id, array_agg(id) as ids from gone group by user_id
	loop
		perform app.emit('notices.withdrawn', '{}', array[withdrawn.user_id],
			json_build_object('ids', withdrawn.ids));
	end loop;
end $$;

-- These run under the row policies. Null `ids` stand for all of the user's notices.
create function app.announce_notices_read(ids uuid[]) returns json language plpgsql as $$
declare
	result json := json_build_object('ids', ids, 'unread', app.unread_notices());
begin
	if ids is distinct from '{}' then
		perform app.emit('notices.read', '{}', array[request.user_id()], result);
	end if;
	return result;
end $$;

-- Marks the notices with these ids, those of a conversation, and the mentions on a card.
create function app.mark_notices_read(
	p_ids uuid[], p_thread uuid default null, mentions_on uuid default null)
returns json language plpgsql as $$
declare
	marked uuid[];
begin
	with changed as (
		update notices set read = true
		where user_id = request.user_id() and not read
			and (id = any (p_ids) or thread_id = p_thread or card_id = mentions_on and kind = 'mention')
		returning id)
	select coalesce(array_agg(id), '{}') into marked from changed;
	return app.announce_notices_read(marked);
end $$;
