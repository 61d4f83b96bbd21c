-- From here to the end of the transaction, history names the batch and notices are held back.
create function app.join_batch(p_batch uuid) returns void language plpgsql as $$
begin
	perform set_config('request.batch_id', p_batch::text, true);
end $$;

-- Gives each person one notice for all that a batch has held back for them.
create function app.send_batch_notices(p_workshop uuid, p_batch uuid, wording text) returns void
language plpgsql as $$
declare
	person uuid;
	held notices[];
begin
	perform set_config('request.batch_id', '', true);

	foreach person in array app.member_ids(p_workshop) loop
		with taken as (
			delete from notices n
			where user_id = person and not read and details ->> 'batch_id' = p_batch::text returning n)
		select array_agg(n) into held from taken;

		if cardinality(held) = 1 then
			perform app.notify_about_card(c, app.card_readers(c), array[person],
				held[1].kind, held[1].details - 'batch_id')
			from cards c where id = held[1].card_id;
		elsif held is not null then
			perform app.notify_of_many(p_workshop, person, held, wording);
		end if;
	end loop;
end $$;

create function app.notify_of_many(p_workshop uuid, p_user uuid, held notices[], wording text)
returns void language plpgsql as $$
declare
	most_named constant int := 10;
	numbers int[] := array(select distinct (details ->> 'number')::int from unnest(held) order by 1);
	reminders int := (select count(*) from unnest(held) where kind = 'due_6h');
begin
	perform app.notify(p_workshop, p_user,
		case when reminders > 0 then 'due_6h' else 'stage_change' end::notice_kind,
		jsonb_build_object(
			'wording', case when reminders > 0 then 'many_close' else wording end,
			'total', cardinality(numbers), 'close', reminders,
			'numbers', '#' || array_to_string(numbers[:most_named], ', #')
				|| case when cardinality(numbers) > most_named then ', …' else '' end));
end $$;
