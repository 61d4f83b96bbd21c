export default {
	invalid: {
		bad_handle: "Use only letters, digits and _",
		unknown_time_zone: "Pick a time zone such as Europe/Berlin",
		unknown_member: "That person is not a member of this workshop",
		name_mismatch: "Type the workshop's name exactly",
	},
	plan_limit: {
		limit_boards: "The plan allows {{max}} boards, and {{used}} are in use",
		limit_seats: "The plan allows {{max}} seats, and {{used}} are taken or invited",
		limit_admins: "The trial allows {{max}} admin besides the owner, and has {{used}}",
		plan_expired: "The plan has ended, so no new boards, orders, invites or admins can be added",
	},
	no_access: {
		workshop_hidden: "No access to this workshop",
		admins_only: "Only an admin can do this",
		owner_only: "Only the owner can do this",
		owner_stays: "The owner cannot be removed or demoted. Hand the workshop over first",
		invite_wrong_address: "This invite is for {{email}}. Sign in with that address",
		sandbox_off: "Purchases are turned off on this server. Ask whoever runs it for a plan",
	},
	not_found: {
		invite_unknown: "This invite was withdrawn or replaced, or the link is incomplete",
	},
	conflict: {
		handle_taken: "Someone in this workshop already has that handle",
		already_member: "That person is already in this workshop",
		invite_used: "This invite has already been used",
		invite_expired: "This invite has expired. Ask for a new one",
		receipt_taken: "That receipt belongs to another workshop",
	},
};
