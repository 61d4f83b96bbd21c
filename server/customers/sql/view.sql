-- All that a customer may learn of an order. Whatever is not named here cannot reach their page.
create function app.customer_view(c cards, link customer_links) returns json
language plpgsql stable as $$
declare
	w workshops := (select workshops from workshops where id = c.workshop_id);
	asked approvals := app.latest_question(c.id);
begin
	return json_build_object(
		'workshop', w.name, 'phone', w.phone, 'time_zone', w.time_zone,
		'number', c.number, 'title', coalesce(link.title, ''), 'status', c.status,
		'stage_id', c.stage_id, 'promised_at', app.iso(c.promised_at),
		'route', array(
			select json_build_object('id', id, 'name', name) from stages
			where board_id = c.board_id and deleted_at is null and id <> all (c.skipped_stage_ids)
			order by position),
		'moves', array(
			select json_build_object('kind', kind, 'at', app.iso(at), 'details', json_build_object(
				'from_stage_id', details -> 'from_stage_id', 'to_stage_id', details -> 'to_stage_id',
				'backwards', details -> 'backwards'))
			from card_events where card_id = c.id and details ? 'move_id' order by arrival desc),
		'note', case when app.has_current_note(c) then
			json_build_object('text', c.customer_note, 'at', app.iso(c.customer_note_at)) end,
		'files', app.describe_files(c.id, link.file_ids),
		'question', case when link.card_id is not null and app.is_shown_question(c, asked) then
			json_build_object(
				'id', asked.id, 'text', asked.text, 'answer', app.answer_json(asked),
				'files', app.describe_files(c.id, app.file_ids_of(asked))) end);
end $$;

-- A note from 1.0.0 has no date, so on a closed order it may be from before the end.
create function app.has_current_note(c cards) returns boolean language sql immutable
return c.customer_note <> '' and not c.customer_note_outdated
	and (c.status = 'open' or c.customer_note_at is not null);

create function app.is_shown_question(c cards, a approvals) returns boolean language sql immutable
return coalesce(not a.withdrawn and (a.outcome is not null or c.status = 'open'), false);

create function app.describe_files(p_card uuid, p_ids uuid[]) returns jsonb
language plpgsql stable as $$
begin
	return to_jsonb(array(
		select jsonb_build_object('id', id, 'filename', filename, 'mime', mime) from attachments
		where card_id = p_card and id = any (p_ids) order by created_at, id));
end $$;

create function app.date_customer_note() returns trigger language plpgsql as $$
begin
	new.customer_note_at := request.now();
	new.customer_note_outdated := false;
	return new;
end $$;

-- A restore brings a note's own date.
create trigger date_first_note before insert on cards
for each row when (new.customer_note <> '' and request.actor() <> 'operator')
execute function app.date_customer_note();

create trigger date_note before update of customer_note on cards
for each row when (new.customer_note <> old.customer_note)
execute function app.date_customer_note();

create function app.outdate_customer_note() returns trigger language plpgsql as $$
begin
	new.customer_note_outdated := true;
	return new;
end $$;

create trigger outdate_note before update of status on cards
for each row when (new.status <> old.status) execute function app.outdate_customer_note();
