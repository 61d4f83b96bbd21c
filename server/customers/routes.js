// The shop's side. What customers reach is in public/.
import { linkChangeInput, linkInput, questionInput } from "../../rules/inputs/customers.js";
import { sql } from "../database/sql.js";
import { isPublicOrigin } from "../http/addresses.js";
import { hashToken, randomToken } from "../tokens.js";
import { pagePath } from "./public/paths.js";
import { customerShape } from "./shapes.js";
import { TEXTS } from "./texts.js";
import { wordMessage, wordPage } from "./wording.js";

// One of the usual reasons, which each app shows in its own language.
const HOLD_REASON = "Waiting for the customer";

export function customerRoutes(route) {
	const customerRoute = (signature, description, statementFor) =>
		route(signature, { ...description, gives: customerShape }, async (request) =>
			describe(await request.db.value(statementFor(request)), request.publicUrl),
		);

	customerRoute(
		"GET /cards/:id/customer",
		{ summary: "An order's link, its page and message, and the questions to its customer" },
		({ params }) => sql`select app.read_customer(${params.id})`,
	);

	customerRoute(
		"POST /cards/:id/customer-link",
		{ summary: "Make the order's link, or get the one that it has (admins)", body: linkInput },
		({ params, body }) => {
			const token = randomToken(16);
			return sql`select app.make_customer_link(${params.id}, ${token},
				${hashToken(token)}, ${body})`;
		},
	);

	customerRoute(
		"PATCH /cards/:id/customer-link",
		{
			summary: "Change the title or the files that the page shows (admins)",
			body: linkChangeInput,
		},
		({ params, body }) => sql`select app.change_customer_link(${params.id}, ${body})`,
	);

	customerRoute(
		"DELETE /cards/:id/customer-link",
		{ summary: "Revoke the link, and a question that waits on it (admins)" },
		({ params }) => sql`select app.revoke_customer_link(${params.id})`,
	);

	customerRoute(
		"POST /cards/:id/approvals",
		{
			summary: "Ask the customer to approve a text and files. A repeated id asks once (admins)",
			body: questionInput,
		},
		({ params, body }) => {
			const token = randomToken(16);
			const input = { ...body, hold_reason: HOLD_REASON };
			return sql`select app.ask_customer(${params.id}, ${token}, ${hashToken(token)}, ${input})`;
		},
	);

	customerRoute(
		"DELETE /cards/:id/approvals/:approval_id",
		{ summary: "Withdraw a question that has no answer yet (admins)" },
		({ params }) => sql`select app.withdraw_question(${params.id}, ${params.approval_id})`,
	);
}

function describe({ view, link: stored, ...rest }, origin) {
	const { token, ...link } = stored ?? {};
	const url = token ? origin + pagePath(token) : null;

	const wordings = Object.keys(TEXTS).map((language) => [
		language,
		{ page: wordPage(view, language), message: wordMessage(view, language, url) },
	]);

	return {
		...rest,
		url,
		link: stored && { ...link, is_public: isPublicOrigin(origin) },
		wordings: Object.fromEntries(wordings),
	};
}
