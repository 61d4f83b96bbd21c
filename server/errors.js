import { fillText, REASONS } from "../rules/reasons.js";

const STATUS = {
	invalid: 400,
	unauthenticated: 401,
	plan_limit: 402,
	no_access: 403,
	not_found: 404,
	stale: 409,
	conflict: 409,
	too_large: 413,
	locked: 423,
	too_many: 429,
	internal: 500,
	unavailable: 503,
};

export const ERROR_CODES = Object.keys(STATUS);

/** A request that is turned down for one of the reasons in rules/reasons/. */
export class Refusal extends Error {
	constructor(reason, details = {}, options = undefined) {
		const { code, text } = REASONS[reason];
		const sentence = fillText(text, details);
		super(details.field ? `${details.field}: ${sentence}` : sentence, options);
		this.statusCode = STATUS[code];
		this.body = { ...details, code, reason, message: this.message };
	}
}

export const refusalOf = ({ reason, ...details }) => new Refusal(reason, details);

/** A problem that whoever runs the server can put right, told in one line. */
export class OperatorError extends Error {}

export class FolderInUse extends OperatorError {}
