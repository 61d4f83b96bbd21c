import {
	DeleteObjectCommand,
	DeleteObjectsCommand,
	GetObjectCommand,
	HeadObjectCommand,
	paginateListObjectsV2,
	S3Client,
} from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";

// S3 takes 10,000 parts, so an object can have 80 GB.
const PART_SIZE = 8 * 2 ** 20;

export function s3Driver(settings) {
	const Bucket = settings.S3_BUCKET;
	const client = new S3Client({
		endpoint: settings.S3_ENDPOINT,
		region: settings.S3_REGION,
		credentials: { accessKeyId: settings.S3_ACCESS_KEY, secretAccessKey: settings.S3_SECRET_KEY },
		forcePathStyle: true,
		maxAttempts: 5,
		requestChecksumCalculation: "WHEN_REQUIRED",
		requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
	});

	async function* pagesUnder(prefix) {
		const pages = paginateListObjectsV2({ client }, { Bucket, Prefix: `${prefix}/` });
		for await (const { Contents } of pages) if (Contents?.length) yield Contents;
	}

	return {
		location: `s3://${Bucket}`,

		// Each part is held in memory, which lets the SDK send it again after a failure.
		async put(Key, Body) {
			const params = { Bucket, Key, Body };
			await new Upload({ client, params, partSize: PART_SIZE, queueSize: 2 }).done();
		},

		size: (Key) =>
			client.send(new HeadObjectCommand({ Bucket, Key })).then(
				({ ContentLength }) => ContentLength,
				(error) => (error.$metadata?.httpStatusCode === 404 ? null : Promise.reject(error)),
			),

		async list(prefix) {
			const sizes = new Map();
			for await (const page of pagesUnder(prefix)) {
				for (const { Key, Size } of page) sizes.set(Key.slice(prefix.length + 1), Size);
			}
			return sizes;
		},

		get: async (Key) => (await client.send(new GetObjectCommand({ Bucket, Key }))).Body,

		delete: (Key) => client.send(new DeleteObjectCommand({ Bucket, Key })),

		async deleteAll(prefix) {
			for await (const page of pagesUnder(prefix)) {
				const Objects = page.map(({ Key }) => ({ Key }));
				await client.send(new DeleteObjectsCommand({ Bucket, Delete: { Objects } }));
			}
		},
	};
}
