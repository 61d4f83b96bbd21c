// Runs every check, or only those named: npm test -- lint api
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import os from "node:os";

const { TEST_DATABASE_URL: cluster, ...withoutCluster } = process.env;
const concurrency = Math.max(1, Math.floor(os.availableParallelism() / 2));

const nodeTests = (folder) =>
	[
		`node --test --test-reporter=spec --test-concurrency=${concurrency}`,
		...readdirSync(folder)
			.filter((name) => name.endsWith(".test.js"))
			.map((name) => `${folder}/${name}`),
	].join(" ");

const CHECKS = {
	lint: () => run("eslint . --max-warnings 0 && prettier --check --log-level warn ."),
	rules: () => run(nodeTests("rules/tests")),
	api: () => run(nodeTests("server/tests"), { env: withoutCluster }),
	...(cluster && { "api-postgres": () => run(nodeTests("server/tests")) }),
	operations: () => run(nodeTests("server/tests/operations")),
	app: () => run("jest", { cwd: "app" }),
	browser: () => run(nodeTests("e2e"), { env: withoutCluster }),
};

const run = (command, options) =>
	spawnSync(command, { shell: true, stdio: "inherit", ...options }).status === 0;

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = wanted.find((name) => !(name in CHECKS));
if (unknown) {
	console.error(
		`There is no check called ${unknown}. Pick from: ${Object.keys(CHECKS).join(", ")}`,
	);
	process.exit(1);
}

const failed = wanted.filter((name) => {
	console.log(`\n== ${name}`);
	return !CHECKS[name]();
});
console.log(failed.length ? `\nFailed: ${failed.join(", ")}` : `\nPassed: ${wanted.join(", ")}`);
process.exit(failed.length ? 1 : 0);
