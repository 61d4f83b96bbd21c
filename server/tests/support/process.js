import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const COMMAND = fileURLToPath(new URL("../../../bin/workshop-tracker.js", import.meta.url));
const withPath = (environment) => ({ PATH: process.env.PATH, ...environment });

/** The server in a process of its own, as an operator starts it. */
export async function spawnServer(
	environment,
	{ command = COMMAND, args = [], readyAt = /running at/ } = {},
) {
	const child = spawn(process.execPath, [command, ...args], { env: withPath(environment) });
	const exited = once(child, "exit");
	const server = {
		pid: child.pid,
		output: "",
		exited,
		async close(signal = "SIGTERM") {
			child.kill(signal);
			await exited;
		},
	};
	await new Promise((resolve, reject) => {
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", (chunk) => readyAt.test((server.output += chunk)) && resolve());
		}
		exited.then(() => reject(new Error(`The server ended: ${server.output}`)));
	});
	server.url = /running at (\S+)/.exec(server.output)[1];
	return server;
}

export const runCommand = (environment, ...args) =>
	new Promise((resolve) => {
		execFile(
			process.execPath,
			[COMMAND, ...args],
			{ env: withPath(environment) },
			(error, stdout, stderr) =>
				resolve({ code: error?.code ?? 0, stdout: stdout.trim(), stderr: stderr.trim() }),
		);
	});
