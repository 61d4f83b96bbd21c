-- What a board's last change has still to do to its orders. See server/boards/sweeps.js.
alter table boards add column sweep jsonb;

-- A change of type leaves the old values behind in a deleted copy of the field.
alter table field_defs add column replaced_by uuid;
