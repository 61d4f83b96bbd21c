import { useState } from "react";
import { LIMITS } from "../../../rules/limits.js";
import { describeProblem } from "../../locales/format";
import { newId } from "../../services/device/ids";
import { compressPhoto } from "../../services/device/photos";
import { pickFiles } from "../../services/device/picking";
import { saveFile } from "../../services/device/sharing";
import { discardFile, keepFile, readKeptFile } from "../../services/device/uploads";
import { allPrepared, enqueue, prepareInTurn, useOutbox } from "../../stores/useOutbox";
import { showProblem } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useQueued } from "../thread/useQueued";

export const useUploads = (card) => useQueued(["upload"], card.id).filter((item) => !item.isDraft);

/** The files picked for the comment that is being written. They wait in the outbox for its Send. */
export const useDraftFiles = (card) =>
	useQueued(["upload"], card.id).filter((item) => item.isDraft);

export function useAttach(card) {
	const [batches, setBatches] = useState(0);

	async function attach(files, options) {
		setBatches((count) => count + 1);
		await attachFiles(card, files, options).catch(showProblem);
		setBatches((count) => count - 1);
	}

	const pick = (multiple, options) =>
		pickFiles({ multiple }).then((files) => attach(files, options), showProblem);

	return {
		isBusy: batches > 0,
		attach,
		/** `field` is the `{ field_id }` that the one picked file is for. */
		pickAndAttach: (field) => pick(!field, field),
		pickForComment: () => pick(true, { isDraft: true }),
	};
}

/** Queues picked files and photos, and gives how many. Those that the server would refuse are named. */
export const attachFiles = (card, files, options) =>
	prepareInTurn(() => queueFiles(card, files, options));

/** The files that wait for a comment on the card, including one that was picked a moment ago. */
export async function draftFilesOf(cardId) {
	await allPrepared();
	return useOutbox.getState().items.filter(({ target, isDraft }) => isDraft && target === cardId);
}

async function queueFiles(card, files, { isDraft, ...field } = {}) {
	const problems = [];

	for (const file of files) {
		const id = newId();
		const { uri, name, mime } = await compressPhoto(file);
		const problem = sizeProblem(name, await keepFile(id, uri));

		if (problem) {
			problems.push(problem);
			await discardFile(id);
		} else {
			const input = { id, filename: name, mime, ...field };
			await enqueue("upload", card.id, `#${card.number}`, input, { isDraft });
		}
	}

	if (problems.length > 0) showProblem({ message: problems.join("\n") });
	return files.length - problems.length;
}

export function sizeProblem(name, bytes) {
	if (bytes > 0 && bytes <= LIMITS.fileBytes) return null;
	return `${name}: ${describeProblem({ reason: bytes ? "file_too_large" : "empty_file" })}`;
}

/** Gives an upload's file back to the user, as the outbox may hold its only copy. */
export const useSaveUnsent = ({ id, input }) =>
	useAction(async () => {
		const bytes = await readKeptFile(id);
		if (bytes) await saveFile(input.filename, bytes, input.mime);
		else showProblem({ reason: "file_lost" });
	});
