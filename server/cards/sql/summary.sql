-- A card keeps what a board shows of it as ready JSON, so that loading a board only joins text.

create type app.signs as (timing_ids uuid[], has_files boolean, has_comments boolean);

create function app.derive_card() returns trigger language plpgsql as $$
declare
	due timestamptz := (
		select due_at from stage_deadlines where card_id = new.id and stage_id = new.stage_id);
begin
	if tg_op = 'INSERT' then
		new.due_since := coalesce(new.due_since, request.now());
	else
		new.revision := greatest(new.revision, old.revision + 1);
		if (due, new.stage_id, new.status) is distinct from (old.due_at, old.stage_id, old.status) then
			new.due_since := request.now();
		end if;
	end if;

	new.due_at := due;
	new.summary := app.summarise(new,
		case tg_op when 'INSERT' then row('{}', false, false)::app.signs else app.card_signs(new.id) end);
	return new;
end $$;

create trigger derive before insert or update on cards
for each row execute function app.derive_card();

create type app.summary as (
	id uuid, board_id uuid, number int, title text, customer text, reference text, qr_token text,
	status card_status, stage_id uuid, next_stage_id uuid, holder_id uuid,
	version int, revision int, rush boolean,
	due_at text, promised_at text, closed_at text,
	at_risk boolean, later json, hold json, rework json,
	shown_values jsonb, approval text,
	timing_ids uuid[], has_files boolean, has_comments boolean);

-- The last expression holds no query, so a transaction that writes many cards sets it up only once.
create function app.summarise(c cards, signs app.signs) returns json language plpgsql as $$
declare
	is_open boolean := c.status = 'open';
	ahead uuid[] := case when is_open then app.stages_ahead(c) else '{}' end;
begin
	return to_json(row(
		c.id, c.board_id, c.number, c.title, c.customer, c.reference, c.qr_token,
		c.status, c.stage_id, ahead[1], c.holder_id,
		c.version, c.revision, c.rush,
		app.iso(c.due_at), app.iso(c.promised_at), app.iso(c.closed_at),
		is_open and c.at_risk and c.promised_at is not null,
		case when ahead <> '{}' then app.first_deadline(c.id, ahead) end,
		case when is_open and c.hold_reason is not null then
			json_build_object('reason', c.hold_reason, 'since', app.iso(c.held_since)) end,
		case when is_open and c.rework_reason is not null then
			json_build_object('reason', c.rework_reason) end,
		case when is_open and c."values" <> '{}' then app.shown_values(c) else '{}' end,
		case when is_open then c.approval end,
		signs.timing_ids, signs.has_files, signs.has_comments)::app.summary);
end $$;

-- Of the later stages' deadlines, the earliest is the first that can get into trouble.
create function app.first_deadline(p_card uuid, stage_ids uuid[]) returns json
language plpgsql stable as $$
begin
	return json_build_object('stage_id', stage_id, 'due_at', app.iso(due_at)) from stage_deadlines
	where card_id = p_card and due_at is not null and array_position(stage_ids, stage_id) > 0
	order by due_at limit 1;
end $$;

create function app.shown_values(c cards) returns jsonb language plpgsql stable as $$
begin
	return coalesce(jsonb_object_agg(id, c."values" -> id::text), '{}')
	from unnest(app.fields_on_card(c.board_id)) id where c."values" ? id::text;
end $$;

-- The stages of an order's route that come after the one it is in.
create function app.stages_ahead(c cards) returns uuid[] language plpgsql stable as $$
begin
	return array(
		select id from stages
		where board_id = c.board_id and deleted_at is null and id <> all (c.skipped_stage_ids)
			and position > (select position from stages where id = c.stage_id)
		order by position);
end $$;

create function app.card_signs(p_card uuid) returns app.signs language plpgsql stable as $$
begin
	return row(
		array(select user_id from time_logs where card_id = p_card and ended_at is null order by 1),
		exists (select from attachments a where card_id = p_card and app.is_shared_file(a)),
		exists (select from comments where card_id = p_card))::app.signs;
end $$;

-- For after a timer, file or comment has come or gone. It does nothing where no sign has turned.
create function app.refresh_card(c cards) returns void language plpgsql as $$
begin
	update cards set revision = revision + 1
	where id = c.id
		and summary::jsonb <> summary::jsonb || (select to_jsonb(s) from app.card_signs(c.id) s)
	returning * into c;

	if found then perform app.announce_card('card.changed', c, '{}'); end if;
end $$;

-- Those who could read the card before, and no longer can, get its id alone.
create function app.announce_card(name text, c cards, were_readers uuid[], extra jsonb default '{}')
returns uuid[] language plpgsql as $$
declare
	readers uuid[] := app.card_readers(c);
	scopes uuid[] := array[c.workshop_id, c.id];
begin
	perform app.emit(name, scopes, readers, app.with_members(
		(extra || jsonb_build_object('card_id', c.id))::json, '"card":' || c.summary)::json);

	if not were_readers <@ readers then
		perform app.emit(name, scopes, array(select unnest(were_readers) except select unnest(readers)),
			json_build_object('card_id', c.id));
	end if;
	return readers;
end $$;
