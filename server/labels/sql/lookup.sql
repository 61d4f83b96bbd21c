-- The cards with this number or job number that the user may see. One text can name several.
create function app.cards_numbered(p_workshop uuid, p_number int, p_reference text) returns json
language plpgsql security definer as $$
declare
	matches cards[];
	visible json[];
begin
	perform app.require_role(p_workshop, 'member');

	matches := array(select c from cards c where workshop_id = p_workshop and number = p_number)
		|| array(
			select c from cards c
			where board_id = any (array(select id from boards where workshop_id = p_workshop))
				and reference <> '' and lower(reference) = lower(p_reference)
				and number is distinct from p_number
			order by number desc limit 20);
	if cardinality(matches) = 0 then perform app.refuse('unknown_number'); end if;

	visible := array(
		select c.summary::json from unnest(matches) c
		where request.user_id() = any (app.card_readers(c)));
	if cardinality(visible) = 0 then perform app.refuse('card_hidden'); end if;

	return to_json(visible);
end $$;
