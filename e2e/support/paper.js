import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const DOTS_A_POINT = 150 / 72;

const decoder = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(decoder) } });

/** What comes out of the printer after `action`: each page's size, text, picture and QR codes. */
export async function printedBy(user, action) {
	const frame = user.page.locator("#print-frame");
	await frame.evaluateAll((frames) => frames.forEach((earlier) => earlier.remove()));
	await action();

	const printer = await user.context.newPage();
	await printer.setContent(await frame.getAttribute("srcdoc"));
	const data = new Uint8Array(await printer.pdf({ preferCSSPageSize: true }));
	await printer.close();

	const pdf = await getDocument({ data }).promise;
	const pages = [];
	for (let number = 1; number <= pdf.numPages; number++) pages.push(await readPage(pdf, number));
	await pdf.destroy();
	return pages;
}

async function readPage(pdf, number) {
	const page = await pdf.getPage(number);
	const viewport = page.getViewport({ scale: DOTS_A_POINT });
	const { canvas } = pdf.canvasFactory.create(viewport.width, viewport.height);
	await page.render({ canvas, viewport }).promise;

	const png = canvas.toBuffer("image/png");
	const codes = await readBarcodes(png, { formats: ["QRCode"] });
	return {
		png,
		millimetres: page.view.slice(2).map((points) => Math.round((points / 72) * 25.4)),
		text: (await page.getTextContent()).items
			.map(({ str }) => str)
			.join(" ")
			.replace(/\s+/g, " "),
		codes: codes.map(({ text }) => text).sort(),
	};
}
