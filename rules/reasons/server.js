export default {
	no_access: {
		no_new_workshops: "This server takes no new workshops. Ask your workshop for an invite",
	},
	too_large: {
		request_too_large: "The request is larger than 1 MB",
		workshop_full:
			"This workshop has used its room for files. Remove some, or ask whoever runs the server for more",
	},
	too_many: {
		slow_down: "Too many requests. Wait a minute and try again",
	},
	unavailable: {
		database_down: "The server cannot reach its database. Try again shortly",
		storage_down: "The server cannot reach its file storage. Try again shortly",
		being_restored: "This workshop is being restored from a backup. Try again shortly",
		disk_full: "The server's disk is full. Tell whoever runs it",
	},
	internal: {
		server_fault: "Something went wrong on the server. Try again",
	},
};
