import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { isOnDataDisk } from "./backup-folder.js";
import { diskSpace } from "./disk.js";

const MB = 2 ** 20;
const GB = 10 ** 9;

/** What uploads leave free, for the database and for the rows of backups. */
const reserveOf = (diskSize) => Math.min(Math.max(diskSize / 10, 128 * MB), 2_048 * MB);

/** Gives `withRoom(workshopId, size, store)`, which runs `store` if `size` more bytes fit. */
export function createRoomKeeper(settings, database) {
	// Uploads under way count as stored, so that parallel ones cannot pass a limit together.
	const arriving = new Set();

	async function requireRoom(workshopId, uploads) {
		const stored = await database.operator.value(sql`select app.storage_use(${workshopId})`);
		const own = stored.files + total(uploads.filter((each) => each.workshopId === workshopId));

		const cap = settings.WORKSHOP_FILES_GB;
		if (cap !== undefined && own > cap * GB) throw new Refusal("workshop_full");
		if (settings.S3_BUCKET) return;

		const disk = await diskSpace(settings.DATA_DIR);
		let left = disk.free - reserveOf(disk.total) - total(uploads);
		let taken = own;
		if (await isOnDataDisk(settings)) {
			left -= stored.awaiting_backup + total(uploads);
			taken += Math.max(own, stored.in_backups);
		}

		if (left < 0) throw new Refusal("disk_full");
		// Without a cap of the operator's, a workshop leaves the others as much as it takes.
		if (cap === undefined && taken > left) throw new Refusal("workshop_full");
	}

	return async function withRoom(workshopId, size, store) {
		const upload = { workshopId, size };
		arriving.add(upload);
		try {
			await requireRoom(workshopId, [...arriving]);
			return await store();
		} finally {
			arriving.delete(upload);
		}
	};
}

const total = (uploads) => uploads.reduce((sum, { size }) => sum + size, 0);
