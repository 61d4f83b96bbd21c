import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { CreateBucketCommand, PutObjectCommand, S3Client } from "@aws-sdk/client-s3";
import { freePort } from "./cluster.js";
import { eventually } from "./eventually.js";

/** The path of SeaweedFS's `weed`. Unset, the tests that need S3 are skipped. */
export const WEED = process.env.TEST_WEED;

export async function startS3() {
	const folder = await mkdtemp(path.join(os.tmpdir(), "workshop-s3-"));
	const [accessKey, secretKey, bucket] = ["test-access", "test-secret", "workshop"];
	const config = path.join(folder, "s3.json");
	await writeFile(
		config,
		JSON.stringify({
			identities: [{ name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin"] }],
		}),
	);

	const ports = {};
	for (const part of ["master", "volume", "filer", "s3"]) {
		for (const kind of ["port", "port.grpc"]) ports[`${part}.${kind}`] = await freePort();
	}
	const weed = spawn(
		WEED,
		[
			"server",
			"-s3",
			`-s3.config=${config}`,
			`-dir=${folder}`,
			"-ip=127.0.0.1",
			"-ip.bind=127.0.0.1",
			"-master.telemetry=false",
			"-master.volumeSizeLimitMB=64",
			"-volume.max=50",
			...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
		],
		{ cwd: folder, stdio: "ignore" },
	);
	const exited = once(weed, "exit");
	const endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
	const s3 = new S3Client({
		endpoint,
		region: "us-east-1",
		forcePathStyle: true,
		credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
	});
	const stop = async () => {
		weed.kill("SIGKILL");
		await exited;
		await rm(folder, { recursive: true, force: true });
	};
	try {
		await eventually(() => s3.send(new CreateBucketCommand({ Bucket: bucket })), { tries: 200 });
		await eventually(() =>
			s3.send(new PutObjectCommand({ Bucket: bucket, Key: "ready", Body: "x".repeat(100_000) })),
		);
	} catch (error) {
		await stop();
		throw error;
	}
	return {
		environment: {
			S3_BUCKET: bucket,
			S3_ENDPOINT: endpoint,
			S3_ACCESS_KEY: accessKey,
			S3_SECRET_KEY: secretKey,
		},
		stop,
	};
}
