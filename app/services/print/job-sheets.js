import { routeOf } from "../../../rules/stages.js";
import { formatFieldValue, formatInstant } from "../../locales/format";
import { t } from "../../locales/i18n";
import { markup, printable, PAPERS, qrCode } from "./page";

const MARGIN = 12;
// A longer route is set in two columns, to leave the picture its room.
const LONG_ROUTE = 10;

/** One page for each of `orders`, which are `{ card, link, picture }`, to travel with the job. */
export async function jobSheets(orders, { title, paper, workshop }) {
	return printable({
		title,
		paper: PAPERS[paper],
		margin: MARGIN,
		style: styleFor(PAPERS[paper]),
		body: await Promise.all(orders.map((order) => sheet(order, workshop))),
	});
}

async function sheet({ card, link, picture }, { name, zone }) {
	return markup`<div class="page">
		<header>
			<div>
				<small>${name} · ${card.board.name}</small>
				<h1>#${card.number} ${card.rush && markup`<mark>${t("Rush")}</mark>`}</h1>
				<h2>${card.title}</h2>
			</div>
			${await qrCode(link)}
		</header>
		<dl>${factsOf(card, zone).map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
		${card.description && markup`<p>${card.description}</p>`}
		<section>${halvesOf(routeOf(card.board.stages, card)).map((stages) => routeTable(card, stages, zone))}</section>
		${picture && markup`<figure><img src="${picture}"></figure>`}
	</div>`;
}

// The sheet lies about on the shop floor, so it has no field for admins, whoever prints it.
function factsOf(card, zone) {
	const fields = card.board.fields.filter(
		({ id, type, admins_only: isForAdmins }) =>
			!isForAdmins && type !== "file" && id in card.values,
	);

	return [
		[t("Job number"), card.reference],
		[t("Customer"), card.customer],
		[t("Promised for"), card.promised_at && formatInstant(card.promised_at, zone)],
		...fields.map((field) => [field.label, formatFieldValue(field, card.values[field.id])]),
	].filter(([, value]) => value);
}

function halvesOf(route) {
	const half = Math.ceil(route.length / 2);
	return route.length > LONG_ROUTE ? [route.slice(0, half), route.slice(half)] : [route];
}

function routeTable(card, stages, zone) {
	function row({ id, name }) {
		const dueAt = card.schedule.find((step) => step.stage_id === id)?.due_at;
		return markup`<tr><th>${name}<td class="due">${dueAt && formatInstant(dueAt, zone)}<td><td>`;
	}

	return markup`<table>
		<thead><tr><th>${t("Stage")}<th>${t("Deadline")}<th class="by">${t("Done by")}<th class="on">${t("Date")}
		<tbody>${stages.map(row)}
	</table>`;
}

// The picture takes the room that is left. Words that do not fit go on to a second page.
const styleFor = ({ height }) => `
	.page { display: flex; flex-direction: column; gap: 4mm; min-height: ${height - 2 * MARGIN - 2}mm }
	header { display: flex; justify-content: space-between; gap: 6mm; padding-bottom: 2mm; border-bottom: 0.6mm solid }
	svg { flex: none; width: 38mm; height: 38mm }
	h1 { font-size: 36pt; line-height: 1.2 }
	h2 { font-size: 16pt; line-height: 1.2 }
	mark {
		padding: 0.5mm 2.5mm; border: 0.6mm solid; background: none;
		font-size: 16pt; text-transform: uppercase; vertical-align: middle
	}
	dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 2mm 5mm }
	dt, small, thead { font-size: 8.5pt; color: #444 }
	dd { font-size: 12pt; font-weight: bold }
	p { font-size: 11.5pt; white-space: pre-wrap }
	section { display: flex; align-items: flex-start; gap: 3mm; padding-right: 0.5mm }
	table { flex: 1; border-collapse: collapse; text-align: left }
	th, td { padding: 1mm 2mm; border: 0.2mm solid #444; overflow-wrap: break-word }
	tbody tr { height: 2.5em }
	.due { white-space: nowrap }
	.by { width: 27% }
	.on { width: 17% }
	table:not(:only-child) { font-size: 7.5pt }
	table:not(:only-child) :is(th, td) { padding: 0.5mm 1mm }
	table:not(:only-child) :is(.by, .on) { width: 15% }
	figure { position: relative; flex: 1; min-height: 25mm }
	img { position: absolute; width: 100%; height: 100%; object-fit: contain; object-position: top }`;
