-- LIKE is not leakproof, so under the row policy every card would be fetched before its text was
-- looked at. These look at the text first, and the caller reads the matches under the policy.

-- The ids of all of a workshop's cards that a member can see, or null where they are more than `most`.
create function app.few_visible_cards(p_workshop uuid, my_stages uuid[], most int) returns uuid[]
language plpgsql stable as $$
declare
	ids uuid[] := array(
		select visible.id from boards b, lateral (
			select id from cards where board_id = b.id and status = 'open' and stage_id = any (my_stages)
			union all
			select id from cards where board_id = b.id and status <> 'open' and stage_id = any (my_stages)
			union all
			select id from cards where board_id = b.id and holder_id = request.user_id()) visible
		where b.workshop_id = p_workshop limit most + 1);
begin
	return case when cardinality(ids) <= most then ids end;
end $$;

-- The texts that hold every pair of letters in `words`. Only a bitmap scan reads that index.
create function app.texts_with(p_workshop uuid, words text[]) returns setof card_texts
language plpgsql stable set enable_bitmapscan = on as $$
begin
	return query select * from card_texts where search_keys(workshop_id, text) @> array(
		select unnest(search_keys(p_workshop, word)) from unnest(words || ''::text) word);
end $$;

-- Most searches fill their page from the latest orders. For the older ones there are two short cuts:
-- the few cards that a member can see, or else the index of letter pairs.
create function app.search_cards(p_workshop uuid, words text[], before_number int, most int)
returns uuid[] language plpgsql security definer as $$
declare
	latest constant int := 2000;
	manages boolean := app.require_role(p_workshop, 'member') = any (request.admin_workshop_ids());
	my_stages uuid[] := request.stage_ids();
	patterns text[] := array(select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' from unnest(words) word);
	older int := least(before_number, (select last_card_number + 1 from workshops where id = p_workshop)) - latest;
	candidates refcursor;
	candidate uuid;
	visible uuid[];
	matches uuid[] := '{}';
begin
	for pass in 1..case when older > 1 then 2 else 1 end loop
		if pass = 2 and not manages then visible := app.few_visible_cards(p_workshop, my_stages, latest); end if;
		if pass = 1 then
			open candidates for select card_id from card_texts
			where workshop_id = p_workshop and number >= older and number < before_number
				and text like all (patterns) order by number desc;
		elsif visible is not null then
			open candidates for select card_id from card_texts
			where card_id = any (visible) and number + 0 < older and text like all (patterns) order by number desc;
		else
			open candidates for select card_id from app.texts_with(p_workshop, words)
			where number < older and text like all (patterns) order by number desc;
		end if;

		while cardinality(matches) < most loop
			fetch candidates into candidate;
			exit when not found;
			if manages or (
				select stage_id = any (my_stages) or holder_id = request.user_id() from cards where id = candidate)
			then matches := matches || candidate; end if;
		end loop;
		close candidates;
		exit when cardinality(matches) = most;
	end loop;
	return matches;
end $$;
