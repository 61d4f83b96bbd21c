import { LIMITS } from "./limits.js";

export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Pictures that can hold no script. An SVG can, so it is only ever downloaded. */
export const isPreviewable = (mime) => /^image\/(jpeg|png|gif|webp)$/.test(mime);

/** Scans and screenshots of drawings are PNG or PDF, and keep their bytes. */
export const isPhoto = (mime) => /^image\/(jpeg|heic|heif)$/.test(mime);

/** The one side to give a resize so that the long edge fits, or null where it fits already. */
export function photoResize({ width, height }) {
	if (Math.max(width, height) <= LIMITS.photoEdge) return null;
	return width >= height ? { width: LIMITS.photoEdge } : { height: LIMITS.photoEdge };
}

/** Pickers do not always know a file's type. */
export const isPdf = ({ mime, filename }) => mime === "application/pdf" || /\.pdf$/i.test(filename);

/** A file that was picked, dropped or photographed, and is still on the device. */
export const describePick = (uri, name, mime, size) => ({
	uri,
	name,
	mime: mime || "application/octet-stream",
	size,
});

/** The files that say what to make: not those of comments, nor those that a field has replaced. */
export const drawingsOf = (card, files) =>
	files.filter((file) =>
		file.field_id ? card.values?.[file.field_id] === file.id : !file.comment_id,
	);
