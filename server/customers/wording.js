// The page, its preview in the app and the message are all worded here, from the same view.
import { isPreviewable } from "../../rules/files.js";
import { stageRecords } from "../../rules/history.js";
import { fillText } from "../../rules/reasons.js";
import { inZone } from "../../rules/zones.js";
import "../workshops/zones.js";
import { TEXTS } from "./texts.js";

/** What the customer's page says. `view` is what app.customer_view gives. */
export function wordPage(view, language) {
	const texts = TEXTS[language];
	const dated = (instant) => formatInstant(instant, view.time_zone, texts);
	const { note, question, promised_at: promisedAt } = view;
	const answer = question?.answer;

	return {
		workshop: view.workshop,
		phone: view.phone,
		order: fillText(texts.order, view),
		title: view.title,
		standing: fillText(texts[view.status], placeOf(view)),
		promise:
			promisedAt && view.status !== "cancelled"
				? fillText(texts.promise, { date: dated(promisedAt) })
				: null,
		steps: stepsOf(view, texts),
		note: note && { heading: texts.note, text: note.text, date: note.at && dated(note.at) },
		files: view.files.map(describeFile),
		question: question && {
			id: question.id,
			heading: answer ? texts.answered : texts.question,
			text: question.text,
			files: question.files.map(describeFile),
			answer: answer && {
				text: fillText(texts[answer.outcome], { name: answer.name, date: dated(answer.at) }),
				message: answer.message,
			},
		},
	};
}

/** A message to send, which says nothing that the page does not. */
export function wordMessage(view, language, url) {
	const texts = TEXTS[language];
	const { promise, note, question } = wordPage(view, language);
	const order = view.title ? `#${view.number} (${view.title})` : `#${view.number}`;
	const invitation = question && !question.answer ? texts.message_question : texts.message_link;

	const lines = [
		fillText(texts[`message_${view.status}`], { ...view, ...placeOf(view), order }),
		view.status === "open" && promise && `${promise}.`,
		note?.text,
		url && fillText(invitation, { url }),
	];
	return lines.filter(Boolean).join("\n");
}

function placeOf({ route, stage_id: stageId }) {
	const index = route.findIndex(({ id }) => id === stageId);
	return { stage: route[index]?.name, step: index + 1, steps: route.length };
}

function stepsOf({ route, moves, status, stage_id: stageId }, texts) {
	const records = stageRecords(moves, route);
	const current = route.findIndex(({ id }) => id === stageId);

	function stateOf(stage, index) {
		if (records[stage.id].isDone) return "done";
		if (status !== "open" || index < current) return "passed";
		return index === current ? "current" : "ahead";
	}

	// An order that was entered halfway, as by an import, has not missed the steps before.
	const start = route.findIndex(({ id }) => id === moves.at(-1)?.details.to_stage_id);

	return route.map((stage, index) => {
		const state = stateOf(stage, index);
		const isEarlier = state === "passed" && index < start;
		return { name: stage.name, state, label: texts[isEarlier ? "step_earlier" : `step_${state}`] };
	});
}

const describeFile = ({ id, filename, mime }) => ({
	id,
	filename,
	is_picture: isPreviewable(mime),
});

function formatInstant(instant, zone, texts) {
	// The workshop's own clock time is formatted as if it were UTC, so its zone data decides.
	const local = inZone(instant, zone).utc(true);
	const day = local
		.toDate()
		.toLocaleDateString(texts.locale, { dateStyle: "full", timeZone: "UTC" });

	return fillText(texts.instant, { day, time: local.format("HH:mm") });
}
