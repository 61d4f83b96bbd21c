-- Working hours that an order usually spends in the stage, waiting included.
alter table stages add column usual_hours double precision check (usual_hours > 0);

alter table field_defs
	add column on_card boolean not null default false,
	add column admins_only boolean not null default false;

create policy admins_only on field_defs as restrictive for select
using (not admins_only or workshop_id = any ((select request.admin_workshop_ids())::uuid[]));
