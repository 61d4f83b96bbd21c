export const labelLink = (origin, qrToken) => `${origin}/app/q/${qrToken}`;

/** The token in a scanned label, whatever address it was printed with, or null. */
export const labelToken = (text) =>
	/(?:^|\/q\/)([\w-]{22})\/?(?:[?#].*)?$/.exec(text.trim())?.[1] ?? null;

/** What a typed name may be: #12 is an order's number, 0012 a job number, and 12 either. */
export function readOrderName(text) {
	const name = text.normalize("NFKC").trim();
	const [, digits] = /^#?\s*([1-9]\d{0,8})$/.exec(name) ?? [];

	return { number: digits ? Number(digits) : null, reference: text.trim() };
}

export function isNamed(card, text) {
	const { number, reference } = readOrderName(text);
	return card.number === number || card.reference?.toLowerCase() === reference.toLowerCase();
}

/** The token in a pasted or scanned invite, with or without words around the link, or null. */
export const inviteToken = (text) =>
	/(?:^|\/invite\/)([\w-]{32})(?![\w-])/.exec(text.trim())?.[1] ?? null;

/** A server's address as people type it, as an origin, or null. With no scheme, a name is HTTPS. */
export function serverOrigin(text) {
	const [, scheme, host] =
		/^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/.exec(text.trim().toLowerCase()) ?? [];
	if (!host || host.endsWith(":")) return null;
	const isLocal = /^([\d.]+|[^.]+|.+\.(local|lan))(:\d+)?$/.test(host);
	return (scheme ?? (isLocal ? "http://" : "https://")) + host;
}
