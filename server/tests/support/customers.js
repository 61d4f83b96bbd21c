import { randomUUID } from "node:crypto";

/** Someone who has the link at `url`, and a browser without JavaScript. */
export function customerAt(url, headers) {
	async function send(address, options) {
		const response = await fetch(address, { headers, redirect: "manual", ...options });
		const html = await response.text();
		const text = html.replace(/<style>[^]*<\/style>/, "").replace(/\s*(<[^>]*>\s*)+/g, " ");
		return { status: response.status, headers: response.headers, html, text };
	}

	return {
		open: (suffix = "") => send(url + suffix),
		answer: (form) => send(url, { method: "POST", body: new URLSearchParams(form) }),
	};
}

export const linkFor = (admin, card, input = {}) =>
	admin.call(`POST /cards/${card.id}/customer-link`, input);

/** Asks for approval, and gives the question's id with the customer who is to answer it. */
export async function ask(admin, card, question) {
	const id = randomUUID();
	const { url } = await admin.call(`POST /cards/${card.id}/approvals`, {
		id,
		text: "Repair for 900",
		...question,
	});
	return { id, customer: customerAt(url) };
}
