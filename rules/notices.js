export const NOTICE_KINDS = ["due_morning", "due_6h", "mention", "stage_change", "dm"];

/** By a notice's `wording`. None names an order's title, as the reader may lose sight of it. */
export const NOTICE_TEXTS = {
	due_morning: "Order #{{number}} is due today",
	due_6h: "Order #{{number}} is due within 6 hours",
	late: "Order #{{number}} is late",
	mention: "You were mentioned on order #{{number}}",
	stage_change: "Order #{{number}} moved to {{stage}}",
	dm: "New message from {{name}}",
};
