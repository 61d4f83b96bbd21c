import { stageName } from "../../../rules/stages.js";
import { formatInstant } from "../../locales/format";
import { t } from "../../locales/i18n";

/** What a colleague changed from `base` to `latest`, a line each. `changed` are the form's entries. */
export function describeChanges(base, latest, changed, workshop) {
	return [
		latest.stage_id !== base.stage_id && [t("Stage"), stageName(latest.board, latest.stage_id)],
		...changed.map(([key, value]) => describeEntry(key, value, latest.board, workshop)),
		latest.customer_note !== base.customer_note && [t("Status note"), latest.customer_note],
	]
		.filter((change) => change?.[0])
		.map(([label, text]) => `${label}: ${text || "–"}`);
}

function describeEntry(key, value, board, { zone, nameOf }) {
	const [kind, id] = key.split(":");

	switch (kind) {
		case "due":
			return [
				t("{{stage}} deadline", { stage: stageName(board, id) }),
				value && formatInstant(value, zone),
			];
		case "holder":
			return [t("{{stage}} holder", { stage: stageName(board, id) }), nameOf(value)];
		case "skip":
			return [stageName(board, id), value ? t("Skipped") : t("On the route")];
		case "value":
			return [board.fields.find((field) => field.id === id)?.label, value];
		case "promised_at":
			return [t("Promised for"), value && formatInstant(value, zone)];
		case "rush":
			return [t("Rush"), value && "✓"];
		default:
			return [textLabels()[kind], value];
	}
}

const textLabels = () => ({
	title: t("Title"),
	customer: t("Customer"),
	customer_phone: t("Customer phone"),
	reference: t("Job number"),
	description: t("Description"),
});
