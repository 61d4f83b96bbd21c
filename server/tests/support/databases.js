import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import pg from "pg";

/** A superuser's address on a throw-away cluster. Unset, tests run on the embedded database. */
export const CLUSTER_URL = process.env.TEST_DATABASE_URL;

export async function onCluster(statement, url = CLUSTER_URL) {
	const client = new pg.Client(url);
	await client.connect();
	return client.query(statement).finally(() => client.end());
}

/** Settings for an empty installation, and how to remove it. The database user has no special rights. */
export async function emptyInstallation(clusterUrl = CLUSTER_URL) {
	const folder = await mkdtemp(path.join(os.tmpdir(), "workshop-test-"));
	const environment = { PORT: "0", DATA_DIR: folder, LOG_LEVEL: "error" };
	const name = `test_${randomBytes(6).toString("hex")}`;
	if (clusterUrl) {
		await onCluster(`create role ${name} login password '${name}'`, clusterUrl);
		await onCluster(`create database ${name} owner ${name}`, clusterUrl);
		environment.DATABASE_URL = Object.assign(new URL(clusterUrl), {
			username: name,
			password: name,
			pathname: name,
		}).href;
	}
	return {
		name,
		environment,
		async remove() {
			await rm(folder, { recursive: true, force: true });
			if (!clusterUrl) return;
			await onCluster(`drop database ${name} with (force)`, clusterUrl);
			await onCluster(`drop role ${name}`, clusterUrl);
		},
	};
}
