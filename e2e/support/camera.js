import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { launchBrowser } from "./browser.js";

const [WIDTH, HEIGHT] = [640, 480];

/** A browser whose camera sees `picture`, an element on a page, until the test ends. */
export async function browserFilming(picture, t) {
	const png = (await picture.screenshot()).toString("base64");
	const luma = await picture.page().evaluate(
		async ([data, width, height]) => {
			const image = await createImageBitmap(
				await (await fetch(`data:image/png;base64,${data}`)).blob(),
			);
			const canvas = new OffscreenCanvas(width, height).getContext("2d");
			canvas.fillStyle = "white";
			canvas.fillRect(0, 0, width, height);
			canvas.drawImage(image, 120, 40, 400, 400);
			return Uint8Array.from(
				canvas.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1),
			).toBase64();
		},
		[png, WIDTH, HEIGHT],
	);

	const folder = await mkdtemp(path.join(os.tmpdir(), "workshop-camera-"));
	const film = path.join(folder, "film.y4m");
	const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
	await writeFile(
		film,
		Buffer.concat([
			Buffer.from(header),
			Buffer.from(luma, "base64"),
			Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
		]),
	);

	const browser = await launchBrowser([
		"--use-fake-device-for-media-stream",
		`--use-file-for-fake-video-capture=${film}`,
	]);
	t.after(async () => {
		await browser.close();
		await rm(folder, { recursive: true });
	});
	return { on: browser, permissions: ["camera"] };
}
