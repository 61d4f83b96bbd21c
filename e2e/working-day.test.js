import assert from "node:assert/strict";
import { PASSWORD } from "../server/tests/support/client.js";
import { readRows } from "../server/tests/support/workbook.js";
import { browserFilming } from "./support/camera.js";
import { useStage } from "./support/stage.js";
import { comment, MORNING, openMenu, setDeadline, signUp } from "./support/steps.js";

const { server, open, story } = useStage();

async function setUpGarage() {
	const owner = await open(null, "sign-up", { colorScheme: "light" });
	await signUp(owner, "Rosa Lind", "rosa@example.com", PASSWORD);
	await owner.type("Workshop name", "Lind Garage");
	await owner.press("Create workshop");
	await owner.press("New board");
	await owner.press("Car repair");
	await owner.press("Save board");
	for (const [title, hour] of [
		["Brakes, blue van", "16:00"],
		["Clutch, red estate", "08:00"],
	]) {
		await owner.press("New order");
		await owner.type("Title", title);
		await setDeadline(owner, "Check-in", "Today", hour);
		await owner.press("Save order");
	}
	await owner.card(2).waitFor();
	return owner;
}

async function invite(owner, email) {
	await owner.press("Invite someone");
	await owner.type("Email", email);
	await owner.tick("Car repair: Check-in");
	await owner.press("Create invite link");
	const link = await owner.byId("invite-link").innerText();
	await owner.press("Done");
	return link.split("/app/")[1];
}

story("a working day in a car repair shop, by the screens alone", async (t) => {
	server.setTime(MORNING);
	const owner = await setUpGarage();
	await owner.card(1).click();
	await owner.press("Show QR");
	const camera = await browserFilming(owner.page.getByRole("img", { name: /^QR code/ }), t);
	await openMenu(owner, "Team");
	const link = await invite(owner, "kai@example.com");
	await invite(owner, "noor@example.com");

	const worker = await open(null, link, { size: "phone", ...camera });
	await signUp(worker, "Kai", null, PASSWORD);
	await worker.press("Join the workshop");
	await worker.tab("Scan");
	await worker.tab("Time");
	await worker.press("Start timer");
	await worker.sees("Stop timer");
	await worker.tab("Files");
	await worker.press("Take a photo");
	await worker.press("Capture");
	await worker.tab("Files 1");
	await worker.tab("Thread");
	await comment(worker, "@rosa the discs are scored too");
	await worker.tab("Thread 1");
	server.advance(30 * 60_000);
	await worker.tab("Info");
	await worker.move("Move to Diagnosis");
	await worker.sees("#1 went to Diagnosis");

	await owner.tab("Workload");
	await owner.tab("Deadlines");
	await owner.reads("order-2", /late[^]*Clutch/);
	await owner.tab(/^Inbox/);
	await owner.byId("notice-mention").click();
	await owner.sees("the discs are scored too");

	await openMenu(owner, "Team");
	await owner.press("Invite someone");
	await owner.press("See Pro plans");
	await owner.press("Pro, 6 months");
	await owner.press("Confirm purchase");
	await owner.input("Email").waitFor();
	await openMenu(owner, "Export");
	await owner.choose("Hours per stage");
	const { bytes } = await owner.download(() => owner.press("Export to Excel"));
	assert.deepEqual((await readRows(bytes)).slice(1, 3), [
		["Check-in", 0.5],
		["Diagnosis", 0],
	]);
});
