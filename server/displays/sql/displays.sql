-- Making it under the same id again, as after a lost reply, gives the display a new token.
create function app.add_display(p_workshop uuid, input jsonb, p_token_hash text) returns void
language plpgsql security definer as $$
declare
	d displays := jsonb_populate_record(null::displays, input);
begin
	perform app.claim_workshop(p_workshop, 'admin');
	if not d.board_ids <@ array(select id from boards where workshop_id = p_workshop) then
		perform app.refuse('missing', '{"field": "board_ids"}');
	end if;

	delete from displays where id = d.id and workshop_id = p_workshop;
	insert into displays (id, workshop_id, name, board_ids, view, language, token_hash)
	values (d.id, p_workshop, d.name, d.board_ids, d.view, d.language, p_token_hash);

	perform app.announce_devices(p_workshop);
end $$;

create function app.revoke_display(p_id uuid) returns void language plpgsql security definer as $$
declare
	workshop uuid := (select workshop_id from displays where id = p_id);
begin
	perform app.claim_workshop(workshop, 'admin');

	delete from displays where id = p_id;
	perform app.announce_devices(workshop);
end $$;

-- All that the holder of a display's token can reach.
create function app.wall_json() returns json language plpgsql security definer as $$
declare
	hash text := app.require_actor('display');
	d displays;
begin
	select * into d from displays where token_hash = hash;
	if not found then perform app.refuse('display_revoked'); end if;

	return (
		select json_build_object(
			'view', d.view, 'language', d.language, 'workshop_name', w.name, 'time_zone', w.time_zone,
			'boards', array(
				select app.wall_board_json(b) from boards b
				where workshop_id = w.id and id = any (d.board_ids) and not archived order by position))
		from workshops w where w.id = d.workshop_id);
end $$;

-- Each key is named here, so that nothing which a card gains later reaches a wall by itself.
create function app.wall_board_json(b boards) returns json language plpgsql stable as $$
begin
	return json_build_object(
		'name', b.name,
		'stages', array(
			select json_build_object('id', id, 'name', name) from stages
			where board_id = b.id and deleted_at is null order by position),
		'orders', array(
			select json_build_object(
				'number', c.number, 'title', c.title, 'customer', c.customer, 'stage_id', c.stage_id,
				'status', c.status, 'rush', c.rush, 'hold', card -> 'hold',
				'due_at', app.iso(c.due_at), 'promised_at', app.iso(c.promised_at),
				'later', card -> 'later', 'at_risk', card @> '{"at_risk": true}',
				'holder', (select display_name from users where id = c.holder_id),
				'working', array(
					select display_name from jsonb_array_elements_text(card -> 'timing_ids') timing
					join users on users.id = timing::uuid))
			from cards c, lateral (select c.summary::jsonb as card offset 0) parsed
			where c.board_id = b.id and c.status = 'open'));
end $$;
