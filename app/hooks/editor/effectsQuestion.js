import { t } from "../../locales/i18n";

const NAMED_ORDERS = 8;

/** What to ask before a save with these `effects` on the board's orders. Null where it has none. */
export function effectsQuestion(effects) {
	const paragraphs = [stageLines(effects), ...effects.fields.map(fieldLines)].filter(
		(lines) => lines.length > 0,
	);
	if (paragraphs.length === 0) return null;

	if (effects.fields.length > 0) {
		paragraphs.push([t("For 30 days, changing the type back restores the old values.")]);
	}

	return {
		title: t("This changes existing orders"),
		text: paragraphs.map((lines) => lines.join("\n")).join("\n\n"),
		yes: t("Save anyway"),
		no: t("Keep editing"),
	};
}

function stageLines({
	losing_a_step: losing,
	passing_a_stage: passing,
	repeating_a_stage: repeating,
}) {
	return [
		losing &&
			t("Open orders that would lose a planned deadline or holder: {{total}}", { total: losing }),
		passing &&
			t("Open orders that would pass by a stage they have yet to do: {{total}}", {
				total: passing,
			}),
		repeating &&
			t("Open orders that would go through a stage again: {{total}}", { total: repeating }),
	].filter(Boolean);
}

function fieldLines({ label, cleared, rewritten, orders }) {
	const named = orders.slice(0, NAMED_ORDERS);
	const others = cleared + rewritten - named.length;

	return [
		t("The new type of {{label}} does not fit these values:", { label }),
		...named.map(({ number, from, to }) => `#${number}  ${from} → ${to ?? t("cleared")}`),
		others && t("and {{total}} more", { total: others }),
	].filter(Boolean);
}
