-- Whoever last held the order in the stage, unless the plan has named someone since. Else the
-- planned holder, else the stage's only default assignee. Only active members count.
create function app.holder_on_entry(p_workshop uuid, p_card uuid, p_stage uuid) returns uuid
language plpgsql stable as $$
begin
	return coalesce(
		(select user_id
			from (
				select holder_id as user_id, holder_named as arrival from stage_deadlines
				where card_id = p_card and stage_id = p_stage
				union all
				(select from_holder_id, arrival from stage_moves
					where card_id = p_card and from_stage_id = p_stage and kind <> 'undo'
						and from_holder_id is not null
					order by arrival desc limit 1)) named
			where (select active from memberships m
				where m.user_id = named.user_id and workshop_id = p_workshop)
			order by arrival desc limit 1),
		(select (array_agg(user_id))[1] from stage_assignees
			where stage_id = p_stage having count(*) = 1));
end $$;

-- `c` must have been read under its own lock or its workshop's.
create function app.hand_card(c cards, p_holder uuid) returns cards language plpgsql as $$
declare
	wanted cards := c;
begin
	if p_holder is not distinct from c.holder_id then return c; end if;

	wanted.holder_id := p_holder;
	return app.store_change(c, wanted);
end $$;

-- A finished order keeps its holder as a reader. Whoever comes back to a workshop starts afresh.
create function app.release_finished_cards(p_workshop uuid, p_user uuid) returns void
language plpgsql as $$
begin
	update cards set holder_id = null
	where holder_id = p_user and workshop_id = p_workshop and status <> 'open';
end $$;

-- Tells `recipients` that the order has come to them, and never the user who did it. With the
-- deadline close, the reminder tells them instead. `details` has the notice's wording.
create function app.tell_of_arrival(c cards, readers uuid[], recipients uuid[], details jsonb)
returns void language plpgsql as $$
declare
	others uuid[] := array_remove(array_remove(recipients, null), request.user_id());
	reminded uuid;
begin
	foreach reminded in array app.remind_if_close(c, details - 'wording') loop
		others := array_remove(others, reminded);
	end loop;
	if others = '{}' then return; end if;

	perform app.notify_about_card(c, readers, others, 'stage_change',
		details || jsonb_build_object('stage', (select name from stages where id = c.stage_id)));
end $$;

-- The holder and the default assignees of the order's stage.
create function app.people_at_stage(c cards) returns uuid[] language plpgsql stable as $$
begin
	return array(select user_id from stage_assignees where stage_id = c.stage_id) || c.holder_id;
end $$;
