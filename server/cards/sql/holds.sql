create function app.hold_card(p_card uuid, p_reason text) returns jsonb
language plpgsql security definer as $$
declare
	c cards := app.lock_card(p_card);
begin
	perform app.require_writable(c);
	if c.status <> 'open' then perform app.refuse('card_closed'); end if;

	return app.card_json(app.set_hold(c, p_reason));
end $$;

-- A null reason lifts the hold.
create function app.set_hold(c cards, p_reason text) returns cards language plpgsql as $$
declare
	wanted cards := c;
begin
	if p_reason is not distinct from c.hold_reason then return c; end if;

	wanted.hold_reason := p_reason;
	if p_reason is null then
		wanted.held_since := null;
	else
		wanted.held_since := coalesce(c.held_since, request.now());
		perform app.stop_timer(t, app.card_readers(c)) from time_logs t
		where card_id = c.id and ended_at is null;
	end if;

	return app.store_change(c, wanted);
end $$;
