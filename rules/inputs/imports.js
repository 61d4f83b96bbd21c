import * as z from "zod";
import { id, storable } from "./basics.js";

export const IMPORT_LIMITS = { rows: 10_000, bytes: 10 * 2 ** 20 };

const json = (schema) =>
	z
		.string()
		.transform((text, context) => {
			try {
				return JSON.parse(text);
			} catch {
				context.addIssue("it must be JSON");
			}
		})
		.pipe(schema);

export const importQuery = z
	.object({
		id: id.describe("Made by the client, so that a repeat imports nothing twice"),
		dry_run: z.stringbool(),
		sheet: storable.describe("The name of a workbook's sheet"),
		date_order: z.enum(["dmy", "mdy"]).describe("For a column whose values do not settle it"),
		decimal_mark: z.enum([".", ","]).describe("For a column whose values do not settle it"),
		mapping: json(z.record(z.string(), z.string().nullable())).describe(
			"JSON, from a heading to what a reply's `columns` have as `to`. The rest go as suggested",
		),
		admins_only: json(z.array(z.string())).describe(
			"JSON, the headings whose new fields are for admins only",
		),
		skip_problems: z.stringbool().describe("Leaves out the rows that have problems"),
	})
	.partial();
