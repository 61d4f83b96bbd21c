create function app.has_link_ended(c cards) returns boolean language sql stable
return coalesce(c.closed_at <= request.now() - app.customer_link_afterlife(), false);

-- For the shop's screen. A member gets neither the link nor a question's text and files.
create function app.read_customer(p_card uuid) returns json language plpgsql security definer as $$
declare
	c cards := app.visible_card(p_card);
	is_admin boolean := c.workshop_id = any (request.admin_workshop_ids());
	link customer_links;
begin
	select * into link from customer_links
	where card_id = c.id and is_admin and not app.has_link_ended(c);

	return json_build_object(
		'card_id', c.id, 'revision', c.revision, 'view', app.customer_view(c, link),
		'link', case when link.card_id is not null then json_build_object(
			'token', link.token, 'title', link.title, 'file_ids', link.file_ids,
			'news', app.untold_news(c, link)) end,
		'questions', array(
			select app.question_json(a, is_admin) from approvals a
			where card_id = c.id and not withdrawn order by arrival desc));
end $$;

create function app.lock_card_as_admin(p_card uuid) returns cards language plpgsql as $$
declare
	c cards := app.lock_card(p_card);
begin
	perform app.require_reader(c);
	perform app.require_role(c.workshop_id, 'admin');
	return c;
end $$;

-- An order that has a link keeps it.
create function app.make_customer_link(p_card uuid, p_token text, p_hash text, change jsonb)
returns json language plpgsql security definer as $$
begin
	perform app.ensure_link(app.lock_card_as_admin(p_card), p_token, p_hash);
	return app.change_customer_link(p_card, change);
end $$;

create function app.ensure_link(c cards, p_token text, p_hash text) returns void
language plpgsql as $$
begin
	if app.has_link_ended(c) then perform app.refuse('link_ended'); end if;

	insert into customer_links (card_id, workshop_id, token, token_hash, told_status, told_promise)
	values (c.id, c.workshop_id, p_token, p_hash, c.status, c.promised_at)
	on conflict (card_id) do nothing;
end $$;

create function app.change_customer_link(p_card uuid, change jsonb) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card_as_admin(p_card);
	shown uuid[] := app.ids_in(change -> 'show_file_ids');
	link customer_links;
begin
	select * into link from customer_links where card_id = c.id;
	if not found then perform app.refuse('link_revoked'); end if;

	if change ? 'title' then link.title := coalesce(change ->> 'title', ''); end if;

	link.file_ids := array(
		select id from attachments where card_id = c.id and id = any (link.file_ids || shown)
			and id <> all (app.ids_in(change -> 'hide_file_ids')));
	if not shown <@ link.file_ids then perform app.refuse('missing'); end if;
	if cardinality(link.file_ids) > app.customer_files() then
		perform app.refuse('too_many_customer_files',
			jsonb_build_object('maximum', app.customer_files()));
	end if;

	if change ? 'told' then
		link.told_status := c.status;
		link.told_promise := c.promised_at;
		perform app.withdraw_notices(c.id, '{"is_offer": true}');
	end if;

	update customer_links set
		title = link.title, file_ids = link.file_ids,
		told_status = link.told_status, told_promise = link.told_promise
	where card_id = c.id;

	perform app.announce_customer(c.id);
	return app.read_customer(c.id);
end $$;

create function app.ids_in(list jsonb) returns uuid[] language sql immutable
return array(select distinct jsonb_array_elements_text(list)::uuid);

-- A question that still waits goes too, as nobody could answer it.
create function app.revoke_customer_link(p_card uuid) returns json
language plpgsql security definer as $$
declare
	c cards := app.lock_card_as_admin(p_card);
begin
	delete from customer_links where card_id = c.id;
	perform app.withdraw_notices(c.id, '{"is_offer": true}');
	perform app.withdraw_waiting_question(c.id);

	perform app.announce_customer(c.id);
	return app.read_customer(c.id);
end $$;

-- The card's new revision tells open screens to read its customer's side again.
create function app.announce_customer(p_card uuid) returns void language plpgsql as $$
declare
	c cards;
begin
	update cards set approval = app.approval_state(p_card) where id = p_card returning * into c;
	perform app.announce_card('card.changed', c, '{}');
end $$;

create function app.untold_news(c cards, link customer_links) returns text language sql immutable
return case
	when c.status = 'done' and link.told_status <> 'done' then 'done'
	when c.status = 'open' and c.promised_at is distinct from link.told_promise then 'promise' end;

create function app.offer_message() returns trigger language plpgsql as $$
declare
	link customer_links;
	news text;
begin
	-- Reopening an order does not bring back a link that had ended.
	if app.has_link_ended(old) then delete from customer_links where card_id = old.id; end if;

	select * into link from customer_links where card_id = new.id;
	if not found then return null; end if;

	-- An order that is finished a second time is news again.
	if new.status = 'open' then
		update customer_links set told_status = 'open' where card_id = new.id;
	end if;

	news := app.untold_news(new, link);
	perform app.withdraw_notices(new.id, '{"is_offer": true}');
	if news is not null then
		perform app.notify_about_card(new, app.card_readers(new),
			app.member_ids(new.workshop_id, 'admin'), 'customer',
			jsonb_build_object('wording', 'tell_of_' || news, 'is_offer', true));
	end if;
	return null;
end $$;

create trigger offer_message after update of status, promised_at on cards
for each row when ((new.status, new.promised_at) is distinct from (old.status, old.promised_at))
execute function app.offer_message();

create function app.drop_ended_links() returns void language plpgsql as $$
begin
	delete from customer_links link
	where (select app.has_link_ended(c) from cards c where id = link.card_id);
end $$;
