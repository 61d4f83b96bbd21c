export default {
	invalid: {
		too_many_customer_files: "The customer's page can show up to {{maximum}} files",
	},
	stale: {
		link_revoked: "This order's link has been revoked",
		question_closed: "This question has been answered or withdrawn",
	},
	conflict: {
		link_ended: "A link ends 90 days after its order closes",
	},
};
