import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { after, before, test } from "node:test";
import { ZipFile } from "yazl";
import { importing, workbookOf } from "./support/imports.js";
import { startTestServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

process.env.TZ = "America/Los_Angeles";

const CLEAN = `Job no.,Customer,Phone,Part,Price,Due date,Stage,Notes
0091,Ødegård Marine,020 555 0142,Cổng lùa,1480.5,2027-05-04,Weld,"Two leaves, black
Ring first"
0092,"The ""Mill"" 工場",+84 90 555 0100,Ladder,90,2027-05-21,,
`;

let server;
let shop;
let expected;

const preview = (bytes, query) =>
	shop.owner.call(...importing(shop.board, bytes, { dry_run: true, ...query }));
const ordersOf = ({ orders, problems }) => {
	assert.deepEqual(problems, []);
	return orders.map(({ row: _row, ...order }) => order);
};
const placesOf = ({ problems }) => problems.map(({ row, column, reason }) => [row, column, reason]);

before(async () => {
	server = await startTestServer();
	server.setTime("2027-04-26T06:00:00Z");
	shop = await openShop(server);
	expected = ordersOf(await preview(CLEAN));
});
after(() => server.close());

test("a clean file gives its orders as they will be, and offers a new field", async () => {
	const { columns, orders } = await preview(CLEAN);
	assert.deepEqual(
		columns.map(({ to }) => to).join(),
		"reference,customer,customer_phone,title,new_field,promised_at,stage,description",
	);
	assert.equal(columns[4].type, "number");

	assert.deepEqual(orders[0], {
		row: 2,
		reference: "0091",
		customer: "Ødegård Marine",
		customer_phone: "020 555 0142",
		customer_note: "",
		title: "Cổng lùa",
		description: "Two leaves, black\nRing first",
		values: { Price: 1480.5 },
		promised_at: "2027-05-04T15:00:00.000Z",
		stage_id: shop.weld.id,
		holder_id: null,
		hold_reason: null,
		rush: false,
		skipped_stage_ids: [],
		schedule: [
			{ stage_id: shop.weld.id, due_at: "2027-04-29T10:00:00.000Z", filled: true },
			{ stage_id: shop.paint.id, due_at: "2027-05-04T15:00:00.000Z", filled: true },
		],
	});
	assert.deepEqual([orders[1].customer, orders[1].stage_id], ['The "Mill" 工場', shop.cut.id]);
});

const GERMAN_EXCEL = `\ufeffOpen orders, week 17;;;;;;;\r
;;;;;;;\r
JOB NO;Client;Tel.;Item;Price;Deadline;Stage;Remarks\r
="0091";Ødegård Marine;020 555 0142;Cổng lùa;1.480,50 €;04.05.2027; WELD ;"Two leaves, black\r
Ring first"\r
;;;;;;;\r
0092;"The ""Mill"" 工場";'+84 90 555 0100;Ladder;90 €;21.05.27;;\r
Total;;;;1.570,50 €;;;\r
`;

const PASTED = `Mã đơn\tKhách hàng\tSĐT\tSản phẩm\tPrice\tNgày giao\tCông đoạn\tGhi chú
0091\tØdegård Marine\t020 555 0142\tCổng lùa\t$1,480.50\tTue, 4 May 2027\tweld\t"Two leaves, black
Ring first"
0092\tThe "Mill" 工場\t+84 90 555 0100\tLadder\t9.00E+01\t5/21/2027 5:00 PM`.normalize("NFD");

for (const [name, bytes] of Object.entries({
	"semicolons, decimal commas, a title, blank rows and a total": GERMAN_EXCEL,
	"pasted rows under Vietnamese headings": PASTED,
	"UTF-16": Buffer.from(`\ufeff${PASTED}`, "utf16le"),
})) {
	test(`the same orders come from ${name}`, async () => {
		assert.deepEqual(ordersOf(await preview(bytes)), expected);
	});
}

const HEADINGS = CLEAN.split("\n")[0].split(",");

test("the same orders come from a workbook's formats, formulas and dates", async () => {
	const notes = { richText: [{ text: "Two leaves, " }, { text: "black\nRing first" }] };
	const price = { formula: "1480+0.5", result: 1480.5 };
	const [first, second] = [new Date("2027-05-04"), new Date("2027-05-21")];

	const bytes = await workbookOf(
		{
			Jobs: [
				["Open orders"],
				HEADINGS,
				[91, "Ødegård Marine", "020 555 0142", "Cổng lùa", price, first, "Weld", notes],
				[92, 'The "Mill" 工場', "+84 90 555 0100", "Ladder", 90, second],
				["Total", null, null, null, { formula: "SUM(E3:E4)", result: 1570.5 }],
			],
			Help: [["How to use this"], ["One order a row"]],
		},
		(sheet) => {
			sheet.mergeCells("A1:H1");
			sheet.getColumn(1).numFmt = "0000";
			sheet.getColumn(5).numFmt = '#,##0 "€"';
		},
	);

	const outcome = await preview(bytes);
	assert.deepEqual(ordersOf(outcome), expected);
	assert.deepEqual(outcome.skipped, [{ row: 5, reason: "total" }]);
});

test("a cell merged downwards holds for its rows, and repeated headings keep both columns", async () => {
	const rows = [
		["Customer", "Part", "Notes", "Notes"],
		["Mill", "Door", "Oak", "Oiled"],
		[null, "Frame", "Ash", 0],
	];
	const outcome = await preview(await workbookOf({ rows }, (sheet) => sheet.mergeCells("A2:A3")));

	assert.deepEqual(
		ordersOf(outcome).map(({ customer, description, values }) => [customer, description, values]),
		[
			["Mill", "Oak", { "Notes (2)": "Oiled" }],
			["Mill", "Ash", { "Notes (2)": "0" }],
		],
	);
});

test("a column finds the board's field by its label, or by a usual short form", async () => {
	const fields = ["Quantity", "Màu sơn"].map((label) => ({ label, type: "text" }));
	const board = await shop.addBoard({ fields });
	const { columns } = await shop.owner.call(
		...importing(board, "Part,Qty.,MAU SON\nDoor,2,Red", { dry_run: true }),
	);

	assert.deepEqual(
		columns.map(({ to }) => to),
		["title", ...board.fields.map(({ id }) => id)],
	);
});

test("several sheets of orders ask which", async () => {
	const sheetOf = (title) => [["Part", "Customer"], [title]];
	const bytes = await workbookOf({ April: sheetOf("Door"), May: sheetOf("Frame") });

	assert.deepEqual(placesOf(await preview(bytes)), [[1, "Part", "several_sheets"]]);
	assert.equal(ordersOf(await preview(bytes, { sheet: "May" }))[0].title, "Frame");
});

test("what reads two ways is settled by its column, or else asked", async () => {
	const unsettled = "Part;Due;Price\nDoor;03/04/2027;1.250";
	const readings = (outcome) =>
		ordersOf(outcome).map((order) => [order.promised_at.slice(0, 10), order.values.Price])[0];

	assert.deepEqual(placesOf(await preview(unsettled)), [
		[2, "Due", "unsettled_date"],
		[2, "Price", "unsettled_number"],
	]);

	const american = { date_order: "mdy", decimal_mark: "." };
	assert.deepEqual(readings(await preview(unsettled, american)), ["2027-03-04", 1.25]);

	const settled = `${unsettled}\nFrame;13/04/2027;12,5`;
	assert.deepEqual(readings(await preview(settled, american)), ["2027-04-03", 1250]);
	assert.equal((await preview(`${settled}\nBench;04/13/2027;12.5`)).problems.length, 2);
});

test("every problem names its row and column", async () => {
	const outcome = await preview(`Part,Phone,Due,Stage,Holder

,1,,,
Door,4.91716E+11,31/02/2027,Sanding,Nobody
#REF!,,,,
Frame, large,,,,OLGA OWNER
${"x".repeat(201)},,,,`);

	assert.deepEqual(placesOf(outcome), [
		[3, "Part", "required"],
		[4, "Phone", "lost_digits"],
		[4, "Due", "not_a_date"],
		[4, "Stage", "no_such_stage"],
		[4, "Holder", "no_such_person"],
		[5, "Part", "cell_error"],
		[6, "Holder", "extra_cells"],
		[7, "Part", "too_long"],
	]);
	assert.equal(outcome.problems.at(-1).message, "Use at most 200 characters");
});

test("a mapping overrides what is suggested, and is checked", async () => {
	const file = "Auftrag,Notes,__proto__\nTor,Black,7";
	assert.deepEqual(placesOf(await preview("Auftrag\nTor")), [[1, "Auftrag", "no_title_column"]]);

	const [order] = ordersOf(await preview(file, { mapping: { Auftrag: "title", Notes: null } }));
	assert.deepEqual(
		[order.title, order.description, Object.entries(order.values)],
		["Tor", "", [["__proto__", 7]]],
	);

	const twice = await preview(file, { mapping: { Auftrag: "title", Notes: "title" } });
	assert.deepEqual(placesOf(twice), [[1, "Notes", "target_taken"]]);

	for (const [reason, mapping] of [
		["unknown_heading", { Other: "title" }],
		["unknown_target", { Notes: "constructor" }],
		["bad_value", "{"],
	]) {
		await shop.owner.refused(`400 invalid ${reason}`, ...importing(shop.board, file, { mapping }));
	}
});

test("a file that cannot be read whole is refused with its cause", async () => {
	const bomb = new ZipFile();
	bomb.addBuffer(Buffer.alloc(70 * 2 ** 20), "xl/sharedStrings.xml");
	bomb.end();

	for (const [refusal, bytes] of [
		["400 invalid not_utf8", Buffer.from("Part\nTür", "latin1")],
		["400 invalid open_quote", 'Part\n"Door\nFrame'],
		["400 invalid no_rows", "Part,Customer\n"],
		["400 invalid no_rows", ""],
		["400 invalid old_workbook", Buffer.from("d0cf11e0a1b11ae1", "hex")],
		["400 invalid unreadable_workbook", (await workbookOf({ a: [["Part"]] })).subarray(0, 900)],
		["413 too_large too_many_rows", `Part${"\nDoor".repeat(10_001)}`],
		["413 too_large import_too_large", Buffer.alloc(10 * 2 ** 20 + 1, "a")],
		["413 too_large workbook_too_large", await buffer(bomb.outputStream)],
	]) {
		await shop.owner.refused(refusal, ...importing(shop.board, bytes));
	}
});
