// What the API gives. The OpenAPI document is made from these, and the API's tests hold every
// reply to them.
import * as z from "zod";
import { FIELD_TYPES } from "../../rules/fields.js";
import { NOTICE_KINDS } from "../../rules/notices.js";
import { PLAN_LIMITS } from "../../rules/plans.js";
import { ERROR_CODES } from "../errors.js";

export const id = z.guid();
export const text = z.string();
export const count = z.int();
export const flag = z.boolean();
export const instant = z.iso.datetime();
export const object = z.strictObject;
export const array = z.array;

const ids = array(id);
const role = z.enum(["owner", "admin", "member"]);
const planName = z.enum(Object.keys(PLAN_LIMITS));
const named = (name, shape) => object(shape).meta({ id: name });

export const list = (item) => object({ items: array(item), next: text.nullable() });
export const nothing = object({});
export const file = text.meta({ format: "binary" });

export const error = z
	.looseObject({ code: z.enum(ERROR_CODES), reason: text, message: text, field: text.optional() })
	.meta({ id: "Error" });

export const user = named("User", {
	id,
	email: text,
	display_name: text,
	totp_enabled: flag,
	muted_kinds: array(z.enum(NOTICE_KINDS)),
	push_tokens: array(text),
});

export const session = object({ token: text, user });

const refusal = object({
	reason: text,
	limit: text,
	plan: planName,
	used: count,
	max: count,
}).nullable();

export const plan = named("Plan", {
	workshop_id: id,
	plan: planName,
	days_left: count,
	ends_at: instant,
	boards: object({ used: count, max: count }),
	seats: object({ used: count, invited: count, max: count }),
	admins: object({ used: count, invited: count, max: count.nullable() }),
	refusals: object({ card: refusal, board: refusal, seat: refusal, admin: refusal }),
});

export const member = named("Member", {
	id,
	workshop_id: id,
	user_id: id,
	display_name: text,
	handle: text,
	role,
	active: flag,
	joined_at: instant,
	stage_ids: ids,
	email: text.nullish().describe("For admins"),
	held_count: count.optional().describe("Open orders held, of those that the caller can see"),
});

export const invite = object({ id, email: text, role, stage_ids: ids, expires_at: instant });

export const workshop = named("Workshop", {
	id,
	name: text,
	time_zone: text,
	zone_data: text.describe("The zone's offsets, in moment-timezone's packed form"),
	created_at: instant,
	plan: planName,
	trial_ends_at: instant,
	pro_expires_at: instant.nullable(),
	max_boards: count,
	max_seats: count,
	plan_status: plan,
	people: array(member).describe("Former members too, whose names stay on history"),
});

const field = object({
	id,
	label: text,
	type: z.enum(FIELD_TYPES),
	options: array(text),
	required: flag,
});

export const layout = named("BoardLayout", {
	id,
	workshop_id: id,
	name: text,
	version: count,
	archived: flag,
	position: count,
	stages: array(object({ id, name: text, assignee_ids: ids })),
	deleted_stages: array(object({ id, name: text })),
	fields: array(field),
	deleted_fields: array(field),
});

export const summary = named("CardSummary", {
	id,
	board_id: id,
	number: count,
	title: text,
	customer: text,
	stage_id: id,
	holder_id: id.nullable(),
	due_at: instant.nullable().describe("The current stage's deadline"),
	later: object({ stage_id: id, due_at: instant })
		.nullable()
		.describe("The earliest later deadline"),
	status: z.enum(["open", "done", "cancelled"]),
	version: count,
});

export const board = layout.extend({ cards: array(summary) });

const move = object({
	id,
	card_id: id,
	kind: z.enum(["create", "move", "cancel", "reopen", "undo"]),
	from_stage_id: id.nullable(),
	to_stage_id: id.nullable(),
	holder_id: id.nullable(),
	by_user_id: id,
	at: instant,
});

export const moveResult = move.extend({
	card: summary.nullable().describe("Null once out of sight"),
});

export const card = summary
	.extend({
		workshop_id: id,
		customer_phone: text,
		customer_note: text,
		qr_token: text,
		created_at: instant,
		updated_at: instant,
		closed_at: instant.nullable(),
		values: z.record(id, z.union([text, z.number()])),
		schedule: array(object({ stage_id: id, due_at: instant.nullable(), holder_id: id.nullable() })),
		holders_on_entry: z.record(id, id.nullable()).describe("Who would get the card, by stage"),
		moves: array(move),
		reader_ids: ids,
		board: layout,
	})
	.meta({ id: "Card" });

export const comment = named("Comment", {
	id,
	card_id: id,
	author_id: id,
	body: text,
	mentions: ids,
	created_at: instant,
	edited_at: instant.nullable(),
	arrival: count,
});

export const message = named("Message", {
	id,
	workshop_id: id,
	thread_id: id,
	sender_id: id,
	body: text,
	created_at: instant,
	read_at: instant.nullable(),
	arrival: count,
});

export const thread = object({
	id,
	workshop_id: id,
	user_id: id,
	unread_count: count,
	last_message: message.nullable(),
});

export const notice = named("Notice", {
	id,
	workshop_id: id,
	kind: z.enum(NOTICE_KINDS),
	card_id: id.nullable(),
	thread_id: id.nullable(),
	text,
	details: z.looseObject({ wording: text }),
	title: text.nullable().describe("The order's title, while the reader can see the order"),
	created_at: instant,
	read: flag,
	arrival: count,
});

export const timeLog = named("TimeLog", {
	id,
	workshop_id: id,
	card_id: id,
	card_number: count,
	stage_id: id,
	user_id: id,
	started_at: instant,
	ended_at: instant.nullable(),
	minutes: count,
	flagged: flag,
	arrival: count,
});

export const attachment = named("Attachment", {
	id,
	card_id: id,
	comment_id: id.nullable(),
	filename: text,
	mime: text,
	size_bytes: count,
	uploaded_by: id,
	created_at: instant,
	url: text.describe("Signed, and good for at least 15 minutes"),
});
