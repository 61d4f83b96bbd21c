create function app.add_months(p_workshop uuid, p_plan_id text, p_months int, p_receipt text)
returns jsonb language plpgsql as $$
declare
	bought_for uuid;
	ends_at timestamptz;
begin
	perform app.lock_workshop(p_workshop);
	select workshop_id into bought_for from purchases where receipt = p_receipt;
	if bought_for <> p_workshop then perform app.refuse('receipt_taken'); end if;

	if bought_for is null then
		update workshops set pro_expires_at = (
			greatest(request.now(), trial_ends_at, pro_expires_at) at time zone 'UTC'
			+ make_interval(months => p_months)) at time zone 'UTC'
		where id = p_workshop returning pro_expires_at into ends_at;
		insert into purchases (workshop_id, plan_id, months, receipt, by_user_id, ends_at)
		values (p_workshop, p_plan_id, p_months, p_receipt, request.user_id(), ends_at);
		perform app.announce_plan(p_workshop);
	end if;
	return app.plan(p_workshop);
end $$;

create function app.purchase(p_workshop uuid, p_plan_id text, p_receipt text, sandbox boolean)
returns jsonb language plpgsql security definer as $$
begin
	perform app.claim_workshop(p_workshop, 'admin');
	if not sandbox then perform app.refuse('sandbox_off'); end if;
	return app.add_months(p_workshop, p_plan_id, (app.pro_months() ->> p_plan_id)::int, p_receipt);
end $$;
