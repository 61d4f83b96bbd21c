import { useEffect, useState } from "react";
import { isPdf, isPreviewable } from "../../../rules/files.js";
import { readPdf } from "../../services/device/pdf";
import { openFile, saveFile } from "../../services/device/sharing";
import { attachments, downloadFile } from "../../stores/attachments";
import { useAction } from "../common/useAction";

/** Pictures open in the app's viewer, and so do PDFs in a browser. The rest goes to the system. */
export function useOpenFile(file) {
	const [isViewing, setIsViewing] = useState(false);
	const isViewable = isPreviewable(file.mime) || (isPdf(file) && Boolean(readPdf));
	const [handOver, isBusy] = useAction(async () =>
		openFile(file.filename, await downloadFile(file), isPdf(file) ? "application/pdf" : file.mime),
	);

	return {
		isViewing,
		isBusy,
		open: isViewable ? () => setIsViewing(true) : handOver,
		close: () => setIsViewing(false),
	};
}

export const useSaveFile = (file, onFailure) =>
	useAction(async () => saveFile(file.filename, await downloadFile(file), file.mime), onFailure);

/** An image's props for `uri`, and whether it `hasFailed`. Most likely its link is old, and is renewed. */
export function usePicture(file, uri) {
	const [failed, setFailed] = useState(null);

	function onError() {
		setFailed(uri);
		attachments.invalidate(file.card_id);
	}

	return { hasFailed: failed === uri, picture: { source: { uri }, onError } };
}

/** One page of a PDF as a picture: `{ uri, pageCount }` once it is drawn, or `{ error }`. */
export function usePdfPage(file, pageNumber) {
	// The list gives the file a new link from time to time, which is no reason to read it again.
	const [opened] = useState(file);
	const [{ pdf, error }, setReading] = useState({});
	const [drawn, setDrawn] = useState({});

	useEffect(() => {
		const reading = downloadFile(opened).then(readPdf);
		reading.then(
			(read) => setReading({ pdf: read }),
			(failure) => setReading({ error: failure }),
		);
		return () =>
			void reading.then(
				(read) => read.close(),
				() => {},
			);
	}, [opened]);

	useEffect(() => {
		let isWanted = true;
		pdf?.drawPage(pageNumber).then(
			(uri) => isWanted && setDrawn({ uri, pageNumber }),
			(failure) => isWanted && setReading({ error: failure }),
		);
		return () => void (isWanted = false);
	}, [pdf, pageNumber]);

	return { error, pageCount: pdf?.pageCount, uri: drawn.pageNumber === pageNumber && drawn.uri };
}
