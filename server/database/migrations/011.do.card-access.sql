-- Who may see a card. The row policy asks this for the user, and app.card_readers for each member.
-- It uses each argument once, so that the planner writes it into the query that calls it.
create function request.sees_card(
	manages boolean, stage_ids uuid[], user_id uuid, card_stage uuid, card_holder uuid)
returns boolean language sql immutable
return manages or card_stage = any (stage_ids) or card_holder = user_id;

alter policy readers on cards using (coalesce(
	workshop_id = any ((select request.workshop_ids())::uuid[]) and request.sees_card(
		workshop_id = any ((select request.admin_workshop_ids())::uuid[]),
		(select request.stage_ids()), (select request.user_id()), stage_id, holder_id),
	false));
