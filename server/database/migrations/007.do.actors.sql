-- On whose behalf a transaction runs. server/database/database.js names the actors.
create function request.actor() returns text language sql stable
return coalesce(current_setting('request.actor', true), '');
