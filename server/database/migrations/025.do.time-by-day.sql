create index time_by_day on time_logs (workshop_id, ended_at, arrival) where ended_at is not null;
