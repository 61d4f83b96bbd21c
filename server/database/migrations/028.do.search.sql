-- An order's texts are indexed apart from the write that changes them, which only marks its row.
-- Every row from before starts out marked.
alter table card_texts
	add column is_stale boolean not null default true,
	-- Each part of the order as it is searched, by its name or its field's id. `text` has them all.
	add column parts jsonb not null default '{}',
	alter column text set default '';

create index stale_texts on card_texts (workshop_id, number) where is_stale;
create index searched_job_numbers on card_texts (workshop_id, (parts ->> 'reference'))
where parts ->> 'reference' is not null;

-- The texts hold values that are for admins only, so only the search's routines read them.
revoke select on card_texts from pg_database_owner;
grant select (card_id, workshop_id, number) on card_texts to pg_database_owner;

drop function search_keys cascade;

-- The workshop, and every three characters that follow one another. It does the work of pg_trgm
-- for any script, and on a server that lacks that extension.
create function search_keys(workshop uuid, words text) returns tsvector
language plpgsql immutable cost 1000 as $$
declare
	letters text[] := string_to_array(words, null);
begin
	return array_to_tsvector(workshop::text || array(
		select concat(a, b, c) from unnest(letters, letters[2:], letters[3:]) as run (a, b, c)
		where a <> ' '));
end $$;

create index text_keys on card_texts using gin (search_keys(workshop_id, text))
with (gin_pending_list_limit = 256) where not is_stale;

-- ANALYZE would otherwise work out the keys of 30,000 orders, and hold the database for seconds.
alter index text_keys alter column 1 set statistics 0;
alter table card_texts alter column text set statistics 0, alter column parts set statistics 0;
