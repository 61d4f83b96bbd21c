import { useEffect, useState } from "react";
import { QUESTIONS, WHOLE_TABLE } from "../../../rules/import/problems.js";
import { t } from "../../locales/i18n";
import { imports, runImport, undoImport } from "../../stores/imports";
import { confirm, showLimit, showToast } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useEntry } from "../common/useEntry";

const PROGRESS_EVERY = 700;

/** Importing a previewed `draft`, with the choices that do not change its preview. */
export function useImportRun(boardId, draft, { onDone, onOutdated }) {
	const [adminsOnly, setAdminsOnly] = useState([]);
	const [leavesOut, setLeavesOut] = useState(false);
	const [error, setError] = useState(null);
	const { columns, orders, problems } = draft.preview;

	const mustBeSolved = ({ reason }) => WHOLE_TABLE.includes(reason) || reason in QUESTIONS;
	const canLeaveOut = problems.length > 0 && !problems.some(mustBeSolved);

	const [start, isBusy] = useAction(
		async () => {
			setError(null);
			onDone(
				await runImport(boardId, draft.file, {
					...draft.choices,
					id: draft.id,
					admins_only: adminsOnly.filter((name) => columns.some(({ header }) => header === name)),
					skip_problems: canLeaveOut && leavesOut,
				}),
			);
		},
		(failure) => {
			if (failure.code === "plan_limit") return showLimit(failure);

			setError(failure);
			if (!failure.isTemporary && failure.reason !== "import_running") onOutdated();
		},
	);

	return {
		adminsOnly,
		setForAdmins: (header, isOn) =>
			setAdminsOnly([...adminsOnly.filter((other) => other !== header), ...(isOn ? [header] : [])]),
		canLeaveOut,
		leavesOut,
		setLeavesOut,
		isReady: orders.length > 0 && (problems.length === 0 || (canLeaveOut && leavesOut)),
		start: () => start(),
		isBusy,
		progress: useProgress(boardId, isBusy && draft.id),
		error,
	};
}

/** The share of the running import `id` that is done. */
function useProgress(boardId, id) {
	const { data } = useEntry(imports, boardId);

	useEffect(() => {
		if (!id) return;
		const timer = setInterval(() => imports.invalidate(boardId), PROGRESS_EVERY);
		return () => clearInterval(timer);
	}, [boardId, id]);

	const running = data?.items.find((each) => each.id === id);
	return running ? running.created / running.total : 0;
}

export const useImportUndo = (boardId, onUndone) =>
	useAction(async ({ id, created }) => {
		const agrees = await confirm({
			title: t("Undo this import?"),
			text: t("Its orders are removed, except those that someone has worked on."),
			yes: t("Undo the import"),
			isDestructive: true,
		});
		if (!agrees) return;

		const { removed } = await undoImport(boardId, id);
		showToast({ text: t("Orders removed: {{removed}} of {{created}}", { removed, created }) });
		onUndone?.();
	});
