import { useState } from "react";
import { drawingsOf, isPreviewable } from "../../../rules/files.js";
import { labelLink } from "../../../rules/links.js";
import { t } from "../../locales/i18n";
import { environment } from "../../services/device/environment";
import { printPage, sharePage } from "../../services/device/sharing";
import { jobSheets } from "../../services/print/job-sheets";
import { labelRoll, labelSheets } from "../../services/print/labels";
import { usualPaper } from "../../services/print/page";
import { addressOf, thumbnailOf } from "../../stores/attachments";
import { readForPrinting } from "../../stores/labels";
import { setPreferences, usePreferences } from "../../stores/usePreferences";
import { useAction } from "../common/useAction";
import { useLinkOrigin } from "../workshop/useLinkOrigin";
import { useWorkshop } from "../workshop/useWorkshop";

export { LABEL_SHEETS, labelsOnSheet } from "../../services/print/labels";
export { PAPERS } from "../../services/print/page";

const MOST_SHEETS = 200;
const MOST_LABELS = 1_000;
const LARGEST_PICTURE = 2 ** 20;

/** One order's label. `share` is missing in a browser, whose print dialog saves a PDF. */
export function useLabel(card) {
	const link = useLinkOf()(card);
	const page = () => labelRoll([{ ...card, link }], { title: `#${card.number}` });

	const [print] = useAction(async () => printPage(await page()));
	const [share] = useAction(async () => sharePage(await page()));
	return { link, print, share: sharePage && share };
}

/**
 * The `format` ("sheets", "plain", "labels" or "roll") and `paper` to print on. They start as
 * this device's last, unless a format is `wanted`.
 */
export function usePrintChoice(wanted) {
	const last = usePreferences((preferences) => preferences.printing);
	const [choice, setChoice] = useState({
		format: wanted ?? last?.format ?? "sheets",
		paper: last?.paper ?? usualPaper(environment.locale),
	});

	function choose(change) {
		setChoice({ ...choice, ...change });
		setPreferences({ printing: { ...choice, ...change } });
	}

	return [choice, choose];
}

/** Gives a function that prints the job sheets or labels of `cards`, as a board lists them, in one go. */
export function usePrintMany(cards) {
	const workshop = useWorkshop();
	const linkOf = useLinkOf();
	const title = cards.length === 1 ? `#${cards[0].number}` : workshop.name;

	async function sheets(paper) {
		const orders = (await readForPrinting(cards)).map(({ card, files }) => ({
			card,
			link: linkOf(card),
			picture: pictureOf(card, files),
		}));
		return jobSheets(orders, { title, paper, workshop });
	}

	function labels({ format, paper, used }) {
		const linked = cards.map((card) => ({ ...card, link: linkOf(card) }));
		if (format === "roll") return labelRoll(linked, { title });

		return labelSheets(linked, { title, paper, used, cutLines: format === "plain" });
	}

	return async function print(choice) {
		const most = choice.format === "sheets" ? MOST_SHEETS : MOST_LABELS;
		if (cards.length > most) throw new Error(t("Print at most {{most}} at a time", { most }));

		await printPage(await (choice.format === "sheets" ? sheets(choice.paper) : labels(choice)));
	};
}

function useLinkOf() {
	const origin = useLinkOrigin();
	return (card) => labelLink(origin, card.qr_token);
}

// A field's picture comes first, then the earliest, as later ones tend to show progress.
function pictureOf(card, files) {
	const isForAdmins = ({ field_id: id }) =>
		card.board.fields.some((field) => field.id === id && field.admins_only);
	const pictures = drawingsOf(card, files).filter(
		(file) => isPreviewable(file.mime) && !isForAdmins(file),
	);

	const picture = pictures.find((file) => file.field_id) ?? pictures.at(-1);
	return picture && (picture.size_bytes > LARGEST_PICTURE ? thumbnailOf : addressOf)(picture);
}
