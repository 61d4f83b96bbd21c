export const NOTICE_KINDS = [
	"due_morning",
	"due_6h",
	"mention",
	"stage_change",
	"dm",
	"timer_stopped",
	"removed",
	"promise",
	"customer",
];

/** By a notice's `wording`. None names an order's title, as the reader may lose sight of it. */
export const NOTICE_TEXTS = {
	due_morning: "Order #{{number}} has a stage due today",
	due_6h: "Order #{{number}} has a stage due within 6 hours",
	late: "Order #{{number}} is late",

	stage_change: "Order #{{number}} moved to {{stage}}",
	new_order: "New order #{{number}} in {{stage}}",
	handed: "Order #{{number}} was handed to you in {{stage}}",
	sent_back: "Order #{{number}} was sent back to {{stage}}: {{reason}}",
	on_hold: "Order #{{number}} is on hold: {{reason}}",
	hold_lifted: "Order #{{number}} is no longer on hold",
	rush: "Order #{{number}} is now a rush",
	promise_missed: "Order #{{number}} has missed its promise",
	at_risk: "Order #{{number}} is at risk of missing its promise",
	many_at_risk: "{{total}} orders are at risk of missing their promise: {{numbers}}",

	// These stand for several notices, and have no card: they should open My jobs.
	many_arrived: "{{total}} orders have come to you: {{numbers}}",
	many_changed: "{{total}} orders were changed: {{numbers}}",
	many_close:
		"{{total}} orders need you, {{close}} of them late or due within 6 hours: {{numbers}}",

	// Stored notices of 1.0.0 have no name.
	mention: "You were mentioned on order #{{number}}",
	mention_by: "{{name}} mentioned you on order #{{number}}",
	dm: "New message from {{name}}",

	customer_approved: "The customer approved order #{{number}}",
	customer_changes: "The customer asked for changes to order #{{number}}",
	tell_of_done: "Order #{{number}} is finished. A message for its customer is ready",
	tell_of_promise: "Order #{{number}} has a new promise. A message for its customer is ready",

	timer_stopped: "Your timer on order #{{number}} was stopped after {{minutes}} min",
	removed: "You were removed from {{workshop}}",
};
