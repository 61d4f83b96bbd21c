-- Finds the orders that someone has lately handed on, to add hours to.
create index recent_moves on stage_moves (workshop_id, at);
