import { Cron } from "croner";
import { finishInterruptedWork } from "./backups/closing.js";
import { backUpDueWorkshops } from "./backups/schedule.js";
import { finishSweeps } from "./boards/sweeps.js";
import { clearExpired } from "./clearing/clear-expired.js";
import { deleteRemovedFiles } from "./files/removal.js";
import { assessAllOrders, watchOrders } from "./forecasts/assess.js";
import { undoAbandonedImports } from "./imports/store.js";
import { sendDueReminders } from "./notices/reminders.js";
import { indexAllWorkshops } from "./search/indexing.js";

// Each is safe to run on several servers at once, and none waits for another.
const JOBS = {
	reminders: sendDueReminders,
	removals: deleteRemovedFiles,
	backups: backUpDueWorkshops,
	recovery: finishInterruptedWork,
	sweeps: finishSweeps,
	forecasts: assessAllOrders,
	imports: undoAbandonedImports,
	search: indexAllWorkshops,
	clearing: clearExpired,
};

/** Runs every job now, and then every five minutes by the clock. */
export function startJobs(services) {
	const running = new Map();

	function run(name) {
		if (!running.has(name)) {
			const work = JOBS[name](services)
				.catch((error) => services.log.error({ err: error }, `The ${name} job failed`))
				.finally(() => running.delete(name));
			running.set(name, work);
		}
		return running.get(name);
	}

	const runAll = () => Promise.all(Object.keys(JOBS).map(run));
	const idle = () => Promise.all(running.values());
	const schedule = new Cron("*/5 * * * *", runAll);
	const stopWatching = watchOrders(services);
	runAll();

	return {
		idle,
		nextRun: () => schedule.nextRun(),
		stop() {
			schedule.stop();
			return Promise.all([idle(), stopWatching()]);
		},
	};
}
