-- Gives the card's readers, if the user may add a comment or file to it. What was on its way when
-- the card left their sight still arrives.
create function app.require_contributor(c cards) returns uuid[] language plpgsql as $$
declare
	readers uuid[] := app.card_readers(c);
begin
	if c.workshop_id <> request.station_workshop_id()
		or (request.user_id() = any (readers)) is not true and not app.left_my_sight_lately(c)
	then
		perform app.refuse('card_hidden');
	end if;

	perform app.require_live_board(c.board_id);
	return readers;
end $$;

create function app.left_my_sight_lately(c cards) returns boolean language plpgsql stable as $$
declare
	since timestamptz := request.now() - app.late_window();
begin
	if c.workshop_id <> all (request.workshop_ids()) then return false; end if;

	return exists (
		select from stage_moves
		where card_id = c.id and at >= since
			and (from_holder_id = request.user_id() or from_stage_id = any (request.stage_ids()))
	) or exists (
		select from card_events
		where card_id = c.id and at >= since
			and kind = 'holder' and details ->> 'from' = request.user_id()::text);
end $$;
