import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";

export async function freePort() {
	const server = net.createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address();
	await once(server.close(), "close");
	return port;
}

const output = (command, args) => execFileSync(command, args, { encoding: "utf8" }).trim();

/** A throw-away PostgreSQL cluster on loopback, from the programs that pg_config points to. */
export async function startCluster() {
	const programs = output("pg_config", ["--bindir"]);
	const folder = mkdtempSync(path.join(os.tmpdir(), "workshop-cluster-"));
	const port = await freePort();
	// PostgreSQL refuses to run as root.
	const user = process.getuid?.() === 0 && {
		uid: Number(output("id", ["-u", "postgres"])),
		gid: Number(output("id", ["-g", "postgres"])),
	};
	if (user) chownSync(folder, user.uid, user.gid);

	const run = (program, ...args) =>
		execFileSync(path.join(programs, program), ["-D", folder, ...args], {
			...user,
			cwd: folder,
			stdio: "ignore",
		});
	const start = () =>
		run(
			"pg_ctl",
			"-w",
			"-l",
			path.join(folder, "log"),
			"-o",
			`-p ${port} -h 127.0.0.1 -k ${folder} -N 200`,
			"start",
		);
	const stop = () => run("pg_ctl", "-w", "-m", "immediate", "stop");
	run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync");
	start();

	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		start,
		stop,
		remove() {
			stop();
			rmSync(folder, { recursive: true, force: true });
		},
	};
}
