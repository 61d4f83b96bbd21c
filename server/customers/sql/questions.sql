create function app.latest_question(p_card uuid) returns approvals language plpgsql stable as $$
begin
	return (select a from approvals a where card_id = p_card order by arrival desc limit 1);
end $$;

create function app.file_ids_of(a approvals) returns uuid[] language sql immutable
return array(select (file ->> 'id')::uuid from jsonb_array_elements(a.files) file);

create function app.answer_json(a approvals) returns json language sql stable
return case when a.outcome is not null then json_build_object(
	'outcome', a.outcome, 'name', a.answered_by, 'message', a.message,
	'at', app.iso(a.answered_at)) end;

create function app.question_json(a approvals, is_admin boolean) returns json language sql stable
return json_build_object(
	'id', a.id, 'asked_by', a.asked_by, 'asked_at', app.iso(a.asked_at), 'answer', app.answer_json(a),
	'text', case when is_admin then a.text end,
	'files', case when is_admin then a.files else '[]' end);

-- An approval is outdated by a later file of the same name, or for the same field, as one shown.
create function app.approval_state(p_card uuid) returns text language plpgsql stable as $$
declare
	a approvals := app.latest_question(p_card);
begin
	if a.id is null or a.withdrawn then return null; end if;
	if a.outcome is null then return 'asked'; end if;
	if a.outcome = 'changes' then return 'changes'; end if;

	perform from attachments later,
		jsonb_to_recordset(a.files) as shown (filename text, field_id uuid)
	where later.card_id = p_card and later.created_at >= a.asked_at
		and later.id <> all (app.file_ids_of(a))
		and (lower(later.filename) = lower(shown.filename) or later.field_id = shown.field_id);
	return case when found then 'outdated' else 'approved' end;
end $$;

-- It replaces a question that still waits, and makes the link if the order has none.
create function app.ask_customer(p_card uuid, p_token text, p_hash text, input jsonb) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card_as_admin(p_card);
	earlier approvals := app.latest_question(p_card);
	file_ids uuid[] := app.ids_in(input -> 'file_ids');
	files jsonb;
	hold text;
begin
	perform from approvals where id = (input ->> 'id')::uuid and card_id = c.id;
	if found then return app.read_customer(c.id); end if;

	perform app.require_writable(c);
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;

	files := to_jsonb(array(
		select jsonb_build_object('id', id, 'filename', filename, 'field_id', field_id)
		from attachments where card_id = c.id and id = any (file_ids) order by created_at, id));
	if jsonb_array_length(files) < cardinality(file_ids) then perform app.refuse('missing'); end if;

	perform app.withdraw_waiting_question(c.id, keeps_hold => (input ->> 'hold')::boolean);
	-- A hold that has another cause is left alone, and outlasts the answer.
	if (input ->> 'hold')::boolean
		and (c.hold_reason is null or c.hold_reason = earlier.hold_reason)
	then
		hold := input ->> 'hold_reason';
		perform app.hold_card(c.id, hold);
	end if;

	perform app.ensure_link(c, p_token, p_hash);
	insert into approvals (id, workshop_id, card_id, text, files, hold_reason, asked_by)
	values ((input ->> 'id')::uuid, c.workshop_id, c.id, input ->> 'text', files, hold,
		request.user_id());

	perform app.announce_customer(c.id);
	return app.read_customer(c.id);
end $$;

create function app.withdraw_question(p_card uuid, p_id uuid) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card_as_admin(p_card);
	a approvals;
begin
	select * into a from approvals where id = p_id and card_id = c.id;
	if not found then perform app.refuse('missing'); end if;
	if a.outcome is not null then perform app.refuse('question_closed'); end if;

	if not a.withdrawn then
		perform app.withdraw_waiting_question(c.id);
		perform app.announce_customer(c.id);
	end if;
	return app.read_customer(c.id);
end $$;

create function app.withdraw_waiting_question(p_card uuid, keeps_hold boolean default false)
returns void language plpgsql as $$
declare
	a approvals;
begin
	update approvals set withdrawn = true
	where card_id = p_card and outcome is null and not withdrawn returning * into a;
	if found and not keeps_hold then perform app.lift_hold_of(a); end if;
end $$;

create function app.lift_hold_of(a approvals) returns void language plpgsql as $$
begin
	perform app.set_hold(c, null) from cards c
	where id = a.card_id and status = 'open' and hold_reason = a.hold_reason;
end $$;

-- Nobody approves a file that they can no longer see, and a new version needs a new question.
create function app.follow_question_files() returns trigger language plpgsql as $$
declare
	file attachments := coalesce(new, old);
	state text := (select approval from cards where id = file.card_id);
begin
	if state is null or request.actor() <> 'user' then return null; end if;

	if tg_op = 'DELETE' and file.id = any (app.file_ids_of(app.latest_question(file.card_id))) then
		perform app.withdraw_waiting_question(file.card_id, keeps_hold => true);
	end if;
	if app.approval_state(file.card_id) is distinct from state then
		perform app.announce_customer(file.card_id);
	end if;
	return null;
end $$;

create trigger follow_question_files after insert or delete on attachments
for each row execute function app.follow_question_files();
