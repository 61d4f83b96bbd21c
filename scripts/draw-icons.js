// Draws every icon of the phone apps and the browser app from app/assets/icon.svg.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const inApp = (name) => fileURLToPath(new URL(`../app/${name}`, import.meta.url));
const icon = readFileSync(inApp("assets/icon.svg"), "utf8");

// Android shows only a notification icon's outline, so it has no ground and less margin.
const silhouette = icon
	.replace(/<rect width.*?>/, "")
	.replace(/viewBox=".*?"/, 'viewBox="12 12 40 40"')
	.replaceAll(/#\w{6}/g, "#FFFFFF");

const draw = (svg, size) => sharp(Buffer.from(svg), { density: 1_200 }).resize(size, size);

await draw(icon, 1024).removeAlpha().toFile(inApp("assets/icon.png"));
await draw(silhouette, 96).toFile(inApp("assets/notification-icon.png"));
for (const size of [192, 512]) await draw(icon, size).toFile(inApp(`web/public/icon-${size}.png`));
