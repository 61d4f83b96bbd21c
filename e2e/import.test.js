import assert from "node:assert/strict";
import { PASSWORD } from "../server/tests/support/client.js";
import { workbookOf } from "../server/tests/support/imports.js";
import { openShop } from "../server/tests/support/shop.js";
import { fireWithFile } from "./support/files.js";
import { printedBy } from "./support/paper.js";
import { useStage } from "./support/stage.js";
import { fromBoard, MORNING, signUp } from "./support/steps.js";

const { server, atBothSizes, story, open: openOnDesktop } = useStage();

/** The same user, with a count of their presses. Filling in a field counts as one. */
function counting(user) {
	const counted = { ...user, presses: 0 };
	for (const action of ["press", "type"]) {
		counted[action] = (...args) => {
			counted.presses += 1;
			return user[action](...args);
		};
	}
	return counted;
}

atBothSizes("from signing up to 80 planned orders in 15 presses", async (open, size) => {
	server.setTime(MORNING);
	const rows = Array.from({ length: 80 }, (_, n) => [
		`00${n + 100}`,
		"Example Farms",
		`Gate ${n + 1}`,
		new Date(Date.UTC(2031, 2, 17 + (n % 5))),
	]);
	const headings = ["Job no.", "Customer", "Part", "Due"];
	const buffer = Buffer.from(await workbookOf({ Orders: [headings, ...rows] }));
	const user = counting(await open(null, ""));

	await user.press("Create an account");
	await signUp(user, "Marta", `import-${size}@example.com`, PASSWORD);
	await user.type("Workshop name", "Keller Metal");
	await user.press("Create workshop");
	await user.press("New board");
	await user.press("Machine shop");
	await user.press("Save board");

	await user.press("Import a spreadsheet");
	const file = { name: "orders.xlsx", mimeType: "application/octet-stream", buffer };
	await user.pick(() => user.press("Choose a file"), file);
	await user.press("Import 80 orders");
	await user.press("Open the board");

	await user.reads("card-1", /Gate 1[^]*Due/);
	// One more is for the file in the system's dialog.
	assert.ok(user.presses + 1 <= 15, `${user.presses + 1} presses`);

	const planned = await server.sql(
		`select count(*) from stage_deadlines where due_at is not null and workshop_id = (
			select workshop_id from memberships join users on users.id = user_id where email = $1)`,
		`import-${size}@example.com`,
	);
	assert.equal(planned, 80 * 5);
});

story(
	"pasted rows are asked about, matched by hand, imported without a problem row, and undone",
	async () => {
		server.setTime(MORNING);
		const { owner, board } = await openShop(server);
		const read = () => owner.call(`GET /boards/${board.id}`);
		const user = await openOnDesktop(owner, `boards/${board.id}`);

		await fromBoard(user, "Import orders");
		await user.type(
			"Or paste rows, with their headings",
			"Auftrag\tDue\tStage\tPrice\nDoor\t03/04/2031\tWeld\t900\nFrame\t04/04/2031\tSanding\t80",
		);
		await user.press("Use these rows");
		await user.press(/^Auftrag:/);
		await user.press("Title");
		await user.seesNo("Choose the column that holds");
		await user.choose(/^Day first/);
		await user.sees("Row 3, Stage: Sanding");
		await user.tick("Leave out this row");
		await user.tick("Price: Admins only");
		await user.press("Import 1 order");
		await user.sees("Left out for a problem: row 3");

		const { cards, fields } = await read();
		assert.deepEqual(
			cards.map((card) => [card.title, card.promised_at]),
			[["Door", "2031-04-03T15:00:00.000Z"]],
		);
		assert.deepEqual(
			fields.map((field) => [field.label, field.type, field.admins_only]),
			[["Price", "number", true]],
		);

		await user.press("Print job sheets or labels");
		const [sheet] = await printedBy(user, () => user.press("Print"));
		assert.match(sheet.text, /#1 Door/);

		await user.press("Undo");
		await user.press("Undo the import");
		await user.sees("Orders removed: 1 of 1");
		assert.deepEqual((await read()).cards, []);
	},
);

story("a spreadsheet that is dropped on the screen is imported", async () => {
	const { owner, board } = await openShop(server);
	const user = await openOnDesktop(owner, `boards/${board.id}/import`);

	await fireWithFile(user.text("Choose a file"), "drop", "orders.csv", {
		content: "Part\nGate\nDoor",
	});
	await user.press("Import 2 orders");
	await user.press("Open the board");
	await user.reads("card-2", /Door/);
});
