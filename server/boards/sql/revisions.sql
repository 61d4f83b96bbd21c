-- A board has as many stamps as it has had writers at once, so that none waits for another.
create function app.stamp_board() returns trigger language plpgsql security definer as $$
declare
	board uuid;
begin
	if tg_table_name = 'boards' then
		board := new.id;
	elsif tg_table_name = 'stage_assignees' then
		board := (select board_id from stages where id = coalesce(new.stage_id, old.stage_id));
	else
		board := coalesce(new.board_id, old.board_id);
	end if;

	-- Once is enough for a transaction.
	if board::text = current_setting('request.stamped_board', true) then return null; end if;

	update board_stamps set stamp = default where id = (
		select id from board_stamps where board_id = board limit 1 for no key update skip locked);
	if not found then
		insert into board_stamps (workshop_id, board_id)
		select workshop_id, id from boards where id = board;
	end if;

	if found then perform set_config('request.stamped_board', board::text, true); end if;
	return null;
end $$;

-- All that app.read_board reads.
do $$
declare
	name text;
begin
	foreach name in array '{boards, stages, stage_assignees, field_defs, cards}'::text[] loop
		execute format('create trigger stamp after insert or update or delete on %I
			for each row execute function app.stamp_board()', name);
	end loop;
end $$;

-- Differs whenever the board as this user sees it may: by its stamps, by the user's access, and by
-- the minute, as deleted fields run out. Null for someone outside its workshop.
create function app.board_revision(p_id uuid) returns text
language plpgsql security definer as $$
begin
	return (
		select md5(concat(
			array(select stamp from board_stamps where board_id = p_id order by id),
			case when workshop_id <> all (request.admin_workshop_ids()) then request.stage_ids() end,
			date_trunc('minute', request.now())))
		from boards where id = p_id and workshop_id = any (request.workshop_ids()));
end $$;

-- Nothing while the board is at `known`, and otherwise its revision followed by the board.
create function app.read_board_since(p_id uuid, known text) returns text language plpgsql as $$
declare
	revision text := app.board_revision(p_id);
begin
	if revision = known then return null; end if;
	return coalesce(revision, md5(gen_random_uuid()::text)) || app.read_board(p_id);
end $$;
