/** A statement's value as the text that PostgreSQL reads: an array as an array, an object as JSON. */
export function toParameter(value) {
	if (value == null) return null;
	if (Array.isArray(value)) return `{${value.map(toElement).join()}}`;
	if (value instanceof Date) return value.toISOString();
	return typeof value === "object" ? JSON.stringify(value) : String(value);
}

function toElement(value) {
	if (value == null) return "NULL";
	if (Array.isArray(value)) return toParameter(value);
	return `"${toParameter(value).replace(/["\\]/g, "\\$&")}"`;
}
