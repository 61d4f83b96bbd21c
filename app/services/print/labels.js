import { markup, printable, PAPERS, qrCode } from "./page";

/** The commonest sheets of address labels, in millimetres. */
export const LABEL_SHEETS = {
	a4: { name: "L7163", rows: 7, width: 99.1, height: 38.1, top: 15.15, left: 4.65, gap: 2.5 },
	letter: { name: "5163", rows: 5, width: 101.6, height: 50.8, top: 12.7, left: 3.97, gap: 4.76 },
};

const COLUMNS = 2;

export const labelsOnSheet = (paper) => LABEL_SHEETS[paper].rows * COLUMNS;

const CLAMPED = "overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical";

/** Each of `cards` has its `link`. For a label printer: one label a page, 60 mm wide. */
export async function labelRoll(cards, { title }) {
	return printable({
		title,
		margin: 3,
		style: `
			.page { width: 60mm; max-width: 100%; font-size: 12pt; text-align: center }
			h1, p { margin-bottom: 1mm }`,
		body: (await Promise.all(cards.map(label))).map(
			(one) => markup`<div class="page">${one}</div>`,
		),
	});
}

/** For a sheet of labels of which the first `used` are gone, or with `cutLines` for plain paper. */
export async function labelSheets(cards, { title, paper, used = 0, cutLines }) {
	const { width, height, top, left, gap } = LABEL_SHEETS[paper];
	const labels = [...Array(used).fill(""), ...(await Promise.all(cards.map(label)))];

	const pages = [];
	while (labels.length > 0) {
		const cells = labels.splice(0, labelsOnSheet(paper));
		pages.push(
			markup`<div class="page">${cells.map((cell) => markup`<div class="label">${cell}</div>`)}</div>`,
		);
	}

	return printable({
		title,
		paper: PAPERS[paper],
		margin: 0,
		style: `
			.page {
				display: grid; grid-template-columns: repeat(${COLUMNS}, ${width}mm); grid-auto-rows: ${height}mm;
				column-gap: ${gap}mm; padding: ${top}mm 0 0 ${left}mm
			}
			.label { display: flex; align-items: center; gap: 2mm; padding: 2.5mm; overflow: hidden }
			.label { ${cutLines ? "outline: 0.2mm dashed #888; outline-offset: -0.1mm" : ""} }
			svg { flex: none; width: ${height - 5}mm }
			h1 { font-size: 20pt; line-height: 1.1 }
			p { ${CLAMPED}; -webkit-line-clamp: 1 }
			.title { -webkit-line-clamp: 2 }`,
		body: pages,
	});
}

const label = async ({ link, number, reference, title, customer }) =>
	markup`${await qrCode(link)}<div><h1>#${number}</h1><p>${reference}</p><p class="title"><b>${title}</b></p><p>${customer}</p></div>`;
