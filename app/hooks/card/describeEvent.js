import { stageName } from "../../../rules/stages.js";
import { formatInstant } from "../../locales/format";
import { holdWords } from "./holdReasons";

/** A line of an order's history in words. Undefined for a kind that this release does not know. */
export function describeEvent({ kind, details }, { t, board, zone, nameOf }) {
	const stage = (id) => stageName(board, id);
	const person = (id) => nameOf(id) ?? t("Nobody");
	const time = (instant) => (instant ? formatInstant(instant, zone) : t("none"));
	const skipped = (ids) => ids.map(stage).join(", ") || t("none");

	const stages = { from: stage(details.from_stage_id), to: stage(details.to_stage_id) };
	const change = (say) => ({
		from: say(details.from),
		to: say(details.to),
		stage: stage(details.stage_id),
	});
	const withHolder = (words) =>
		details.holder_id
			? `${words}, ${t("to {{name}}", { name: person(details.holder_id) })}`
			: words;

	function move() {
		if (!details.to_stage_id) return t("Done after {{from}}", stages);

		const words = details.backwards
			? t("Sent back from {{from}} to {{to}}", stages)
			: `${stages.from} → ${stages.to}`;
		return [withHolder(words), details.reason].filter(Boolean).join(": ");
	}

	const removals = () => ({
		comment: t("A comment was removed"),
		file: t("A file was removed"),
		time: t("A time entry was removed"),
	});

	return {
		move,
		create: () => withHolder(t("Created in {{to}}", stages)),
		cancel: () => t("Cancelled in {{from}}", stages),
		reopen: () => withHolder(t("Reopened into {{to}}", stages)),
		undo: () => t("Undone, back to {{to}}", stages),
		holder: () => t("Holder: {{from}} → {{to}}", change(person)),
		planned_holder: () => t("Planned for {{stage}}: {{from}} → {{to}}", change(person)),
		deadline: () => t("{{stage}} deadline: {{from}} → {{to}}", change(time)),
		route: () => t("Skipped stages: {{from}} → {{to}}", change(skipped)),
		promise: () =>
			details.from
				? t("Promise: {{from}} → {{to}}", change(time))
				: t("Promised for {{to}}", change(time)),
		hold: () =>
			details.to
				? t("On hold: {{reason}}", { reason: holdWords(t, details.to) })
				: t("Hold lifted"),
		rush: () => (details.to ? t("Marked as a rush") : t("No longer a rush")),
		removal: () => removals()[details.what],
	}[kind]?.();
}
