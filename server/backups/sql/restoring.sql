-- What going back to a backup must not undo, as it stands before the workshop is overwritten.
create function app.outlasting_restore(p_workshop uuid) returns jsonb language plpgsql as $$
begin
	return jsonb_build_object(
		'backups', array(select b from backups b where workshop_id = p_workshop),
		'purchases', array(select p from purchases p where workshop_id = p_workshop),
		'removed', array(select user_id from memberships where workshop_id = p_workshop and not active));
end $$;

create function app.reapply_after_restore(p_workshop uuid, kept jsonb) returns void language plpgsql as $$
begin
	insert into backups select * from jsonb_populate_recordset(null::backups, kept -> 'backups');
	insert into purchases select * from jsonb_populate_recordset(null::purchases, kept -> 'purchases')
	on conflict do nothing;
	update workshops set pro_expires_at = greatest(pro_expires_at,
		(select max(ends_at) from purchases where workshop_id = p_workshop))
	where id = p_workshop;
	perform app.end_membership(id, null) from memberships
	where workshop_id = p_workshop and active and role <> 'owner' and kept -> 'removed' ? user_id::text;
end $$;
