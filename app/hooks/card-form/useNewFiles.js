import { useState } from "react";
import { drawingsOf } from "../../../rules/files.js";
import { attachments, copyFiles } from "../../stores/attachments";
import { useEntry } from "../common/useEntry";
import { attachFiles } from "../files/useFileActions";

/** A new order's files: those `picked` for it, and the drawings of the `original` that it repeats. */
export function useNewFiles(original) {
	const [picked, setPicked] = useState([]);
	const [leftIds, setLeftIds] = useState([]);

	const originalFiles = useEntry(attachments, original?.id).data?.items;
	const drawings = originalFiles ? drawingsOf(original, originalFiles) : [];
	const brought = drawings.filter(({ id }) => !leftIds.includes(id));

	async function attachTo(card) {
		await copyFiles(card.id, brought);
		await attachFiles(card, picked);
	}

	return {
		picked,
		setPicked,
		drawings,
		brought,
		bring: ({ id }, isBrought) =>
			setLeftIds(isBrought ? leftIds.filter((other) => other !== id) : [...leftIds, id]),
		attachTo,
	};
}
