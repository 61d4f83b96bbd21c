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
