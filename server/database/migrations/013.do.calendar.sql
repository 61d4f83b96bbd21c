alter table workshops add column calendar jsonb not null
default '{"days": [1, 2, 3, 4, 5], "opens": "08:00", "closes": "17:00", "closed_days": []}';
