// These work on clones of the last commit, and need the npm registry.
import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { fileURLToPath, pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { client } from "../support/client.js";
import { importing } from "../support/imports.js";
import { openShop } from "../support/shop.js";

const ROOT = fileURLToPath(new URL("../../..", import.meta.url));
const skip = process.env.TEST_INSTALL !== "1" && "needs TEST_INSTALL=1";

// Neither what `npm test` exports nor the user's own server settings may reach these.
const NOT_PASSED_ON =
	/^(npm_(?!config_(registry|cache|userconfig)$)|INIT_CWD$|NODE_TEST|HOST$|PUBLIC_URL$|BACKUP_DIR$|DATABASE_URL$|S3_)/;
const env = {
	...Object.fromEntries(Object.entries(process.env).filter(([name]) => !NOT_PASSED_ON.test(name))),
	npm_config_prefer_offline: "true",
	PORT: "0",
};

const run = (cwd, command, ...args) =>
	promisify(execFile)(command, args, { cwd, env, maxBuffer: 100e6 });

/** Runs `work` on the server that a command starts, and gives what the command printed. */
async function serving(cwd, [command, ...args], work) {
	// In a group of its own, as npm does not pass a signal on through its shell.
	const child = spawn(command, args, {
		cwd,
		env: { ...env, DATA_DIR: `${cwd}-data` },
		detached: true,
	});
	const closed = once(child, "close");
	let output = "";
	const url = await new Promise((resolve, reject) => {
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", (chunk) => {
				const address = /running at (\S+)\n/.exec((output += chunk));
				if (address) resolve(address[1]);
			});
		}
		closed.then(() => reject(new Error(`The server ended: ${output}`)), reject);
	});
	try {
		await work({ url });
	} finally {
		process.kill(-child.pid);
		await closed;
	}
	return output;
}

async function assertWholeApp(server) {
	const visitor = client(server);
	const assets = String(await visitor.call("GET /")).match(/\/app\/assets\/[^"]+/g);
	const contents = await Promise.all(assets.map((asset) => visitor.call(`GET ${asset}`)));
	assert.match(contents.join(), /Search this board/);
	assert.match(String(await visitor.call("GET /docs")), /swagger/i);

	const { owner, board, cut, weld, addCard } = await openShop(server);
	const card = await addCard();
	assert.equal((await owner.move(card, cut, weld)).to_stage_id, weld.id);
	const workbook = await owner.call(`GET /boards/${board.id}/exports/orders`);
	assert.equal((await owner.call(...importing(board, workbook))).created, 1);
}

const readJson = async (...names) => JSON.parse(await readFile(path.join(...names), "utf8"));

async function assertTestedVersions(installed) {
	const { packages } = await readJson(ROOT, "package-lock.json");
	const { bundleDependencies } = await readJson(ROOT, "package.json");

	for (const name of [...bundleDependencies, "@aws-sdk/core"]) {
		const { version } = await readJson(installed, "node_modules", name, "package.json");
		assert.equal(version, packages[`node_modules/${name}`].version, name);
	}
}

// One with a binary for each platform cannot be bundled, as the tarball would hold only the packer's.
test("every dependency is bundled, or else pinned", async () => {
	const { dependencies, bundleDependencies } = await readJson(ROOT, "package.json");
	const floating = Object.entries(dependencies).filter(
		([name, version]) => !bundleDependencies.includes(name) && !/^\d+\.\d+\.\d+$/.test(version),
	);
	assert.deepEqual(floating, []);
});

describe("installing", { skip, concurrency: true }, () => {
	let scratch;
	const place = (...names) => path.join(scratch, ...names);
	const clone = (name) => run(scratch, "git", "clone", "--quiet", ROOT, name);
	before(async () => {
		scratch = await mkdtemp(path.join(os.tmpdir(), "workshop-install-"));
		await clone("origin");
	});
	after(() => rm(scratch, { recursive: true, force: true }));

	test("a fresh clone starts with one command, and packs into a server without the toolchain", async () => {
		await clone("clone");
		const first = await serving(place("clone"), ["npm", "start"], assertWholeApp);
		assert.match(first, /Installing packages[^]*Building the browser app/);
		const second = await serving(place("clone"), ["npm", "start"], assertWholeApp);
		assert.doesNotMatch(second, /Installing|Building/);
		const demo = await serving(place("clone"), ["npm", "run", "demo"], assertWholeApp);
		assert.match(demo, /marta@demo\.example/);
		assert.equal((await run(place("clone"), "git", "status", "--porcelain")).stdout, "");

		const [{ filename, files }] = JSON.parse(
			(await run(place("clone"), "npm", "pack", "--json", "--foreground-scripts=false")).stdout,
		);
		assert.deepEqual(
			files.filter((file) => /^(app|bench|e2e|(server|rules)\/tests)\//.test(file.path)),
			[],
		);
		await mkdir(place("user"));
		await writeFile(place("user", "package.json"), "{}");
		await run(place("user"), "npm", "install", place("clone", filename));
		const installed = place("user", "node_modules", "workshop-tracker");
		await assertTestedVersions(installed);
		const packages = [
			...(await readdir(place("user", "node_modules"))),
			...(await readdir(path.join(installed, "node_modules"))),
		];
		assert.deepEqual(
			packages.filter((name) => /^(@?expo|react|metro|vite|jest|eslint)/.test(name)),
			[],
		);
		await rm(place("clone"), { recursive: true });
		await serving(place("user"), ["node_modules/.bin/workshop-tracker"], assertWholeApp);
	});

	test("a git URL installs as a global command", async () => {
		const url = `git+${pathToFileURL(place("origin"))}`;
		await run(scratch, "npm", "install", "--global", "--prefix", place("global"), url);
		await assertTestedVersions(place("global", "lib", "node_modules", "workshop-tracker"));
		await serving(place("global"), ["bin/workshop-tracker"], assertWholeApp);
	});
});
