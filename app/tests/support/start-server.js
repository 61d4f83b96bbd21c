const { spawn } = require("node:child_process");
const path = require("node:path");

const COMMAND = path.join(__dirname, "../../../bin/workshop-tracker.js");

/** One real server with the demo workshop serves all tests. Those that write open their own shop. */
module.exports = async function startServer() {
	const server = spawn(process.execPath, [COMMAND, "demo"], {
		env: { PATH: process.env.PATH, HOST: "127.0.0.1", PORT: "0" },
	});
	globalThis.server = server;
	process.on("exit", () => server.kill());

	let output = "";
	await new Promise((resolve, reject) => {
		for (const stream of [server.stdout, server.stderr])
			stream.on("data", (chunk) => /running at \S+\n/.test((output += chunk)) && resolve());
		server.on("exit", () => reject(new Error(`The server ended: ${output}`)));
	});
	process.env.TEST_SERVER_URL = /running at (\S+)/.exec(output)[1];
};
