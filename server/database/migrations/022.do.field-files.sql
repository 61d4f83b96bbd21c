-- The field that a file was uploaded for, which it keeps also once another file has replaced it.
alter table attachments add column field_id uuid;
create index on attachments (field_id) where field_id is not null;

-- A member does not see a field for admins only, and so none of its files.
create policy admins_only on attachments as restrictive for select using (
	field_id is null
	or workshop_id = any ((select request.admin_workshop_ids())::uuid[])
	or (select true from field_defs f where f.id = field_id));
