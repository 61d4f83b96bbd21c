import { HOUR, MINUTE } from "./time.js";

export const LIMITS = {
	name: 80,
	stageName: 40,
	stages: 30,
	fields: 50,
	fieldLabel: 60,
	fieldOptions: 100,
	fieldText: 2_000,
	title: 200,
	customer: 200,
	phone: 40,
	note: 2_000,
	reference: 60,
	description: 10_000,
	reason: 200,
	cardsAtOnce: 200,
	message: 10_000,
	handle: 30,
	email: 254,
	passwordMin: 8,
	passwordMax: 200,
	filename: 255,
	fileBytes: 26_214_400,
	customerFiles: 10,
	photoEdge: 2048,
	entryMinutes: 60_000,
	flaggedEntryMinutes: 12 * 60,
};

export const UNDO_WINDOW = 5 * MINUTE;
export const PROMISE_CORRECTION_WINDOW = 15 * MINUTE;
/** How long comments and files still arrive after their order has left the sender's sight. */
export const LATE_WINDOW = 7 * 24 * HOUR;
/** How long a customer's link works after its order has closed. */
export const CUSTOMER_LINK_AFTERLIFE = 90 * 24 * HOUR;
export const INVITE_LIFETIME = 7 * 24 * HOUR;
export const DELETED_FIELD_LIFETIME = 30 * 24 * HOUR;
