import escapeHtml from "escape-html";
import QRCode from "qrcode";

/** In millimetres. */
export const PAPERS = {
	a4: { name: "A4", width: 210, height: 297 },
	letter: { name: "Letter", width: 215.9, height: 279.4 },
};

const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO)\b/;

export const usualPaper = (locale) => (LETTER_REGIONS.test(locale) ? "letter" : "a4");

class Markup {
	constructor(html) {
		this.html = html;
	}
}

/** A template whose values stay text, unless they are markup themselves. What is missing is left out. */
export const markup = (strings, ...values) =>
	new Markup(strings.reduce((text, part, index) => text + asMarkup(values[index - 1]) + part));

function asMarkup(value) {
	if (Array.isArray(value)) return value.map(asMarkup).join("");
	if (value instanceof Markup) return value.html;
	return value || value === 0 ? escapeHtml(value) : "";
}

// A quarter of it may be smudged or torn.
export const qrCode = async (link) =>
	new Markup(await QRCode.toString(link, { type: "svg", errorCorrectionLevel: "Q", margin: 2 }));

/** What a printer is given: `{ html, paper }`. With no `paper`, the printer's own is used. */
export function printable({ title, paper, margin, style, body }) {
	const size = paper ? `size: ${paper.width}mm ${paper.height}mm;` : "";
	const html = `<!doctype html><meta charset="utf-8"><title>${escapeHtml(title)}</title>
		<style>
			@page { ${size} margin: ${margin}mm }
			* { box-sizing: border-box; margin: 0 }
			body { font: 10.5pt/1.3 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere }
			svg { display: block }
			.page + .page { break-before: page }
			${style}
		</style>${asMarkup(body)}`;

	return { html, paper };
}
