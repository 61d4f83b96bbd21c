import { labelLink } from "../../../rules/links.js";
import { printPage, sharePage } from "../../services/device/sharing";
import { labelPage } from "../../services/label";
import { showProblem } from "../../stores/useOverlays";
import { usePreferences } from "../../stores/usePreferences";
import { useAction } from "../common/useAction";
import { useAccount } from "../workshop/useWorkshop";

// iOS reports a print dialog that was closed as an error.
const unlessClosed = (error) => error.code === "ERR_PRINT_INCOMPLETE" || showProblem(error);

/** `share` is missing in a browser, whose print dialog saves a PDF. */
export function useLabel(card) {
	const publicUrl = useAccount((me) => me.public_url);
	const serverUrl = usePreferences((preferences) => preferences.serverUrl);
	const link = labelLink(publicUrl ?? serverUrl, card.qr_token);
	const [print] = useAction(async () => printPage(await labelPage(card, link)), unlessClosed);
	const [share] = useAction(async () => sharePage(await labelPage(card, link)));
	return { link, print, share: sharePage && share };
}
