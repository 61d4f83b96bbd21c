alter table cards
	-- The order's likely finish is after its promise. Kept by the forecast job.
	add column at_risk boolean not null default false,
	add column risk_told boolean not null default false,
	-- The safe date of its first forecast, by which the report judges the forecast.
	add column first_safe_at timestamptz;
