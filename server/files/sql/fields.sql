create function app.require_file_field(c cards, p_field uuid) returns void language plpgsql as $$
begin
	perform from field_defs
	where id = p_field and board_id = c.board_id and type = 'file' and deleted_at is null
		and (not admins_only or c.workshop_id = any (request.admin_workshop_ids()));
	if not found then perform app.refuse('unknown_field'); end if;
end $$;

-- With no `p_file` the field is emptied.
create function app.set_field_file(c cards, p_field uuid, p_file uuid) returns void
language plpgsql as $$
begin
	update cards set
		"values" = jsonb_strip_nulls("values" || jsonb_build_object(p_field, p_file)),
		version = version + 1, updated_at = request.now()
	where id = c.id returning * into c;

	perform app.announce_card('card.changed', c, app.card_readers(c));
end $$;

-- Whether members may have the file. The row policy on attachments says the same.
create function app.is_shared_file(a attachments) returns boolean language plpgsql stable as $$
begin
	return a.field_id is null
		or exists (select from field_defs where id = a.field_id and not admins_only);
end $$;

create function app.require_shown_file(a attachments) returns void language plpgsql as $$
begin
	if not (app.is_shared_file(a) or a.workshop_id = any (request.admin_workshop_ids())) then
		perform app.refuse('missing');
	end if;
end $$;

create function app.file_readers(a attachments) returns uuid[] language plpgsql stable as $$
begin
	if not app.is_shared_file(a) then return app.member_ids(a.workshop_id, 'admin'); end if;
	return (select app.card_readers(c) from cards c where id = a.card_id);
end $$;

-- When a deleted field is purged, its files become plain ones. Those for admins stay theirs.
create function app.release_field_files() returns trigger language plpgsql as $$
begin
	-- Each row is written either way, so that its order is indexed again.
	update attachments set field_id = case when old.admins_only then field_id end
	where field_id = old.id;
	return null;
end $$;

create trigger release_files after delete on field_defs
for each row execute function app.release_field_files();

-- 1.0.0 kept a file's field only among its card's values.
create function app.tie_files_to_fields(p_workshop uuid, after_number int, up_to int) returns void
language plpgsql as $$
begin
	update attachments a set field_id = f.id
	from cards c join field_defs f on f.board_id = c.board_id and f.type = 'file'
	where c.workshop_id = p_workshop and c.number > after_number and c.number <= up_to
		and a.card_id = c.id and a.field_id is null and c."values" ->> f.id::text = a.id::text;
end $$;
