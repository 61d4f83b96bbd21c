export default {
	invalid: {
		same_stage: "The order is already in that stage",
	},
	no_access: {
		card_hidden: "No access to this order",
		stage_hidden: "You have no access to that stage",
	},
	not_found: {
		unknown_code: "Code not recognised",
		unknown_number: "No order has this number",
	},
	stale: {
		moved_meanwhile: "Someone else has just moved this order",
	},
	conflict: {
		card_closed: "This order is already done or cancelled",
		card_open: "This order is still open",
		undo_expired: "A move can be undone for 5 minutes, while the order has not moved on",
	},
};
