-- LIKE is not leakproof, so under the row policy every card would be fetched before its text was
-- looked at. This looks at the text first, and checks access for the matches alone.
create function app.search_cards(p_workshop uuid, patterns text[], before_number int, most int)
returns uuid[] language plpgsql security definer as $$
declare
	manages boolean := app.require_role(p_workshop, 'member') = any (request.admin_workshop_ids());
	my_stages uuid[] := request.stage_ids();
begin
	return array(
		select t.card_id from card_texts t
		where t.workshop_id = p_workshop and t.number < before_number and t.text like all (patterns)
			and (manages or (
				select c.stage_id = any (my_stages) or c.holder_id = request.user_id()
				from cards c where c.id = t.card_id))
		order by t.number desc limit most);
end $$;
