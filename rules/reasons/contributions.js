// What people add to an order or send each other: comments, messages, files and time.
export default {
	invalid: {
		not_hours: "Enter up to 1000 hours as 1.5, 1,5 or 1:30",
		unknown_comment: "That is not a comment of yours on this order",
		message_to_self: "Pick someone other than yourself",
		no_file: "Send the file as a multipart part named file",
		empty_file: "The file is empty",
		not_a_picture: "This file cannot be shown as a picture",
		file_lost: "This device no longer has the file. Add it again",
		upload_interrupted: "The upload was interrupted. Try again",
	},
	no_access: {
		thread_hidden: "No access to this conversation",
		not_yours: "Only the person who made this can change it",
		link_expired: "This link has expired. Open the file again from its order",
	},
	conflict: {
		timer_running: "Stop the timer first",
		removed_since: "This had arrived, and has been removed since",
	},
	stale: {
		taken_meanwhile: "{{name}} has just taken this order",
	},
	too_large: {
		file_too_large: "A file can be at most 25 MB",
	},
};
