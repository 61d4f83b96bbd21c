import { DAY, HOUR, toMillis } from "./time.js";

export const KEPT_BACKUPS = {
	weekly: 8,
	nightly: 7,
	before_restore: 3,
	lacking_files: 3,
	failed: 8,
};

/** How long a deleted workshop's last backup stays. */
export const LAST_BACKUP_LIFETIME = 30 * DAY;

const LONGEST_WITHOUT_BACKUP = 2 * DAY;

/** `backups` is newest first. One that is dated ahead was taken under a wrong clock. */
export const lastGoodBackup = (backups, now) =>
	backups.find(({ status, taken_at: at }) => status === "ok" && toMillis(at) <= now + HOUR);

/** What admins should be warned of: `{missingFiles}`, `{lastGoodAt}` (null: never) or nothing. */
export function backupTrouble(backups, workshopCreatedAt, now) {
	const lastArchive = backups.find((backup) => backup.status === "ok" || backup.missing_files > 0);
	if (lastArchive?.missing_files) return { missingFiles: lastArchive.missing_files };

	const lastGoodAt = lastGoodBackup(backups, now)?.taken_at ?? null;
	const isOverdue = now - toMillis(lastGoodAt ?? workshopCreatedAt) > LONGEST_WITHOUT_BACKUP;
	return isOverdue ? { lastGoodAt } : null;
}
