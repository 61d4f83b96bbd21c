import { backupTrouble, lastGoodBackup } from "../../../rules/backups.js";
import { backups } from "../../stores/backups";
import { useEntry } from "../common/useEntry";
import { useAccount, useWorkshop } from "../workshop/useWorkshop";

/** How the workshop's backups stand. Null for a member, and until that is known. */
export function useBackups() {
	const { id, isAdmin } = useWorkshop();
	const createdAt = useAccount((me) => me.workshops.find((each) => each.id === id)?.created_at);
	const { data, savedAt } = useEntry(backups, isAdmin ? id : null);
	if (!data) return null;

	// Judged as of the loading, since a list that has been on screen for days lacks the newest.
	return {
		lastGood: lastGoodBackup(data.items, savedAt),
		hasLatestFailed: data.items[0]?.status === "failed",
		trouble: backupTrouble(data.items, createdAt, savedAt),
	};
}
