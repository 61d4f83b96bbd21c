import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { useOutbox } from "../stores/useOutbox";
import { hideToast } from "../stores/useOverlays";
import { openApp, press, signInAs } from "./support/app";
import { fileOnPhone, phone } from "./support/phone";
import { credentialsOf, openShop } from "./support/server";

let shop;
let card;
beforeAll(async () => {
	shop = await openShop();
	await signInAs(credentialsOf(shop.owner));
});
beforeEach(async () => {
	card = await shop.addCard({ title: "Gate <2 m>", customer: "Lee & Sons" });
	[printAsync, shareAsync, startActivityAsync].forEach((native) => native.mockClear());
	hideToast();
});

async function pick(...files) {
	phone.picks = files.map(([name, mimeType, content]) => ({
		name,
		mimeType,
		uri: fileOnPhone(content),
	}));
	openApp(`cards/${card.id}?tab=files`);
	await press("Pick a file");
}

/** The card's files as the server has them, by name. */
async function arrived(count) {
	await screen.findByText(`Files ${count}`);
	await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
	const files = await shop.owner.list(`/cards/${card.id}/attachments`);
	const read = async ({ filename, url }) => [filename, await (await fetch(url)).text()];
	return Object.fromEntries(await Promise.all(files.map(read)));
}

async function shared() {
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
	const [uri, { mimeType }] = shareAsync.mock.calls[0];
	return { file: new File(uri), mimeType };
}

test("photos go up no larger than 2048, and other files as they are", async () => {
	await pick(
		["upright.HEIC", "image/heic", "3000x4000"],
		["small.jpg", "image/jpeg", "640x480"],
		["broken.jpg", "image/jpeg", "not a picture"],
		["scan.png", "image/png", "5000x7000"],
		["Bản vẽ.dxf", undefined, "LINE 0 0"],
	);
	expect(await arrived(5)).toEqual({
		"upright.jpg": "1536x2048 jpeg",
		"small.jpg": "640x480 jpeg",
		"broken.jpg": "not a picture",
		"scan.png": "5000x7000",
		"Bản vẽ.dxf": "LINE 0 0",
	});
	await waitFor(() => expect(new Directory(Paths.document, "outbox").list()).toEqual([]));
});

test("a photo from the camera is compressed and attached", async () => {
	openApp(`cards/${card.id}?tab=files`);
	await press("Take a photo");
	fireEvent(await screen.findByTestId("camera"), "cameraReady");
	await press("Capture");
	expect(Object.values(await arrived(1))).toEqual(["2048x1536 jpeg"]);
});

test("a file one byte over 25 MB is refused on the phone", async () => {
	await pick(["model.step", undefined, new Uint8Array(26_214_401)]);
	await screen.findByText("model.step: A file can be at most 25 MB");
	expect(useOutbox.getState().items).toEqual([]);
});

test("a file picked with no Wi-Fi goes up later, though the system emptied its cache", async () => {
	openApp(`cards/${card.id}?tab=files`);
	await screen.findByText("No files yet");
	phone.wifi = "off";
	const uri = fileOnPhone("%PDF");
	phone.picks = [{ name: "drawing.pdf", mimeType: "application/pdf", uri }];
	await press("Pick a file");
	await screen.findByText("Retry");

	new File(uri).delete();
	phone.wifi = "on";
	phone.setAppState("active");
	expect(await arrived(1)).toEqual({ "drawing.pdf": "%PDF" });
});

if (Platform.OS === "ios") {
	test("a picture comes from Photos", async () => {
		phone.photos = [
			{ fileName: "IMG_1.HEIC", mimeType: "image/heic", uri: fileOnPhone("3000x4000") },
		];
		openApp(`cards/${card.id}?tab=files`);
		await press("Pick a file");
		expect(await arrived(1)).toEqual({ "IMG_1.jpg": "1536x2048 jpeg" });
	});
} else {
	test("a PDF goes to a viewer, which may read it", async () => {
		await pick(["rev-B.pdf", undefined, "%PDF"]);
		await arrived(1);
		await press(/^rev-B\.pdf/);

		await waitFor(() => expect(startActivityAsync).toHaveBeenCalledTimes(1));
		const [action, { type, flags }] = startActivityAsync.mock.calls[0];
		expect([action, type, flags]).toEqual(["android.intent.action.VIEW", "application/pdf", 1]);
		expect(shareAsync).not.toHaveBeenCalled();
	});
}

test("a file that no viewer takes reaches the share sheet, under a name that Android accepts", async () => {
	startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
	await pick(["gate[2]^b.dxf", "image/vnd.dxf", "LINE"]);
	await arrived(1);
	await press(/^gate\[2/);

	const { file, mimeType } = await shared();
	expect([file.name, await file.text(), mimeType]).toEqual([
		"gate-2--b.dxf",
		"LINE",
		"image/vnd.dxf",
	]);
});

test("a download that was cut off is not handed on", async () => {
	await pick(["rev-B.pdf", "application/pdf", "%PDF and its pages"]);
	await arrived(1);
	const whole = globalThis.fetch;
	const cutting = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
		const response = await whole(url, options);
		return Object.assign(
			response,
			url.includes("/files/") && { arrayBuffer: async () => new ArrayBuffer(4) },
		);
	});

	await press(/^rev-B\.pdf/);
	await screen.findByText(/^This needs a connection/);
	cutting.mockRestore();

	expect([shareAsync.mock.calls, startActivityAsync.mock.calls]).toEqual([[], []]);
});

test("a picture opens over the whole screen, and zooms", async () => {
	await pick(["scan.png", "image/png", "5000x7000"]);
	await arrived(1);
	await press(/^scan\.png/);
	const frame = await screen.findByRole("img", { name: "scan.png" });
	fireEvent(frame, "layout", { nativeEvent: { layout: { width: 400, height: 700 } } });

	await press("Zoom in");

	expect(screen.getByTestId("zoomed")).toHaveStyle({ width: 640, left: -120 });
});

test("a label prints with its code, number and escaped text", async () => {
	openApp(`cards/${card.id}/label`);
	await press("Print");
	await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
	const [{ html }] = printAsync.mock.calls[0];
	for (const part of ["<svg", `<h1>#${card.number}</h1>`, "Gate &lt;2 m&gt;", "Lee &amp; Sons"])
		expect(html).toContain(part);
});

test("a printer's fault is shown", async () => {
	printAsync.mockRejectedValueOnce(new Error("The printer is out of paper"));
	openApp(`cards/${card.id}/label`);
	await press("Print");
	await waitFor(() => expect(screen.getByText("The printer is out of paper")).toBeOnTheScreen());
});

test("a label is shared as a PDF", async () => {
	openApp(`cards/${card.id}/label`);
	await press("Share");
	const { file, mimeType } = await shared();
	expect(mimeType).toBe("application/pdf");
	expect(await file.text()).toContain(`<h1>#${card.number}</h1>`);
});
