import assert from "node:assert/strict";
import { test } from "node:test";
import { isPhoto, isPreviewable, photoResize } from "../files.js";

test("a photo's long edge is brought down to 2048, and never up", () => {
	assert.deepEqual(photoResize({ width: 4000, height: 3000 }), { width: 2048 });
	assert.deepEqual(photoResize({ width: 1000, height: 2049 }), { height: 2048 });
	assert.equal(photoResize({ width: 2048, height: 2048 }), null);
	assert.equal(photoResize({ width: 640, height: 480 }), null);
});

const TYPES = ["image/jpeg", "image/heic", "image/png", "image/svg+xml", "application/pdf"];

test("drawings are not photos", () =>
	assert.deepEqual(TYPES.filter(isPhoto), ["image/jpeg", "image/heic"]));

test("a picture that can hold script is not previewed", () =>
	assert.deepEqual(TYPES.filter(isPreviewable), ["image/jpeg", "image/png"]));
