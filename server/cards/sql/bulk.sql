-- One change to each of `seen`, which are {id, version, steps?}. A refusal undoes only its card.
create function app.change_cards(p_workshop uuid, p_batch uuid, change jsonb, seen jsonb)
returns jsonb language plpgsql security definer as $$
declare
	one record;
	outcomes jsonb := '[]';
begin
	perform app.share_workshop(p_workshop);
	perform app.require_role(p_workshop, 'member');
	perform app.join_batch(p_batch);

	for one in
		select * from jsonb_to_recordset(seen) as card (id uuid, version int, steps jsonb) order by id
	loop
		begin
			perform app.change_one_card(p_workshop, p_batch, change, one.id, one.version, one.steps);
			outcomes := outcomes || (
				select jsonb_build_object('card_id', id,
					'card', case when request.user_id() = any (app.card_readers(c)) then summary::jsonb end)
				from cards c where id = one.id);
		exception when sqlstate 'WT001' then
			outcomes := outcomes || jsonb_build_object('card_id', one.id, 'reason', sqlerrm);
		end;
	end loop;
	return outcomes;
end $$;

create function app.change_one_card(
	p_workshop uuid, p_batch uuid, change jsonb, p_card uuid, seen_version int, steps jsonb)
returns void language plpgsql as $$
declare
	c cards;
begin
	select * into c from cards where id = p_card and workshop_id = p_workshop for no key update;
	if not found then perform app.refuse_unseen('card', p_card); end if;

	perform from card_events
	where card_id = p_card and batch_id = p_batch and by_user_id = request.user_id();
	if found then return; end if;

	perform app.require_writable(c);
	if c.version <> seen_version then perform app.refuse('card_changed'); end if;
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;

	case change ->> 'kind'
	when 'holder' then
		perform app.hand_card(c, (change ->> 'holder_id')::uuid);
	when 'hold' then
		perform app.set_hold(c, change ->> 'reason');
	when 'cancel' then
		perform app.cancel_card(p_card);
	when 'move' then
		perform app.move_card(p_card, gen_random_uuid(), c.stage_id,
			case when change ? 'to_stage_id' then (change ->> 'to_stage_id')::uuid
				else (app.stages_ahead(c))[1] end,
			change ->> 'reason');
	when 'postpone' then
		if coalesce(steps, '[]') = '[]' then perform app.refuse('nothing_to_postpone'); end if;
		perform app.save_schedule(c, steps);
		perform app.store_change(c, c);
	end case;
end $$;

create function app.finish_bulk_change(p_workshop uuid, p_batch uuid, kind text) returns void
language plpgsql security definer as $$
begin
	perform app.share_workshop(p_workshop);
	perform app.require_role(p_workshop, 'member');

	perform app.send_batch_notices(p_workshop, p_batch,
		case when kind in ('holder', 'move') then 'many_arrived' else 'many_changed' end);
end $$;
