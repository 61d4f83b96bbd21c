import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { InvalidArgumentError, program } from "commander";
import { FolderInUse, OperatorError, Refusal } from "../errors.js";
import { listensEverywhere } from "../http/addresses.js";
import { VERSION } from "../http/openapi.js";
import { startServer } from "../server.js";
import { openServices } from "../services.js";
import { readSettings } from "../settings.js";
import { COMMANDS } from "./commands.js";
import { relayCommand } from "./relay.js";

// npm runs a script in the package's folder, and says in INIT_CWD where it was called from.
const resolvePath = (given) => path.resolve(process.env.INIT_CWD ?? "", given);
const resolveArchive = (given) => (given.startsWith("s3://") ? given : resolvePath(given));

const wholeNumber = (least, most) => (given) => {
	if (/^\d+$/.test(given) && given >= least && given <= most) return Number(given);
	throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
};
const maximum = (least) => (given) =>
	given === "plan" ? given : wholeNumber(least, 10_000)(given);

program
	.name("workshop-tracker")
	.description(
		"The order board for small workshops. Settings are environment variables, such as PORT, HOST, PUBLIC_URL, DATA_DIR and DATABASE_URL.",
	)
	.version(VERSION);

program
	.command("serve", { isDefault: true })
	.description("serve the API and the browser app")
	.action(async () => announce(await serve(readSettings(process.env))));

program
	.command("demo")
	.description("serve an invented workshop from a throw-away folder")
	.action(serveDemo);

program
	.command("workshops")
	.description("list the workshops, with their ids and plans")
	.action(() => run("workshops"));

program
	.command("backup")
	.description("back up one workshop, or all, now")
	.argument("[workshop]", "its name or id")
	.option("--out <folder>", "write the archives here and not to storage", resolvePath)
	.action((workshop, options) => run("backup", { workshop, ...options }));

program
	.command("restore")
	.description("restore a workshop with its people's sign-ins and its files")
	.argument("<archive>", "a backup's .tar.gz file, or its s3:// address", resolveArchive)
	.option("--replace", "overwrite the workshop if it is on this server")
	.option("--skip-missing-files", "restore the rest where some of the backup's files are gone")
	.action((archive, options) => run("restore", { archive, ...options }));

program
	.command("delete-workshop")
	.description("delete a workshop with its files, and keep its last backup for 30 days")
	.argument("<workshop>", "its name or id")
	.option("--yes", "really delete it")
	.option("--with-backups", "delete its last backup too, which frees all its room at once")
	.action((workshop, options) => run("deleteWorkshop", { workshop, ...options }));

program
	.command("reset-password")
	.description("print a one-use link that sets a new password")
	.argument("<email>")
	.option("--disable-two-factor", "also turn two-factor off, for someone who lost their codes")
	.action((email, options) => run("resetPassword", { email, ...options }));

program
	.command("grant-plan")
	.description("give a workshop Pro, or set its maximums")
	.argument("<workshop>", "its name or id")
	.option("--months <n>", "months of Pro to add", wholeNumber(1, 1_200))
	.option("--max-boards <n>", 'a number, or "plan" for the plan\'s own', maximum(0))
	.option("--max-seats <n>", 'a number, or "plan" for the plan\'s own', maximum(1))
	.action((workshop, options) => run("grantPlan", { workshop, ...options }));

export async function main() {
	try {
		await program.parseAsync();
	} catch (error) {
		const isExplained = error instanceof OperatorError || error instanceof Refusal || error.syscall;
		console.error(isExplained ? error.message : error);
		process.exit(1);
	}
}

async function serve(settings, afterClosing) {
	const server = await startServer(settings);
	let closing;
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
		process.on(signal, () => {
			closing ??= server
				.close()
				.then(afterClosing)
				.then(() => process.exit());
		});
	}
	return server;
}

async function announce({ url, outsideUrl, services: { settings } }) {
	const lines = [`Workshop Tracker is running at ${url}`, `Data folder: ${settings.DATA_DIR}`];

	if (outsideUrl) {
		const { default: qrCode } = await import("qrcode");
		// A log has no colours to keep the code dark on light.
		const drawing = process.stdout.isTTY ? { type: "terminal", small: true } : { type: "utf8" };
		lines.push(`On a phone, open ${outsideUrl} or scan this:`);
		lines.push(await qrCode.toString(`${outsideUrl}/app/`, drawing));
	} else if (!listensEverywhere(settings.HOST)) {
		lines.push("Only this computer can open it. HOST=0.0.0.0 lets phones on its network in.");
	}

	console.log(lines.join("\n"));
}

async function serveDemo() {
	const folder = await mkdtemp(path.join(os.tmpdir(), "workshop-tracker-demo-"));
	const discard = () => rm(folder, { recursive: true, force: true });
	// Only where it listens is taken over, so that a demo never touches a real database or storage.
	const { PORT, HOST, PUBLIC_URL, TRUST_PROXY } = process.env;
	const settings = readSettings({ PORT, HOST, PUBLIC_URL, TRUST_PROXY, DATA_DIR: folder });
	const { seedDemo } = await import("../demo/seed.js");
	try {
		const directionsTo = await seedDemo(settings);
		const server = await serve(settings, discard);
		await announce(server);
		console.log(`\n${directionsTo(server.url)}`);
	} catch (error) {
		await discard();
		throw error;
	}
}

async function run(name, options) {
	const settings = readSettings(process.env);
	let services;
	try {
		services = await openServices(settings, {
			logTo: process.stderr,
			mayStartEmpty: name === "restore",
		});
	} catch (error) {
		if (!(error instanceof FolderInUse)) throw error;
		return console.log(await relayCommand(settings, name, options, error));
	}
	try {
		console.log(await COMMANDS[name](services, options));
	} finally {
		await services.close();
	}
}
