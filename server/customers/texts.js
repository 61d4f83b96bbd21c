const en = {
	locale: "en-GB",
	instant: "{{day}} at {{time}}",

	order: "Order #{{number}}",
	open: "Now at {{stage}}, step {{step}} of {{steps}}",
	done: "Finished",
	cancelled: "Cancelled",
	promise: "Promised for {{date}}",
	note: "Note from the workshop",
	files: "Files",
	progress: "Progress",
	call: "Call {{phone}}",
	step_done: "done",
	step_current: "now",
	step_ahead: "still to do",
	step_passed: "left out",
	step_earlier: "earlier step",

	question: "Please approve",
	answered: "Your answer",
	approve: "I approve",
	ask_for_changes: "I would like changes",
	name: "Your name",
	message: "Message",
	message_hint: "Needed if you would like changes",
	send: "Send answer",
	approved: "Approved by {{name}} on {{date}}",
	changes: "Changes asked for by {{name}} on {{date}}",

	no_outcome: "Choose one of the two.",
	no_name: "Give your name, in up to 80 characters.",
	no_message: "Say what should change, in up to 2,000 characters.",
	question_closed:
		"That question had been answered or replaced, so your answer was not sent. This is how things stand now.",
	unsent: "What you wrote:",

	gone: "This link does not work",
	gone_hint: "It may have ended. Please ask the workshop for a new one.",
	busy: "This page cannot be shown just now",
	busy_hint: "Please try again in a minute.",

	message_open: "{{workshop}}: your order {{order}} is at {{stage}}, step {{step}} of {{steps}}.",
	message_done: "{{workshop}}: your order {{order}} is finished.",
	message_cancelled: "{{workshop}}: your order {{order}} was cancelled.",
	message_link: "Follow it here: {{url}}",
	message_question: "We need your approval: {{url}}",
};

const vi = {
	locale: "vi",
	instant: "{{time}} {{day}}",

	order: "Đơn hàng #{{number}}",
	open: "Đang ở công đoạn {{stage}}, bước {{step}}/{{steps}}",
	done: "Đã hoàn thành",
	cancelled: "Đã hủy",
	promise: "Hẹn giao: {{date}}",
	note: "Ghi chú từ xưởng",
	files: "Tệp",
	progress: "Tiến độ",
	call: "Gọi {{phone}}",
	step_done: "đã xong",
	step_current: "đang làm",
	step_ahead: "chưa làm",
	step_passed: "bỏ qua",
	step_earlier: "bước trước",

	question: "Mời quý khách duyệt",
	answered: "Trả lời của quý khách",
	approve: "Tôi đồng ý",
	ask_for_changes: "Tôi muốn chỉnh sửa",
	name: "Tên của quý khách",
	message: "Lời nhắn",
	message_hint: "Cần điền nếu quý khách muốn chỉnh sửa",
	send: "Gửi trả lời",
	approved: "{{name}} đã duyệt lúc {{date}}",
	changes: "{{name}} đã yêu cầu chỉnh sửa lúc {{date}}",

	no_outcome: "Vui lòng chọn một trong hai.",
	no_name: "Vui lòng điền tên, tối đa 80 ký tự.",
	no_message: "Vui lòng cho biết cần sửa gì, tối đa 2.000 ký tự.",
	question_closed:
		"Yêu cầu đó đã được trả lời hoặc thay thế nên trả lời của quý khách chưa được gửi. Dưới đây là tình hình hiện tại.",
	unsent: "Nội dung quý khách đã viết:",

	gone: "Liên kết này không dùng được",
	gone_hint: "Có thể liên kết đã hết hạn. Vui lòng xin xưởng một liên kết mới.",
	busy: "Hiện chưa thể mở trang này",
	busy_hint: "Vui lòng thử lại sau một phút.",

	message_open:
		"{{workshop}}: đơn hàng {{order}} của quý khách đang ở công đoạn {{stage}}, bước {{step}}/{{steps}}.",
	message_done: "{{workshop}}: đơn hàng {{order}} của quý khách đã hoàn thành.",
	message_cancelled: "{{workshop}}: đơn hàng {{order}} của quý khách đã được hủy.",
	message_link: "Theo dõi tại: {{url}}",
	message_question: "Mời quý khách duyệt tại: {{url}}",
};

/** All that is said to customers, by language. The first is for a browser that asks for neither. */
export const TEXTS = { en, vi };
