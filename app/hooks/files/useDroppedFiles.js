import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { watchDrops } from "../../services/device/dropping";
import { isThreadInView } from "../../stores/comments";
import { showProblem, showToast } from "../../stores/useOverlays";
import { useIsInView } from "../common/useIsInView";
import { attachFiles } from "./useFileActions";

/** Gives whether a file is being dragged over the page. One pasted into a comment waits for its Send. */
export function useDropOnCard(card) {
	const { t } = useTranslation();

	async function attach(files, { isTyping }) {
		const isDraft = isTyping && isThreadInView(card.id);
		const added = await attachFiles(card, files, { isDraft });
		if (isDraft || added < files.length) return;

		const names = files.map(({ name }) => name).join(", ");
		showToast({
			icon: "attach",
			text: t("Adding to #{{number}}: {{names}}", { number: card.number, names }),
		});
	}

	return useDroppedFiles((...drop) => attach(...drop).catch(showProblem), !card.board.archived);
}

/** Takes the files that are dropped or pasted anywhere on the page, while its screen is in view. */
export function useDroppedFiles(onFiles, isOn = true) {
	const [isHovering, setIsHovering] = useState(false);
	const isWatching = useIsInView() && isOn;
	const take = useEffectEvent(onFiles);

	useEffect(
		() => (isWatching ? watchDrops((...drop) => take(...drop), setIsHovering) : undefined),
		[isWatching],
	);

	return isWatching && isHovering;
}
