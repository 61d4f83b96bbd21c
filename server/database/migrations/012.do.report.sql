create index done_by_day on cards (workshop_id, closed_at, number) where status = 'done';
