import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { newId } from "../../services/device/ids";
import { changeCards } from "../../stores/cards";
import { tables } from "../../stores/orders";
import { showToast } from "../../stores/useOverlays";
import { useWorkshop } from "../workshop/useWorkshop";

/** `apply(change)` changes the selected orders. Those that were refused are in `report`. */
export function useBulkChange({ selected, clear }) {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	const [report, setReport] = useState(null);
	// A change whose reply was lost is tried again under the same id, so that it happens once.
	const lastTry = useRef(null);

	async function apply(change) {
		const cards = [...selected.values()];
		const request = JSON.stringify([change, cards.map(({ id, version }) => [id, version])]);
		if (lastTry.current?.request !== request) lastTry.current = { request, id: newId() };

		const { changed, refused } = await changeCards(workshop.id, lastTry.current.id, cards, change);
		clear();
		tables.invalidateAll();

		const text = t("{{count}} orders changed", { count: changed.length });
		if (refused.length === 0) return showToast({ text, icon: "checkmark-circle" });

		setReport({
			text,
			refused: refused.map((problem) => ({ problem, card: selected.get(problem.card_id) })),
		});
	}

	return { apply, report, closeReport: () => setReport(null) };
}
