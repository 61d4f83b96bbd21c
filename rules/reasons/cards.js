export default {
	invalid: {
		same_stage: "The order is already in that stage",
		current_stage_skipped: "An order cannot skip the stage that it is in",
	},
	no_access: {
		promise_fixed: "Only an admin can change this promise now",
		card_hidden: "No access to this order",
		stage_hidden: "You have no access to that stage",
	},
	not_found: {
		unknown_code: "Code not recognised",
		unknown_number: "No order has this number",
	},
	stale: {
		moved_meanwhile: "Someone else has just moved this order",
		card_changed: "Someone else has just changed this order",
		deadlines_changed: "Someone else has just changed this order's deadlines",
	},
	conflict: {
		card_closed: "This order is already done or cancelled",
		nothing_to_postpone: "This order has no deadline to postpone",
		card_open: "This order is still open",
		undo_expired: "A move can be undone for 5 minutes, while the order has not moved on",
	},
};
