import workerUrl from "pdfjs-dist/legacy/build/pdf.worker.min.mjs?url";
import jbig2Url from "pdfjs-dist/wasm/jbig2.wasm?url";
import openJpegUrl from "pdfjs-dist/wasm/openjpeg.wasm?url";

// Sharp enough to read a dimension on an A1 sheet, and within what an iPhone lets a canvas have.
const LONG_EDGE = 4096;

// Scanned drawings need these decoders, which the build gives names of its own.
const DECODERS = { "jbig2.wasm": jbig2Url, "openjpeg.wasm": openJpegUrl };

class BuiltDecoders {
	async fetch({ filename }) {
		if (!DECODERS[filename]) throw new Error(`${filename} is not part of the app`);
		return new Uint8Array(await (await fetch(DECODERS[filename])).arrayBuffer());
	}
}

/** Android's browsers have no PDF viewer of their own, so each page is drawn as a picture. */
export async function readPdf(bytes) {
	const { getDocument, GlobalWorkerOptions } = await import("pdfjs-dist/legacy/build/pdf.min.mjs");
	GlobalWorkerOptions.workerSrc = workerUrl;

	const loading = getDocument({
		data: bytes,
		isEvalSupported: false,
		BinaryDataFactory: BuiltDecoders,
	});
	const pdf = await loading.promise;
	const drawn = [];

	return {
		pageCount: pdf.numPages,
		drawPage: async (number) => (drawn[number] ??= await draw(await pdf.getPage(number))),
		close() {
			drawn.forEach((uri) => URL.revokeObjectURL(uri));
			loading.destroy();
		},
	};
}

async function draw(page) {
	const natural = page.getViewport({ scale: 1 });
	const viewport = page.getViewport({ scale: LONG_EDGE / Math.max(natural.width, natural.height) });
	const canvas = Object.assign(document.createElement("canvas"), {
		width: viewport.width,
		height: viewport.height,
	});

	await page.render({ canvas, viewport }).promise;
	return URL.createObjectURL(await new Promise((resolve) => canvas.toBlob(resolve)));
}
