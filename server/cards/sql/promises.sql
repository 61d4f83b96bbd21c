-- Gives the card with its promise changed, where the user may. The caller writes it.
create function app.with_promise(c cards, promise timestamptz) returns cards
language plpgsql as $$
begin
	if promise is not distinct from c.promised_at then return c; end if;

	if c.first_promised_at is null then
		c.first_promised_at := promise;
		c.promise_corrector_id := request.user_id();
		c.promise_correctable_until := request.now() + app.promise_correction_window();
	elsif c.promise_corrector_id = request.user_id()
		and request.now() <= c.promise_correctable_until then
		c.first_promised_at := promise;
	elsif c.workshop_id = any (request.admin_workshop_ids()) then
		c.promise_corrector_id := null;
	else
		perform app.refuse('promise_fixed', '{"field": "promised_at"}');
	end if;

	c.promised_at := promise;
	c.missed_promise_told := false;
	return c;
end $$;
