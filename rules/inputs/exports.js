import * as z from "zod";
import { day } from "./basics.js";

export const exportRangeInput = z
	.object({ from: day, to: day })
	.partial()
	.refine(({ from, to }) => !from || !to || from <= to, { error: "range_reversed", path: ["to"] });

export const orderExportInput = exportRangeInput.safeExtend({
	status: z.enum(["open", "done", "cancelled"]).optional(),
});
