// All that a stranger with a link can reach. It has no session, and meets the database only as the
// actor "link", which has three routines and no table.
import { fileURLToPath } from "node:url";
import accepts from "@fastify/accepts";
import formBody from "@fastify/formbody";
import rateLimit from "@fastify/rate-limit";
import { Eta } from "eta";
import { check, id } from "../../../rules/inputs/basics.js";
import { answerInput } from "../../../rules/inputs/customers.js";
import { fillText } from "../../../rules/reasons.js";
import { sql } from "../../database/sql.js";
import { Refusal } from "../../errors.js";
import { sendFile } from "../../files/download.js";
import { asRefusal } from "../../http/failures.js";
import { hashToken } from "../../tokens.js";
import { TEXTS } from "../texts.js";
import { wordPage } from "../wording.js";
import { pagePath } from "./paths.js";

const REQUESTS_A_MINUTE = 120;
const SECONDS_TO_REFRESH = 60;

const HEADERS = {
	"cache-control": "private, no-store",
	"content-security-policy":
		"default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	"referrer-policy": "no-referrer",
	"x-content-type-options": "nosniff",
	"x-robots-tag": "noindex, nofollow, noarchive",
};

// Eta escapes all that a template prints with <%= %>.
const templates = new Eta({ views: fileURLToPath(new URL("views", import.meta.url)), cache: true });

export async function customerPages(app, { services }) {
	const asLink = ({ params }) => services.database.asBearer("link", hashToken(params.token));

	app.addHook("onRequest", async (_request, reply) => void reply.headers(HEADERS));
	await app.register(accepts);
	await app.register(formBody, { bodyLimit: 64 * 1024 });
	await app.register(rateLimit, {
		max: REQUESTS_A_MINUTE,
		timeWindow: "1 minute",
		errorResponseBuilder: () => new Refusal("slow_down"),
	});

	function showFailure(error, request, reply) {
		const { statusCode } = asRefusal(error, services.log, request.routeOptions.url);
		return render(request, reply.code(statusCode), "failure", {
			kind: statusCode === 404 ? "gone" : "busy",
		});
	}
	app.setErrorHandler(showFailure);
	app.setNotFoundHandler((request, reply) => showFailure(new Refusal("missing"), request, reply));

	async function showOrder(request, reply, form = {}) {
		const view = await asLink(request).value(sql`select app.read_customer_page()`);
		const page = wordPage(view, languageOf(request));

		// A reload would take what the customer is typing.
		const hasForm = (page.question && !page.question.answer) || form.typed;
		if (!hasForm) reply.header("refresh", SECONDS_TO_REFRESH);

		return render(request, reply, "order", { page, form, path: pagePath(request.params.token) });
	}

	app.get("/:token", (request, reply) => showOrder(request, reply));

	app.post("/:token", async (request, reply) => {
		const typed = { ...request.body };
		// A form sends each line break as two characters.
		if (typeof typed.message === "string") typed.message = typed.message.replaceAll("\r\n", "\n");

		const { value, problems } = check(answerInput, typed);
		if (problems) {
			const faults = problems.map(({ field }) => field);
			return showOrder(request, reply.code(400), { typed, faults });
		}

		try {
			await asLink(request).json(sql`
				select app.answer_question(
					${value.question}, ${value.outcome}, ${value.name}, ${value.message})`);
		} catch (error) {
			if (error.body?.reason !== "question_closed") throw error;
			return showOrder(request, reply.code(409), { typed, isTooLate: true });
		}
		return reply.redirect(pagePath(request.params.token), 303);
	});

	app.get("/:token/files/:id", async (request, reply) => {
		if (!id.safeParse(request.params.id).success) throw new Refusal("missing");

		const file = await asLink(request).value(
			sql`select app.read_customer_file(${request.params.id})`,
		);
		return sendFile(services, reply, file, { thumbnail: "small" in request.query, inline: true });
	});
}

const languageOf = (request) => request.language(Object.keys(TEXTS)) || Object.keys(TEXTS)[0];

function render(request, reply, template, data) {
	const language = languageOf(request);
	return reply
		.type("text/html; charset=utf-8")
		.send(templates.render(template, { ...data, language, texts: TEXTS[language], fillText }));
}
