import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { parseEnv } from "node:util";
import { freePort } from "./cluster.js";

/** The path of `caddy`. Unset, the tests that need it are skipped. */
export const CADDY = process.env.TEST_CADDY;

const shipped = (name) => readFile(new URL(`../../../deploy/${name}`, import.meta.url), "utf8");

/**
 * Real Caddy on loopback, with the shipped Caddyfile of `kind` and `host` in place of its example.
 * Gives its `origin`, and the shipped `environment` for the server behind it.
 */
export async function startCaddy(kind, host) {
	const folder = await mkdtemp(path.join(os.tmpdir(), "workshop-caddy-"));
	const [httpPort, httpsPort, serverPort] = [await freePort(), await freePort(), await freePort()];

	// No certificate is asked for outside, and nothing is added to this machine's trust.
	const options = `{
		admin off
		local_certs
		skip_install_trust
		default_bind 127.0.0.1
		http_port ${httpPort}
		https_port ${httpsPort}`;
	const caddyfile = (await shipped(`Caddyfile.${kind}`))
		.replace(/^{$/m, options)
		.replace("127.0.0.1:3000", `127.0.0.1:${serverPort}`)
		.replace("/var/lib/caddy", folder)
		.replaceAll(/orders\.example\.com|192\.168\.1\.20/g, host);
	await writeFile(path.join(folder, "Caddyfile"), caddyfile);

	const child = spawn(CADDY, ["run"], { cwd: folder, env: { HOME: folder } });
	const exited = once(child, "exit");
	const origin = `https://${host}:${httpsPort}`;
	const caddy = {
		origin,
		plainOrigin: `http://${host}:${httpPort}`,
		log: "",
		async stop() {
			child.kill("SIGKILL");
			await exited;
			await rm(folder, { recursive: true });
		},
	};

	await new Promise((resolve, reject) => {
		child.stderr.on(
			"data",
			(chunk) => /certificate obtained/.test((caddy.log += chunk)) && resolve(),
		);
		exited.then(() => reject(new Error(`Caddy ended: ${caddy.log}`)));
	});

	const { DATA_DIR: _, ...settings } = parseEnv(await shipped(`${kind}.env`));
	caddy.environment = { ...settings, PORT: String(serverPort), PUBLIC_URL: origin };
	caddy.authority = await readFile(
		path.join(folder, ".local/share/caddy/pki/authorities/local/root.crt"),
	);
	return caddy;
}
