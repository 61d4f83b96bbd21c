// The parts of each subject's shapes.js, which says what its routes give. The OpenAPI document is
// made from those, and the API's tests hold every reply to them.
import * as z from "zod";
import { ERROR_CODES } from "../errors.js";

export const id = z.guid();
export const text = z.string();
export const count = z.int();
export const flag = z.boolean();
export const instant = z.iso.datetime();
export const object = z.strictObject;
export const array = z.array;
export const ids = array(id);

export const named = (name, shape) => object(shape).meta({ id: name });

export const list = (item) => object({ items: array(item), next: text.nullable() });
export const nothing = object({});
export const file = text.meta({ format: "binary" });

export const error = z
	.looseObject({ code: z.enum(ERROR_CODES), reason: text, message: text, field: text.optional() })
	.meta({ id: "Error" });
