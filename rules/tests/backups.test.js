import assert from "node:assert/strict";
import { test } from "node:test";
import { backupTrouble } from "../backups.js";
import { DAY, toIso } from "../time.js";

const NOW = Date.parse("2027-03-10T12:00:00Z");
const ago = (millis) => toIso(NOW - millis);
const backup = (age, status = "ok", missing = 0) => ({
	taken_at: ago(age),
	status,
	missing_files: missing,
});
const troubleOf = (backups, age = 100 * DAY) => backupTrouble(backups, ago(age), NOW);

test("admins are warned once the last good backup is over two days old", () => {
	assert.equal(troubleOf([backup(0, "failed"), backup(2 * DAY)]), null);
	assert.deepEqual(troubleOf([backup(2 * DAY + 1)]), { lastGoodAt: ago(2 * DAY + 1) });
	assert.deepEqual(troubleOf([backup(-365 * DAY), backup(3 * DAY)]), { lastGoodAt: ago(3 * DAY) });
});

test("a new workshop has two days for its first backup", () => {
	assert.equal(troubleOf([], DAY), null);
	assert.deepEqual(troubleOf([], 3 * DAY), { lastGoodAt: null });
});

test("admins are warned at once while the latest archive lacks files", () => {
	const lacking = backup(DAY, "failed", 4);
	assert.deepEqual(troubleOf([backup(0, "failed"), lacking, backup(DAY)]), { missingFiles: 4 });
	assert.equal(troubleOf([backup(0), lacking]), null);
});
