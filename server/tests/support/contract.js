import assert from "node:assert/strict";
import Ajv from "ajv/dist/2020.js";

/** Gives a check that holds a reply to the server's own OpenAPI document. */
export async function loadContract(url) {
	const document = await (await fetch(`${url}/openapi.json`)).json();
	const ajv = new Ajv({ strict: false, validateFormats: false });
	const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, operation]) => ({
			signature: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
			pattern: new RegExp(`^${method.toUpperCase()} ${path.replace(/{\w+}/g, "[^/]*")}(\\?|$)`),
			operation,
			validators: {},
		})),
	);

	function verify(call, status, body) {
		const found = operations.find(({ pattern }) => pattern.test(call));
		if (!found) return;
		const kind = status === 200 ? "200" : "default";
		const { schema } = found.operation.responses[kind].content["application/json"];
		const validate = (found.validators[kind] ??= ajv.compile({
			...schema,
			components: document.components,
		}));
		assert.ok(validate(body), `${call} breaks its contract: ${JSON.stringify(validate.errors)}`);
	}

	return { operations, verify };
}
