// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster.
import { spawnSync } from "node:child_process";
import { startCluster } from "../server/tests/support/cluster.js";

const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster();
// The command gets a Ctrl-C too, and the cluster is removed once it has ended.
process.on("SIGINT", () => {});
const { status } = spawnSync(command, args, {
	stdio: "inherit",
	env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
cluster.remove();
process.exit(status ?? 1);
