// The server, restarted when its code changes, behind Vite, which reloads the page when the app's does.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { createServer } from "vite";

const inRepository = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url));

const port = Number(process.env.PORT ?? 5173);
const serverPort = port + 1;

const server = spawn(
	process.execPath,
	["--watch", inRepository("bin/workshop-tracker.js"), ...process.argv.slice(2)],
	{
		stdio: "inherit",
		env: {
			DATA_DIR: inRepository(".dev-data"),
			...process.env,
			HOST: "127.0.0.1",
			PORT: serverPort,
		},
	},
);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill(signal));

const vite = await createServer({
	root: inRepository("app"),
	server: {
		host: "127.0.0.1",
		port,
		strictPort: true,
		proxy: { "^/(?!app/)": { target: `http://127.0.0.1:${serverPort}`, ws: true } },
	},
});
await vite.listen();
console.log(`The app, with reload and source maps: http://127.0.0.1:${port}/app/`);

await once(server, "exit");
await vite.close();
