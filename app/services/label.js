import escapeHtml from "escape-html";
import QRCode from "qrcode";

/** A page that holds an order's label alone, 60 mm wide. */
export async function labelPage(card, url) {
	const code = await QRCode.toString(url, { type: "svg", errorCorrectionLevel: "Q", margin: 2 });
	return `<!doctype html><meta charset="utf-8"><title>#${card.number}</title>
		<style>
			@page { margin: 3mm }
			body { width: 60mm; max-width: 100%; margin: 0; font: 12pt sans-serif; text-align: center; overflow-wrap: anywhere }
			h1, p { margin: 0 0 1mm }
		</style>
		${code}<h1>#${card.number}</h1><p><b>${escapeHtml(card.title)}</b></p><p>${escapeHtml(card.customer)}</p>`;
}
