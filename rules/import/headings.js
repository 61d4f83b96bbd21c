import { fold } from "../text.js";

/** What shops call each part of an order, in English and Vietnamese. The surest name comes first. */
const NAMES = {
	title: `title, order title, job title, job name, order name, part, part name, item, item name,
		product, product name, project, work, task, article, subject, what,
		tên đơn, tên đơn hàng, tiêu đề, tên sản phẩm, sản phẩm, tên hàng, mặt hàng, hạng mục,
		công việc, tên công việc, chi tiết`,
	customer: `customer, customer name, client, client name, company, buyer,
		khách hàng, tên khách hàng, khách, tên khách, công ty`,
	customer_phone: `phone, customer phone, phone no, telephone, telephone no, tel, tel no, mobile,
		mobile no, contact no, contact phone, điện thoại, số điện thoại, sđt, đt, số đt`,
	reference: `job no, job id, job ref, job code, order no, order id, order ref, work order,
		work order no, wo, wo no, reference, reference no, ref, ref no, our ref, ticket, ticket no,
		mã đơn, mã đơn hàng, số đơn, số đơn hàng, mã công việc, mã việc, số phiếu, mã phiếu, số lệnh,
		mã số, mã`,
	description: `description, job description, details, notes, note, comments, comment, remarks,
		mô tả, nội dung, ghi chú`,
	promised_at: `promised, promised at, promised date, promised for, promise, promise date,
		date promised, due date, due, date due, deadline, delivery date, deliver by, delivery,
		needed by, required by, date required, ship date,
		ngày hẹn, hẹn giao, ngày hẹn giao, ngày giao, ngày giao hàng, hạn giao, hạn giao hàng,
		hạn chót, hạn, thời hạn, ngày đến hạn`,
	stage: "stage, current stage, step, công đoạn, giai đoạn, khâu",
	holder: `holder, assignee, assigned to, assigned, responsible, person in charge, worker, who,
		phụ trách, người phụ trách, người làm, người thực hiện, thợ`,
	customer_note: "customer note",
	hold: "on hold",
	rush: "rush, urgent, gấp",
	skipped_stages: "skipped stages",
};

/** Headings that mean one thing or another, by what stands under them. */
const VAGUE_NAMES = {
	order: "job, order, đơn, đơn hàng",
	number: "no, id",
	status: "status, trạng thái, tình trạng",
	name: "name, tên",
};

/** Other names for the fields that most boards have. */
const FIELD_NAMES = {
	quantity: "quantity, qty, pcs, pieces, số lượng, sl",
	material: "material, materials, vật liệu, vật tư",
	price: "price, giá, giá tiền",
	plate: "plate, no plate, licence plate, license plate, registration, reg, biển số, biển số xe",
};

/** A heading without case, accents or punctuation. */
export const plainHeading = (heading) =>
	fold(heading)
		.replace(/#|\b(number|nr)\b/g, " no ")
		.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
		.trim();

const listed = (names) =>
	Object.fromEntries(
		Object.entries(names).map(([key, list]) => [key, list.split(",").map(plainHeading)]),
	);

export const HEADINGS = listed(NAMES);
export const VAGUE_HEADINGS = listed(VAGUE_NAMES);

const FIELD_HEADINGS = Object.values(listed(FIELD_NAMES));

export const otherNamesFor = (label) =>
	FIELD_HEADINGS.find((names) => names.includes(plainHeading(label))) ?? [];

const KNOWN = new Set([...Object.values(HEADINGS), ...Object.values(VAGUE_HEADINGS)].flat());

/** Without a remark such as "(dd/mm/yyyy)", or the "(2)" of a repeated heading. */
export const bareHeading = (heading) => plainHeading(heading.replace(/\(.*?\)|\[.*?\]/g, ""));

export const isKnownHeading = (heading) => KNOWN.has(bareHeading(heading));
