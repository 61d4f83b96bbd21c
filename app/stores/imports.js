import { importService } from "../services/imports";
import { boardLists, boards } from "./boards";
import { createServerCache } from "./server-cache";

/** A board's latest imports. */
export const imports = createServerCache({ fetch: importService.list });

export const previewImport = importService.preview;

export const runImport = (boardId, file, choices) =>
	importService.run(boardId, file, choices).finally(() => reload(boardId));

export const undoImport = (boardId, id) => importService.undo(id).finally(() => reload(boardId));

function reload(boardId) {
	for (const cache of [imports, boards]) cache.invalidate(boardId);
	boardLists.invalidateAll();
}
