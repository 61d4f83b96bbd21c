// The embedded database takes one process, so a running server carries out commands for the command
// line. It listens on loopback, for whoever can read the secret in the data folder.
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { OperatorError } from "../errors.js";
import { hashToken, randomToken } from "../tokens.js";
import { COMMANDS } from "./commands.js";

const relayFile = (settings) => path.join(settings.DATA_DIR, "relay.json");

export async function acceptCommands(services) {
	const secret = randomToken();
	const server = http.createServer(async (request, response) => {
		if (hashToken(request.headers.authorization ?? "") !== hashToken(secret))
			return response.writeHead(403).end();
		const answer = await json(request)
			.then(async ({ name, options }) => ({ output: await COMMANDS[name](services, options) }))
			.catch((error) => ({ error: error.message }));
		response.end(JSON.stringify(answer));
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const file = relayFile(services.settings);
	await writeFile(file, JSON.stringify({ port: server.address().port, secret }), { mode: 0o600 });

	return async () => {
		await rm(file, { force: true });
		// A command that is under way, such as a backup, is finished first.
		await new Promise((resolve) => server.close(resolve));
	};
}

/** Throws `inUse` where whatever holds the folder is not a server that takes commands. */
export async function relayCommand(settings, name, options, inUse) {
	let answer;
	try {
		const { port, secret } = JSON.parse(await readFile(relayFile(settings), "utf8"));
		const request = http.request({
			host: "127.0.0.1",
			port,
			method: "POST",
			headers: { authorization: secret, connection: "close" },
		});
		const [response] = await once(request.end(JSON.stringify({ name, options })), "response");
		answer = await json(response);
	} catch (error) {
		throw error.code === "ECONNRESET"
			? new OperatorError("The server ended before the command did. Run it again.")
			: inUse;
	}
	if (answer.error) throw new OperatorError(answer.error);
	return answer.output;
}
