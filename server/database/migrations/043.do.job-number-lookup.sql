create index job_numbers_as_typed on cards (workshop_id, lower(reference)) where reference <> '';
