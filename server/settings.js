import path from "node:path";
import envPaths from "env-paths";
import * as z from "zod";
import { OperatorError } from "./errors.js";

const port = "must be a whole number from 0 to 65535";
const gigabytes = "must be a number of gigabytes, such as 50 or 0.5";
const httpUrl = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// address" });
const onOff = z.stringbool({ error: "must be on or off" });

const schema = z
	.object({
		PORT: z.coerce.number(port).int(port).min(0, port).max(65535, port).default(3000),
		HOST: z.string().default("127.0.0.1"),
		PUBLIC_URL: httpUrl
			.refine((url) => !URL.canParse(url) || new URL(url).pathname === "/", "must have no path")
			.transform((url) => new URL(url).origin)
			.optional(),
		DATA_DIR: z.string().default(envPaths("workshop-tracker", { suffix: "" }).data),
		BACKUP_DIR: z
			.string()
			.transform((folder) => path.resolve(folder))
			.optional(),
		DATABASE_URL: z
			.string()
			.regex(/^postgres(ql)?:\/\//, "must start with postgres://")
			.optional(),
		TRUST_PROXY: onOff.default(false),
		NEW_WORKSHOPS: onOff.default(true),
		WORKSHOP_FILES_GB: z.coerce.number(gigabytes).min(0, gigabytes).optional(),
		SANDBOX_BILLING: onOff.default(true),
		LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
		S3_BUCKET: z.string().optional(),
		S3_ENDPOINT: httpUrl.optional(),
		S3_REGION: z.string().default("us-east-1"),
		S3_ACCESS_KEY: z.string().optional(),
		S3_SECRET_KEY: z.string().optional(),
	})
	.superRefine((settings, context) => {
		const together = ["S3_BUCKET", "S3_ENDPOINT", "S3_ACCESS_KEY", "S3_SECRET_KEY"];
		const given = together.find((name) => settings[name]);
		const missing = together.find((name) => !settings[name]);
		if (given && missing) {
			context.addIssue({ code: "custom", path: [missing], message: `is needed with ${given}` });
		}
	});

export function readSettings(environment) {
	const given = Object.entries(environment)
		.map(([name, value]) => [name, value?.trim()])
		.filter(([, value]) => value);
	const { data, error } = schema.safeParse(Object.fromEntries(given));
	if (error)
		throw new OperatorError(`Bad setting ${error.issues[0].path}: ${error.issues[0].message}`);
	return { ...data, DATA_DIR: path.resolve(data.DATA_DIR) };
}
