grant execute on function
	app.board_for_saving,
	app.cancel_card,
	app.card_for_code,
	app.card_for_number,
	app.card_for_saving,
	app.change_card,
	app.change_cards,
	app.create_card,
	app.finish_bulk_change,
	app.hold_card,
	app.move_card,
	app.postpone_card,
	app.read_card,
	app.read_history,
	app.reopen_card,
	app.schedule_json,
	app.undo_move,
	app.visible_card,
	app.visible_values,
	app.works_in_stage
to pg_database_owner;

-- Some of a card's values are for admins only, which a row policy cannot express. So requests may
-- select every column but that one, and app.visible_card gives the values that the user may read.
do $$
begin
	revoke select on cards from pg_database_owner;
	execute format('grant select (%s) on cards to pg_database_owner', (
		select string_agg(quote_ident(column_name), ', ') from information_schema.columns
		where table_schema = 'public' and table_name = 'cards' and column_name <> 'values'));
end $$;
