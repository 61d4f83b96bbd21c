export default {
	invalid: {
		required: "This is required",
		too_long: "Use at most {{maximum}} characters",
		too_short: "Use at least {{minimum}} characters",
		too_many_items: "At most {{maximum}} are allowed",
		bad_value: "This is not valid: {{detail}}",
		bad_characters: "This holds a character that cannot be stored",
		duplicate_entry: "This is listed twice",
		range_reversed: "The last day is before the first",
	},
	not_found: {
		missing: "This does not exist, or was deleted",
	},
	stale: {
		changed_meanwhile: "Someone else changed this in the meantime",
	},
	conflict: {
		id_taken: "That id belongs to something else",
	},
};
