import { addZone } from "../../rules/zones.js";
import { LANGUAGES, loadLanguage } from "../locales/i18n";
import { displayService } from "../services/displays";
import { createServerCache } from "./server-cache";

/** By workshop. */
export const displays = createServerCache({ fetch: displayService.list });

/** What a display shows, by its token. */
export const walls = createServerCache({
	async fetch(token) {
		const wall = await displayService.read(token);

		addZone(wall.zone_data);
		// A television has no Settings, so it speaks the language of whoever made its link.
		if (wall.language in LANGUAGES) await loadLanguage(wall.language).catch(() => {});
		return wall;
	},
});

export const addDisplay = (workshopId, input) =>
	displayService.add(workshopId, input).finally(() => displays.invalidate(workshopId));

export const revokeDisplay = (workshopId, id) =>
	displayService.revoke(id).finally(() => displays.invalidate(workshopId));
