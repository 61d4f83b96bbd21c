import accounts from "./reasons/accounts.js";
import boards from "./reasons/boards.js";
import cards from "./reasons/cards.js";
import contributions from "./reasons/contributions.js";
import customers from "./reasons/customers.js";
import general from "./reasons/general.js";
import imports from "./reasons/imports.js";
import server from "./reasons/server.js";
import team from "./reasons/team.js";

const SUBJECTS = [
	accounts,
	boards,
	cards,
	contributions,
	customers,
	general,
	imports,
	server,
	team,
];

/** Every refusal that the server or a form can give. Each subject lists its own by error code. */
export const REASONS = Object.fromEntries(
	SUBJECTS.flatMap(Object.entries).flatMap(([code, texts]) =>
		Object.entries(texts).map(([reason, text]) => [reason, { code, text }]),
	),
);

/** Fills a text's {{placeholders}}. The app does this through i18next, in the user's language. */
export const fillText = (text, details) => text.replace(/{{(\w+)}}/g, (_, name) => details[name]);
