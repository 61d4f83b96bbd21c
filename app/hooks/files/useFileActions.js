import { LIMITS } from "../../../rules/limits.js";
import { attachmentService } from "../../services/attachments";
import { environment } from "../../services/device/environment";
import { newId } from "../../services/device/ids";
import { compressPhoto, pickFiles } from "../../services/device/picking";
import { saveFile } from "../../services/device/sharing";
import { discardFile, keepFile } from "../../services/device/uploads";
import { attachments } from "../../stores/attachments";
import { enqueue } from "../../stores/useOutbox";
import { showProblem } from "../../stores/useOverlays";
import { describeProblem } from "../../locales/format";
import { useAction } from "../common/useAction";
import { useQueued } from "../thread/useQueued";

export const canUseCamera = environment.canUseCamera;

export const pickOneFile = async () => (await pickFiles({ multiple: false }))[0];

export const useUploads = (card) => useQueued("upload", card.id);

/** Queues a picked file or photo. `ties` names the field or comment that it belongs to. */
export async function attachFile(card, picked, ties) {
	const id = newId();
	const { uri, name, mime } = await compressPhoto(picked);
	const size = await keepFile(id, uri);
	if (size > 0 && size <= LIMITS.fileBytes)
		return enqueue("upload", card.id, `#${card.number}`, { id, filename: name, mime, ...ties });
	await discardFile(id);
	return showProblem({
		message: `${name}: ${describeProblem({ reason: size ? "file_too_large" : "empty_file" })}`,
	});
}

export function useAttach(card) {
	const [attach, isBusy] = useAction(async (files, ties) => {
		for (const file of files) await attachFile(card, file, ties);
	});
	return {
		isBusy,
		attach,
		pickAndAttach: (ties) =>
			pickFiles({ multiple: !ties }).then((files) => attach(files, ties), showProblem),
	};
}

export function useDownload(file) {
	return useAction(async () => {
		// The link on screen may have expired.
		const fresh =
			(await attachments.reload(file.card_id))?.items.find(({ id }) => id === file.id) ?? file;
		await saveFile(file.filename, await attachmentService.download(fresh), file.mime);
	});
}
